export { computeDistanceKm } from "./distance";
export * from "./map-camera";
export { buildMapLink, needsLinkConfirmation, type VenueLocation } from "./map-link";
export { getWorldSize, type Point, projectCoordinates, TILE_SIZE } from "./map-projection";
export { parseCoordinates } from "./parse-coordinates";
export * from "./search-venues";
export * from "./tile-pack";
export * from "./venue-form";
export {
  encodeVenueIndex,
  type ListedVenue,
  openVenueIndex,
  VENUE_LIST_COLUMNS,
  type VenueIndex,
} from "./venue-index";
export * from "./venue-list-csv";
