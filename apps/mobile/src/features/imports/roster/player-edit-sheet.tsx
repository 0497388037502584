import type { ImportedPlayer, Player } from "@squadsheet/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlayerDetailFields } from "../../teams/players/player-detail-fields";
import { usePlayerForm } from "../../teams/players/use-player-form";
import { RowEditSheet } from "../row-edit-sheet";

interface PlayerEditSheetProps {
  player: Player;
  teammates: readonly Player[];
  onSave: (player: ImportedPlayer) => void;
  onClose: () => void;
}

export function PlayerEditSheet({
  player,
  teammates,
  onSave,
  onClose,
}: PlayerEditSheetProps): ReactElement {
  const { t } = useTranslation("teams");
  const form = usePlayerForm(teammates, player);
  return (
    <RowEditSheet
      title={t("player.editTitle")}
      form={form}
      onSave={({ displayName, shirtNumber, position }) =>
        onSave({ displayName, shirtNumber, position })
      }
      onClose={onClose}
    >
      <PlayerDetailFields form={form} teammates={teammates} />
    </RowEditSheet>
  );
}
