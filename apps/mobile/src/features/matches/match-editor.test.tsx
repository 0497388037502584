import {
  buildFamilyReply,
  buildMatch,
  buildPoll,
  buildPollingMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";

import {
  act,
  advanceTime,
  fillField,
  navigateBack,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from "../../../test/harness";

describe("new match", () => {
  function renderNewMatch(records = {}) {
    return renderApp({
      url: "/matches/new",
      teams: [buildTeam({ defaultVenueId: "venue-1" })],
      venues: [buildVenue()],
      ...records,
    });
  }

  test("is saved as a draft in the device's zone, at the team's default venue", async () => {
    const { storage } = await renderNewMatch();
    await fillField("Opponent", "Rivals FC");
    await pickDateTime(/^Date/, "2027-03-28");

    await pressButton("Save match");

    expect(Object.values((await storage.readData()).matches)).toMatchObject([
      {
        status: "draft",
        opponent: "Rivals FC",
        startsAt: "2027-03-28T10:00:00+02:00",
        timeZone: "Europe/Madrid",
        venueId: "venue-1",
      },
    ]);
  });

  test("requires an opponent", async () => {
    await renderNewMatch();

    await pressButton("Save match");

    expect(screen.getByText("Enter the opponent's name")).toBeOnTheScreen();
  });

  test("drops the default venue for an away match", async () => {
    await renderNewMatch();

    await pressControl("radio", "Away");

    expect(screen.queryByText("Riverside Park")).toBeNull();
  });

  test("takes the last kick-off time of the chosen team", async () => {
    await renderNewMatch({
      teams: [buildTeam(), buildTeam({ id: "team-2", name: "U10 Girls" })],
      matches: [
        buildMatch(),
        buildMatch({
          id: "match-2",
          teamId: "team-2",
          startsAt: "2026-12-19T09:15:00+01:00",
          createdAt: "2026-12-01T09:00:00Z",
        }),
      ],
    });
    await pressButton("Team, U12 A");

    await pressControl("radio", "U10 Girls");

    expect(screen.getByRole("button", { name: "Kick-off, 09:15" })).toBeOnTheScreen();
  });

  test("asks before discarding typed text", async () => {
    await renderNewMatch();
    await fillField("Opponent", "Rivals FC");

    await navigateBack();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("closes once the coach confirms discarding", async () => {
    await renderNewMatch();
    await fillField("Opponent", "Rivals FC");
    await navigateBack();

    await pressButton("Discard");

    expect(screen).toHavePathname("/");
  });

  test("asks for a team when there is none", async () => {
    await renderNewMatch({ teams: [] });

    expect(screen.getByText("First, a team")).toBeOnTheScreen();
  });
});

describe("polling match", () => {
  function renderEditor() {
    const match = buildPollingMatch({ replies: { "player-7": buildFamilyReply("available") } });
    return renderApp({ url: "/matches/match-1/edit", teams: [buildTeam()], matches: [match] });
  }

  async function saveWithDate(date) {
    await pickDateTime(/^Date/, date);
    await pressButton("Save match");
  }

  test("sends a new opponent to the open poll", async () => {
    const { server } = await renderEditor();
    await fillField("Opponent", "Northgate");

    await pressButton("Save match");

    expect(server.listPolls()).toMatchObject([{ id: buildPoll().id, opponent: "Northgate" }]);
  });

  test("has a fixed team", async () => {
    await renderEditor();

    expect(screen.queryByRole("button", { name: "Team, U12 A" })).toBeNull();
  });

  test("cannot move into the past", async () => {
    await renderEditor();

    await saveWithDate("2027-01-02");

    expect(screen.getByText("Choose a date and time in the future")).toBeOnTheScreen();
  });

  test('keeps the replies on another day with "Keep replies"', async () => {
    await renderEditor();
    await saveWithDate("2027-01-30");

    await pressButton("Keep replies");

    expect(screen.getByText("Sat 30 Jan, 10:30")).toBeOnTheScreen();
    expect(screen.getByLabelText("Available 1")).toBeOnTheScreen();
  });

  test('clears the replies with "Ask again"', async () => {
    await renderEditor();
    await saveWithDate("2027-01-30");

    await pressButton("Ask again");

    expect(screen.getByLabelText("No reply 12")).toBeOnTheScreen();
  });

  test('shares the link of the only remaining poll with "Ask again"', async () => {
    const { server, share } = await renderEditor();
    await saveWithDate("2027-01-30");

    await pressButton("Ask again");

    expect(server.listPolls()).toMatchObject([{ startsAt: "2027-01-30T10:30:00+01:00" }]);
    expect(share.sharedTexts).toEqual([expect.stringContaining(server.listPolls()[0].id)]);
  });

  test('reports a failure of "Ask again" after an attempt to close its sheet', async () => {
    const { server } = await renderEditor();
    server.isTimingOut = true;
    await saveWithDate("2027-01-30");
    await pressButton("Ask again");

    await pressButton("Close");
    await advanceTime(10_000);

    expect(screen.getByText("No connection. Poll not started.")).toBeOnTheScreen();
  });

  test('stays unchanged when "Ask again" fails', async () => {
    const { server, storage } = await renderEditor();
    await act(async () => server.setOffline(true));
    await saveWithDate("2027-01-30");

    await pressButton("Ask again");

    expect(screen.getByText("No connection. Poll not started.")).toBeOnTheScreen();
    expect((await storage.readData()).matches["match-1"].startsAt).toBe(
      "2027-01-16T10:30:00+01:00",
    );
  });
});
