import {
  type DateRange,
  getRotationFileName,
  type PlayerRotation,
  serializeRotationCsv,
} from "@squadsheet/domain";
import { IconButton } from "@squadsheet/ui";
import { getLocales } from "expo-localization";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useShare } from "../sharing/use-share";

interface RotationExportButtonProps {
  teamName: string;
  range: DateRange;
  rotations: readonly PlayerRotation[];
}

export function RotationExportButton({
  teamName,
  range,
  rotations,
}: RotationExportButtonProps): ReactElement {
  const { t } = useTranslation("history");
  const { shareFile } = useShare();
  const [isSharing, setIsSharing] = useState(false);

  async function exportRotation(): Promise<void> {
    setIsSharing(true);
    await shareFile({
      name: getRotationFileName(t("rotation.fileTitle", { team: teamName }), range),
      mimeType: "text/csv",
      text: serializeRotationCsv(rotations, {
        getHeader: (column) => t(`columns.${column}`),
        decimalSeparator: getLocales()[0].decimalSeparator,
      }),
    });
    setIsSharing(false);
  }

  return (
    <IconButton
      label={t("rotation.export")}
      icon={Share}
      isDisabled={isSharing}
      onPress={() => void exportRotation()}
    />
  );
}
