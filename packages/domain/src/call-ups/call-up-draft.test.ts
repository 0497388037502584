import {
  buildCallUp,
  buildCallUpDraft,
  buildFamilyReply,
  buildPlayer,
  buildPollingMatch,
  buildPublishedMatch,
  buildTeam,
} from "../../test/factories";
import {
  confirmDeclinedPlayers,
  createCallUpDraft,
  deselectPlayers,
  getDroppedPlayerIds,
  getUnconfirmedDeclines,
} from "./call-up-draft";

const matchWithDecline = buildPollingMatch({
  replies: { "player-2": buildFamilyReply("unavailable") },
});

test("meets 45 minutes before kick-off for a team's first call-up", () => {
  expect(createCallUpDraft(buildTeam(), []).leadMinutes).toBe(45);
});

test("reuses the lead time of the team's last call-up", () => {
  const lastMatch = buildPublishedMatch({
    callUp: buildCallUp({ meetAt: "2027-01-16T10:00:00+01:00" }),
  });

  expect(createCallUpDraft(buildTeam(), [lastMatch]).leadMinutes).toBe(30);
});

test("reuses the kit of the last call-up for a team without a default kit", () => {
  const lastMatch = buildPublishedMatch({ callUp: buildCallUp({ kit: "Green" }) });

  expect(createCallUpDraft(buildTeam(), [lastMatch]).kit).toBe("Green");
});

test("drops selected players who were deactivated or deleted", () => {
  const team = buildTeam({
    players: [buildPlayer({ id: "active" }), buildPlayer({ id: "inactive", active: false })],
  });
  const draft = buildCallUpDraft({ selectedPlayerIds: ["active", "inactive", "deleted"] });

  expect(getDroppedPlayerIds(draft, team)).toEqual(["inactive", "deleted"]);
});

test("reports a selected player who has declined", () => {
  const draft = buildCallUpDraft({ selectedPlayerIds: ["player-1", "player-2"] });

  expect(getUnconfirmedDeclines(draft, matchWithDecline, buildTeam())).toMatchObject([
    { id: "player-2" },
  ]);
});

test("does not report a decline that the coach has confirmed", () => {
  const draft = confirmDeclinedPlayers(buildCallUpDraft(), ["player-2"]);

  expect(getUnconfirmedDeclines(draft, matchWithDecline, buildTeam())).toEqual([]);
});

test("clears a player's confirmation on deselection", () => {
  const draft = confirmDeclinedPlayers(buildCallUpDraft(), ["player-2"]);

  expect(deselectPlayers(draft, ["player-2"]).confirmedPlayerIds).toEqual([]);
});
