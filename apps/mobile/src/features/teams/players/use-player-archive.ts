import { findRosterConflict, getTeammates, type Player } from "@squadsheet/domain";
import { useShowToast } from "@squadsheet/ui";
import { useTranslation } from "react-i18next";

import { useAppActions, useAppStoreApi } from "../../../store";

interface PlayerArchive {
  /** Offers Undo in a toast. */
  archivePlayer: () => void;
  /** Restores the player as inactive when the roster cannot take them as active. */
  restorePlayer: () => void;
}

export function usePlayerArchive(teamId: string, player: Player): PlayerArchive {
  const { t } = useTranslation(["teams", "common"]);
  const store = useAppStoreApi();
  const { savePlayers } = useAppActions();
  const showToast = useShowToast();
  const name = player.displayName;

  function restorePlayer(): void {
    // Undo can run after later edits, so it reads the current records.
    const team = store.getState().teams[teamId];
    const current = team?.players.find(({ id }) => id === player.id);
    if (!team || !current) return;

    const conflict = current.active && findRosterConflict(current, getTeammates(team, current.id));
    savePlayers(teamId, [{ ...current, archived: false, active: current.active && !conflict }]);
    showToast({
      message: conflict
        ? t(`archivePlayer.restoredAsInactive.${conflict}`, { name })
        : t("archivePlayer.restored", { name }),
    });
  }

  function archivePlayer(): void {
    savePlayers(teamId, [{ ...player, archived: true }]);
    showToast({
      message: t("archivePlayer.archived", { name }),
      action: { label: t("common:actions.undo"), onPress: restorePlayer },
    });
  }

  return { archivePlayer, restorePlayer };
}
