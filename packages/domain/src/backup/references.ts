import type { AppData, Match } from "../schemas";
import { BackupError } from "./backup-error";
import type { RecordLists } from "./records";

function assertUnique(ids: string[], idName: string): void {
  const seenIds = new Set<string>();
  for (const id of ids) {
    if (seenIds.has(id)) throw new BackupError("invalidRecord", `Duplicate ${idName} "${id}"`);
    seenIds.add(id);
  }
}

function assertExists(id: string | undefined, knownIds: Set<string>, fieldPath: string): void {
  if (id !== undefined && !knownIds.has(id)) {
    throw new BackupError("brokenReference", `${fieldPath} refers to the missing id "${id}"`);
  }
}

function listIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

// Replies, player keys and builder drafts are exempt: they may outlive a deleted player.
function listCallUpPlayerIds({ callUp }: Match): string[] {
  return callUp ? [...callUp.selectedPlayerIds, ...Object.keys(callUp.rosterSnapshot)] : [];
}

/** Throws when two records share an id, since one would silently replace the other. */
export function assertUniqueIds({ teams, matches, venues, pendingOperations }: RecordLists): void {
  assertUnique(listIds(teams), "team id");
  assertUnique(listIds(matches), "match id");
  assertUnique(listIds(venues), "venue id");
  assertUnique(listIds(matches.flatMap((match) => match.poll ?? [])), "poll id");
  assertUnique(
    pendingOperations.map((operation) => operation.pollId),
    "operation pollId",
  );
  for (const team of teams) assertUnique(listIds(team.players), "player id");
}

export function assertReferences({ teams, matches, venues }: RecordLists): void {
  const teamIds = new Set(listIds(teams));
  const venueIds = new Set(listIds(venues));
  const playerIdsByTeamId = new Map(teams.map((team) => [team.id, new Set(listIds(team.players))]));

  for (const [index, team] of teams.entries()) {
    assertExists(team.defaultVenueId, venueIds, `teams[${index}].defaultVenueId`);
  }
  for (const [index, match] of matches.entries()) {
    assertExists(match.teamId, teamIds, `matches[${index}].teamId`);
    assertExists(match.venueId, venueIds, `matches[${index}].venueId`);
    const playerIds = playerIdsByTeamId.get(match.teamId) ?? new Set();
    for (const playerId of listCallUpPlayerIds(match)) {
      assertExists(playerId, playerIds, `matches[${index}].callUp`);
    }
  }
}

/** Lists the records without references to unreadable venues, which an import would refuse. */
export function listExportableRecords(data: AppData): RecordLists {
  const resolveVenueId = (venueId?: string): string | undefined =>
    venueId === undefined ? undefined : data.venues[venueId]?.id;

  return {
    teams: Object.values(data.teams).map((team) => ({
      ...team,
      defaultVenueId: resolveVenueId(team.defaultVenueId),
    })),
    matches: Object.values(data.matches).map((match) => ({
      ...match,
      venueId: resolveVenueId(match.venueId),
    })),
    venues: Object.values(data.venues),
    pendingOperations: Object.values(data.pendingOperations),
  };
}
