import { View } from "@tamagui/core";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { Icon } from "../primitives/icon";
import { ListRow, type ListRowProps } from "./list-row";

/** Only the drawing: the enclosing control carries the role and state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      width={26}
      height={26}
      alignItems="center"
      justifyContent="center"
      borderRadius="$badge"
      borderWidth={2}
      borderColor={isChecked ? "$primary" : "$borderStrong"}
      backgroundColor={isChecked ? "$primary" : "$surface"}
    >
      {isChecked && <Icon icon={Check} color="onPrimary" size={18} />}
    </View>
  );
}

interface CheckboxRowProps extends ListRowProps {
  isChecked: boolean;
}

export function CheckboxRow({ isChecked, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<CheckboxMark isChecked={isChecked} />}
    />
  );
}
