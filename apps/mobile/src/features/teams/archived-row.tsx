import { Chip, IconButton, ListRow, useIsNarrowLayout, XStack, YStack } from "@squadsheet/ui";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface ArchivedRowProps extends ComponentProps<typeof ListRow> {
  onRestore: () => void;
}

/** The button is beside the row, because a screen reader cannot reach a control inside another. */
export function ArchivedRow({ onRestore, ...rowProps }: ArchivedRowProps): ReactElement {
  const { t } = useTranslation("teams");
  const isNarrow = useIsNarrowLayout();
  const accessibleName = t("restore.accessibleName", { name: rowProps.title });
  return (
    <XStack alignItems="center" paddingRight={isNarrow ? 4 : 12}>
      <YStack flex={1}>
        <ListRow {...rowProps} />
      </YStack>
      {isNarrow ? (
        <IconButton icon={ArchiveRestore} label={accessibleName} onPress={onRestore} />
      ) : (
        <Chip label={t("restore.action")} accessibleName={accessibleName} onPress={onRestore} />
      )}
    </XStack>
  );
}
