import { zodResolver } from "@hookform/resolvers/zod";
import {
  applyDraftFormInput,
  type CallUpDraft,
  type CallUpFormInput,
  callUpFormSchema,
  type CallUpFormValues,
  type Match,
  toDraftFormInput,
} from "@squadsheet/domain";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useAppActions } from "../../store";

/** The builder's details form. Each change is stored, so that it survives leaving the screen. */
export function useDraftForm(
  match: Match,
  draft: CallUpDraft,
): UseFormReturn<CallUpFormInput, unknown, CallUpFormValues> {
  const { updateMatch } = useAppActions();
  const form = useForm({
    resolver: zodResolver(callUpFormSchema),
    mode: "onChange",
    defaultValues: toDraftFormInput(match, draft),
  });
  const { subscribe } = form;

  useEffect(() => {
    function storeInput({ values }: { values: CallUpFormInput }): void {
      updateMatch(match.id, (current) =>
        current.callUpDraft ? applyDraftFormInput(current, current.callUpDraft, values) : current,
      );
    }
    return subscribe({ formState: { values: true }, callback: storeInput });
  }, [subscribe, updateMatch, match.id]);

  return form;
}
