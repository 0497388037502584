import {
  type CallUpDraft,
  createCallUpDraft,
  deselectPlayers,
  getDroppedPlayerIds,
} from "@squadsheet/domain";
import { useCallback, useEffect, useState } from "react";

import { useAppActions, useAppStoreApi } from "../../store";
import type { MatchProps } from "../matches/use-match";

export interface DraftEditor {
  draft: CallUpDraft;
  updateDraft: (updater: (draft: CallUpDraft) => CallUpDraft) => void;
}

/** Stores the match's draft on opening, without the players who have since left the roster. */
export function useCallUpDraft({
  match,
  team,
}: MatchProps): DraftEditor & { droppedPlayerCount: number } {
  const store = useAppStoreApi();
  const { updateMatch } = useAppActions();
  const [initialDraft] = useState(
    () => match.callUpDraft ?? createCallUpDraft(team, Object.values(store.getState().matches)),
  );
  const [droppedPlayerIds] = useState(() => getDroppedPlayerIds(initialDraft, team));

  const updateDraft: DraftEditor["updateDraft"] = useCallback(
    (updater) =>
      updateMatch(match.id, (current) => ({
        ...current,
        callUpDraft: updater(current.callUpDraft ?? initialDraft),
      })),
    [updateMatch, match.id, initialDraft],
  );

  useEffect(
    () => updateDraft((draft) => deselectPlayers(draft, droppedPlayerIds)),
    [updateDraft, droppedPlayerIds],
  );

  return {
    draft: match.callUpDraft ?? initialDraft,
    updateDraft,
    droppedPlayerCount: droppedPlayerIds.length,
  };
}
