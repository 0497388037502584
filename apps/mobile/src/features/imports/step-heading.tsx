import { IconTile, Text, XStack } from "@squadsheet/ui";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

interface StepHeadingProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  return (
    <>
      <XStack alignItems="center" gap={12}>
        <IconTile icon={icon} tone="primary" />
        <Text role="heading" variant="heading" flex={1}>
          {title}
        </Text>
      </XStack>
      <Text color="$textMuted">{message}</Text>
    </>
  );
}
