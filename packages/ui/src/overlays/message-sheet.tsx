import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";

import { useAnnouncement } from "../feedback/use-announcement";
import { IconTile } from "../graphics/icon-tile";
import { Text } from "../primitives/text";
import type { Tone } from "../theme/tones";
import { Sheet } from "./sheet";

export interface MessageSheetProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  onClose: () => void;
  /** The actions. */
  children: ReactNode;
}

export function MessageSheet({
  icon,
  tone,
  title,
  message,
  onClose,
  children,
}: MessageSheetProps): ReactElement {
  useAnnouncement(title);
  return (
    <Sheet onClose={onClose}>
      <IconTile icon={icon} tone={tone} isRound />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="$textMuted" marginBottom={6}>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}
