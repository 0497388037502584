import { findTeammateByShirtNumber, type Player } from "@squadsheet/domain";
import { FieldRow } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../forms/form-text-field";
import type { PlayerForm } from "./use-player-form";

export interface PlayerFieldsProps {
  form: PlayerForm;
  teammates: readonly Player[];
  autoFocus?: boolean;
  /** Handles the return key of the last field, which otherwise closes the keyboard. */
  onNext?: () => void;
}

/** The name, shirt number and position. */
export function PlayerDetailFields({
  form: { control, setFocus },
  teammates,
  autoFocus,
  onNext,
}: PlayerFieldsProps): ReactElement {
  const { t } = useTranslation("teams");
  const shirtNumber = useWatch({ control, name: "shirtNumber" });
  const sameNumberTeammate = findTeammateByShirtNumber(shirtNumber, teammates);
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("player.name")}
        placeholder={t("player.namePlaceholder")}
        hint={t("player.nameHint")}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        onNext={() => setFocus("shirtNumber")}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="shirtNumber"
          dependentField="displayName"
          label={t("player.shirtNumber")}
          placeholder={t("player.shirtNumberPlaceholder")}
          warning={
            sameNumberTeammate &&
            t("player.duplicateNumber", { name: sameNumberTeammate.displayName })
          }
          inputMode="numeric"
          // The iOS number pad has no return key, so React Native adds a button above it.
          inputAccessoryViewButtonLabel={t("player.nextField")}
          onNext={() => setFocus("position")}
        />
        <FormTextField
          control={control}
          name="position"
          label={t("player.position")}
          placeholder={t("player.positionPlaceholder")}
          returnKeyType={onNext ? "next" : "done"}
          onNext={onNext}
        />
      </FieldRow>
    </>
  );
}
