import type { AppData, Coordinates } from "@squadsheet/domain";
import { useState } from "react";
import { Keyboard } from "react-native";

import { useAppStore } from "../../../store";
import { type CurrentLocation, useCurrentLocation } from "../use-current-location";
import { getOptionKey, isSavedVenue, type VenueOption } from "./venue-option";

export interface VenueSelection {
  selectedOption: VenueOption | undefined;
  selectOption: (option: VenueOption) => void;
  isSelected: (option: VenueOption) => boolean;
  mapCenter: Coordinates | undefined;
  /** Where distances are measured from. It ignores the selection, so a tap never reorders the rows. */
  origin: Coordinates | undefined;
  location: CurrentLocation;
}

/** The editor can change or delete a saved venue while it is selected. */
function refreshOption(option: VenueOption, venues: AppData["venues"]): VenueOption | undefined {
  if (!isSavedVenue(option)) return option;
  const venue = venues[option.id];
  return venue?.archived ? undefined : venue;
}

export function useVenueSelection(initialVenueId = "", teamId = ""): VenueSelection {
  const venues = useAppStore((state) => state.venues);
  const defaultVenue = useAppStore(
    (state) => state.venues[state.teams[teamId]?.defaultVenueId ?? ""],
  );
  const [pressedOption, setPressedOption] = useState<VenueOption | undefined>(
    venues[initialVenueId],
  );
  const [locatedCenter, setLocatedCenter] = useState<Coordinates>();
  const location = useCurrentLocation(setLocatedCenter);
  const selectedOption = pressedOption && refreshOption(pressedOption, venues);
  const originVenue = [defaultVenue, venues[initialVenueId], ...Object.values(venues)].find(
    (venue) => venue?.coordinates && !venue.archived,
  );

  return {
    selectedOption,
    selectOption(option) {
      Keyboard.dismiss();
      setPressedOption(option);
      setLocatedCenter(undefined);
    },
    isSelected: (option) =>
      selectedOption !== undefined && getOptionKey(option) === getOptionKey(selectedOption),
    mapCenter: locatedCenter ?? selectedOption?.coordinates ?? originVenue?.coordinates,
    origin: location.coordinates ?? originVenue?.coordinates,
    location,
  };
}
