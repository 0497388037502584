import type { MatchPoll } from "@squadsheet/domain";

import { useAppStore } from "../../store";

/** Subscribes to one field of a match's poll, because each vote changes the poll's `syncedAt`. */
export function usePollField<Field extends keyof MatchPoll>(
  matchId: string,
  field: Field,
): MatchPoll[Field] | undefined {
  return useAppStore((state) => state.matches[matchId]?.poll?.[field]);
}
