import { coordinatesSchema, type ListedVenue, VENUE_LIST_COLUMNS } from "@squadsheet/domain";
import Papa from "papaparse";
import { z } from "zod";

import { isKnownSource } from "./source-credits";

const degreesField = z
  .string()
  .regex(/^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i, "expected decimal degrees")
  .transform((text) => Number(text.replace(",", ".")));

const rowSchema = z.object({
  name: z.string().min(1, "expected a name"),
  address: z.string(),
  country_code: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/, "expected an ISO 3166-1 alpha-2 code"),
  latitude: degreesField.pipe(coordinatesSchema.shape.lat),
  longitude: degreesField.pipe(coordinatesSchema.shape.lng),
  source: z
    .string()
    .toLowerCase()
    .refine(isKnownSource, "expected a key of SOURCE_CREDITS in source-credits.ts"),
});

function parseRow(columns: string[], cells: string[], rowNumber: number): ListedVenue {
  if (cells.slice(columns.length).some(Boolean)) {
    throw new Error(`Row ${rowNumber} has ${cells.length} fields, expected ${columns.length}`);
  }
  const row = Object.fromEntries(columns.map((column, index) => [column, cells[index] ?? ""]));
  const { data, error } = rowSchema.safeParse(row);
  if (error) {
    const details = error.issues.map(
      ({ path, message }) => `${path.join()} is "${row[path.join()]}" (${message})`,
    );
    throw new Error(`Row ${rowNumber}: ${details.join("; ")}`);
  }
  const { name, address, source } = data;
  return {
    name,
    address,
    countryCode: data.country_code,
    coordinates: { lat: data.latitude, lng: data.longitude },
    source,
  };
}

/** Throws an error that names the row, column and value of the first invalid row. */
export function parseVenuesCsv(text: string): ListedVenue[] {
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), {
    skipEmptyLines: "greedy",
    transform: (cell) =>
      cell
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim()
        .normalize(),
  });
  const [header = [], ...rows] = data;
  const columns = header.map((cell) => cell.toLowerCase().replaceAll(" ", "_"));
  const invalidColumns = VENUE_LIST_COLUMNS.filter(
    (name) => columns.filter((column) => column === name).length !== 1,
  );
  if (invalidColumns.length > 0) {
    throw new Error(`Row 1 must name each of these columns once: ${invalidColumns.join(", ")}`);
  }
  if (errors[0]) throw new Error(`Row ${(errors[0].row ?? 0) + 1}: ${errors[0].message}`);
  if (rows.length === 0) throw new Error("The file has no data rows");
  return rows.map((cells, index) => parseRow(columns, cells, index + 2));
}
