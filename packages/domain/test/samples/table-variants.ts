import Papa from "papaparse";

type Rows = string[][];

function toCsv(rows: Rows, config: Papa.UnparseConfig = {}): string {
  return Papa.unparse(rows, { newline: "\n", ...config });
}

/** Ways in which people and spreadsheets write the same table. The first row is its header. */
export const TABLE_VARIANTS: [string, (rows: Rows) => string][] = [
  ["commas", (rows) => toCsv(rows)],
  ["semicolons", (rows) => toCsv(rows, { delimiter: ";" })],
  ["tabs", (rows) => toCsv(rows, { delimiter: "\t" })],
  ["a space after each comma", (rows) => toCsv(rows, { delimiter: ", " })],
  ["every cell in quotes", (rows) => toCsv(rows, { quotes: true })],
  ["CRLF line endings", (rows) => toCsv(rows, { newline: "\r\n" })],
  ["CR line endings", (rows) => toCsv(rows, { newline: "\r" })],
  ["mixed line endings", (rows) => toCsv(rows).replace("\n", "\r\n")],
  ["a byte order mark", (rows) => `\ufeff${toCsv(rows)}`],
  ["decomposed accents", (rows) => toCsv(rows).normalize("NFD")],
  ["no-break spaces", (rows) => toCsv(rows).replaceAll(" ", "\u00a0")],
  ["reversed columns", (rows) => toCsv(rows.map((row) => [...row].reverse()))],
  ["an upper-case header", (rows) => toCsv(rows).replace(/.*/, (line) => line.toUpperCase())],
  ["an unknown column", (rows) => toCsv(rows.map((row) => ["Ref", ...row]))],
  ["trailing separators", (rows) => toCsv(rows.map((row) => [...row, "", ""]))],
  ["empty rows", (rows) => toCsv(rows).replaceAll("\n", "\n\n,,,\n  \n")],
  ["a title row", (rows) => `Spring 2027\n\n${toCsv(rows)}`],
  ["export details", (rows) => `Name:,Report\nDate:,2027-01-08\n${toCsv(rows)}`],
  ["Excel's separator hint", (rows) => `sep=;\n${toCsv(rows, { delimiter: ";" })}`],
  ["a code fence", (rows) => `\`\`\`csv\n${toCsv(rows)}\n\`\`\``],
  ["Markdown rules", (rows) => rows.map((row) => `| ${row.join(" | ")} |`).join("\n|---|---|\n")],
];
