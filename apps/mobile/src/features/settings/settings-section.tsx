import { RowGroup, SectionHeader, Text, YStack } from "@squadsheet/ui";
import type { ReactElement, ReactNode } from "react";

interface SettingsSectionProps {
  title: string;
  footnote?: string;
  /** One row for each child. */
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactElement {
  return (
    <YStack>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
      {footnote !== undefined && (
        <Text variant="caption" paddingHorizontal={4} paddingTop={8}>
          {footnote}
        </Text>
      )}
    </YStack>
  );
}
