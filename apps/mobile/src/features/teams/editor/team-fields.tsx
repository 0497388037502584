import { FieldRow } from "@squadsheet/ui";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../forms/form-text-field";
import { VenueField } from "../../venues/venue-field";
import type { TeamForm } from "./use-team-form";

interface TeamFieldsProps {
  form: TeamForm;
  /** Undefined for a new team. */
  teamId?: string;
}

export function TeamFields({ form: { control, setFocus }, teamId }: TeamFieldsProps): ReactElement {
  const { t } = useTranslation("teams");
  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="name"
          label={t("team.name")}
          placeholder={t("team.namePlaceholder")}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={teamId === undefined}
          onNext={() => setFocus("category")}
        />
        <FormTextField
          control={control}
          name="category"
          label={t("team.category")}
          placeholder={t("team.categoryPlaceholder")}
          onNext={() => setFocus("defaultKit")}
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="defaultKit"
        icon={Shirt}
        label={t("team.defaultKit")}
        placeholder={t("team.defaultKitPlaceholder")}
        returnKeyType="done"
      />
      <VenueField
        control={control}
        name="defaultVenueId"
        label={t("team.defaultVenue")}
        teamId={teamId}
      />
    </>
  );
}
