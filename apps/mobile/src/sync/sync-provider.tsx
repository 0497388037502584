import type { PollClient } from "@squadsheet/poll-client";
import { useQueryClient } from "@tanstack/react-query";
import { createContext, type ReactNode, use, useEffect, useMemo } from "react";

import { useAdapters } from "../adapters/context";
import { useAppStoreApi } from "../store";
import { subscribeToDeviceEvents } from "./device-events";
import { createSyncEngine, type SyncEngine } from "./sync-engine";

const SyncContext = createContext<SyncEngine | null>(null);

interface SyncProviderProps {
  client: PollClient;
  children: ReactNode;
}

/** Runs sync while mounted. It needs the store, adapter and React Query contexts above it. */
export function SyncProvider({ client, children }: SyncProviderProps): ReactNode {
  const store = useAppStoreApi();
  const queryClient = useQueryClient();
  const { crypto, notifications } = useAdapters();
  const engine = useMemo(
    () => createSyncEngine({ store, client, queryClient, crypto, notifications }),
    [store, client, queryClient, crypto, notifications],
  );

  useEffect(() => subscribeToDeviceEvents(), []);
  useEffect(() => engine.start(), [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncContext);
  if (!engine) throw new Error("useSyncEngine requires a SyncProvider ancestor");
  return engine;
}
