import { isPlayerInHistory, type Player, type Team } from "@squadsheet/domain";

import { getTeamMatches } from "../selectors";
import type { DataAccess } from "./data-access";
import { filterRecords } from "./record-map";

export interface TeamActions {
  saveTeam: (team: Team) => void;
  /** Does nothing when the team no longer exists. */
  updateTeam: (teamId: string, updater: (team: Team) => Team) => void;
  /** Deletes the team's matches too. */
  deleteTeam: (teamId: string) => void;
  /** Replaces the players with the same ids and appends the new ones. The others stay. */
  savePlayers: (teamId: string, players: readonly Player[]) => void;
  /** Archives a player who is in a roster snapshot, so that history stays intact. */
  deletePlayer: (teamId: string, playerId: string) => void;
}

export function createTeamSlice({ getData, commit }: DataAccess): TeamActions {
  function saveTeam(team: Team): void {
    commit({ teams: { ...getData().teams, [team.id]: team } });
  }

  function updateTeam(teamId: string, updater: (team: Team) => Team): void {
    const team = getData().teams[teamId];
    if (team) saveTeam(updater(team));
  }

  function updatePlayers(teamId: string, updater: (players: Player[]) => Player[]): void {
    updateTeam(teamId, (team) => ({ ...team, players: updater(team.players) }));
  }

  return {
    saveTeam,
    updateTeam,

    deleteTeam(teamId) {
      const { teams, matches } = getData();
      commit({
        teams: filterRecords(teams, (team) => team.id !== teamId),
        matches: filterRecords(matches, (match) => match.teamId !== teamId),
      });
    },

    savePlayers(teamId, savedPlayers) {
      updatePlayers(teamId, (players) => [
        ...new Map([...players, ...savedPlayers].map((player) => [player.id, player])).values(),
      ]);
    },

    deletePlayer(teamId, playerId) {
      const isInHistory = isPlayerInHistory(getTeamMatches(getData(), teamId), playerId);
      updatePlayers(teamId, (players) =>
        isInHistory
          ? players.map((player) =>
              player.id === playerId ? { ...player, archived: true } : player,
            )
          : players.filter((player) => player.id !== playerId),
      );
    },
  };
}
