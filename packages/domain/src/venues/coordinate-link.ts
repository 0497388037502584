import type { Coordinates } from "../schemas";
import { createCoordinates, parseCoordinateText } from "./coordinate-text";

const DESTINATION_PARAMETERS = ["destination", "daddr"];
const MARKER_PARAMETERS = ["query", "q", "coordinate", "ll"];

const LAT = String.raw`(?<lat>-?\d+(?:\.\d+)?)`;
const LNG = String.raw`(?<lng>-?\d+(?:\.\d+)?)`;
const STREET_ZOOM = String.raw`(?:1[5-9]|2\d)(?:\.\d+)?`;

const MARKER_PATTERNS = [
  `^.*!3d${LAT}!4d${LNG}`, // Google; the last pair is the selected result.
  `[?&]mlat=${LAT}.*&mlon=${LNG}`, // OpenStreetMap
  `[?&]mlon=${LNG}.*&mlat=${LAT}`,
  `[?&]to=ll\\.${LAT},${LNG}`, // Waze
  `[?&]sp=point\\.${LAT}_${LNG}`, // Bing
].map((pattern) => new RegExp(pattern, "i"));

// The centre of a view identifies a pitch only at street zoom, and not for a route or a search.
const VIEWPORT_PATTERNS = [
  `/maps/(?:place/[^/]*/)?@${LAT},${LNG}(?:,${STREET_ZOOM}z|,\\d{1,3}m|$)`, // Google
  `^(?!.*/(?:directions|search)\\?).*#map=${STREET_ZOOM}/${LAT}/${LNG}`, // OpenStreetMap
  `[?&]cp=${LAT}~${LNG}&lvl=${STREET_ZOOM}`, // Bing
  `^geo:${LAT},${LNG}`,
].map((pattern) => new RegExp(pattern));

/** The last stop of a Google route: `!1d-0.0218!2d51.5549` */
const ROUTE_END_PATTERN = new RegExp(`!1d${LNG}!2d${LAT}(?!.*!1m\\d)`);
/** The text around the pair in `loc:53.43,-2.96 (Pitch)` and `Pitch@53.43,-2.96` */
const VALUE_LABEL_PATTERN = /^loc:|^.*@|(?!^)\(.*$/g;

/** Decodes like `decodeURIComponent`, but reads `+` as a space and tolerates a malformed escape. */
function decodeLinkPart(part: string): string {
  return new URLSearchParams(`part=${part.replaceAll("&", "%26")}`).get("part") ?? "";
}

function matchPatterns(link: string, patterns: RegExp[]): Coordinates | null {
  const groups = patterns.map((pattern) => pattern.exec(link)?.groups).find(Boolean);
  return groups ? createCoordinates(Number(groups.lat), Number(groups.lng)) : null;
}

function parseFirstValue(values: string[]): Coordinates | null {
  const pairs = values.map((value) => value.replace(VALUE_LABEL_PATTERN, ""));
  return pairs.map(parseCoordinateText).find(Boolean) ?? null;
}

/** Returns a map link's destination, else its marker, else the centre of its street-level view. */
export function parseCoordinateLink(url: URL): Coordinates | null {
  const destinations = DESTINATION_PARAMETERS.flatMap((name) => url.searchParams.getAll(name));
  if (destinations.length > 0) return parseFirstValue(destinations);

  const link = decodeLinkPart(url.href);
  const segments = url.pathname
    .replace(/\/$/, "")
    .split("/")
    .filter((segment) => !/^(@|data=)/.test(segment))
    .map(decodeLinkPart);
  if (segments.includes("dir")) {
    return parseFirstValue(segments.slice(-1)) ?? matchPatterns(link, [ROUTE_END_PATTERN]);
  }
  return (
    matchPatterns(link, MARKER_PATTERNS) ??
    parseFirstValue(MARKER_PARAMETERS.flatMap((name) => url.searchParams.getAll(name))) ??
    parseFirstValue(segments) ??
    matchPatterns(link, VIEWPORT_PATTERNS)
  );
}
