import type { PollClient } from "@squadsheet/poll-client";
import { UiProvider } from "@squadsheet/ui";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { AdaptersContext } from "../adapters/context";
import type { Adapters } from "../adapters/types";
import { i18n } from "../i18n/i18n";
import { getInterfaceLanguage } from "../i18n/languages";
import { createAppStore, StoreProvider, useAppStore } from "../store";
import { SyncProvider } from "../sync";
import { HydrationGate } from "./hydration-gate";

export interface AppDependencies {
  adapters: Adapters;
  pollClient: PollClient;
}

function LocalizedUiProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const language = getInterfaceLanguage(useAppStore((state) => state.settings));
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <UiProvider closeLabel={t("actions.close")}>{children}</UiProvider>
    </SafeAreaProvider>
  );
}

export function AppProviders({
  adapters,
  pollClient,
  children,
}: AppDependencies & { children: ReactNode }): ReactElement {
  const [store] = useState(() => createAppStore(adapters.storage));
  const [queryClient] = useState(() => new QueryClient());
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <SyncProvider client={pollClient}>
            <LocalizedUiProvider>
              <HydrationGate>{children}</HydrationGate>
            </LocalizedUiProvider>
          </SyncProvider>
        </QueryClientProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}
