import fc from "fast-check";

import { buildPlayer, buildPlayers } from "../../../test/factories";
import type { Player } from "../../schemas";
import { getPlayerLabel } from "../../teams";
import { parseRoster } from "./parse-roster";
import {
  createImportedPlayer,
  DEFAULT_ROSTER_CHOICES,
  getRosterOptionNames,
  planRosterImport,
  type RosterChoices,
} from "./roster-plan";

function planImport(text: string, players: Player[] = [], choices: Partial<RosterChoices> = {}) {
  return planRosterImport(parseRoster(text), players, { ...DEFAULT_ROSTER_CHOICES, ...choices });
}

function describePlan(...parameters: Parameters<typeof planImport>) {
  return planImport(...parameters).map(
    ({ player, status }) => `${getPlayerLabel(player)}: ${status}`,
  );
}

test("shortens names by default", () => {
  expect(describePlan("7 Mateo Ruiz")).toEqual(["#7 Mateo R.: new"]);
});

test("keeps full names when shortening is off", () => {
  expect(describePlan("7 Mateo Ruiz", [], { shouldShortenNames: false })).toEqual([
    "#7 Mateo Ruiz: new",
  ]);
});

test("reads the last word as the first name on request", () => {
  expect(describePlan("De Rossi Marco", [], { hasLastNameFirst: true })).toEqual(["Marco D.: new"]);
});

test("uses list numbers as shirt numbers on request", () => {
  expect(describePlan("1. Noah\n2. Kai", [], { shouldUseListNumbers: true })).toEqual([
    "#1 Noah: new",
    "#2 Kai: new",
  ]);
});

test.each([
  ["First name,Last name\nKai,Ng", ["shouldShortenNames"]],
  ["Rossi Marco", ["shouldShortenNames", "hasLastNameFirst"]],
  ["1. Noah B.\n2. Kai N.", ["shouldShortenNames", "shouldUseListNumbers"]],
])("offers for %j the options %j", (text, optionNames) => {
  expect(getRosterOptionNames(parseRoster(text))).toEqual(optionNames);
});

test.each(["1 Noah B.", "1 Noah Brown", "NOAH BROWN", "Noah"])(
  "recognises %s as #1 Noah B.",
  (text) => {
    expect(planImport(text, [buildPlayer()])).toMatchObject([
      { status: "existing", existingPlayer: { id: "player-1" } },
    ]);
  },
);

test("adds a namesake with another number under a longer initial", () => {
  expect(describePlan("9 Noah Baker", [buildPlayer()])).toEqual(["#9 Noah Ba.: new"]);
});

test("matches a stored player to only one of two namesakes", () => {
  expect(describePlan("Noah Baker\n1 Noah Brown", [buildPlayer()])).toEqual([
    "Noah Ba.: new",
    "#1 Noah Br.: existing",
  ]);
});

test("adds the twin of a stored player", () => {
  const twin = buildPlayer({ displayName: "Mía V.", shirtNumber: undefined });

  expect(describePlan("Mía Vidal\nMila Vidal", [twin])).toEqual([
    "Mía V.: existing",
    "Mila V.: new",
  ]);
});

test("marks the second of two identical labels as a duplicate", () => {
  expect(describePlan("Sam Lee\nSam Lee")).toEqual(["Sam L.: new", "Sam L.: duplicateLabel"]);
});

test("keeps an edited name as typed", () => {
  const editedPlayers = { 1: { displayName: "Samuel Lee", shirtNumber: 3 } };

  expect(describePlan("Sam Lee\nSam Lee", [], { editedPlayers })).toEqual([
    "Sam L.: new",
    "#3 Samuel Lee: new",
  ]);
});

test("adds a recognised player whom the coach selects under a longer initial", () => {
  expect(describePlan("Noah Baker", [buildPlayer()], { selections: { 0: true } })).toEqual([
    "Noah Ba.: new",
  ]);
});

test("stops at 100 active players", () => {
  expect(describePlan("Kai\nMia", buildPlayers(99))).toEqual(["Kai: new", "Mia: rosterFull"]);
});

test("does not count a deselected player towards the limit", () => {
  expect(describePlan("Kai\nMia", buildPlayers(99), { selections: { 0: false } })).toEqual([
    "Kai: deselected",
    "Mia: new",
  ]);
});

test("adds nothing when any list is imported twice", () => {
  const line = fc
    .tuple(
      fc.constantFrom("", "#4", "#7"),
      fc.constantFrom("Mia", "Mía", "Mila", "Juan Carlos"),
      fc.constantFrom("", "V.", "Vidal", "Vidale", "Vogel", "van Vliet", "O'Neill", "Weiß"),
    )
    .map((words) => words.join(" "));

  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), fc.boolean(), (lines, shouldShortenNames) => {
      const text = lines.join("\n");
      const players = planImport(text, [], { shouldShortenNames })
        .filter(({ status }) => status === "new")
        .map(({ player, index }) => createImportedPlayer(player, `player-${index}`));

      expect(planImport(text, players).filter(({ status }) => status === "new")).toEqual([]);
    }),
    { seed: 5, numRuns: 300 },
  );
});
