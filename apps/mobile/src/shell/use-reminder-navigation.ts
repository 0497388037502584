import { useNavigation } from "expo-router";
import { CommonActions } from "expo-router/react-navigation";
import { useEffect } from "react";

import { useAdapters } from "../adapters/context";

/**
 * Opens a pressed reminder's match directly above the tabs, whose screen must be the caller.
 * A builder or editor that stayed below the match would outlive its publication.
 */
export function useReminderNavigation(): void {
  const { notifications } = useAdapters();
  const navigation = useNavigation();

  useEffect(() => {
    function openMatch(matchId: string): void {
      const matchRoute = { name: "matches/[matchId]/index", params: { matchId } };
      // One action, so that a form with unsaved input can hold all of it until the coach decides.
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), matchRoute],
        }),
      );
    }
    return notifications.subscribeToReminderPress(openMatch);
  }, [notifications, navigation]);
}
