import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { useStore } from "zustand";

import type { AppActions, AppState, AppStore } from "./app-store";

const WRITE_RETRY_INTERVAL_MS = 5_000;

const StoreContext = createContext<AppStore | null>(null);

interface StoreProviderProps {
  store: AppStore;
  children: ReactNode;
}

/** Hydrates `store` and retries its failed writes. It renders `children` in every hydration state. */
export function StoreProvider({ store, children }: StoreProviderProps): ReactNode {
  const { hydrate, retryWrites } = useStore(store, (state) => state.actions);
  const hasWriteFailed = useStore(store, (state) => state.hasWriteFailed);

  useEffect(() => {
    void hydrate();
  }, [hydrate]);

  useEffect(() => {
    if (!hasWriteFailed) return undefined;
    const timer = setInterval(retryWrites, WRITE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasWriteFailed, retryWrites]);

  return <StoreContext value={store}>{children}</StoreContext>;
}

/** For reading the latest state inside an event handler, without subscribing to it. */
export function useAppStoreApi(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error("useAppStoreApi requires a StoreProvider ancestor");
  return store;
}

/** `selector` must return a primitive or an object of the state, never a new object. */
export function useAppStore<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStoreApi(), selector);
}

/** Returns the state at mount, without subscribing to later changes. */
export function useStoreSnapshot(): AppState {
  const [snapshot] = useState(useAppStoreApi().getState);
  return snapshot;
}

export function useAppActions(): AppActions {
  return useAppStore((state) => state.actions);
}
