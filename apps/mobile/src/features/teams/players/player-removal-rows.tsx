import { isPlayerInHistory, type Player } from "@squadsheet/domain";
import { ConfirmationSheet, ListRow, RowGroup, useShowToast } from "@squadsheet/ui";
import Archive from "lucide-react-native/icons/archive";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppActions } from "../../../store";
import { useTeamMatches } from "../use-teams";
import { usePlayerArchive } from "./use-player-archive";

interface PlayerRemovalRowsProps {
  teamId: string;
  player: Player;
  onArchived: () => void;
  onDeleted: () => void;
}

export function PlayerRemovalRows({
  teamId,
  player,
  onArchived,
  onDeleted,
}: PlayerRemovalRowsProps): ReactElement {
  const { t } = useTranslation(["teams", "common"]);
  const { deletePlayer } = useAppActions();
  const { archivePlayer } = usePlayerArchive(teamId, player);
  const showToast = useShowToast();
  const isInHistory = isPlayerInHistory(useTeamMatches(teamId), player.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = player.displayName;

  function archiveAndClose(): void {
    setIsConfirming(false);
    archivePlayer();
    onArchived();
  }

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletePlayer(teamId, player.id);
    showToast({ message: t("deletePlayer.deleted", { name }) });
    onDeleted();
  }

  const sheetProps = {
    cancelLabel: t("common:actions.cancel"),
    onClose: () => setIsConfirming(false),
  };

  return (
    <>
      <RowGroup>
        {!player.archived && (
          <ListRow icon={Archive} title={t("archivePlayer.action")} onPress={archiveAndClose} />
        )}
        {!(player.archived && isInHistory) && (
          <ListRow
            icon={Trash}
            tone="danger"
            title={t("deletePlayer.action")}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </RowGroup>
      {isConfirming && isInHistory && (
        <ConfirmationSheet
          {...sheetProps}
          icon={Archive}
          tone="warning"
          title={t("deletePlayer.inHistoryTitle", { name })}
          message={t("deletePlayer.inHistoryMessage")}
          confirmLabel={t("archivePlayer.action")}
          onConfirm={archiveAndClose}
        />
      )}
      {isConfirming && !isInHistory && (
        <ConfirmationSheet
          {...sheetProps}
          icon={Trash}
          tone="danger"
          title={t("deletePlayer.title", { name })}
          message={t("deletePlayer.message")}
          confirmLabel={t("deletePlayer.action")}
          onConfirm={confirmDeletion}
        />
      )}
    </>
  );
}
