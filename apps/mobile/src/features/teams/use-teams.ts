import type { Match, Team } from "@squadsheet/domain";
import { useShallow } from "zustand/react/shallow";

import { useRetainedRecord } from "../../navigation/use-retained-record";
import { getTeamMatches, useAppStore } from "../../store";

/** Returns every team, oldest first. */
export function useTeams(): Team[] {
  return useAppStore(
    useShallow((state) =>
      Object.values(state.teams).sort(
        (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
      ),
    ),
  );
}

export function useActiveTeams(): Team[] {
  return useTeams().filter((team) => !team.archived);
}

export function useTeam(teamId: string): Team | undefined {
  return useRetainedRecord(useAppStore((state) => state.teams[teamId]));
}

export function useTeamMatches(teamId: string): Match[] {
  return useAppStore(useShallow((state) => getTeamMatches(state, teamId)));
}
