import { Text, XStack } from "@squadsheet/ui";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface FilterBarProps {
  matchCount: number;
  /** The filter chips. */
  children: ReactNode;
}

export function FilterBar({ matchCount, children }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap={8}>
      {children}
      {matchCount > 0 && (
        <Text variant="caption" marginLeft="auto">
          {t("matchCount", { count: matchCount })}
        </Text>
      )}
    </XStack>
  );
}
