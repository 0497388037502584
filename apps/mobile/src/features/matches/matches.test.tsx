import {
  buildMatch,
  buildPoll,
  buildPollingMatch,
  buildPublishedMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";

import { act, advanceTime, pressButton, renderApp, screen } from "../../../test/harness";

const teams = [buildTeam()];

async function chooseFromMenu(action) {
  await pressButton("More options");
  await pressButton(action);
}

describe("match list", () => {
  test("offers a new match when it is empty", async () => {
    await renderApp({ teams });

    expect(screen.getByRole("button", { name: "New match" })).toBeOnTheScreen();
  });

  test("groups upcoming matches by status, then past matches", async () => {
    const matches = [
      buildMatch({ id: "past", startsAt: "2026-12-19T10:00:00+01:00" }),
      buildPublishedMatch({ id: "published", poll: undefined }),
      buildPollingMatch({ id: "polling" }),
      buildMatch({ id: "draft" }),
    ];

    await renderApp({ teams, matches });

    const headings = screen.getAllByRole("heading", { name: /Draft|Polling|Published|Past/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      "Draft",
      "Polling",
      "Published",
      "Past",
    ]);
  });

  test("moves a match to the past ones at its local midnight", async () => {
    await renderApp({ teams, matches: [buildMatch()], now: new Date("2027-01-16T22:59:30Z") });

    await advanceTime(60_000);

    expect(screen.getByRole("heading", { name: "Past" })).toBeOnTheScreen();
  });

  test("filters by team", async () => {
    await renderApp({
      teams: [buildTeam(), buildTeam({ id: "team-2", name: "U10 Girls" })],
      matches: [buildMatch(), buildMatch({ id: "match-2", teamId: "team-2", opponent: "Harbour" })],
    });

    await pressButton("U10 Girls");

    expect(screen.getByText(/^vs /)).toHaveTextContent("vs Harbour");
  });

  test("starts a new match for the team of its filter", async () => {
    await renderApp({ teams: [buildTeam(), buildTeam({ id: "team-2", name: "U10 Girls" })] });
    await pressButton("U10 Girls");

    await pressButton("New match");

    expect(screen.getByRole("button", { name: "Team, U10 Girls" })).toBeOnTheScreen();
  });

  test("gives the time of its counts while offline", async () => {
    const { server } = await renderApp({ teams, matches: [buildPollingMatch()] });

    await act(async () => server.setOffline(true));

    expect(screen.getByText("Offline. Last updated 04:00.")).toBeOnTheScreen();
  });

  test.each([
    ["closed", "Replies closed"],
    ["expired", "Link expired"],
  ])('labels a poll that is %s with "%s"', async (state, expectedLabel) => {
    await renderApp({ teams, matches: [buildPollingMatch({ poll: buildPoll({ state }) })] });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test("counts a vote as it arrives", async () => {
    const { server } = await renderApp({ teams, matches: [buildPollingMatch()] });

    await act(async () => server.voteAsFamily(buildPoll().id, "#7 Player 7", "available"));

    expect(screen.getByText("1 available")).toBeOnTheScreen();
  });
});

describe("match screen", () => {
  test.each([
    ["2027-03-28T10:00:00+02:00", "Sun 28 Mar, 10:00"],
    ["2027-10-31T10:00:00+01:00", "31 Oct 2027, 10:00"],
  ])("shows %s in the match's zone on a device in another zone", async (startsAt, expected) => {
    await renderApp({ url: "/matches/match-1", teams, matches: [buildMatch({ startsAt })] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("keeps a past match's venue after the saved venue is renamed", async () => {
    await renderApp({
      url: "/matches/match-1",
      teams,
      venues: [buildVenue({ name: "Renamed" })],
      matches: [buildPublishedMatch({ venueId: "venue-1" })],
    });

    expect(screen.queryByText("Renamed")).toBeNull();
  });

  test("shows the not-found screen for an unknown match", async () => {
    await renderApp({ url: "/matches/unknown" });

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
  });
});

describe("cancelling", () => {
  test("closes the poll", async () => {
    const { server } = await renderApp({
      url: "/matches/match-1",
      teams,
      matches: [buildPollingMatch()],
    });
    await chooseFromMenu("Cancel match");

    await pressButton("Cancel match");

    expect(server.listPolls()).toMatchObject([{ closed: true }]);
  });

  test("offers a cancellation text to share", async () => {
    const { share } = await renderApp({
      url: "/matches/match-1",
      teams,
      matches: [buildMatch({ status: "cancelled" })],
    });

    await pressButton("Share cancellation");

    expect(share.sharedTexts).toEqual([
      "*MATCH CANCELLED · U12 A*\nThe match against Rivals FC on Saturday 16 January is cancelled.",
    ]);
  });

  test("is not offered for a published match", async () => {
    await renderApp({ url: "/matches/match-1", teams, matches: [buildPublishedMatch()] });

    await pressButton("More options");

    expect(screen.queryByRole("button", { name: "Cancel match" })).toBeNull();
  });
});

describe("deleting", () => {
  test("deletes the poll from the server", async () => {
    const { server } = await renderApp({
      url: "/matches/match-1",
      teams,
      matches: [buildPollingMatch()],
    });
    await chooseFromMenu("Delete match");

    await pressButton("Delete match");

    expect(server.listPolls()).toEqual([]);
  });

  test("returns to a list without the match", async () => {
    await renderApp({ url: "/matches/match-1", teams, matches: [buildMatch()] });
    await chooseFromMenu("Delete match");

    await pressButton("Delete match");

    expect(screen.getByText("No matches yet")).toBeOnTheScreen();
  });

  test("warns that a published match leaves the rotation", async () => {
    await renderApp({ url: "/matches/match-1", teams, matches: [buildPublishedMatch()] });

    await chooseFromMenu("Delete match");

    expect(
      screen.getByText(/leaves History and no longer counts in the rotation/),
    ).toBeOnTheScreen();
  });
});
