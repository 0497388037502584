import { foldText } from "./fold-text";

test.each([
  ["Bernabéu", "bernabeu"],
  ["Straße", "strasse"],
  ["ŁÓDŹ", "lodz"],
  ["İzmir", "izmir"],
])("folds %s to %s", (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
