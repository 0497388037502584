import { createVenue } from "@squadsheet/domain";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { useAdapters } from "../../../adapters/context";
import { reportPick } from "../venue-picks";
import { VenueEditor } from "./venue-editor";

export type NewVenueParams = {
  /** The `VenueField` that receives the new venue. */
  fieldId?: string;
  name?: string;
};

/** The editor and the picker below it. */
const DISMISSED_SCREEN_COUNT = 2;

export function NewVenueScreen({ fieldId, name = "" }: NewVenueParams): ReactElement {
  const { crypto } = useAdapters();
  const [id] = useState(() => crypto.createUuid());

  function pickVenue(): void {
    reportPick(fieldId, id);
    router.dismiss(DISMISSED_SCREEN_COUNT);
  }

  return <VenueEditor isNew venue={createVenue(id, { name, address: "" })} onDone={pickVenue} />;
}
