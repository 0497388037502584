import { Banner, Button, MessageSheet, SCREEN_MARGIN, YStack } from "@squadsheet/ui";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import SaveOff from "lucide-react-native/icons/save-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppActions, useAppStore } from "../store";

/** Stays below every screen for as long as a change is in memory only. */
export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation(["storage", "common"]);
  const hasWriteFailed = useAppStore((state) => state.hasWriteFailed);
  const { retryWrites } = useAppActions();
  const insets = useSafeAreaInsets();
  if (!hasWriteFailed) return null;
  return (
    <YStack
      paddingHorizontal={SCREEN_MARGIN}
      paddingTop={4}
      paddingBottom={insets.bottom + 12}
      backgroundColor="$surface"
    >
      <Banner
        tone="danger"
        icon={SaveOff}
        title={t("writeFailed.title")}
        message={t("writeFailed.message")}
        action={{ label: t("common:actions.retry"), onPress: retryWrites }}
      />
    </YStack>
  );
}

/** Opens once on each start that found unreadable records. */
export function UnreadableRecordsSheet(): ReactElement | null {
  const { t } = useTranslation("storage");
  const count = useAppStore((state) => state.unreadableRecordCount);
  const [isDismissed, setIsDismissed] = useState(false);
  if (count === 0 || isDismissed) return null;
  return (
    <MessageSheet
      icon={DatabaseZap}
      tone="warning"
      title={t("unreadable.title", { count })}
      message={t("unreadable.message")}
      onClose={() => setIsDismissed(true)}
    >
      <Button label={t("unreadable.action")} onPress={() => setIsDismissed(true)} />
    </MessageSheet>
  );
}
