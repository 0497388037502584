import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import {
  type NewVenueParams,
  NewVenueScreen,
} from "../../src/features/venues/editor/new-venue-screen";

export default function NewVenueRoute(): ReactElement {
  const { fieldId, name } = useLocalSearchParams<NewVenueParams>();
  return <NewVenueScreen fieldId={fieldId} name={name} />;
}
