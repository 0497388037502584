import { hasReplyConflict, type PlayerReplies } from "@squadsheet/domain";
import { Text } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** Flags a family answer that is newer than the coach's reply and disagrees with it. */
export function ReplyConflictNote({
  replies,
}: {
  replies: PlayerReplies | undefined;
}): ReactElement | null {
  const { t } = useTranslation("polls");
  if (!hasReplyConflict(replies)) return null;
  return (
    <Text variant="label" color="$warningText">
      {replies?.family?.answer === "available"
        ? t("reply.conflict.available")
        : t("reply.conflict.unavailable")}
    </Text>
  );
}
