import type { ListedVenue, Venue } from "@squadsheet/domain";

/** A row of the picker. A listed venue is saved only when the coach uses it. */
export type VenueOption = Venue | ListedVenue;

export function isSavedVenue(option: VenueOption): option is Venue {
  return "id" in option;
}

export function getOptionKey(option: VenueOption): string {
  return isSavedVenue(option)
    ? option.id
    : `${option.name}@${option.coordinates.lat},${option.coordinates.lng}`;
}
