import type { Team } from "@squadsheet/domain";
import { useShallow } from "zustand/react/shallow";

import { useAppStore } from "../../store";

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
