import { deselectPlayers, getActivePlayers, isAvailable, selectPlayers } from "@squadsheet/domain";
import { TextButton } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MatchProps } from "../matches/use-match";
import type { DraftEditor } from "./use-call-up-draft";

/** Selects every available player, or clears them when all are selected. */
export function SelectAllButton({
  match,
  team,
  draft,
  updateDraft,
}: MatchProps & DraftEditor): ReactElement | null {
  const { t } = useTranslation("callUps");
  const playerIds = getActivePlayers(team)
    .map((player) => player.id)
    .filter((playerId) => isAvailable(match.replies[playerId]));
  if (playerIds.length === 0) return null;

  const areAllSelected = playerIds.every((playerId) => draft.selectedPlayerIds.includes(playerId));
  const changeSelection = areAllSelected ? deselectPlayers : selectPlayers;
  return (
    <TextButton
      isCompact
      label={areAllSelected ? t("builder.clearSelection") : t("builder.selectAll")}
      onPress={() => updateDraft((current) => changeSelection(current, playerIds))}
    />
  );
}
