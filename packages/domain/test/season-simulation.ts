import fc from "fast-check";

import { addDaysToDate, computeRotation, type Match, publishCallUp, suggestSquad } from "../src";
import {
  buildCallUpDraft,
  buildFamilyReply,
  buildPlayers,
  buildPollingMatch,
  buildTeam,
  buildVenue,
} from "./factories";

const MATCH_COUNT = 30;
const SQUAD_SIZE = 10;
const SEASON = { from: "2026-08-01", to: "2027-07-31" };
const team = buildTeam({ players: buildPlayers(16) });

/** One player's availability for each match, drawn at a personal rate of 60 to 100%. */
const playerAvailability = fc
  .tuple(
    fc.integer({ min: 60, max: 100 }),
    fc.array(fc.integer({ min: 1, max: 100 }), { minLength: MATCH_COUNT, maxLength: MATCH_COUNT }),
  )
  .map(([percentage, draws]) => draws.map((draw) => draw <= percentage));

function simulateSeason(availability: boolean[][]): Match[] {
  const matches: Match[] = [];
  for (let matchIndex = 0; matchIndex < MATCH_COUNT; matchIndex += 1) {
    const replies = Object.fromEntries(
      team.players.map((player, index) => [
        player.id,
        buildFamilyReply(availability[index][matchIndex] ? "available" : "unavailable"),
      ]),
    );
    const rotations = computeRotation(team, matches, SEASON);
    const selectedPlayerIds = suggestSquad({
      rotations,
      replies,
      selectedPlayerIds: [],
      squadSize: SQUAD_SIZE,
    });
    const match = buildPollingMatch({
      replies,
      startsAt: `${addDaysToDate(SEASON.from, matchIndex * 7)}T10:00:00+01:00`,
    });
    matches.push(
      publishCallUp(match, {
        draft: buildCallUpDraft({ selectedPlayerIds }),
        team,
        venue: buildVenue(),
        now: new Date(0),
      }),
    );
  }
  return matches;
}

function getOmissionSpread(matches: Match[]): number {
  const rates = computeRotation(team, matches, SEASON).map(
    ({ omissionCount, calledUpCount }) => (100 * omissionCount) / (omissionCount + calledUpCount),
  );
  return Math.max(...rates) - Math.min(...rates);
}

/** Returns the mean gap, in percentage points, between a season's highest and lowest omission rate. */
export function simulateMeanOmissionSpread(seasonCount: number, seed: number): number {
  const teamAvailability = fc.noBias(fc.tuple(...team.players.map(() => playerAvailability)));
  const spreads = fc
    .sample(teamAvailability, { seed, numRuns: seasonCount })
    .map(simulateSeason)
    .map(getOmissionSpread);
  return spreads.reduce((sum, spread) => sum + spread) / seasonCount;
}
