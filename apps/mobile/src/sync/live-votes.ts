import type { AppData, MatchPoll } from "@squadsheet/domain";

import { type PollWatcher, watchPoll } from "./poll-watcher";
import type { SyncDependencies } from "./sync-dependencies";
import type { PollConnection, SyncStatusStore } from "./sync-status";

interface LiveVotes {
  /** Watches the open poll of every polling match, until the returned function stops it. */
  start: () => () => void;
  /** Resolves to false when the request fails. A poll that is not open needs no request. */
  refreshVotes: (matchId: string) => Promise<boolean>;
}

function listLivePolls({ matches }: AppData): MatchPoll[] {
  return Object.values(matches).flatMap(({ status, poll }) =>
    status === "polling" && poll?.state === "open" ? poll : [],
  );
}

export function createLiveVotes(
  dependencies: SyncDependencies,
  statusStore: SyncStatusStore,
): LiveVotes {
  const { store } = dependencies;
  const watchers = new Map<string, PollWatcher>();

  function setConnection(pollId: string, connection: PollConnection | undefined): void {
    const { connections } = statusStore.getState();
    if (connections[pollId] === connection) return;
    statusStore.setState({ connections: { ...connections, [pollId]: connection } });
  }

  function reconcileWatchers(polls: MatchPoll[]): void {
    // Starts before it stops, so that replacing the only poll keeps the socket open.
    for (const { id: pollId, ownerSecret } of polls) {
      if (watchers.has(pollId)) continue;
      const onConnection = (connection: PollConnection): void => setConnection(pollId, connection);
      watchers.set(pollId, watchPoll(dependencies, { pollId, ownerSecret }, onConnection));
    }
    for (const [pollId, watcher] of watchers) {
      if (polls.some((poll) => poll.id === pollId)) continue;
      watcher.stop();
      watchers.delete(pollId);
      setConnection(pollId, undefined);
    }
  }

  return {
    start() {
      const unsubscribe = store.subscribe((state, previous) => {
        if (state.matches !== previous.matches) reconcileWatchers(listLivePolls(state));
      });
      reconcileWatchers(listLivePolls(store.getState()));
      return () => {
        unsubscribe();
        reconcileWatchers([]);
      };
    },

    async refreshVotes(matchId) {
      const poll = store.getState().matches[matchId]?.poll;
      const watcher = poll && watchers.get(poll.id);
      return watcher ? watcher.refreshVotes() : true;
    },
  };
}
