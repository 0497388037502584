import { buildCallUp } from "../../test/factories";
import { getPlayerOutcomes } from "./player-outcomes";

test.each([
  ["available", "player-1", ["calledUp"]],
  ["none", "player-1", ["calledUp", "noReply"]],
  ["available", "player-2", ["omitted"]],
  ["unavailable", "player-2", ["unavailable"]],
  ["none", "player-2", ["noReply"]],
])("gives player-1, with the answer %s and %s selected, %j", (answer, selectedId, expected) => {
  const callUp = buildCallUp({
    selectedPlayerIds: [selectedId],
    rosterSnapshot: { "player-1": answer },
  });

  expect(getPlayerOutcomes("player-1", callUp)).toEqual(expected);
});
