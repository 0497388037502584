import { Banner } from "@squadsheet/ui";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePollField } from "./use-poll-field";
import { usePollStatus } from "./use-poll-status";

interface PollBannerProps {
  matchId: string;
}

export function PollStatusBanner({ matchId }: PollBannerProps): ReactElement | null {
  const status = usePollStatus(matchId);
  return status ? <Banner {...status} /> : null;
}

/** For a published or cancelled match: says that its poll has yet to be closed. */
export function OpenLinkBanner({ matchId }: PollBannerProps): ReactElement | null {
  const { t } = useTranslation("polls");
  if (usePollField(matchId, "state") !== "open") return null;
  return (
    <Banner
      tone="warning"
      icon={LockOpen}
      title={t("status.stillOpen")}
      message={t("status.closesOnline")}
    />
  );
}
