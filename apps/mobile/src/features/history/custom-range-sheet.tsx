import { zodResolver } from "@hookform/resolvers/zod";
import { type DateRange, dateRangeSchema } from "@squadsheet/domain";
import { Button, FieldRow, Sheet } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField, FormDateTimeField } from "../../forms/date-time-field";

const DATE_FIELD_PROPS = { mode: "date", dateStyle: "dayMonthYear" } as const;

interface CustomRangeProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

function CustomRangeForm({ range, onChange, onClose }: CustomRangeProps): ReactElement {
  const { t } = useTranslation("history");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: range,
    mode: "onChange",
  });
  // The order error belongs to `to`, so a change of `from` must validate `to` again.
  const { field: fromField } = useController({ control, name: "from", rules: { deps: "to" } });

  const submitRange = handleSubmit((validRange) => {
    onClose();
    onChange(validRange);
  });

  return (
    <>
      <FieldRow>
        <DateTimeField
          {...DATE_FIELD_PROPS}
          label={t("range.from")}
          value={fromField.value}
          onChange={fromField.onChange}
        />
        <FormDateTimeField
          {...DATE_FIELD_PROPS}
          label={t("range.to")}
          control={control}
          name="to"
        />
      </FieldRow>
      <Button label={t("range.apply")} onPress={() => void submitRange()} />
    </>
  );
}

export function CustomRangeSheet(props: CustomRangeProps): ReactElement {
  const { t } = useTranslation("history");
  return (
    <Sheet title={t("range.custom")} onClose={props.onClose}>
      <CustomRangeForm {...props} />
    </Sheet>
  );
}
