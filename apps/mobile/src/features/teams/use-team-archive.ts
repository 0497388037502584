import type { Team } from "@squadsheet/domain";
import { useShowToast } from "@squadsheet/ui";
import { useTranslation } from "react-i18next";

import { useAppActions } from "../../store";

interface TeamArchive {
  /** Offers Undo in a toast. */
  archiveTeam: () => void;
  restoreTeam: () => void;
}

export function useTeamArchive({ id, name }: Team): TeamArchive {
  const { t } = useTranslation(["teams", "common"]);
  const { updateTeam } = useAppActions();
  const showToast = useShowToast();

  function restoreTeam(): void {
    updateTeam(id, (team) => ({ ...team, archived: false }));
    showToast({ message: t("archiveTeam.restored", { name }) });
  }

  function archiveTeam(): void {
    updateTeam(id, (team) => ({ ...team, archived: true }));
    showToast({
      message: t("archiveTeam.archived", { name }),
      action: { label: t("common:actions.undo"), onPress: restoreTeam },
    });
  }

  return { archiveTeam, restoreTeam };
}
