import {
  buildMatch,
  buildPublishedMatch,
  buildTeam,
  buildVenue,
} from "@squadsheet/domain/factories";

import { createStoreWith } from "../../../test/contract/store-harness";

jest.useFakeTimers({ now: new Date("2027-01-08T12:00:00.000Z") });

test.each([
  ["refreshes an upcoming call-up", "2027-01-16T10:30:00+01:00", "Riverside Pitch 2"],
  ["leaves a past call-up intact", "2027-01-02T10:30:00+01:00", "Riverside Park"],
])("saving a venue %s", async (_, startsAt, expectedName) => {
  const { actions, getState } = await createStoreWith({
    venues: [buildVenue()],
    matches: [buildPublishedMatch({ startsAt, venueId: "venue-1" })],
  });

  actions.saveVenue(buildVenue({ name: "Riverside Pitch 2" }));

  expect(getState().matches["match-1"].callUp.venue.name).toBe(expectedName);
});

test("deletes a venue that no match refers to", async () => {
  const { actions, getState } = await createStoreWith({
    venues: [buildVenue()],
    matches: [buildMatch()],
  });

  actions.deleteVenue("venue-1");

  expect(getState().venues).toEqual({});
});

test("archives a deleted venue that a match refers to", async () => {
  const { actions, getState } = await createStoreWith({
    venues: [buildVenue()],
    matches: [buildMatch({ venueId: "venue-1" })],
  });

  actions.deleteVenue("venue-1");

  expect(getState().venues).toEqual({ "venue-1": buildVenue({ archived: true }) });
});

test("clears a deleted venue from team defaults", async () => {
  const { actions, getState } = await createStoreWith({
    venues: [buildVenue()],
    teams: [buildTeam({ defaultVenueId: "venue-1" })],
  });

  actions.deleteVenue("venue-1");

  expect(getState().teams).toEqual({ "team-1": buildTeam() });
});
