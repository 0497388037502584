import type { Team } from "@squadsheet/domain";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { useAppStoreApi } from "../../store";

/** While the screen has focus, gives a light haptic for arriving votes and announces them. */
export function useVoteFeedback(matchId: string, team: Team): void {
  const { t } = useTranslation(["polls", "common"]);
  const store = useAppStoreApi();
  const subscribeToVotes = useCallback(
    () =>
      store.subscribe((state, previousState) => {
        const announcements = team.players.flatMap(({ id, displayName }) => {
          const answer = state.matches[matchId]?.replies[id]?.family?.answer;
          const previousAnswer = previousState.matches[matchId]?.replies[id]?.family?.answer;
          if (answer === undefined || answer === previousAnswer) return [];
          return t("reply.announcement", {
            playerName: displayName,
            answer: t(`common:answers.${answer}`),
          });
        });
        if (announcements.length === 0) return;
        AccessibilityInfo.announceForAccessibility(announcements.join("\n"));
        void impactAsync(ImpactFeedbackStyle.Light);
      }),
    [store, matchId, team, t],
  );
  useFocusEffect(subscribeToVotes);
}
