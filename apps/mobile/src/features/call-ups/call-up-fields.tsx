import {
  type CallUpFormInput,
  type CallUpFormValues,
  getLeadMinutes,
  getMeetTime,
} from "@squadsheet/domain";
import { FieldRow } from "@squadsheet/ui";
import ShirtIcon from "lucide-react-native/icons/shirt";
import type { ReactElement, ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../forms/date-time-field";
import { FormTextField } from "../../forms/form-text-field";
import { useFieldError } from "../../forms/use-field-error";

interface CallUpFieldsProps {
  control: Control<CallUpFormInput, unknown, CallUpFormValues>;
  venueField?: ReactNode;
}

export function CallUpFields({ control, venueField }: CallUpFieldsProps): ReactElement {
  const { t } = useTranslation("callUps");
  const { field: meetTime, fieldState } = useController({ control, name: "meetTime" });
  const { field: kickoffTime } = useController({ control, name: "kickoffTime" });

  /** Moves the meeting time too, unless the coach has just moved that past the old kick-off. */
  function changeKickoffTime(time: string): void {
    const leadMinutes = getLeadMinutes(meetTime.value, kickoffTime.value);
    kickoffTime.onChange(time);
    meetTime.onChange(leadMinutes < 0 ? meetTime.value : getMeetTime(time, leadMinutes));
  }

  return (
    <>
      <FieldRow>
        <DateTimeField
          mode="time"
          label={t("fields.meetTime")}
          value={meetTime.value}
          error={useFieldError(fieldState.error)}
          onChange={meetTime.onChange}
        />
        <DateTimeField
          mode="time"
          label={t("fields.kickoffTime")}
          value={kickoffTime.value}
          onChange={changeKickoffTime}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="kit"
        label={t("fields.kit")}
        placeholder={t("fields.kitPlaceholder")}
        icon={ShirtIcon}
        returnKeyType="done"
      />
      {venueField}
      <FormTextField
        control={control}
        name="note"
        label={t("fields.note")}
        placeholder={t("fields.notePlaceholder")}
        multiline
      />
    </>
  );
}
