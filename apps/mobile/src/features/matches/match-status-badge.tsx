import type { MatchStatus } from "@squadsheet/domain";
import { Badge, type Tone } from "@squadsheet/ui";
import Ban from "lucide-react-native/icons/ban";
import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const STATUS_ICONS = { draft: Pencil, polling: Radio, published: Check, cancelled: Ban };

export function MatchStatusBadge({
  status,
  tone,
}: {
  status: MatchStatus;
  tone?: Tone;
}): ReactElement {
  const { t } = useTranslation("matches");
  return <Badge label={t(`status.${status}`)} icon={STATUS_ICONS[status]} tone={tone} />;
}
