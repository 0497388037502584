import { addDaysToDate, getLocalDate, toDeviceDate } from "@squadsheet/domain";
import { IconButton, ListRow, useShowToast, XStack, YStack } from "@squadsheet/ui";
import Hourglass from "lucide-react-native/icons/hourglass";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";
import { useFormatDate } from "../../i18n/use-format-date";
import { useCurrentTime } from "../matches/use-current-time";

interface ReplyByRowProps {
  startsAt: string;
  replyByDate: string | undefined;
  onChange: (replyByDate: string | undefined) => void;
}

export function ReplyByRow({ startsAt, replyByDate, onChange }: ReplyByRowProps): ReactElement {
  const { t } = useTranslation("polls");
  const { DateTimePicker } = useAdapters();
  const formatDate = useFormatDate();
  const showToast = useShowToast();
  const [isPicking, setIsPicking] = useState(false);
  const today = toDeviceDate(useCurrentTime());
  const matchDate = getLocalDate(startsAt);
  const defaultDate = matchDate > today ? addDaysToDate(matchDate, -1) : matchDate;

  function confirmDate(date: string): void {
    setIsPicking(false);
    if (date < today || date > matchDate) showToast({ message: t("replyBy.outOfRange") });
    else onChange(date);
  }

  return (
    <XStack alignItems="center">
      <YStack flex={1}>
        <ListRow
          icon={Hourglass}
          title={t("replyBy.title")}
          subtitle={replyByDate ? formatDate(replyByDate, "long") : t("replyBy.hint")}
          hasChevron={!replyByDate}
          onPress={() => setIsPicking(true)}
        />
      </YStack>
      {replyByDate && (
        <IconButton
          label={t("replyBy.remove")}
          icon={X}
          color="textMuted"
          onPress={() => onChange(undefined)}
        />
      )}
      {isPicking && (
        <DateTimePicker
          mode="date"
          title={t("replyBy.title")}
          value={replyByDate ?? defaultDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </XStack>
  );
}
