import type { Player, Team, Venue } from "@squadsheet/domain";

type PlayerRecord = [shirtNumber: number, displayName: string, position?: string];

const U12_PLAYERS: PlayerRecord[] = [
  [1, "Noah B.", "Goalkeeper"],
  [2, "Omar S.", "Defender"],
  [3, "Amara O.", "Defender"],
  [4, "Luca F.", "Midfielder"],
  [5, "Zoë K.", "Midfielder"],
  [6, "Sam W.", "Defender"],
  [7, "Mateo R.", "Forward"],
  [8, "Ivy T.", "Midfielder"],
  [9, "Yusuf D.", "Forward"],
  [10, "Ella M.", "Midfielder"],
  [11, "Kai N.", "Forward"],
  [12, "Rosa P.", "Defender"],
  [13, "Leo C.", "Goalkeeper"],
  [14, "Finn H.", "Midfielder"],
];

const U10_NAMES = [
  "Maya L.",
  "Nina G.",
  "Sofia A.",
  "Hana Y.",
  "Lily E.",
  "Aisha K.",
  "Greta V.",
  "Chloe D.",
  "Isla R.",
  "Jade P.",
  "Tess O.",
];

const LONG_FIRST_NAMES = [
  "Maximiliane-Alexandrina",
  "Konstantin-Bartholomäus",
  "Friederike-Wilhelminchen",
];

function buildPlayers(records: PlayerRecord[]): Player[] {
  return records.map(([shirtNumber, displayName, position]) => ({
    id: `player-${shirtNumber}`,
    displayName,
    shirtNumber,
    position,
    active: true,
    archived: false,
  }));
}

export const HOME_VENUE: Venue = {
  id: "riverside",
  name: "Riverside Park",
  address: "Mill Lane",
  coordinates: { lat: 51.5549, lng: -0.0218 },
  isLinkConfirmed: false,
  archived: false,
};

export const MAIN_TEAM: Team = {
  id: "u12",
  name: "U12 A",
  category: "Under 12",
  defaultKit: "Red home",
  defaultVenueId: HOME_VENUE.id,
  archived: false,
  createdAt: "2026-08-20T09:00:00.000Z",
  players: [
    ...buildPlayers(U12_PLAYERS),
    {
      id: "inactive",
      displayName: "Theo G.",
      shirtNumber: 15,
      position: "Forward",
      active: false,
      archived: false,
    },
    {
      id: "archived",
      displayName: "Mia J.",
      shirtNumber: 16,
      position: "Forward",
      active: true,
      archived: true,
    },
  ],
};

/** The main team with 30 players and names of about 40 characters. */
export const LONG_NAMES_TEAM: Team = {
  ...MAIN_TEAM,
  name: "Spielgemeinschaft Oberhausen-Sterkrade D1",
  defaultKit: "Rot-weiß gestreiftes Heimtrikot, Stutzen",
  players: buildPlayers(
    Array.from({ length: 30 }, (_, index) => [
      index + 1,
      `${LONG_FIRST_NAMES[index % 3]} Schwarzenberger`,
      "Zentrales Mittelfeld",
    ]),
  ),
};

export const SECOND_TEAM: Team = {
  id: "u10",
  name: "U10 Girls",
  category: "Under 10",
  defaultKit: "Blue away",
  archived: false,
  createdAt: "2026-08-21T09:00:00.000Z",
  players: buildPlayers(U10_NAMES.map((name, index) => [index + 1, name])),
};

export const ARCHIVED_TEAM: Team = {
  ...SECOND_TEAM,
  id: "u9",
  name: "U9 Minis",
  category: "Under 9",
  archived: true,
};
