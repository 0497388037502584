import { getPlayerLabel, MAX_ACTIVE_PLAYER_COUNT, type PlannedPlayer } from "@squadsheet/domain";
import { IconLabel, ListRow, Shirt } from "@squadsheet/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SelectableRow } from "../selectable-row";

interface PlannedPlayerRowProps {
  row: PlannedPlayer;
  onEdit: () => void;
  onToggle: () => void;
}

function renderWarning(label: string): ReactElement {
  return <IconLabel icon={TriangleAlert} color="warningText" label={label} />;
}

export function PlannedPlayerRow({ row, onEdit, onToggle }: PlannedPlayerRowProps): ReactElement {
  const { t } = useTranslation("imports");
  const { player, status, existingPlayer, hasUnreadableNumber } = row;
  const hasConflict = status === "duplicateLabel" || status === "rosterFull";

  function renderSubtitle(): ReactNode {
    if (hasConflict)
      return renderWarning(t(`roster.${status}`, { maxPlayerCount: MAX_ACTIVE_PLAYER_COUNT }));
    if (existingPlayer) {
      const key = existingPlayer.archived ? "roster.archivedPlayer" : "roster.existingPlayer";
      return t(key, { label: getPlayerLabel(existingPlayer) });
    }
    return hasUnreadableNumber ? renderWarning(t("roster.unreadableNumber")) : player.position;
  }

  return (
    <SelectableRow
      label={getPlayerLabel(player)}
      isChecked={status === "new"}
      onToggle={hasConflict ? undefined : onToggle}
    >
      <ListRow
        leading={<Shirt number={player.shirtNumber} isMuted={status !== "new"} />}
        title={player.displayName}
        subtitle={renderSubtitle()}
        hasChevron={hasConflict}
        onPress={onEdit}
      />
    </SelectableRow>
  );
}
