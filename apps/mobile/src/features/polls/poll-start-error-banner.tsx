import { type Action, Banner } from "@squadsheet/ui";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PollStartError } from "./use-poll-launch";

interface PollStartErrorBannerProps {
  error: PollStartError;
  action?: Action;
}

export function PollStartErrorBanner({ error, action }: PollStartErrorBannerProps): ReactElement {
  const { t } = useTranslation("polls");
  return (
    <Banner
      tone="danger"
      icon={error === "uploadFailed" ? WifiOff : CircleAlert}
      title={t(`startError.${error}`)}
      action={action}
    />
  );
}
