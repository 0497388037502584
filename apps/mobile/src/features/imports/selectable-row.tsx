import { CheckboxMark, Touchable, XStack, YStack } from "@squadsheet/ui";
import { selectionAsync } from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface SelectableRowProps {
  label: string;
  isChecked: boolean;
  /** Without it, the row has no checkbox. */
  onToggle?: () => void;
  children: ReactNode;
}

/** The checkbox is the row's sibling, because screen readers cannot reach a control inside a button. */
export function SelectableRow({
  label,
  isChecked,
  onToggle,
  children,
}: SelectableRowProps): ReactElement {
  const { t } = useTranslation("imports");
  return (
    <XStack>
      <YStack flex={1}>{children}</YStack>
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-label={t("preview.include", { label })}
          aria-checked={isChecked}
          style={{ paddingLeft: 4, paddingRight: 14 }}
          onPress={() => {
            void selectionAsync();
            onToggle();
          }}
        >
          <CheckboxMark isChecked={isChecked} />
        </Touchable>
      )}
    </XStack>
  );
}
