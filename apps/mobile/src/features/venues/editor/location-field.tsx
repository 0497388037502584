import { formatCoordinates, type VenueFormValues, type VenueLocation } from "@squadsheet/domain";
import { Button, XStack } from "@squadsheet/ui";
import * as Clipboard from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Link from "lucide-react-native/icons/link";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement, useEffect } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { FormTextField } from "../../../forms/form-text-field";
import { LocationFailureBanner } from "../location-failure-banner";
import { useCurrentLocation } from "../use-current-location";

/** About the length of a pitch. The system's approximate location is off by kilometres. */
const MAX_POSITION_ERROR_METERS = 100;

export function LocationField({
  form,
}: {
  form: UseFormReturn<VenueFormValues, unknown, VenueLocation>;
}): ReactElement {
  const { t } = useTranslation("venues");
  const hasAddress = useWatch({ control: form.control, name: "address" }).trim() !== "";

  // An address makes this field optional, but the form revalidates only the field that changed.
  useEffect(() => {
    if (hasAddress) void form.trigger("location");
  }, [form, hasAddress]);

  function setLocation(text: string): void {
    Keyboard.dismiss();
    form.setValue("location", text, { shouldDirty: true, shouldValidate: true });
  }

  async function pasteLocation(): Promise<void> {
    const text = await Clipboard.getStringAsync().catch(() => "");
    if (text.trim() === "") form.setError("location", { message: "venues:errors.clipboardEmpty" });
    else setLocation(text.replace(/\s+/g, " "));
  }

  const location = useCurrentLocation(
    (coordinates) => setLocation(formatCoordinates(coordinates)),
    MAX_POSITION_ERROR_METERS,
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="location"
        label={t("editor.location")}
        hint={t("editor.locationHint")}
        icon={Link}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <XStack flexWrap="wrap" gap={8}>
        <Button
          label={t("editor.paste")}
          icon={ClipboardPaste}
          variant="tonal"
          isCompact
          isFlexible
          onPress={() => void pasteLocation()}
        />
        {location.isAvailable && (
          <Button
            label={t("location.request")}
            icon={LocateFixed}
            variant="outlined"
            isCompact
            isFlexible
            isLoading={location.isLocating}
            onPress={location.requestLocation}
          />
        )}
      </XStack>
      {location.failure && <LocationFailureBanner failure={location.failure} />}
    </>
  );
}
