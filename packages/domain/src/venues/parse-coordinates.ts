import type { Coordinates } from "../schemas";
import { parseCoordinateLink } from "./coordinate-link";
import { parseCoordinateText } from "./coordinate-text";

export const MAX_LOCATION_LENGTH = 2000;

/** A link ends at whitespace, except for the space inside a typed pair: "?q=51.5, -0.1". */
const LINK_PATTERN = /\b(?:https?:\/\/|geo:)(?:[=:]-?\d+\.\d+, (?=-?\d+\.\d)|[^\s\p{C}<>])+/iu;
/** `maps.app.goo.gl/` */
const HOST_WITHOUT_SCHEME = /^(?:[a-z]+\.)+[a-z]{2,3}\//i;

/** Returns the first link in `text`. Map apps share a link together with the venue's name. */
export function extractLink(text: string): string | undefined {
  const textWithScheme = text.trim().replace(HOST_WITHOUT_SCHEME, "https://$&");
  const link = LINK_PATTERN.exec(textWithScheme)?.[0].replace(/ |[.,;"”]+$/g, "");
  return link !== undefined && URL.canParse(link) ? link : undefined;
}

/** Reads the position in a pasted map link or pair of coordinates. Returns null if there is none. */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.length > MAX_LOCATION_LENGTH) return null;
  const link = extractLink(text);
  return link === undefined ? parseCoordinateText(text) : parseCoordinateLink(new URL(link));
}
