import {
  type Answer,
  type AppData,
  type CallUp,
  type CallUpDraft,
  DEFAULT_SETTINGS,
  type Match,
  type MatchPoll,
  type PendingOperation,
  type Player,
  type PlayerReplies,
  type PublishedMatch,
  type Settings,
  type Team,
  type Venue,
} from "../src";

const CREATED_AT = "2027-01-04T09:00:00.000Z";

export function buildPlayer(overrides: Partial<Player> = {}): Player {
  return {
    id: "player-1",
    displayName: "Noah B.",
    shirtNumber: 1,
    active: true,
    archived: false,
    ...overrides,
  };
}

/** Builds "Player 1" (id `player-1`, shirt number 1) to "Player `playerCount`". */
export function buildPlayers(playerCount: number): Player[] {
  return Array.from({ length: playerCount }, (_, index) =>
    buildPlayer({
      id: `player-${index + 1}`,
      displayName: `Player ${index + 1}`,
      shirtNumber: index + 1,
    }),
  );
}

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: "team-1",
    name: "U12 A",
    archived: false,
    createdAt: CREATED_AT,
    players: buildPlayers(12),
    ...overrides,
  };
}

export function buildVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: "venue-1",
    name: "Riverside Park",
    address: "Mill Lane",
    coordinates: { lat: 51.5549, lng: -0.0218 },
    isLinkConfirmed: false,
    archived: false,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: "match-1",
    teamId: "team-1",
    opponent: "Rivals FC",
    startsAt: "2027-01-16T10:30:00+01:00",
    timeZone: "Europe/Madrid",
    homeAway: "home",
    status: "draft",
    createdAt: CREATED_AT,
    replies: {},
    ...overrides,
  };
}

/** Builds an open poll in which `player-N` has the key `key-N`. */
export function buildPoll(overrides: Partial<MatchPoll> = {}): MatchPoll {
  return {
    id: "a1B2c3D4e5F6g7H8i9J0kL",
    ownerSecret: "ab".repeat(32),
    playerKeys: Object.fromEntries(
      buildPlayers(12).map((player) => [player.id, `key-${player.shirtNumber}`]),
    ),
    state: "open",
    syncedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPollingMatch(overrides: Partial<Match> = {}): Match {
  return buildMatch({ status: "polling", poll: buildPoll(), ...overrides });
}

export function buildFamilyReply(
  answer: Answer,
  updatedAt = "2027-01-05T18:00:00.000Z",
): PlayerReplies {
  return { family: { answer, updatedAt } };
}

export function buildCallUpDraft(overrides: Partial<CallUpDraft> = {}): CallUpDraft {
  return {
    selectedPlayerIds: [],
    confirmedPlayerIds: [],
    leadMinutes: 45,
    kit: "Red home",
    note: "",
    ...overrides,
  };
}

export function buildCallUp(overrides: Partial<CallUp> = {}): CallUp {
  return {
    meetAt: "2027-01-16T09:45:00+01:00",
    kit: "Red home",
    venue: buildVenue(),
    selectedPlayerIds: ["player-1"],
    rosterSnapshot: Object.fromEntries(buildPlayers(12).map((player) => [player.id, "available"])),
    publishedAt: CREATED_AT,
    noticeText: "CALL-UP · U12 A",
    ...overrides,
  };
}

export function buildPublishedMatch(overrides: Partial<PublishedMatch> = {}): PublishedMatch {
  const match = buildMatch({ status: "published", poll: buildPoll({ state: "closed" }) });
  return { ...match, callUp: buildCallUp(), ...overrides };
}

interface AppDataRecords {
  teams?: Team[];
  matches?: Match[];
  venues?: Venue[];
  settings?: Partial<Settings>;
  pendingOperations?: PendingOperation[];
}

export function buildAppData(records: AppDataRecords = {}): AppData {
  const { teams = [], matches = [], venues = [], settings, pendingOperations = [] } = records;
  return {
    teams: Object.fromEntries(teams.map((team) => [team.id, team])),
    matches: Object.fromEntries(matches.map((match) => [match.id, match])),
    venues: Object.fromEntries(venues.map((venue) => [venue.id, venue])),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    pendingOperations: Object.fromEntries(
      pendingOperations.map((operation) => [operation.pollId, operation]),
    ),
  };
}
