import {
  buildCallUp,
  buildFamilyReply,
  buildPlayer,
  buildPlayers,
  buildPoll,
  buildPollingMatch,
} from "@squadsheet/domain/factories";

import { createStoreWith } from "../../test/contract/store-harness";

const POLL_ID = buildPoll().id;
const [FIRST_PLAYER] = buildPlayers(1);

const editMatch = (changes) => (actions) =>
  actions.updateMatch("match-1", (match) => ({ ...match, ...changes }));
const editTeam = (changes) => (actions) =>
  actions.updateTeam("team-1", (team) => ({ ...team, ...changes }));
const savePlayer = (player) => (actions) => actions.savePlayers("team-1", [player]);
const renameOpponent = editMatch({ opponent: "City Youth" });
const publishMatch = editMatch({ status: "published", callUp: buildCallUp() });
const markPollClosed = editMatch({ poll: buildPoll({ state: "closed" }) });
const cancelMatch = (actions) => actions.cancelMatch("match-1");
const deleteMatch = (actions) => actions.deleteMatch("match-1");

test.each([
  ["a new opponent", ["update"], [renameOpponent]],
  ["a new kick-off", ["update"], [editMatch({ startsAt: "2027-01-30T10:30:00+01:00" })]],
  ["a switch to away", ["update"], [editMatch({ homeAway: "away" })]],
  ["a new team name", ["update"], [editTeam({ name: "U13 A" })]],
  ["a new player", ["update"], [savePlayer(buildPlayer({ id: "player-13" }))]],
  ["a renamed player", ["update"], [savePlayer({ ...FIRST_PLAYER, displayName: "Zoe K." })]],
  ["a deactivated player", ["update"], [savePlayer({ ...FIRST_PLAYER, active: false })]],
  ["a player's position", [], [savePlayer({ ...FIRST_PLAYER, position: "Wing" })]],
  ["the team's kit", [], [editTeam({ defaultKit: "Blue" })]],
  ["the match's notes", [], [editMatch({ notes: "Bring cones" })]],
  ["a reply", [], [editMatch({ replies: { "player-1": buildFamilyReply("available") } })]],
  ["an edit after the poll closed", [], [markPollClosed, renameOpponent]],
  ["an edit before the poll closed", [], [renameOpponent, markPollClosed]],
  ["publishing with a closed poll", [], [markPollClosed, publishMatch]],
  ["publishing with an open poll", ["close"], [publishMatch]],
  ["an edit after publishing with an open poll", ["close"], [publishMatch, renameOpponent]],
  ["an edit, then cancelling", ["close"], [renameOpponent, cancelMatch]],
  ["cancelling, then deleting", ["delete"], [cancelMatch, deleteMatch]],
  ["deleting a match with a closed poll", ["delete"], [markPollClosed, deleteMatch]],
  ["deleting the team", ["delete"], [(actions) => actions.deleteTeam("team-1")]],
  [
    "deleting, then restoring",
    ["update"],
    [deleteMatch, (actions) => actions.addMatches([buildPollingMatch()])],
  ],
])("for %s, queues %j", async (_, expectedKinds, changes) => {
  const { actions, getState } = await createStoreWith({ matches: [buildPollingMatch()] });

  for (const applyChange of changes) applyChange(actions);

  expect(Object.values(getState().pendingOperations).map(({ kind }) => kind)).toEqual(
    expectedKinds,
  );
});

test.each([
  ["close", cancelMatch],
  ["delete", deleteMatch],
])("stores a %s with its secret, in the batch of its change", async (kind, applyChange) => {
  const { actions, storage } = await createStoreWith({ matches: [buildPollingMatch()] });

  applyChange(actions);
  await actions.flushWrites();

  expect(storage.writtenBatches).toEqual([
    ["squadsheet/1/matches/match-1", `squadsheet/1/pendingOperations/${POLL_ID}`],
  ]);
  expect((await storage.readData()).pendingOperations).toEqual({
    [POLL_ID]: { kind, pollId: POLL_ID, ownerSecret: "ab".repeat(32) },
  });
});
