import { writeFileSync } from "node:fs";
import path from "node:path";

import { encodeVenueIndex } from "@squadsheet/domain";

import { ASSET_DIRECTORY } from "../asset-directory";
import { readVenues } from "./read-venues";
import { listCredits } from "./source-credits";

const venues = readVenues();
const index = encodeVenueIndex(venues);
const credits = listCredits(venues.map((venue) => venue.source));

writeFileSync(path.join(ASSET_DIRECTORY, "venues.db"), index);
writeFileSync(path.join(ASSET_DIRECTORY, "venue-credits.json"), JSON.stringify(credits));
console.log(`Wrote venues.db: ${venues.length} venues, ${index.length} bytes`);
