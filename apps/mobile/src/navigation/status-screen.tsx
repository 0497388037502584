import { type Action, Button, EmptyState, PitchIllustration, Screen } from "@squadsheet/ui";
import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

interface StatusScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

/** A whole screen that explains why there is no content, and what to do next. */
export function StatusScreen({ icon, title, message, action }: StatusScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState illustration={<PitchIllustration icon={icon} />} title={title} message={message}>
        {action && <Button {...action} />}
      </EmptyState>
    </Screen>
  );
}
