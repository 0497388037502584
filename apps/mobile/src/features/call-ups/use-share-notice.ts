import { isPublished } from "@squadsheet/domain";

import { regenerateNoticeText } from "../../messages/notice-message";
import { getMatchTeam, useAppActions, useAppStoreApi } from "../../store";
import { useShare } from "../sharing/use-share";

/** Returns a function that regenerates a published match's notice and opens the share sheet. */
export function useShareNotice(matchId: string): () => Promise<void> {
  const store = useAppStoreApi();
  const { updateMatch } = useAppActions();
  const { shareText } = useShare();
  return async () => {
    const state = store.getState();
    const storedMatch = state.matches[matchId];
    if (!storedMatch || !isPublished(storedMatch)) return;
    const match = regenerateNoticeText(
      storedMatch,
      getMatchTeam(state, storedMatch),
      state.settings,
    );
    updateMatch(matchId, () => match);
    await shareText(match.callUp.noticeText);
  };
}
