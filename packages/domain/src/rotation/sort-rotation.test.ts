import { buildPlayer } from "../../test/factories";
import { sortRotation, toggleSort } from "./sort-rotation";

const ROTATIONS = [
  [4, "Omar", 0, 0],
  [3, "Zoë", 1, 1],
  [2, "Álex", 3, 1],
  [1, "Noah", 2, 2],
].map(([shirtNumber, displayName, calledUpCount, notCalledCount]) => ({
  player: buildPlayer({ shirtNumber, displayName }),
  calledUpCount,
  notCalledCount,
}));

function listSortedNames(column, direction) {
  return sortRotation(ROTATIONS, { column, direction }).map(({ player }) => player.displayName);
}

describe("sortRotation", () => {
  test("sorts an accented name under its base letter", () => {
    expect(listSortedNames("player", "ascending")).toEqual(["Álex", "Noah", "Omar", "Zoë"]);
  });

  test("sorts by a count", () => {
    expect(listSortedNames("calledUpCount", "descending")).toEqual(["Álex", "Noah", "Zoë", "Omar"]);
  });

  test.each([
    ["ascending", ["Noah", "Zoë", "Álex", "Omar"]],
    ["descending", ["Álex", "Noah", "Zoë", "Omar"]],
  ])("sorts percentages %s, with ties by shirt number and null last", (direction, expected) => {
    expect(listSortedNames("percentage", direction)).toEqual(expected);
  });
});

describe("toggleSort", () => {
  test.each([
    ["percentage", "descending"],
    ["player", "ascending"],
    ["noReplyCount", "descending"],
  ])("changes an ascending percentage to %s %s", (column, direction) => {
    expect(toggleSort({ column: "percentage", direction: "ascending" }, column)).toEqual({
      column,
      direction,
    });
  });
});
