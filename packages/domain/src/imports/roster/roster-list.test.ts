import { parseRoster } from "./parse-roster";

function parseNames(text: string) {
  return parseRoster(text).players.map((player) => player.displayName);
}

test.each([
  "7 Mateo Ruiz",
  "7. Mateo Ruiz",
  "7: Mateo Ruiz",
  "07 – Mateo Ruiz",
  "7-Mateo Ruiz",
  "Nr. 7 Mateo Ruiz",
  "Mateo Ruiz 7",
  "Mateo Ruiz #7",
  "Mateo Ruiz - 7",
  "Mateo Ruiz: 7",
  "Mateo Ruiz, 7",
  "Mateo Ruiz (nº 7)",
  "- *Mateo Ruiz* (7) ⚽✅",
  "7️⃣ Mateo Ruiz",
  "7 Mateo Ruiz (captain)",
  "7 Mateo Ruiz (from 10:30)",
  "7 Ruiz, Mateo",
  "7\tMateo\tRuiz",
  "Mateo,Ruiz,7,ann@example.com",
  '"Mateo Ruiz";"7";"12/03/2015"',
  "7 Mateo Ruiz +44 7700 900123",
  "7 Mateo Ruiz - 07700 900123",
  "7 Mateo Ruiz 12.03.2015",
  "7 Mateo Ruiz <ann@example.com>",
  "7 Mateo Ruiz (mum: Ann 07700 900123)",
  "7 Mateo Ruiz - parent: Ann Ruiz",
  "[08/01/2027, 18:45:02] Pat Lane: 7 Mateo Ruiz",
  "08/01/2027, 18:45 - Pat Lane: Mateo Ruiz 7",
  "1. Mateo Ruiz (#7)",
  "a) Mateo Ruiz 7",
  "✓ Mateo Ruiz 7",
  "→ 7 Mateo Ruiz",
])("reads the line %j", (line) => {
  expect(parseRoster(line).players).toEqual([{ displayName: "Mateo Ruiz", shirtNumber: 7 }]);
});

test("reads a position in cells without a header", () => {
  expect(parseRoster("9\tKai Ng\tStriker\n4\tMia Vidal\tDefensa").players).toEqual([
    { displayName: "Kai Ng", shirtNumber: 9, position: "Striker" },
    { displayName: "Mia Vidal", shirtNumber: 4, position: "Defensa" },
  ]);
});

test.each([
  "Jean-Luc O’Neill",
  "Tom Trainer",
  "Rosa",
  "Noé",
  "Anna List",
  "Иван Петров",
  "李明",
  "=A1+1",
])("keeps the name %s", (name) => {
  expect(parseNames(`• Kai Ng\n• ${name}`)).toEqual(["Kai Ng", name]);
});

test("does not take list numbering for shirt numbers", () => {
  const roster = parseRoster("1. Noah\n2. Mateo\n3) Zoë");

  expect(roster.players).toEqual([
    { displayName: "Noah" },
    { displayName: "Mateo" },
    { displayName: "Zoë" },
  ]);
  expect(roster.playerHints.map((hints) => hints.listNumber)).toEqual([1, 2, 3]);
});

test("reads numbers with gaps as shirt numbers", () => {
  expect(
    parseRoster("1. Noah\n2. Mateo\n9. Zoë").players.map((player) => player.shirtNumber),
  ).toEqual([1, 2, 9]);
});

test("flags a line with two different numbers", () => {
  const roster = parseRoster("Kai Ng\t11\t7");

  expect(roster.players).toEqual([{ displayName: "Kai Ng" }]);
  expect(roster.playerHints).toEqual([{ hasUnreadableNumber: true }]);
});

test.each([
  "Noah B., Mateo R., Zoë K.",
  "Noah B.,Mateo R.,Zoë K.",
  "Noah B.; Mateo R.; Zoë K.",
  "Noah B., Mateo R. and Zoë K.",
  "Squad: Noah B., Mateo R. & Zoë K.",
  "Keepers: Noah B.\nDefenders: Mateo R., Zoë K.",
])("reads several names on a line in %j", (text) => {
  expect(parseNames(text)).toEqual(["Noah B.", "Mateo R.", "Zoë K."]);
});

test("reads a whole squad on one long line", () => {
  expect(parseNames(Array(30).fill("Alexandra Richardson").join(", "))).toEqual(
    Array(30).fill("Alexandra Richardson"),
  );
});

test("reads lines of last names, a comma and first names", () => {
  expect(parseNames("García López, Juan Carlos\nVidal, Mía")).toEqual([
    "Juan Carlos García López",
    "Mía Vidal",
  ]);
});

test.each([
  "Coach: Pat Lane",
  "Coach Pat",
  "Pat Lane coach",
  "All. Verdi Paolo",
  "Pat Lane (assistant coach)",
  "Pat Lane - Trainer",
  "Staff:\nPat Lane",
  "Cuerpo técnico\nPat Lane",
])("skips the staff in %j", (lines) => {
  const roster = parseRoster(`Kai Ng\n${lines}`);

  expect(roster.players).toEqual([{ displayName: "Kai Ng" }]);
  expect(roster.skippedRows.at(-1)?.reason).toBe("staff");
});

test.each([
  "Coaches:\nPat Lane\n\nKai Ng",
  "Coaches:\nPat Lane\nPlayers:\nKai Ng",
  "Coaches:\nPat Lane\n7 Kai Ng",
])("ends the staff section in %j", (text) => {
  expect(parseNames(text)).toEqual(["Kai Ng"]);
});

test.each([
  "Name",
  "*U12 Lions*",
  "Under 12",
  "Season 2026/27",
  "Millbrook Lions",
  "Hi all, here they are!",
  "Hello parents, here is the list:",
])("reports the heading %s", (heading) => {
  const roster = parseRoster(`${heading}\n- Kai Ng\n- Mia Vidal`);

  expect(roster.players).toHaveLength(2);
  expect(roster.skippedRows).toMatchObject([{ lineNumber: 1, reason: "heading" }]);
});

test("reports a line with only a phone number, without the number", () => {
  expect(parseRoster("Kai Ng\n+44 7700 900123").skippedRows).toEqual([
    { lineNumber: 2, text: "", reason: "missingName" },
  ]);
});

test.each(["Mia & Mila Vidal (twins)", "- Mia y Mila Vidal"])("reads %s as two players", (line) => {
  expect(parseNames(line)).toEqual(["Mia Vidal", "Mila Vidal"]);
});

test.each(["Kai Ng GK", "GK Kai Ng", "Kai Ng, GK", "Kai Ng (GK)"])(
  "reads the position in %s",
  (line) => {
    expect(parseRoster(line).players).toEqual([{ displayName: "Kai Ng", position: "GK" }]);
  },
);

test("does not take a role for a header", () => {
  expect(parseNames("Kai Ng,Player\nPat Lane,Staff\nMia Vidal,Player")).toEqual([
    "Kai Ng",
    "Mia Vidal",
  ]);
});

test.each([
  "Meet 9:15 at the club",
  "KO 10am",
  "Ritrovo ore 14.30 al campo",
  "RDV 9h30 au stade",
  "Treffpunkt 10 Uhr",
])("skips the line with a time in %s", (line) => {
  expect(parseNames(`Kai Ng\nMia Vidal\n${line}`)).toEqual(["Kai Ng", "Mia Vidal"]);
});

test.each(["Bring shin pads and water", "Lugar: Campo Municipal"])(
  "skips the remark %s below a numbered list",
  (remark) => {
    expect(parseNames(`Millbrook Lions\n1. Kai\n2. Mia\n\n${remark}`)).toEqual(["Kai", "Mia"]);
  },
);

test.each(["Jan van Dijk", "Subs: Jan van Dijk"])("reads %s below a numbered list", (line) => {
  expect(parseNames(`1. Kai\n2. Mia\n${line}`)).toEqual(["Kai", "Mia", "Jan van Dijk"]);
});

test("reads only the players of a call-up notice", () => {
  expect(parseNames("CALL-UP\nMeet: 09:45\nKit: Red home\n\n1. Noah B. (#1)\n2. Kai")).toEqual([
    "Noah B.",
    "Kai",
  ]);
});

test.each([
  ["Hi everyone 👋", "See you Saturday\nCheers, Dave"],
  ["Buenas tardes familias", "Un saludo"],
  ["Ciao a tutti", "A presto"],
  ["Bonjour à tous,", "Merci\nSportivement"],
  ["Hallo zusammen,", "Viele Grüße\nThomas"],
  ["Moin", "LG Markus"],
  ["Bom dia", "Abraço"],
])("skips the greeting %j and the sign-off %j", (greeting, signOff) => {
  expect(parseNames(`${greeting}\nKai Ng\nOla Vidal\n${signOff}`)).toEqual(["Kai Ng", "Ola Vidal"]);
});

test.each([
  ["Kai / Mia / Leo", ["Kai", "Mia", "Leo"]],
  ["kai, mia, leo", ["kai", "mia", "leo"]],
  ["Tor: Kai Ng\nSturm: Mia Vidal, Leo Sturm", ["Kai Ng", "Mia Vidal", "Leo Sturm"]],
  ["Kader\nAnna List\nAbdel Kader", ["Anna List", "Abdel Kader"]],
  ["Kai Ng 2015\nMia Vidal 2016", ["Kai Ng", "Mia Vidal"]],
])("reads the names in %j", (text, names) => {
  expect(parseNames(text)).toEqual(names);
});

test("reads a capitalised position only after a full name", () => {
  expect(parseRoster("Kai Ng Left Back\nTom Keeper").players).toEqual([
    { displayName: "Kai Ng", position: "Left Back" },
    { displayName: "Tom Keeper" },
  ]);
});

test("reads the keycap emoji for ten", () => {
  expect(parseRoster("🔟 Kai").players).toEqual([{ displayName: "Kai", shirtNumber: 10 }]);
});
