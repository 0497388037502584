import { ListRow, RowGroup, Screen, Text, YStack } from "@squadsheet/ui";
import Constants from "expo-constants";
import { router } from "expo-router";
import Globe from "lucide-react-native/icons/globe";
import Languages from "lucide-react-native/icons/languages";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAllDataRow } from "./data/delete-all-data-row";
import { ExportBackupRow } from "./data/export-backup-row";
import { ImportBackupRow } from "./data/import-backup-row";
import { LanguageRow } from "./language-row";
import { MessageFormatRow } from "./message-format-row";
import { ReminderRow } from "./reminder-row";
import { SeasonStartRow } from "./season-start-row";
import { SettingsSection } from "./settings-section";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Screen>
      <YStack>
        <RowGroup>
          <LanguageRow settingKey="interfaceLanguage" icon={Globe} />
        </RowGroup>
        <SettingsSection title={t("sections.messages")}>
          <LanguageRow settingKey="messageLanguage" icon={Languages} />
          <MessageFormatRow />
        </SettingsSection>
        <SettingsSection title={t("sections.season")}>
          <SeasonStartRow />
          <ReminderRow />
        </SettingsSection>
        <SettingsSection title={t("sections.data")} footnote={t("export.hint")}>
          <ExportBackupRow />
          <ImportBackupRow />
          <ListRow
            icon={ShieldCheck}
            title={t("privacy.title")}
            hasChevron
            onPress={() => router.navigate("/settings/privacy")}
          />
        </SettingsSection>
      </YStack>
      <RowGroup>
        <DeleteAllDataRow />
      </RowGroup>
      <Text variant="caption" textAlign="center">
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
