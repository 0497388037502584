import { shortenNames } from "./short-names";

test.each([
  [
    ["Noah Brown", "Zoë K.", "Kai"],
    ["Noah B.", "Zoë K.", "Kai"],
  ],
  [["Íker Núñez García"], ["Íker N."]],
  [["Jan van der Berg"], ["Jan B."]],
  [["Juan Carlos G."], ["Juan Carlos G."]],
  [
    ["J. Hart", "Player 12"],
    ["J. Hart", "Player 12"],
  ],
  [
    ["Mía Vidal", "Mila Vidal"],
    ["Mía V.", "Mila V."],
  ],
  [
    ["Mia Vidal", "Mía Vogel", "Mia Young"],
    ["Mia Vi.", "Mía Vo.", "Mia Y."],
  ],
  [
    ["Ella O'Neill", "Ella O'Brien"],
    ["Ella O'N.", "Ella O'B."],
  ],
  [
    ["Leo Martin", "Leo Martinez"],
    ["Leo Martin", "Leo Martine."],
  ],
  [
    ["Ana Maria Silva", "Ana Maria Sousa"],
    ["Ana Maria Si.", "Ana Maria So."],
  ],
])("shortens %j to %j", (names, shortNames) => {
  expect(shortenNames(names.map((displayName) => ({ displayName })))).toEqual(shortNames);
});

test("keeps every word of a known first name", () => {
  expect(
    shortenNames([{ displayName: "Juan Carlos García López", firstName: "Juan Carlos" }]),
  ).toEqual(["Juan Carlos G."]);
});

test("lengthens an initial that a reserved name has", () => {
  expect(shortenNames([{ displayName: "Noah Brown" }], [{ displayName: "Noah B." }])).toEqual([
    "Noah Br.",
  ]);
});
