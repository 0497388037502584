import { isUpcoming, type Venue } from "@squadsheet/domain";

import type { DataAccess } from "./data-access";
import { filterRecords, mapRecords } from "./record-map";

export interface VenueActions {
  /** Also refreshes the venue's copy in the call-ups of upcoming matches. */
  saveVenue: (venue: Venue) => void;
  /** Archives the venue while a match refers to it. No team keeps it as its default. */
  deleteVenue: (venueId: string) => void;
}

export function createVenueSlice({ getData, commit }: DataAccess): VenueActions {
  return {
    saveVenue(venue) {
      const { venues, matches } = getData();
      const now = new Date();
      commit({
        venues: { ...venues, [venue.id]: venue },
        matches: mapRecords(matches, (match) =>
          match.callUp?.venue.id === venue.id && isUpcoming(match, now)
            ? { ...match, callUp: { ...match.callUp, venue } }
            : match,
        ),
      });
    },

    deleteVenue(venueId) {
      const { venues, matches, teams } = getData();
      const isReferenced = Object.values(matches).some((match) => match.venueId === venueId);
      commit({
        venues: isReferenced
          ? mapRecords(venues, (venue) =>
              venue.id === venueId ? { ...venue, archived: true } : venue,
            )
          : filterRecords(venues, (venue) => venue.id !== venueId),
        teams: mapRecords(teams, (team) =>
          team.defaultVenueId === venueId ? { ...team, defaultVenueId: undefined } : team,
        ),
      });
    },
  };
}
