import { IconTile, ListRow, RowGroup } from "@squadsheet/ui";
import { router } from "expo-router";
import CalendarArrowDown from "lucide-react-native/icons/calendar-arrow-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useTeamMatches } from "../use-teams";

/** Shown until the team has a match. The team's menu always has the import. */
export function FixtureImportPrompt({ teamId }: { teamId: string }): ReactElement | null {
  const { t } = useTranslation("teams");
  const matches = useTeamMatches(teamId);
  if (matches.length > 0) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={CalendarArrowDown} tone="primary" size={40} />}
        title={t("team.importFixtures")}
        subtitle={t("team.importFixturesHint")}
        hasChevron
        onPress={() => router.navigate(`/teams/${teamId}/import-fixtures`)}
      />
    </RowGroup>
  );
}
