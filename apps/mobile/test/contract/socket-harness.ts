import { EventEmitter, once } from "node:events";

import type { PollClient, PollCredentials } from "@squadsheet/poll-client";

type EventName = "joined" | "disconnected" | "vote" | "closed";

const unsubscribers: (() => void)[] = [];

afterEach(() => unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe()));

/** Subscribes until the test ends. `waitFor` resolves to the payload of the next such event. */
export function subscribeToEvents(client: PollClient, credentials: PollCredentials) {
  const emitter = new EventEmitter();
  const names: EventName[] = [];
  const createRecorder = (name: EventName) => (payload?: unknown) => {
    names.push(name);
    emitter.emit(name, payload);
  };
  const unsubscribe = client.subscribeToPoll(credentials, {
    onJoined: createRecorder("joined"),
    onDisconnected: createRecorder("disconnected"),
    onVote: createRecorder("vote"),
    onClosed: createRecorder("closed"),
  });
  unsubscribers.push(unsubscribe);
  return { names, unsubscribe, waitFor: async (name: EventName) => (await once(emitter, name))[0] };
}
