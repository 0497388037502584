import { Spinner, YStack } from "@squadsheet/ui";
import { hide as hideSplashScreen } from "expo-splash-screen";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { StatusScreen } from "../navigation/status-screen";
import { useAppActions, useAppStore } from "../store";

/** Renders `children` only once the stored data is loaded, so that no screen can overwrite it. */
export function HydrationGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(["storage", "common"]);
  const hydration = useAppStore((state) => state.hydration);
  const { hydrate } = useAppActions();

  useEffect(() => {
    if (hydration !== "loading") hideSplashScreen();
  }, [hydration]);

  switch (hydration) {
    case "ready":
      return children;
    case "loading":
      return (
        <YStack flex={1} alignItems="center" justifyContent="center" backgroundColor="$background">
          <Spinner />
        </YStack>
      );
    case "failed":
      return (
        <StatusScreen
          icon={DatabaseZap}
          title={t("readFailed.title")}
          message={t("readFailed.message")}
          action={{ label: t("common:actions.retry"), onPress: hydrate }}
        />
      );
    case "newerVersion":
      return (
        <StatusScreen
          icon={CircleArrowUp}
          title={t("newerVersion.title")}
          message={t("newerVersion.message")}
        />
      );
  }
}
