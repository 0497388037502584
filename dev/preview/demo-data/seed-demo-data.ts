import AsyncStorage from "@react-native-async-storage/async-storage";
import { getActivePlayers, setCoachReply, type Team } from "@squadsheet/domain";
import { type AppStore, createAppStore } from "@squadsheet/mobile/src/store";
import { recordVotes } from "@squadsheet/mobile/src/sync/poll-responses";
import { createSyncEngine } from "@squadsheet/mobile/src/sync/sync-engine";
import type { PollClient } from "@squadsheet/poll-client";
import { QueryClient } from "@tanstack/react-query";

import { getPreviewOption } from "../preview-options";
import { previewAdapters } from "../stand-ins";
import { buildDemoMatches } from "./matches";
import { ARCHIVED_TEAM, HOME_VENUE, LONG_NAMES_TEAM, MAIN_TEAM, SECOND_TEAM } from "./teams";

const NO_REPLY_PLAYER_IDS = ["player-2", "player-5"];
const UNAVAILABLE_PLAYER_IDS = ["player-3", "player-4"];

/** Starts a real poll for the match "polling", and answers it as its families would. */
async function startDemoPoll(store: AppStore, client: PollClient, team: Team): Promise<void> {
  const engine = createSyncEngine({
    ...previewAdapters,
    store,
    client,
    queryClient: new QueryClient(),
  });
  const poll = (await engine.startPoll("polling"))?.poll;
  if (!poll) throw new Error('The demo match "polling" has no poll');

  const votes = getActivePlayers(team).flatMap(({ id }) => {
    const playerKey = poll.playerKeys[id];
    if (!playerKey || NO_REPLY_PLAYER_IDS.includes(id)) return [];
    return client.submitVote(poll.id, {
      playerKey,
      answer: UNAVAILABLE_PLAYER_IDS.includes(id) ? "unavailable" : "available",
    });
  });
  recordVotes(store, poll.id, await Promise.all(votes));

  const coachReply = { answer: "available", updatedAt: new Date().toISOString() } as const;
  store
    .getState()
    .actions.updateMatch("polling", (match) => setCoachReply(match, "player-3", coachReply));

  if (getPreviewOption("poll") === "closed") await engine.closePoll("polling");
  if (getPreviewOption("poll") === "expired")
    await client.deletePoll({ pollId: poll.id, ownerSecret: poll.ownerSecret });
}

/** Seeds the first visit, and any visit with the `data` option. Other visits keep their data. */
export async function seedDemoData(client: PollClient): Promise<void> {
  const dataSet = getPreviewOption("data");
  if (dataSet === null && (await AsyncStorage.getAllKeys()).length > 0) return;
  await AsyncStorage.clear();
  if (dataSet === "empty") return;

  const store = createAppStore(AsyncStorage);
  const { hydrate, saveVenue, saveTeam, addMatches, flushWrites } = store.getState().actions;
  const mainTeam = dataSet === "longNames" ? LONG_NAMES_TEAM : MAIN_TEAM;
  await hydrate();
  saveVenue(HOME_VENUE);
  for (const team of [mainTeam, SECOND_TEAM, ARCHIVED_TEAM]) saveTeam(team);
  if (dataSet !== "noMatches") {
    addMatches(buildDemoMatches(mainTeam));
    await startDemoPoll(store, client, mainTeam);
  }
  await flushWrites();
}
