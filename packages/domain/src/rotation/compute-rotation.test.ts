import { buildCallUp, buildPlayer, buildPublishedMatch, buildTeam } from "../../test/factories";
import { addDaysToDate } from "../time";
import { computeRotation, getCallUpPercentage } from "./compute-rotation";

const SEASON = { from: "2026-08-01", to: "2027-07-31" };

const CALL_UPS = {
  selected: { selectedPlayerIds: ["player-1"], rosterSnapshot: { "player-1": "available" } },
  selectedWithoutReply: { selectedPlayerIds: ["player-1"], rosterSnapshot: { "player-1": "none" } },
  omitted: { selectedPlayerIds: ["other"], rosterSnapshot: { "player-1": "available" } },
  unavailable: { selectedPlayerIds: ["other"], rosterSnapshot: { "player-1": "unavailable" } },
  noReply: { selectedPlayerIds: ["other"], rosterSnapshot: { "player-1": "none" } },
  notInRoster: { selectedPlayerIds: ["other"], rosterSnapshot: {} },
};

/** Computes the rotation of `player-1` over one daily match for each key of `CALL_UPS` in `outcomes`. */
function computeFromOutcomes(outcomes, { player = buildPlayer(), range = SEASON } = {}) {
  const matches = outcomes.map((outcome, index) =>
    buildPublishedMatch({
      startsAt: `${addDaysToDate("2026-09-01", index)}T00:30:00+02:00`,
      callUp: buildCallUp(CALL_UPS[outcome]),
    }),
  );
  return computeRotation(buildTeam({ players: [player] }), matches, range)[0];
}

function repeatOutcome(outcome, count) {
  return Array.from({ length: count }, () => outcome);
}

test("counts each kind of outcome", () => {
  expect(computeFromOutcomes(["selected", "omitted", "unavailable", "noReply"])).toMatchObject({
    calledUpCount: 1,
    notCalledCount: 3,
    unavailableCount: 1,
    noReplyCount: 1,
    omissionCount: 1,
  });
});

test("counts a call-up without a reply as both", () => {
  expect(computeFromOutcomes(["selectedWithoutReply"])).toMatchObject({
    calledUpCount: 1,
    notCalledCount: 0,
    noReplyCount: 1,
  });
});

test("gives 80% to a player who joins at match 21 of 30 and is selected 8 times", () => {
  const outcomes = [
    ...repeatOutcome("notInRoster", 20),
    ...repeatOutcome("selected", 8),
    ...repeatOutcome("omitted", 2),
  ];

  expect(getCallUpPercentage(computeFromOutcomes(outcomes))).toBe(80);
});

test("gives 40% to a player selected 4 of 10 times and then deactivated", () => {
  const outcomes = [
    ...repeatOutcome("selected", 4),
    ...repeatOutcome("omitted", 6),
    ...repeatOutcome("notInRoster", 5),
  ];

  expect(
    getCallUpPercentage(computeFromOutcomes(outcomes, { player: buildPlayer({ active: false }) })),
  ).toBe(40);
});

test("gives no percentage to a player with no match", () => {
  expect(getCallUpPercentage(computeFromOutcomes([]))).toBeNull();
});

test("omits an archived player with no match in the range", () => {
  expect(
    computeFromOutcomes(["notInRoster"], { player: buildPlayer({ archived: true }) }),
  ).toBeUndefined();
});

test("includes both ends of the range, by local date", () => {
  const range = { from: "2026-09-02", to: "2026-09-03" };

  expect(
    computeFromOutcomes(["omitted", "selected", "selected", "omitted"], { range }),
  ).toMatchObject({ calledUpCount: 2, notCalledCount: 0 });
});

test("ends an omission streak with a call-up", () => {
  expect(computeFromOutcomes(["omitted", "selected", "omitted"]).omissionStreak).toBe(1);
});

test("keeps an omission streak through an absence", () => {
  expect(computeFromOutcomes(["omitted", "unavailable", "omitted"]).omissionStreak).toBe(2);
});
