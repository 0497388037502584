export { buildMapLink, needsLinkConfirmation } from "./map-link";
