import {
  hasErrorCode,
  type PollCredentials,
  pollQueryKeys,
  type Vote,
} from "@squadsheet/poll-client";
import { onlineManager, QueryObserver } from "@tanstack/react-query";

import { recordExpiry, recordVotes } from "./poll-responses";
import type { SyncDependencies } from "./sync-dependencies";
import type { PollConnection } from "./sync-status";

export interface PollWatcher {
  /** Resolves to whether the votes were fetched. */
  refreshVotes: () => Promise<boolean>;
  stop: () => void;
}

const VOTE_QUERY_OPTIONS = {
  // A connected socket can miss events, for example while the server's fan-out is down.
  refetchInterval: 30_000,
  refetchOnMount: "always",
  refetchOnReconnect: "always",
  refetchOnWindowFocus: "always",
  // The device can report no network while the server is reachable, so requests never pause.
  networkMode: "always",
  retry: false,
  gcTime: 0,
} as const;

/** Keeps the replies of one open poll current, from its socket events and by refetching. */
export function watchPoll(
  { store, client, queryClient }: SyncDependencies,
  credentials: PollCredentials,
  onConnection: (connection: PollConnection) => void,
): PollWatcher {
  const { pollId } = credentials;
  const queryKey = pollQueryKeys.votes(pollId);
  const observer = new QueryObserver(queryClient, {
    ...VOTE_QUERY_OPTIONS,
    queryKey,
    queryFn: fetchVotes,
  });
  let isJoined = false;
  let isClosedOnServer = false;
  let hasFetchFailed = false;

  async function fetchVotes(): Promise<Vote[]> {
    // Only a request that starts after the poll has closed returns the final votes.
    const isFinal = isClosedOnServer;
    try {
      const votes = await client.getVotes(credentials);
      recordVotes(store, pollId, votes, { isFinal });
      return votes;
    } catch (error) {
      if (hasErrorCode(error, "notFound")) recordExpiry(store, pollId);
      throw error;
    }
  }

  async function refreshVotes(): Promise<boolean> {
    // `refetch` would share a first request in flight, whose response may predate the caller's event.
    void queryClient.cancelQueries({ queryKey });
    return (await observer.refetch()).isSuccess;
  }

  function fetchFinalVotes(): void {
    isClosedOnServer = true;
    void refreshVotes();
  }

  async function detectMissedClose(): Promise<void> {
    // The vote request that runs beside this one reports a failure.
    const poll = await client.getPoll(pollId).catch(() => undefined);
    if (poll?.closed && observer.hasListeners()) fetchFinalVotes();
  }

  function reportConnection(): void {
    if (hasFetchFailed || !onlineManager.isOnline()) onConnection("offline");
    else onConnection(isJoined ? "live" : "connecting");
  }

  // After a disconnect, the fetch tells a lost connection from a lost socket.
  function setJoined(value: boolean): void {
    isJoined = value;
    reportConnection();
    void refreshVotes();
  }

  const unsubscribers = [
    observer.subscribe(({ isFetching, isError }) => {
      if (!isFetching) hasFetchFailed = isError;
      reportConnection();
    }),
    onlineManager.subscribe(reportConnection),
    client.subscribeToPoll(credentials, {
      onJoined() {
        setJoined(true);
        void detectMissedClose();
      },
      onDisconnected: () => setJoined(false),
      onVote: (vote) => recordVotes(store, pollId, [vote]),
      onClosed: fetchFinalVotes,
    }),
  ];

  return {
    refreshVotes,
    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
