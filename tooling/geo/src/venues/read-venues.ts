import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import type { ListedVenue } from "@squadsheet/domain";

import { parseVenuesCsv } from "./parse-venues-csv";

const STARTER_CSV_PATH = path.resolve(__dirname, "../../data/starter-venues.csv");

/** Reads the file in `VENUES_CSV`, else the starter list. Exits with a message if it is invalid. */
export function readVenues(): ListedVenue[] {
  // npm runs a script in its workspace; INIT_CWD is the directory where the command was typed.
  const csvPath = path.resolve(
    process.env.INIT_CWD ?? "",
    process.env.VENUES_CSV || STARTER_CSV_PATH,
  );
  try {
    const fileBytes = readFileSync(csvPath);
    const csvBytes = csvPath.endsWith(".gz") ? gunzipSync(fileBytes) : fileBytes;
    return parseVenuesCsv(new TextDecoder("utf-8", { fatal: true }).decode(csvBytes));
  } catch (error) {
    console.error(`${csvPath}: ${String(error)}`);
    process.exit(1);
  }
}
