import {
  buildFamilyReply,
  buildPoll,
  buildPollingMatch,
  buildTeam,
} from "@squadsheet/domain/factories";
import { BrandCard, CounterTile, ListRow } from "@squadsheet/ui";
import { setStringAsync } from "expo-clipboard";
import { impactAsync } from "expo-haptics";
import { AccessibilityInfo, RefreshControl } from "react-native";

import {
  act,
  advanceTime,
  fireEvent,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from "../../../test/harness";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
}));

// The real components, wrapped to count their renders.
jest.mock("@squadsheet/ui", () => {
  const ui = jest.requireActual("@squadsheet/ui");
  return {
    ...ui,
    BrandCard: jest.fn(ui.BrandCard),
    CounterTile: jest.fn(ui.CounterTile),
    ListRow: jest.fn(ui.ListRow),
  };
});

const POLL_ID = buildPoll().id;

function renderPollingMatch(replies = {}) {
  return renderApp({
    url: "/matches/match-1",
    teams: [buildTeam()],
    matches: [buildPollingMatch({ replies })],
  });
}

function voteForPlayer7(server, answer) {
  return act(async () => server.voteAsFamily(POLL_ID, "#7 Player 7", answer));
}

async function setPlayer7Available() {
  await pressButton(/Player 7/);
  await pressControl("radio", "Available");
}

describe("an arriving vote", () => {
  test("re-renders only its player's row and the counters", async () => {
    const { server } = await renderPollingMatch();
    jest.clearAllMocks();

    await voteForPlayer7(server, "available");

    expect(ListRow.mock.calls.map(([props]) => props.title)).toEqual(["Player 7"]);
    expect(CounterTile).toHaveBeenCalledTimes(3);
    expect(BrandCard).not.toHaveBeenCalled();
  });

  test("is announced to screen readers", async () => {
    const { server } = await renderPollingMatch();

    await voteForPlayer7(server, "unavailable");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Player 7: Unavailable",
    );
  });

  test("gives a light haptic", async () => {
    const { server } = await renderPollingMatch();
    impactAsync.mockClear();

    await voteForPlayer7(server, "available");

    expect(impactAsync.mock.calls).toEqual([["light"]]);
  });
});

test("fetches a missed vote on pull to refresh", async () => {
  const { server } = await renderPollingMatch();
  server.isDroppingEvents = true;
  await voteForPlayer7(server, "available");

  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));

  expect(screen.getByLabelText("Available 1")).toBeOnTheScreen();
});

describe("the coach's reply", () => {
  test("overrides the family's answer, with a badge", async () => {
    await renderPollingMatch({ "player-7": buildFamilyReply("unavailable") });

    await setPlayer7Available();

    expect(screen.getByLabelText("Available 1")).toBeOnTheScreen();
    expect(screen.getByText("Set by coach")).toBeOnTheScreen();
  });

  test("can be cleared in favour of the family's answer", async () => {
    await renderPollingMatch({ "player-7": buildFamilyReply("unavailable") });
    await setPlayer7Available();
    await pressButton(/Player 7/);

    await pressButton("Use the family's answer");

    expect(screen.getByLabelText("Unavailable 1")).toBeOnTheScreen();
  });

  test("is flagged when a newer family answer disagrees", async () => {
    const { server } = await renderPollingMatch();
    await setPlayer7Available();
    await advanceTime(1000);

    await voteForPlayer7(server, "unavailable");

    expect(screen.getByText("Family now says not available")).toBeOnTheScreen();
  });
});

test("shows the last counts and their time after an offline restart", async () => {
  const { server, restart } = await renderPollingMatch({
    "player-7": buildFamilyReply("available"),
  });
  await act(async () => server.setOffline(true));
  jest.setSystemTime(new Date("2027-01-08T15:00:00Z"));

  await restart();

  expect(screen.getByLabelText("Available 1")).toBeOnTheScreen();
  expect(screen.getByText("Offline. Last updated 04:00.")).toBeOnTheScreen();
});

test('keeps the replies of a poll that reads "Link expired"', async () => {
  const { server } = await renderPollingMatch({ "player-7": buildFamilyReply("available") });
  server.expirePoll(POLL_ID);

  await advanceTime(30_000);

  expect(screen.getByText("Link expired")).toBeOnTheScreen();
  expect(screen.getByLabelText("Available 1")).toBeOnTheScreen();
});

test('reads "Replies closed" when another phone closes the poll', async () => {
  const { server } = await renderPollingMatch();

  await act(async () => server.closePoll(POLL_ID));

  expect(screen.getByText("Replies closed")).toBeOnTheScreen();
});

test("copies the link", async () => {
  await renderPollingMatch();

  await pressButton("Copy");

  expect(setStringAsync).toHaveBeenCalledWith(`https://polls.example/p/${POLL_ID}`);
});

test("shows the link as a QR code", async () => {
  await renderPollingMatch();

  await pressButton("QR");

  expect(screen.getByRole("img", { name: "QR code of the poll link" })).toBeOnTheScreen();
});
