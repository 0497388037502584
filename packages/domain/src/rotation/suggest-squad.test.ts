import { buildFamilyReply, buildPlayers } from "../../test/factories";
import { simulateMeanOmissionSpread } from "../../test/season-simulation";
import { suggestSquad } from "./suggest-squad";

/** Suggests among `player-1` onwards, one for each entry of `seasonCounts`, all available by default. */
function suggestFromCounts(
  seasonCounts,
  { replies = {}, selectedPlayerIds = [], squadSize = 1 } = {},
) {
  const players = buildPlayers(seasonCounts.length);
  const availableReplies = Object.fromEntries(
    players.map((player) => [player.id, buildFamilyReply("available")]),
  );
  return suggestSquad({
    rotations: players.map((player, index) => ({
      player,
      calledUpCount: 0,
      omissionCount: 0,
      omissionStreak: 0,
      ...seasonCounts[index],
    })),
    replies: { ...availableReplies, ...replies },
    selectedPlayerIds,
    squadSize,
  });
}

test("prefers the longest omission streak", () => {
  expect(
    suggestFromCounts([
      { omissionStreak: 1, omissionCount: 5 },
      { omissionStreak: 2, omissionCount: 2, calledUpCount: 6 },
    ]),
  ).toEqual(["player-2"]);
});

test("prefers the highest omission rate among equal streaks", () => {
  expect(
    suggestFromCounts([
      { omissionCount: 1, calledUpCount: 3 },
      { omissionCount: 4, calledUpCount: 4 },
    ]),
  ).toEqual(["player-2"]);
});

test("prefers the fewest call-ups among equal rates", () => {
  expect(suggestFromCounts([{ calledUpCount: 5 }, { calledUpCount: 2 }])).toEqual(["player-2"]);
});

test("prefers the lowest shirt number among equal seasons", () => {
  expect(suggestFromCounts([{}, {}])).toEqual(["player-1"]);
});

test("fills up around the players already selected", () => {
  expect(
    suggestFromCounts([{}, {}, {}], { selectedPlayerIds: ["player-3"], squadSize: 2 }),
  ).toEqual(["player-3", "player-1"]);
});

test("keeps a selection that exceeds the squad size", () => {
  expect(suggestFromCounts([{}, {}, {}], { selectedPlayerIds: ["player-2", "player-3"] })).toEqual([
    "player-2",
    "player-3",
  ]);
});

test("adds only available players", () => {
  const replies = { "player-1": buildFamilyReply("unavailable"), "player-2": undefined };

  expect(suggestFromCounts([{}, {}, {}], { replies, squadSize: 3 })).toEqual(["player-3"]);
});

test("keeps omission rates within 6 points over simulated seasons", () => {
  expect(simulateMeanOmissionSpread(100, 2027)).toBeLessThanOrEqual(6);
});
