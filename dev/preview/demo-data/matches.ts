import {
  addDaysToDate,
  type Answer,
  createCallUpDraft,
  createDraftMatch,
  getActivePlayers,
  getMatchFormDefaults,
  type Match,
  publishCallUp,
  type Team,
} from "@squadsheet/domain";

import { HOME_VENUE, SECOND_TEAM } from "./teams";

const PAST_OPPONENTS = [
  "Oakfield Juniors",
  "Castle Rangers",
  "Westbrook",
  "Hillside Colts",
  "Marsh Lane",
  "Kingsway",
  "Eastfield",
  "Old Mill",
];

/** `weekOffset` counts Saturdays from the next one. Odd weeks are home matches. */
function buildDraft(id: string, team: Team, opponent: string, weekOffset: number): Match {
  const defaults = getMatchFormDefaults(team, [], new Date());
  return createDraftMatch(
    {
      teamId: team.id,
      opponent,
      date: addDaysToDate(defaults.date, weekOffset * 7),
      time: "10:30",
      homeAway: weekOffset % 2 === 0 ? "away" : "home",
      venueId: HOME_VENUE.id,
      notes: undefined,
    },
    {
      id,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      createdAt: new Date().toISOString(),
    },
  );
}

function getDemoAnswer(playerIndex: number, seed: number): Answer {
  const draw = (playerIndex * 5 + seed * 3) % 17;
  if (draw === 0) return "unavailable";
  return draw === 1 ? "none" : "available";
}

/** `seed` varies the answers and the players who are left out. */
function publishMatch(match: Match, team: Team, seed: number): Match {
  const players = getActivePlayers(team);
  const replies = Object.fromEntries(
    players.map((player, index) => [
      player.id,
      { family: { answer: getDemoAnswer(index, seed), updatedAt: match.createdAt } },
    ]),
  );
  const selectedPlayerIds = players
    .filter(
      (_, index) =>
        getDemoAnswer(index, seed) === "available" && (index + Math.floor(seed / 2)) % 7 !== 6,
    )
    .map((player) => player.id);
  const draft = {
    ...createCallUpDraft(team, []),
    selectedPlayerIds,
    note: "Bring shin pads and water.",
  };
  return publishCallUp({ ...match, replies }, { draft, team, venue: HOME_VENUE, now: new Date() });
}

/** The match "polling" is still a draft here, because only the server can give it a poll. */
export function buildDemoMatches(team: Team): Match[] {
  return [
    buildDraft("polling", team, "Rivals FC", 1),
    { ...buildDraft("draft", team, "Northgate United", 2), notes: "Cup second round. Pitch 3." },
    {
      ...publishMatch(buildDraft("published", SECOND_TEAM, "Harbour Town", 0), SECOND_TEAM, 3),
      // The oldest match, so that screens default to `team`.
      createdAt: SECOND_TEAM.createdAt,
    },
    { ...buildDraft("cancelled", team, "St Anne's", -3), status: "cancelled" },
    ...PAST_OPPONENTS.map((opponent, index) =>
      publishMatch(buildDraft(`past-${index + 1}`, team, opponent, -4 - index), team, index),
    ),
  ];
}
