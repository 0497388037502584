import { buildPollingMatch } from "../../test/factories";
import { mergeVotes } from "./merge-votes";

const earlierVote = { playerKey: "key-7", answer: "available", updatedAt: "2027-01-05T18:00:00Z" };
const laterVote = {
  playerKey: "key-7",
  answer: "unavailable",
  updatedAt: "2027-01-05T18:00:00.001000Z",
};

test.each([
  ["in order", [earlierVote, laterVote]],
  ["out of order", [laterVote, earlierVote]],
])("keeps the later of two votes that arrive %s", (_order, votes) => {
  expect(mergeVotes(buildPollingMatch(), votes).replies["player-7"].family.answer).toBe(
    "unavailable",
  );
});

test("keeps the coach's reply beside a vote", () => {
  const coach = { answer: "available", updatedAt: "2027-01-05T12:00:00Z" };
  const match = buildPollingMatch({ replies: { "player-7": { coach } } });

  expect(mergeVotes(match, [laterVote]).replies["player-7"].coach).toEqual(coach);
});

test("returns the same match for a vote that it already holds", () => {
  const match = mergeVotes(buildPollingMatch(), [laterVote]);

  expect(mergeVotes(match, [laterVote])).toBe(match);
});

test("ignores a vote with an unknown player key", () => {
  expect(mergeVotes(buildPollingMatch(), [{ ...laterVote, playerKey: "unknown" }]).replies).toEqual(
    {},
  );
});
