import { indexById, type Match } from "@squadsheet/domain";

import type { DataAccess } from "./data-access";
import { filterRecords } from "./record-map";

export interface MatchActions {
  addMatches: (matches: readonly Match[]) => void;
  /** Does nothing when the match no longer exists, or when `updater` returns its argument. */
  updateMatch: (matchId: string, updater: (match: Match) => Match) => void;
  /** Does nothing for a published match. */
  cancelMatch: (matchId: string) => void;
  deleteMatch: (matchId: string) => void;
}

export function createMatchSlice({ getData, commit }: DataAccess): MatchActions {
  function saveMatches(savedMatches: readonly Match[]): void {
    const { teams, matches } = getData();
    const orphan = savedMatches.find((match) => !teams[match.teamId]);
    if (orphan) throw new Error(`Cannot save match ${orphan.id}: unknown teamId ${orphan.teamId}`);
    commit({ matches: { ...matches, ...indexById(savedMatches) } });
  }

  function updateMatch(matchId: string, updater: (match: Match) => Match): void {
    const match = getData().matches[matchId];
    if (!match) return;
    const updatedMatch = updater(match);
    if (updatedMatch !== match) saveMatches([updatedMatch]);
  }

  return {
    addMatches: saveMatches,
    updateMatch,

    cancelMatch(matchId) {
      updateMatch(matchId, (match) =>
        match.status === "published" ? match : { ...match, status: "cancelled" },
      );
    },

    deleteMatch(matchId) {
      commit({ matches: filterRecords(getData().matches, (match) => match.id !== matchId) });
    },
  };
}
