import { Button, Sheet } from "@squadsheet/ui";
import type { ReactElement, ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

interface RowEditSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  onSave: (values: Output) => void;
  onClose: () => void;
  /** The fields of `form`. */
  children: ReactNode;
}

/** Dismissing it keeps a valid edit, because the preview stores nothing before its confirmation. */
export function RowEditSheet<Input extends FieldValues, Output>({
  title,
  form: { formState, handleSubmit },
  onSave,
  onClose,
  children,
}: RowEditSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={formState.isDirty ? handleSubmit(onSave, onClose) : onClose}>
      {children}
      <Button label={t("actions.done")} onPress={handleSubmit(onSave)} />
    </Sheet>
  );
}
