import {
  buildCallUp,
  buildCallUpDraft,
  buildFamilyReply,
  buildPlayers,
  buildPoll,
  buildPollingMatch,
  buildPublishedMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";

import {
  act,
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  screen,
  within,
} from "../../../test/harness";

// Player 2 has not replied.
const replies = {
  "player-1": buildFamilyReply("unavailable"),
  "player-3": buildFamilyReply("available"),
  "player-4": buildFamilyReply("available"),
  "player-5": buildFamilyReply("available"),
};

const matchWithoutPlayer5 = buildPublishedMatch({
  id: "last-match",
  startsAt: "2026-12-19T10:30:00+01:00",
  poll: undefined,
  callUp: buildCallUp({
    selectedPlayerIds: ["player-3", "player-4"],
    rosterSnapshot: { "player-3": "available", "player-4": "available", "player-5": "available" },
  }),
});

function renderBuilder({ team = {}, match = {}, pastMatches = [] } = {}) {
  return renderApp({
    url: "/matches/match-1/call-up",
    teams: [buildTeam({ players: buildPlayers(5), defaultKit: "Red home", ...team })],
    venues: [buildVenue()],
    matches: [buildPollingMatch({ replies, venueId: "venue-1", ...match }), ...pastMatches],
  });
}

function getPlayerNames(filter = {}) {
  return screen
    .queryAllByRole("checkbox", filter)
    .map((row) => within(row).getByText(/^Player/).props.children);
}

describe("selection", () => {
  test("acceptance check 10: Preview is disabled with a hint while nobody is selected", async () => {
    await renderBuilder();

    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();
    expect(screen.getByText("Select at least 1 player")).toBeOnTheScreen();
  });

  test("lists available players, then those with no reply, then unavailable ones", async () => {
    await renderBuilder();

    expect(getPlayerNames()).toEqual(["Player 3", "Player 4", "Player 5", "Player 2", "Player 1"]);
  });

  test("keeps the row order when a vote arrives", async () => {
    const { server } = await renderBuilder();

    await act(async () => server.voteAsFamily(buildPoll().id, "#3 Player 3", "unavailable"));

    expect(getPlayerNames()).toEqual(["Player 3", "Player 4", "Player 5", "Player 2", "Player 1"]);
  });

  test('counts the players that "Select all" checks', async () => {
    await renderBuilder();

    await pressButton("Select all");

    expect(screen.getByText("3 selected")).toBeOnTheScreen();
  });

  test('has no "Clear" button once the only available player declines', async () => {
    const { server } = await renderBuilder({
      match: { replies: { "player-3": buildFamilyReply("available") } },
    });

    await act(async () => server.voteAsFamily(buildPoll().id, "#3 Player 3", "unavailable"));

    expect(screen.queryByRole("button", { name: "Clear" })).toBeNull();
  });

  test.each([
    ["Call up anyway", ["Player 1"]],
    ["Cancel", []],
  ])('asks about an unavailable player and follows "%s"', async (choice, expectedNames) => {
    await renderBuilder();
    await pressControl("checkbox", /Player 1/);

    await pressButton(choice);

    expect(getPlayerNames({ checked: true })).toEqual(expectedNames);
  });

  test("says that a selected player has since been deleted", async () => {
    await renderBuilder({
      match: { callUpDraft: buildCallUpDraft({ selectedPlayerIds: ["player-3", "deleted"] }) },
    });

    expect(screen.getByText(/1 player you had selected is no longer active/)).toBeOnTheScreen();
    expect(screen.getByText("1 selected")).toBeOnTheScreen();
  });
});

describe("suggestion", () => {
  test("shows who was left out last match", async () => {
    await renderBuilder({ pastMatches: [matchWithoutPlayer5] });

    expect(screen.getByRole("checkbox", { name: /Player 5/ })).toHaveTextContent(
      /Left out last match/,
    );
  });

  test("adds the player who was left out to those already checked", async () => {
    await renderBuilder({ pastMatches: [matchWithoutPlayer5] });
    await pressControl("checkbox", /Player 2/);

    await pressButton("Suggest");

    expect(getPlayerNames({ checked: true })).toEqual(["Player 5", "Player 2"]);
  });

  test("remembers the squad size for the team", async () => {
    const { storage } = await renderBuilder();

    await pressButton("Smaller squad");

    expect((await storage.readData()).teams["team-1"].squadSize).toBe(4);
  });

  test("says when too few players are available", async () => {
    await renderBuilder();

    await pressButton("Suggest");

    expect(
      screen.getByText("Not enough players are available: 2 places are still open."),
    ).toBeOnTheScreen();
  });
});

describe("details", () => {
  test("survive a restart, with the selection", async () => {
    const { restart } = await renderBuilder();
    await pressControl("checkbox", /Player 4/);
    await fillField("Kit", "Blue away");

    await restart();

    expect(screen.getByLabelText("Kit")).toHaveDisplayValue("Blue away");
    expect(getPlayerNames({ checked: true })).toEqual(["Player 4"]);
  });

  test("move the match's start with the kick-off", async () => {
    const { server } = await renderBuilder();

    await pickDateTime(/^Kick-off/, "12:00");

    expect(server.listPolls()).toMatchObject([{ startsAt: "2027-01-16T12:00:00+01:00" }]);
  });

  test("move the meeting time with the kick-off", async () => {
    await renderBuilder();
    await pressButton("Select all");
    await pickDateTime(/^Kick-off/, "09:00");

    await pressButton("Preview");

    expect(screen.getByText("⏰ Meet 08:15 · Kick-off 09:00")).toBeOnTheScreen();
  });

  test("block the preview while the meeting time is after kick-off", async () => {
    await renderBuilder();
    await pressButton("Select all");
    await pickDateTime(/^Meeting time/, "11:00");

    await pressButton("Preview");

    expect(screen.getAllByText("The meeting time cannot be after kick-off")).not.toHaveLength(0);
  });

  test("give a home match without a venue the team's default venue", async () => {
    await renderBuilder({ team: { defaultVenueId: "venue-1" }, match: { venueId: undefined } });
    await pressButton("Select all");

    await pressButton("Preview");

    expect(screen.getByText("📍 Riverside Park, Mill Lane")).toBeOnTheScreen();
  });

  test("give an away match no default venue", async () => {
    await renderBuilder({
      team: { defaultVenueId: "venue-1" },
      match: { homeAway: "away", venueId: undefined },
    });

    expect(screen.getByText("Choose a venue")).toBeOnTheScreen();
  });

  test("block the preview without a venue", async () => {
    await renderBuilder({ match: { venueId: undefined } });
    await pressButton("Select all");

    await pressButton("Preview");

    expect(screen.getAllByText("Choose where the match is played")).not.toHaveLength(0);
  });
});
