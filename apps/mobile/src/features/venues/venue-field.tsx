import { PickerField } from "@squadsheet/ui";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useEffect, useId } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FormFieldProps } from "../../forms/form-field-props";
import { useFieldError } from "../../forms/use-field-error";
import { useAppStore, useAppStoreApi } from "../../store";
import { subscribeToPick } from "./venue-picks";

interface VenueFieldProps {
  label: string;
  /** The team whose default venue centres the map. */
  teamId?: string;
}

/** Clears the field when the coach deletes its venue while the form is open. */
function useClearOnDelete(venueId: string, onChange: (venueId: string) => void): void {
  const store = useAppStoreApi();
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const [isActive, wasActive] = [state, previousState].map(
          ({ venues }) => venues[venueId]?.archived === false,
        );
        if (wasActive && !isActive) onChange("");
      }),
    [store, venueId, onChange],
  );
}

/** The form value is a venue id, or the empty string for no venue. */
export function VenueField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  teamId,
}: FormFieldProps<Input, Output> & VenueFieldProps): ReactElement {
  const { t } = useTranslation("venues");
  const { field, fieldState } = useController({ control, name });
  const { value: venueId, onChange } = field;
  const venueName = useAppStore((state) => state.venues[venueId]?.name);
  const fieldId = useId();
  useEffect(() => subscribeToPick(fieldId, onChange), [fieldId, onChange]);
  useClearOnDelete(venueId, onChange);
  return (
    <PickerField
      label={label}
      icon={MapPin}
      trailingIcon={ChevronRight}
      value={venueName}
      placeholder={t("fieldPlaceholder")}
      error={useFieldError(fieldState.error)}
      onPress={() => router.navigate({ pathname: "/venues", params: { fieldId, venueId, teamId } })}
    />
  );
}
