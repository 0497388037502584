import type { PollClient } from "@squadsheet/poll-client";
import { environmentManager, QueryClient } from "@tanstack/react-query";

import { createAppStore } from "../../src/store/app-store";
import { createSyncEngine } from "../../src/sync/sync-engine";
import { FakeNotifications } from "../fakes/fake-notifications";
import type { FakeStorage } from "../fakes/fake-storage";
import { nodeCrypto } from "../fakes/node-crypto";

// Without a `window`, React Query assumes server rendering and starts no refetch timers.
environmentManager.setIsServer(() => false);

const stopFunctions = new Set<() => void>();

afterEach(() => stopFunctions.forEach((stop) => stop()));

/** Runs the store and sync without React. To restart, stop it and start another on the same storage. */
export async function startDataLayer(
  storage: FakeStorage,
  client: PollClient,
  notifications = new FakeNotifications(),
) {
  const store = createAppStore(storage);
  const queryClient = new QueryClient();
  const engine = createSyncEngine({
    store,
    client,
    queryClient,
    crypto: nodeCrypto,
    notifications,
  });
  queryClient.mount();
  const stopEngine = engine.start();

  function stop() {
    stopFunctions.delete(stop);
    stopEngine();
    queryClient.unmount();
    queryClient.clear();
  }

  stopFunctions.add(stop);
  const { actions } = store.getState();
  await actions.hydrate();
  const getMatch = (matchId = "match-1") => store.getState().matches[matchId];
  return { store, actions, engine, storage, notifications, getMatch, stop };
}

interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export function waitForState<State>(
  store: Observable<State>,
  predicate: (state: State) => boolean,
) {
  return new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!predicate(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}
