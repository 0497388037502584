import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EditVenueScreen } from "../../src/features/venues/editor/edit-venue-screen";

export default function EditVenueRoute(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return <EditVenueScreen venueId={venueId} />;
}
