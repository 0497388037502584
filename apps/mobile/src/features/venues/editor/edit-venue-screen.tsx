import { router } from "expo-router";
import type { ReactElement } from "react";

import { NotFoundScreen } from "../../../navigation/not-found-screen";
import { useRetainedRecord } from "../../../navigation/use-retained-record";
import { useAppStore } from "../../../store";
import { VenueEditor } from "./venue-editor";

export function EditVenueScreen({ venueId }: { venueId: string }): ReactElement {
  const venue = useRetainedRecord(useAppStore((state) => state.venues[venueId]));
  return venue ? <VenueEditor venue={venue} onDone={router.back} /> : <NotFoundScreen />;
}
