import { buildPlayer } from "../../test/factories";
import { getRotationFileName, serializeRotationCsv } from "./rotation-csv";

const COUNTS = {
  calledUpCount: 5,
  notCalledCount: 3,
  unavailableCount: 1,
  noReplyCount: 0,
  omissionCount: 2,
};

function serializeLines({ player = {}, counts = {}, decimalSeparator = "." } = {}) {
  const rotation = { ...COUNTS, ...counts, player: buildPlayer(player) };
  const options = { getHeader: (column) => column, decimalSeparator };
  return serializeRotationCsv([rotation], options).split("\r\n");
}

test("writes a byte order mark, a header and a row for each player", () => {
  expect(serializeLines()).toEqual([
    '\uFEFF"player","shirtNumber","calledUpCount","notCalledCount","unavailableCount","noReplyCount","omissionCount","percentage"',
    '"Noah B.",1,5,3,1,0,2,63',
  ]);
});

test.each([
  ["=1+1", `"'=1+1"`],
  ["+34 Leo", `"'+34 Leo"`],
  ["-Leo", `"'-Leo"`],
  ["@leo", `"'@leo"`],
  ['Leo "Jr";=1+1', '"Leo ""Jr"";=1+1"'],
])("keeps the name %s as text", (displayName, expectedCell) => {
  expect(serializeLines({ player: { displayName } })[1]).toBe(`${expectedCell},1,5,3,1,0,2,63`);
});

test("leaves a missing shirt number and percentage empty", () => {
  const lines = serializeLines({
    player: { shirtNumber: undefined },
    counts: { calledUpCount: 0, notCalledCount: 0, unavailableCount: 0, omissionCount: 0 },
  });

  expect(lines[1]).toBe('"Noah B.",,0,0,0,0,0,');
});

test("separates with semicolons in a region with a decimal comma", () => {
  expect(serializeLines({ decimalSeparator: "," })[1]).toBe('"Noah B.";1;5;3;1;0;2;63');
});

test("keeps path separators out of the file name", () => {
  expect(getRotationFileName("Rotation Alevín A/B", { from: "2026-08-01", to: "2027-07-31" })).toBe(
    "Rotation-Alevín-A-B-2026-08-01-2027-07-31.csv",
  );
});
