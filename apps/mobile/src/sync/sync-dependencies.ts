import type { PollClient } from "@squadsheet/poll-client";
import type { QueryClient } from "@tanstack/react-query";

import type { CryptoAdapter, NotificationsAdapter } from "../adapters/types";
import type { AppStore } from "../store/app-store";

export interface SyncDependencies {
  store: AppStore;
  client: PollClient;
  queryClient: QueryClient;
  crypto: CryptoAdapter;
  notifications: NotificationsAdapter;
}
