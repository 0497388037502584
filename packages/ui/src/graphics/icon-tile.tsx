import { View } from "@tamagui/core";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { Icon } from "../primitives/icon";
import { type Tone, TONES } from "../theme/tones";

interface IconTileProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone, size = 48, isRound }: IconTileProps): ReactElement {
  const { container, content } = TONES[tone];
  return (
    <View
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={isRound ? "$pill" : "$button"}
      backgroundColor={`$${container}`}
    >
      <Icon icon={icon} color={content} size={size / 2} />
    </View>
  );
}
