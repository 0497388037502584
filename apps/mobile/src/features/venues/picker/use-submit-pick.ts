import { createVenue, type ListedVenue } from "@squadsheet/domain";
import { useNavigation } from "expo-router";

import { useAdapters } from "../../../adapters/context";
import { useAppActions } from "../../../store";
import { reportPick } from "../venue-picks";
import { isSavedVenue, type VenueOption } from "./venue-option";

/** Returns the function that reports a pick, or null for no venue, and closes the picker. */
export function useSubmitPick(fieldId: string | undefined): (option: VenueOption | null) => void {
  const navigation = useNavigation();
  const { crypto } = useAdapters();
  const { saveVenue } = useAppActions();

  function saveListedVenue({ name, address, coordinates }: ListedVenue): string {
    const id = crypto.createUuid();
    saveVenue(createVenue(id, { name, address, coordinates }));
    return id;
  }

  return (option) => {
    // The second tap of a double tap arrives while the screen animates out.
    if (!navigation.isFocused()) return;
    if (option === null) reportPick(fieldId, "");
    else reportPick(fieldId, isSavedVenue(option) ? option.id : saveListedVenue(option));
    navigation.goBack();
  };
}
