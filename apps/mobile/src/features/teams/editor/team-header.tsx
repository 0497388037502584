import { countOpenPolls, type Team } from "@squadsheet/domain";
import { ConfirmationSheet, IconButton, ListRow, RowGroup, Sheet } from "@squadsheet/ui";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import CalendarArrowDown from "lucide-react-native/icons/calendar-arrow-down";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "../../../navigation/screen-header";
import { useTeamArchive } from "../use-team-archive";
import { useTeamMatches } from "../use-teams";
import { DeleteTeamSheet } from "./delete-team-sheet";

interface TeamHeaderProps {
  team: Team;
  onDelete: () => void;
}

/** The header of a team, with its menu and the menu's confirmations. */
export function TeamHeader({ team, onDelete }: TeamHeaderProps): ReactElement {
  const { t } = useTranslation(["teams", "common"]);
  const { archiveTeam } = useTeamArchive(team);
  const openPollCount = countOpenPolls(useTeamMatches(team.id));
  const [openSheet, setOpenSheet] = useState<"menu" | "archive" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openFixtureImport(): void {
    closeSheet();
    router.navigate(`/teams/${team.id}/import-fixtures`);
  }

  function confirmArchiving(): void {
    closeSheet();
    archiveTeam();
    router.dismissTo("/teams");
  }

  function confirmDeletion(): void {
    closeSheet();
    onDelete();
  }

  return (
    <>
      <ScreenHeader
        title={team.name}
        action={
          <IconButton
            label={t("common:actions.more")}
            icon={Ellipsis}
            onPress={() => setOpenSheet("menu")}
          />
        }
      />
      {openSheet === "menu" && (
        <Sheet onClose={closeSheet}>
          {!team.archived && (
            <RowGroup>
              <ListRow
                icon={CalendarArrowDown}
                title={t("team.importFixtures")}
                subtitle={t("team.importFixturesHint")}
                onPress={openFixtureImport}
              />
              <ListRow
                icon={Archive}
                title={t("archiveTeam.action")}
                subtitle={t("archiveTeam.hint")}
                onPress={openPollCount > 0 ? () => setOpenSheet("archive") : confirmArchiving}
              />
            </RowGroup>
          )}
          <RowGroup>
            <ListRow
              icon={Trash}
              tone="danger"
              title={t("deleteTeam.action")}
              onPress={() => setOpenSheet("delete")}
            />
          </RowGroup>
        </Sheet>
      )}
      {openSheet === "archive" && (
        <ConfirmationSheet
          icon={Archive}
          tone="warning"
          title={t("archiveTeam.openPollTitle", { count: openPollCount })}
          message={t("archiveTeam.openPollMessage")}
          confirmLabel={t("archiveTeam.confirm")}
          cancelLabel={t("common:actions.cancel")}
          onConfirm={confirmArchiving}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <DeleteTeamSheet team={team} onConfirm={confirmDeletion} onClose={closeSheet} />
      )}
    </>
  );
}
