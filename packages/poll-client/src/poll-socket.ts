import { io, type Socket } from "socket.io-client";

import type { PollCredentials, Vote } from "./api-types";

export interface PollListener {
  /** Runs after every join. Earlier votes are not replayed, so the listener fetches them. */
  onJoined: () => void;
  onDisconnected: () => void;
  onVote: (vote: Vote) => void;
  onClosed: () => void;
}

/** Takes one listener per poll, and returns the function that unsubscribes it. */
export type SubscribeToPoll = (credentials: PollCredentials, listener: PollListener) => () => void;

interface Subscription {
  credentials: PollCredentials;
  listener: PollListener;
  rejoinTimer?: ReturnType<typeof setTimeout>;
}

interface ServerEvents {
  vote: (event: Vote & { pollId: string }) => void;
  closed: (event: { pollId: string }) => void;
}

interface ClientEvents {
  join: (credentials: PollCredentials, acknowledge: (result: { ok: boolean }) => void) => void;
}

type PollSocket = Socket<ServerEvents, ClientEvents>;

const RETRY_DELAY_MS = 5_000;

/** All subscriptions share one socket, which is open only while there is one. */
export function createPollSubscriber(baseUrl: string): SubscribeToPoll {
  const subscriptions = new Map<string, Subscription>();
  const socket: PollSocket = io(baseUrl, {
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function joinRoom(subscription: Subscription): void {
    const { pollId, ownerSecret } = subscription.credentials;
    clearTimeout(subscription.rejoinTimer);
    if (!socket.connected) return;
    socket.emit("join", { pollId, ownerSecret }, ({ ok }) => {
      if (subscriptions.get(pollId) !== subscription) return;
      // The server also refuses a join for transient reasons: a rate limit or a database outage.
      if (ok) subscription.listener.onJoined();
      else subscription.rejoinTimer = setTimeout(() => joinRoom(subscription), RETRY_DELAY_MS);
    });
  }

  // socket.io reconnects by itself, except after the server has refused or ended the connection.
  function scheduleReconnect(): void {
    if (socket.active || subscriptions.size === 0) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MS);
  }

  socket.on("connect", () => subscriptions.forEach(joinRoom));
  socket.on("connect_error", scheduleReconnect);
  socket.on("disconnect", () => {
    subscriptions.forEach(({ listener }) => listener.onDisconnected());
    scheduleReconnect();
  });
  socket.on("vote", ({ pollId, ...vote }) => subscriptions.get(pollId)?.listener.onVote(vote));
  socket.on("closed", ({ pollId }) => subscriptions.get(pollId)?.listener.onClosed());

  return (credentials, listener) => {
    const subscription: Subscription = { credentials, listener };
    subscriptions.set(credentials.pollId, subscription);
    if (socket.active) joinRoom(subscription);
    else socket.connect();

    return () => {
      clearTimeout(subscription.rejoinTimer);
      subscriptions.delete(credentials.pollId);
      if (subscriptions.size > 0) return;
      clearTimeout(reconnectTimer);
      socket.disconnect();
    };
  };
}
