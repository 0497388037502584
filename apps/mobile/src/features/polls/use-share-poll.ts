import { buildPollMessage } from "../../messages/poll-message";
import { getMatchTeam, useAppStoreApi } from "../../store";
import { useBuildPollLink } from "../../sync";
import { useShare } from "../sharing/use-share";

/** Returns a function that opens the share sheet with the match's current poll message. */
export function useSharePoll(matchId: string): () => Promise<void> {
  const store = useAppStoreApi();
  const buildPollLink = useBuildPollLink();
  const { shareMessage } = useShare();
  return async () => {
    const state = store.getState();
    const match = state.matches[matchId];
    if (!match?.poll) return;
    const pollLink = buildPollLink(match.poll.id);
    await shareMessage((language) =>
      buildPollMessage(match, getMatchTeam(state, match), pollLink, language),
    );
  };
}
