import { buildPlayer, buildPlayers } from "../../test/factories";
import { createPlayerFormSchema, findTeammateByShirtNumber } from "./player-form";

function parsePlayerForm(overrides, teammates = []) {
  const input = { displayName: "Noah B.", shirtNumber: "1", position: "", active: true };
  return createPlayerFormSchema(teammates).safeParse({ ...input, ...overrides });
}

function getErrorKeys(result) {
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

test.each([
  ["0", 0],
  ["08", 8],
  [" 99 ", 99],
  ["", undefined],
])("parses shirt number %p", (shirtNumber, expected) => {
  expect(parsePlayerForm({ shirtNumber }).data).toHaveProperty("shirtNumber", expected);
});

test.each(["100", "-1", "1.5", "x"])("rejects shirt number %p", (shirtNumber) => {
  expect(getErrorKeys(parsePlayerForm({ shirtNumber }))).toEqual(["shirtNumberInvalid"]);
});

test("rejects a blank name", () => {
  expect(getErrorKeys(parsePlayerForm({ displayName: " \t" }))).toEqual(["playerNameRequired"]);
});

test("rejects a name over 80 characters", () => {
  expect(getErrorKeys(parsePlayerForm({ displayName: "a".repeat(81) }))).toEqual(["lineTooLong"]);
});

test("removes the characters that the server refuses from a name", () => {
  const { data } = parsePlayerForm({ displayName: "Zoë\n\u0000K. 🦊\ud83e" });

  expect(data.displayName).toBe("Zoë K. 🦊");
});

test("rejects the label of an active teammate in another letter case", () => {
  const result = parsePlayerForm({ displayName: "noah b." }, [buildPlayer()]);

  expect(getErrorKeys(result)).toEqual(["duplicateLabel"]);
});

test("accepts the label of an archived teammate", () => {
  expect(getErrorKeys(parsePlayerForm({}, [buildPlayer({ archived: true })]))).toEqual([]);
});

test("rejects a 101st active player", () => {
  expect(getErrorKeys(parsePlayerForm({}, buildPlayers(100)))).toEqual(["rosterFull"]);
});

test.each([
  ["00", "zero"],
  ["", undefined],
  ["5", undefined],
])("finds only an active teammate for the shirt number input %p", (input, expectedId) => {
  const teammates = [
    buildPlayer({ id: "zero", shirtNumber: 0 }),
    buildPlayer({ id: "unnumbered", shirtNumber: undefined }),
    buildPlayer({ id: "archived", shirtNumber: 5, archived: true }),
  ];

  expect(findTeammateByShirtNumber(input, teammates)?.id).toBe(expectedId);
});
