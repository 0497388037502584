import { zodResolver } from "@hookform/resolvers/zod";
import {
  applyDraftFormInput,
  type CallUpDraft,
  type CallUpFormInput,
  callUpFormSchema,
  type CallUpFormValues,
  getDefaultVenueId,
  toDraftFormInput,
} from "@squadsheet/domain";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useAppActions } from "../../store";
import type { MatchProps } from "../matches/use-match";

/** The builder's details form. Its values are stored, so that they survive leaving the screen. */
export function useDraftForm(
  { match, team }: MatchProps,
  draft: CallUpDraft,
): UseFormReturn<CallUpFormInput, unknown, CallUpFormValues> {
  const { updateMatch } = useAppActions();
  // A team can get its default venue after its fixtures are imported.
  const venueId = match.venueId ?? getDefaultVenueId(team, match.homeAway);
  const form = useForm({
    resolver: zodResolver(callUpFormSchema),
    mode: "onChange",
    defaultValues: toDraftFormInput({ ...match, venueId }, draft),
  });
  const { getValues, subscribe } = form;

  useEffect(() => {
    function storeInput({ values }: { values: CallUpFormInput }): void {
      updateMatch(match.id, (current) =>
        current.callUpDraft ? applyDraftFormInput(current, current.callUpDraft, values) : current,
      );
    }
    storeInput({ values: getValues() });
    return subscribe({ formState: { values: true }, callback: storeInput });
  }, [getValues, subscribe, updateMatch, match.id]);

  return form;
}
