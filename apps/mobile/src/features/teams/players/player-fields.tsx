import { RowGroup, SwitchRow } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PlayerDetailFields, type PlayerFieldsProps } from "./player-detail-fields";
import { PositionSuggestions } from "./position-suggestions";

export function PlayerFields(props: PlayerFieldsProps): ReactElement {
  const { t } = useTranslation("teams");
  const { form, teammates } = props;
  const { field: activeField } = useController({
    control: form.control,
    name: "active",
    rules: { deps: "displayName" },
  });
  return (
    <>
      <PlayerDetailFields {...props} />
      <PositionSuggestions form={form} teammates={teammates} />
      <RowGroup>
        <SwitchRow
          title={t("player.active")}
          subtitle={t("player.activeHint")}
          value={activeField.value}
          onChange={activeField.onChange}
        />
      </RowGroup>
    </>
  );
}
