import {
  buildCallUpDraft,
  buildFamilyReply,
  buildPlayer,
  buildPlayers,
  buildPollingMatch,
  buildTeam,
  buildVenue,
} from "../../test/factories";
import { matchSchema } from "../schemas";
import { publishCallUp } from "./publish-call-up";

const publication = {
  draft: buildCallUpDraft({ selectedPlayerIds: ["player-2", "inactive", "player-1"] }),
  team: buildTeam({
    players: [...buildPlayers(3), buildPlayer({ id: "inactive", active: false })],
  }),
  venue: buildVenue(),
  now: new Date("2027-01-14T18:00:00Z"),
};

test("snapshots each active player's effective answer", () => {
  const replies = {
    "player-1": buildFamilyReply("available"),
    "player-3": { coach: { answer: "unavailable", updatedAt: "2027-01-05T12:00:00Z" } },
  };

  const { callUp } = publishCallUp(buildPollingMatch({ replies }), publication);

  expect(callUp.rosterSnapshot).toEqual({
    "player-1": "available",
    "player-2": "none",
    "player-3": "unavailable",
  });
});

test("selects only active players, by shirt number", () => {
  expect(publishCallUp(buildPollingMatch(), publication).callUp.selectedPlayerIds).toEqual([
    "player-1",
    "player-2",
  ]);
});

test.each([
  ["2027-01-16T10:30:00+01:00", "2027-01-16T09:45:00+01:00"],
  ["2027-01-16T00:30:00+01:00", "2027-01-16T00:00:00+01:00"],
])("sets the meeting time for kick-off %s to %s", (startsAt, expected) => {
  expect(publishCallUp(buildPollingMatch({ startsAt }), publication).callUp.meetAt).toBe(expected);
});

test("returns a match that the storage schema accepts", () => {
  expect(
    matchSchema.safeParse(publishCallUp(buildPollingMatch(), publication)).error,
  ).toBeUndefined();
});
