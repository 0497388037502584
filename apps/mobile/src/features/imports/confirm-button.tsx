import { Button } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ImportKind } from "./import-kind";

interface ConfirmButtonProps {
  kind: ImportKind;
  rowCount: number;
  onConfirm: () => void;
  onChangeSource: () => void;
}

/** With nothing to add, it leads back to the input. */
export function ConfirmButton({
  kind,
  rowCount,
  onConfirm,
  onChangeSource,
}: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation("imports");
  if (rowCount === 0)
    return <Button label={t("source.edit")} variant="tonal" onPress={onChangeSource} />;
  return <Button label={t(`${kind}.confirm`, { count: rowCount })} onPress={onConfirm} />;
}
