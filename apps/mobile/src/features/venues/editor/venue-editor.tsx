import { zodResolver } from "@hookform/resolvers/zod";
import { buildMapLink, getVenueFormValues, type Venue, venueFormSchema } from "@squadsheet/domain";
import { Button, Screen } from "@squadsheet/ui";
import { useNavigation } from "expo-router";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../forms/form-text-field";
import { ScreenHeader } from "../../../navigation/screen-header";
import { useDiscardGuard } from "../../../navigation/use-discard-guard";
import { useAppActions } from "../../../store";
import { DeleteVenueButton } from "./delete-venue-button";
import { LinkPreview } from "./link-preview";
import { LocationField } from "./location-field";

interface VenueEditorProps {
  venue: Venue;
  isNew?: boolean;
  /** Called once, after the venue is saved or deleted. */
  onDone: () => void;
}

export function VenueEditor({ venue, isNew = false, onDone }: VenueEditorProps): ReactElement {
  const { t } = useTranslation(["venues", "common"]);
  const navigation = useNavigation();
  const { saveVenue, deleteVenue } = useAppActions();
  const form = useForm({
    resolver: zodResolver(venueFormSchema),
    defaultValues: getVenueFormValues(venue),
  });
  const validLocation = venueFormSchema.safeParse(useWatch({ control: form.control })).data;
  // A confirmation belongs to one link, so an edit that changes the link revokes it.
  const initialConfirmedLink = venue.isLinkConfirmed ? buildMapLink(venue) : undefined;
  const [confirmedLink, setConfirmedLink] = useState(initialConfirmedLink);
  const { discardSheet, disableGuard } = useDiscardGuard(
    form.formState.isDirty || confirmedLink !== initialConfirmedLink,
  );

  function closeEditor(): void {
    disableGuard();
    if (navigation.isFocused()) onDone();
  }

  const submitForm = form.handleSubmit((location) => {
    const isLinkConfirmed = buildMapLink(location) === confirmedLink;
    saveVenue({ ...location, id: venue.id, isLinkConfirmed, archived: venue.archived });
    closeEditor();
  });

  function removeVenue(): void {
    deleteVenue(venue.id);
    closeEditor();
  }

  return (
    <Screen
      footer={
        <Button
          label={isNew ? t("editor.saveAndUse") : t("common:actions.save")}
          onPress={() => void submitForm()}
        />
      }
    >
      <ScreenHeader title={isNew ? t("editor.newTitle") : t("editor.editTitle")} />
      <FormTextField
        control={form.control}
        name="name"
        label={t("editor.name")}
        autoCapitalize="words"
        autoFocus={venue.name === ""}
        onNext={() => form.setFocus("address")}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t("editor.address")}
        placeholder={t("editor.addressPlaceholder")}
        autoCapitalize="words"
        onNext={() => form.setFocus("location")}
      />
      <LocationField form={form} />
      {validLocation && (
        <LinkPreview
          venue={validLocation}
          confirmedLink={confirmedLink}
          onConfirmedLinkChange={setConfirmedLink}
        />
      )}
      {!isNew && <DeleteVenueButton name={venue.name} onDelete={removeVenue} />}
      {discardSheet}
    </Screen>
  );
}
