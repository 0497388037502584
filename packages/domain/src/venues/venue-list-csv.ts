import Papa from "papaparse";

import {
  listColumnValues,
  readListedVenue,
  VENUE_LIST_COLUMNS,
  type VenueIndex,
} from "./venue-index";

/** Exports the whole bundled list, which a share-alike licence requires the app to offer. */
export function formatVenueListCsv(index: VenueIndex): string {
  const data = Array.from({ length: index.rowCount }, (_, rowIndex) =>
    listColumnValues(readListedVenue(index, rowIndex)),
  );
  return Papa.unparse({ fields: VENUE_LIST_COLUMNS, data }, { escapeFormulae: true });
}
