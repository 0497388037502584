import { type AppData, countOpenPolls, toDeviceDate } from "@squadsheet/domain";
import { Card, IconLabel, Text, XStack } from "@squadsheet/ui";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../../i18n/use-format-date";

function CountLine({ label, count }: { label: string; count: number }): ReactElement {
  return (
    <XStack justifyContent="space-between" gap={12}>
      <Text aria-label={`${label}, ${count}`} flexShrink={1}>
        {label}
      </Text>
      <Text aria-hidden variant="strong">
        {count}
      </Text>
    </XStack>
  );
}

export function BackupContents({ data }: { data: AppData }): ReactElement {
  const { t } = useTranslation("settings");
  const formatDate = useFormatDate();
  const teams = Object.values(data.teams);
  const matches = Object.values(data.matches);
  const { lastExportedAt } = data.settings;
  return (
    <Card gap={6} paddingVertical={12}>
      {lastExportedAt !== undefined && (
        <IconLabel
          icon={Clock}
          label={t("import.exportDate", {
            date: formatDate(toDeviceDate(new Date(lastExportedAt)), "dayMonthYear"),
          })}
        />
      )}
      <CountLine label={t("import.contents.teams")} count={teams.length} />
      <CountLine
        label={t("import.contents.players")}
        count={teams.flatMap((team) => team.players).length}
      />
      <CountLine label={t("import.contents.matches")} count={matches.length} />
      <CountLine label={t("import.contents.openPolls")} count={countOpenPolls(matches)} />
      <CountLine label={t("import.contents.venues")} count={Object.keys(data.venues).length} />
    </Card>
  );
}
