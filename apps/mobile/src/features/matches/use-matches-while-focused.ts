import type { AppData } from "@squadsheet/domain";
import { useIsFocused } from "expo-router";

import { useRetainedRecord } from "../../navigation/use-retained-record";
import { useAppStore, useAppStoreApi } from "../../store";

/** Subscribes only while the screen has focus, so that a vote does not re-render a covered list. */
export function useMatchesWhileFocused(): AppData["matches"] {
  const store = useAppStoreApi();
  const isFocused = useIsFocused();
  const matches = useAppStore((state) => (isFocused ? state.matches : undefined));
  return useRetainedRecord(matches) ?? store.getState().matches;
}
