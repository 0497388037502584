import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { ListRow } from "../lists/list-row";
import { RowGroup } from "../lists/row-group";
import { Icon } from "../primitives/icon";
import { Sheet } from "./sheet";

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Offers a single choice, and closes once it is made. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              subtitle={option.description}
              tone={isSelected ? "primary" : undefined}
              isHighlighted={isSelected}
              trailing={isSelected && <Icon icon={Check} color="primaryText" />}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
