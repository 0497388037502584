import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  type VenuePickerParams,
  VenuePickerScreen,
} from "../../src/features/venues/picker/venue-picker-screen";

export default function VenuePickerRoute(): ReactElement {
  const { fieldId, venueId, teamId } = useLocalSearchParams<VenuePickerParams>();
  return <VenuePickerScreen fieldId={fieldId} venueId={venueId} teamId={teamId} />;
}
