import expected from "../../../test/samples/expected.json";
import { catchProblem, readSample } from "../../../test/samples/read-sample";
import { TABLE_VARIANTS } from "../../../test/samples/table-variants";
import { parseRoster } from "./parse-roster";

function parseNames(text: string) {
  return parseRoster(text).players.map((player) => player.displayName);
}

describe("sample files", () => {
  test.each(Object.entries(expected.rosters))("reads %s", (fileName, players) => {
    expect(parseRoster(readSample(fileName)).players).toStrictEqual(players);
  });

  test("rejects roster-windows-1252.csv as not UTF-8", () => {
    expect(catchProblem(() => readSample("roster-windows-1252.csv"))).toEqual({ code: "notUtf8" });
  });

  test.each([
    ["roster-chat.txt", { lineNumber: 1, text: "U12 squad:", reason: "heading" }],
    ["roster-semicolon.csv", { lineNumber: 1, text: "Plantilla Alevín A", reason: "heading" }],
    ["roster-export.csv", { lineNumber: 4, text: "Pat Lane", reason: "staff" }],
  ])("reports the skipped row of %s", (fileName, skippedRow) => {
    expect(parseRoster(readSample(fileName)).skippedRows).toEqual([skippedRow]);
  });
});

describe("tables", () => {
  test.each(TABLE_VARIANTS)("reads a table with %s", (_, writeTable) => {
    const text = writeTable([
      ["First Name", "Last Name", "Team Role", "Jersey Number", "Position"],
      ["Zoë", "O'Neill", "Player", "10", "Forward"],
      ["Pat", "Lane", "Staff", "", ""],
      ["Finn", "Hart, Jr.", "Player", "08", ""],
    ]);

    expect(parseRoster(text).players).toEqual([
      { displayName: "Zoë O'Neill", shirtNumber: 10, position: "Forward" },
      { displayName: "Finn Hart, Jr.", shirtNumber: 8 },
    ]);
  });

  test.each([
    "Shirt no.;Surname;First name;Position",
    "Nº;Apellidos;Nombre;Demarcación",
    "N. maglia;Cognome;Nome;Ruolo",
    "N°;Nom;Prénom;Poste",
    "Rückennummer;Name;Vorname;Position",
    "Número;Apelido;Nome;Posição",
    "jersey_number;lastName;firstName;pos",
    "Player Jersey Number;Player Surname;Player First Name;Position",
    "N.º da camisola;Apelido do atleta;Nome do atleta;Posição",
  ])("recognises the header %s", (header) => {
    expect(parseRoster(`${header}\n4;Vidal;Mía;DF`).players).toEqual([
      { displayName: "Mía Vidal", shirtNumber: 4, position: "DF" },
    ]);
  });

  test.each(["7", "07", "#7", "7.0", "7,0", "７", "Nr. 7", "'07"])(
    "reads the shirt number %s",
    (cell) => {
      expect(parseRoster(`Name;Number\nKai;${cell}`).players).toEqual([
        { displayName: "Kai", shirtNumber: 7 },
      ]);
    },
  );

  test.each(["100", "7.5", "-7", "7 or 9", "#REF!"])(
    "keeps the player and flags the number %s",
    (cell) => {
      const roster = parseRoster(`Name;Number\nKai;${cell}`);

      expect(roster.players).toEqual([{ displayName: "Kai" }]);
      expect(roster.playerHints).toEqual([{ hasUnreadableNumber: true }]);
    },
  );

  test("prefers a shirt number column to a row counter", () => {
    expect(parseRoster("#,Name,Jersey #\n1,Kai,23").players).toEqual([
      { displayName: "Kai", shirtNumber: 23 },
    ]);
  });

  test.each([
    ["Name;Nr\nHart, Finn;8", "Finn Hart"],
    ["Nom;N°\nDE LA TOUR Jean-Luc;8", "Jean-Luc DE LA TOUR"],
    ["Cognome e nome;Numero\nDe Rossi Marco;8", "Marco De Rossi"],
    ["Name;Nr\nTJ Hart;8", "TJ Hart"],
    ["Name;First name\nFinn Hart;Finn", "Finn Hart"],
    ["Parent name;Name\nAnn Hart;Finn Hart", "Finn Hart"],
    ["Timestamp,Your name,Child's full name\n1/8/2027,Ann Hart,Finn Hart", "Finn Hart"],
    ["Name,Child's first name,Child's surname\nAnn Hart,Finn,Hart", "Finn Hart"],
    ["Child,First name,Last name\nFinn Hart,Ann,Hart", "Finn Hart"],
    ["Name;Name des Kindes\nAnn Hart;Finn Hart", "Finn Hart"],
    ["Name,Child's name (first and last)\nAnn Hart,Finn Hart", "Finn Hart"],
    ["First,Last,Participant First,Participant Last\nAnn,Lee,Finn,Hart", "Finn Hart"],
    ["Nombre y apellidos,Nombre y apellidos del jugador/a\nAna Gil,Hugo Ruiz", "Hugo Ruiz"],
    ["Nom et prénom,Nom et prénom de l'enfant\nDupont Marc,Dupont Léa", "Léa Dupont"],
    ["Vor- und Nachname,Vor- und Nachname des Kindes\nEva Roth,Finn Roth", "Finn Roth"],
    ["Nome do encarregado,Nome completo do atleta\nRita Sousa,Tiago Sousa", "Tiago Sousa"],
    ["Nombre;1er Apellido;2º Apellido\nHugo;Martín;López", "Hugo Martín"],
  ])("reads the name in %j as %s", (text, name) => {
    expect(parseNames(text)).toEqual([name]);
  });

  test.each([
    "Head Coach",
    "Non-player",
    "Entrenadora",
    "Allenatore",
    "All.",
    "Éducateur",
    "Co-Trainer",
    "Treinador",
  ])("skips the role %s", (role) => {
    expect(parseRoster(`Name,Role\nPat Lane,${role}`).skippedRows).toEqual([
      { lineNumber: 2, text: "Pat Lane", reason: "staff" },
    ]);
  });

  test.each(["Status", "Tipo de licencia", "Type licence"])(
    "finds staff in the column %s",
    (header) => {
      expect(parseNames(`Name,${header}\nKai Ng,\nPat Lane,Coach`)).toEqual(["Kai Ng"]);
    },
  );

  test("keeps a player who also has a staff role", () => {
    expect(parseNames('Name,Group roles\nKai Ng,"Admin, Player"')).toEqual(["Kai Ng"]);
  });

  test("skips the rows under a staff heading", () => {
    expect(parseNames("Name,No\nKai Ng,4\nCoaches,\nPat Lane,")).toEqual(["Kai Ng"]);
  });

  test("keeps two players with the same name", () => {
    expect(parseNames("Name,Phone\nSam Lee,1\nSam Lee,1")).toEqual(["Sam Lee", "Sam Lee"]);
  });

  test.each([
    ["Hart, Finn,8", "extraCells"],
    [",8", "missingName"],
    ["Name,Number", "heading"],
    ["Total,14", "heading"],
    ["Exported on 8 Jan 2027,", "heading"],
    [`${"x".repeat(81)},8`, "nameTooLong"],
  ])("reports the row %s as %s", (row, reason) => {
    expect(parseRoster(`Name,Number\n${row}`)).toMatchObject({
      players: [],
      skippedRows: [{ lineNumber: 2, reason }],
    });
  });

  test("counts the lines inside a quoted cell", () => {
    const { skippedRows } = parseRoster('Name,Role,Notes\nKai,Player,"one\ntwo"\n\nPat,Coach,');

    expect(skippedRows).toMatchObject([{ lineNumber: 5 }]);
  });
});

describe("unreadable input", () => {
  test.each([
    ["white space", " \n;;\n", { code: "empty" }],
    ["a header alone", "Name,Number\n", { code: "empty" }],
    ["a table without names", "Kid,Number\nKai,4", { code: "missingNameColumn" }],
    ["an unclosed quote", 'Name,Number\n"Kai,4\nMia,5', { code: "invalidQuotes", lineNumber: 2 }],
    ["two tables side by side", "No,Name,No,Name\n1,Kai,8,Mia", { code: "repeatedColumns" }],
    ["5,001 names on fewer lines", "Kai, Mia, Leo\n".repeat(1667), { code: "tooManyRows" }],
    ["a calendar", readSample("fixtures.ics"), { code: "calendarAsRoster" }],
    ["a fixture table", readSample("fixtures-league.csv"), { code: "missingNameColumn" }],
    ["replacement characters", "7;J\ufffdrg", { code: "notUtf8" }],
    ["more than 2 MB of two-byte letters", "é".repeat(1_000_001), { code: "tooLarge" }],
    ["a list of 5,001 lines", "Kai\n".repeat(5001), { code: "tooManyRows" }],
    ["a table of 5,001 rows", `Name,No\n${"Kai,4\n".repeat(5001)}`, { code: "tooManyRows" }],
  ])("rejects %s", (_, text, problem) => {
    expect(catchProblem(() => parseRoster(text))).toEqual(problem);
  });

  test("accepts a table of 5,000 rows", () => {
    expect(parseRoster(`Name,No\n${"Kai,4\n".repeat(5000)}`).players).toHaveLength(5000);
  });
});
