import { zodResolver } from "@hookform/resolvers/zod";
import {
  getDefaultVenueId,
  type HomeAway,
  type MatchFormInput,
  matchFormSchema,
  type MatchFormValues,
} from "@squadsheet/domain";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useAppStoreApi } from "../../store";

export interface MatchFormController {
  form: UseFormReturn<MatchFormInput, unknown, MatchFormValues>;
  changeTeam: (teamId: string) => void;
  changeHomeAway: (homeAway: HomeAway) => void;
}

/** Prefilled values follow the team and home or away. Values that the coach chose stay. */
export function useMatchForm(defaultValues: MatchFormInput): MatchFormController {
  const store = useAppStoreApi();
  const form = useForm({ resolver: zodResolver(matchFormSchema), defaultValues });

  function getPrefilledVenueId(): string {
    const { teamId, homeAway } = form.getValues();
    return getDefaultVenueId(store.getState().teams[teamId], homeAway) ?? "";
  }

  function changeWithVenue(applyChange: () => void): void {
    const isVenuePrefilled = ["", getPrefilledVenueId()].includes(form.getValues("venueId"));
    applyChange();
    if (isVenuePrefilled) form.setValue("venueId", getPrefilledVenueId());
  }

  return {
    form,
    changeTeam: (teamId) =>
      changeWithVenue(() => form.setValue("teamId", teamId, { shouldDirty: true })),
    changeHomeAway: (homeAway) =>
      changeWithVenue(() => form.setValue("homeAway", homeAway, { shouldDirty: true })),
  };
}
