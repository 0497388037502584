import { Button, Text, XStack, YStack } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface BuilderFooterProps {
  selectedCount: number;
  availableCount: number;
  /** Repeated here, because its field may be scrolled out of view. */
  fieldError: string | undefined;
  onPreview: () => void;
}

export function BuilderFooter({
  selectedCount,
  availableCount,
  fieldError,
  onPreview,
}: BuilderFooterProps): ReactElement {
  const { t } = useTranslation(["callUps", "matches"]);
  const hint =
    selectedCount === 0
      ? t("builder.emptySelection")
      : t("matches:list.available", { count: availableCount });
  return (
    <XStack flexWrap="wrap" alignItems="center" gap={12}>
      <YStack flexGrow={1} flexBasis={140}>
        <Text variant="heading">{t("builder.selected", { count: selectedCount })}</Text>
        <Text variant="caption" color={fieldError ? "$dangerText" : "$textMuted"}>
          {fieldError ?? hint}
        </Text>
      </YStack>
      <Button
        label={t("builder.preview")}
        isFlexible
        isDisabled={selectedCount === 0}
        onPress={onPreview}
      />
    </XStack>
  );
}
