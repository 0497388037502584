import type { Answer } from "@squadsheet/domain";
import { Badge } from "@squadsheet/ui";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export const ANSWER_STYLES = {
  available: { tone: "success", icon: Check },
  unavailable: { tone: "danger", icon: X },
  none: { tone: "neutral", icon: Clock },
} as const;

export function AnswerBadge({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`answers.${answer}`)} {...ANSWER_STYLES[answer]} />;
}
