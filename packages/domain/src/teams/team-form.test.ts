import { isSameTeamName } from "./team-form";

test.each([
  [" alevin  a ", "Alevín A", true],
  ["St Mary’s", "St Mary's", true],
  ["Alevín", "Alevín A", false],
  ["", "⚽", false],
])("compares the typed name %p with %p", (typedName, teamName, expected) => {
  expect(isSameTeamName(typedName, teamName)).toBe(expected);
});
