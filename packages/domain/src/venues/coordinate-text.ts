import { type Coordinates, coordinatesSchema } from "../schemas";

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
/** `51.51`, `51° 30.600`, `51°30'36"` */
const ANGLE = String.raw`${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER})?)? ?[°'"]?`;
const SEPARATOR = " ?[,;/ ] ?";

/** `51.5549, -0.0218` */
const SIGNED_PAIR = new RegExp(`^([+-]?${NUMBER})°?${SEPARATOR}([+-]?${NUMBER})°?$`);
/** `51°30'N 0°15'W` */
const SUFFIXED_PAIR = new RegExp(`^(${ANGLE} ?[NSEW])(?:${SEPARATOR})?(${ANGLE} ?[NSEW])$`);
/** `N 51° 30.600 W 0° 15.000` */
const PREFIXED_PAIR = new RegExp(`^([NSEW] ?${ANGLE})(?:${SEPARATOR})?([NSEW] ?${ANGLE})$`);
/** `LAT: 45.478, LON: 9.124` */
const LABELLED_PAIR = /^LAT[A-Z]*[ .:=]*(.+?)[ ,;]*(?:LON[A-Z]*|LNG)[ .:=]*(.+)$/;

// A caption such as "GPS:", then quotation marks and emoji. "Lon, lat:" changes the order, so it stays.
const CAPTION_PREFIX = /^(?!.*\bLAT)(?:[^\d:]{2,}:)?[ "@\p{So}]*/u;

function normalizeNotation(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s\p{Cf}()[\]]+/gu, " ")
    .trim()
    .replace(LABELLED_PAIR, "$1;$2")
    .replace(CAPTION_PREFIX, "")
    .replace(/[."]+$/, "");
}

function parseDecimal(text: string): number {
  return Number(text.replace(",", "."));
}

/** Parses an angle with a hemisphere letter. Returns NaN when minutes or seconds reach 60. */
function parseAngle(text: string): number {
  const parts = text.match(new RegExp(NUMBER, "g")) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(parseDecimal);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (/[SW]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Returns null for values out of range, and for 0,0, which links use for "no position". */
export function createCoordinates(lat: number, lng: number): Coordinates | null {
  if (lat === 0 && lng === 0) return null;
  return coordinatesSchema.safeParse({ lat, lng }).data ?? null;
}

function parseSignedPair(text: string): Coordinates | null {
  const [, lat, lng] = SIGNED_PAIR.exec(text) ?? [];
  // Two integers are house numbers, or one number with a decimal comma.
  if (lat === undefined || lng === undefined || !/[.,]/.test(lat + lng)) return null;
  // In "40,45,3" either comma can be the separator.
  if (/^[+-]?\d+,\d+,\d+$/.test(text)) return null;
  return createCoordinates(parseDecimal(lat), parseDecimal(lng));
}

function parseHemispherePair(text: string): Coordinates | null {
  const angles = (SUFFIXED_PAIR.exec(text) ?? PREFIXED_PAIR.exec(text))?.slice(1) ?? [];
  const lat = angles.find((angle) => /[NS]/.test(angle));
  const lng = angles.find((angle) => /[EW]/.test(angle));
  return lat && lng ? createCoordinates(parseAngle(lat), parseAngle(lng)) : null;
}

/** Parses a text that consists of one pair, in decimal degrees or degrees, minutes and seconds. */
export function parseCoordinateText(text: string): Coordinates | null {
  const normalizedText = normalizeNotation(text);
  return parseSignedPair(normalizedText) ?? parseHemispherePair(normalizedText);
}
