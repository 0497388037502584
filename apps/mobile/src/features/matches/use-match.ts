import type { Match, Team } from "@squadsheet/domain";
import { useShallow } from "zustand/react/shallow";

import { useRetainedRecord } from "../../navigation/use-retained-record";
import { useAppStore } from "../../store";

/** A match without the fields that a vote changes. */
export type MatchOverview = Omit<Match, "replies" | "poll">;

export interface MatchProps<MatchType extends MatchOverview = Match> {
  match: MatchType;
  team: Team;
}

function toOverview({ replies: _replies, poll: _poll, ...overview }: Match): MatchOverview {
  return overview;
}

function useMatchProps<MatchType extends MatchOverview>(
  storedMatch: MatchType | undefined,
): MatchProps<MatchType> | undefined {
  const match = useRetainedRecord(storedMatch);
  const team = useRetainedRecord(useAppStore((state) => match && state.teams[match.teamId]));
  return match && team && { match, team };
}

export function useMatch(matchId: string): MatchProps | undefined {
  return useMatchProps(useAppStore((state) => state.matches[matchId]));
}

/** Like `useMatch`, but an arriving vote does not re-render the caller. */
export function useMatchOverview(matchId: string): MatchProps<MatchOverview> | undefined {
  const overview = useAppStore(
    useShallow((state) => {
      const match = state.matches[matchId];
      return match && toOverview(match);
    }),
  );
  return useMatchProps(overview);
}

/** Like `useMatch`, but keeps the last polling state while a published match's screens close. */
export function usePollingMatch(matchId: string): MatchProps | undefined {
  const match = useAppStore((state) => state.matches[matchId]);
  return useMatchProps(match?.status === "polling" ? match : undefined);
}
