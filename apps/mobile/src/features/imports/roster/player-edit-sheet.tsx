import { zodResolver } from "@hookform/resolvers/zod";
import { createPlayerFormSchema, type ImportedPlayer, type Player } from "@squadsheet/domain";
import { Button, FieldRow, Sheet } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../../forms/form-text-field";

interface PlayerFieldsProps {
  player: ImportedPlayer;
  teammates: readonly Player[];
  onSave: (player: ImportedPlayer) => void;
}

function PlayerFields({ player, teammates, onSave }: PlayerFieldsProps): ReactElement {
  const { t } = useTranslation(["teams", "common"]);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createPlayerFormSchema(teammates)),
    defaultValues: {
      displayName: player.displayName,
      shirtNumber: String(player.shirtNumber ?? ""),
      position: player.position ?? "",
      active: true,
    },
  });
  const submitForm = handleSubmit(({ displayName, shirtNumber, position }) =>
    onSave({ displayName, shirtNumber, position }),
  );
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t("player.name")}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus("shirtNumber")}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="shirtNumber"
          dependentField="displayName"
          label={t("player.shirtNumber")}
          inputMode="numeric"
          inputAccessoryViewButtonLabel={t("player.nextField")}
          onNext={() => setFocus("position")}
        />
        <FormTextField
          control={control}
          name="position"
          label={t("player.position")}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </FieldRow>
      <Button label={t("common:actions.done")} onPress={submitForm} />
    </>
  );
}

export function PlayerEditSheet({
  onClose,
  ...fieldProps
}: PlayerFieldsProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation("teams");
  return (
    <Sheet title={t("player.editTitle")} onClose={onClose}>
      <PlayerFields {...fieldProps} />
    </Sheet>
  );
}
