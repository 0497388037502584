import { getEffectiveAnswer, type Player, type PlayerReplies } from "@squadsheet/domain";
import { Badge, ListRow, Pulse, Shirt, Text } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "../../store";
import { AnswerBadge } from "./answer-badge";
import { ReplyConflictNote } from "./reply-conflict-note";
import { useFormatReplyTime } from "./use-format-reply-time";

function ReplySource({ replies }: { replies: PlayerReplies }): ReactElement | null {
  const { t } = useTranslation("polls");
  const formatReplyTime = useFormatReplyTime();
  const { coach, family } = replies;
  if (coach) {
    return (
      <>
        <Badge tone="primary" label={t("reply.setByCoach")} />
        <ReplyConflictNote replies={replies} />
      </>
    );
  }
  if (!family || family.answer === "none") return null;
  return <Text variant="caption">{formatReplyTime(family.updatedAt)}</Text>;
}

interface ReplyRowProps {
  matchId: string;
  player: Player;
  onPress: () => void;
}

/** Subscribes to its own player's replies, so that a vote re-renders one row. */
export function ReplyRow({ matchId, player, onPress }: ReplyRowProps): ReactElement {
  const replies = useAppStore((state) => state.matches[matchId]?.replies[player.id]);
  const answer = getEffectiveAnswer(replies);
  return (
    <ListRow
      leading={<Shirt number={player.shirtNumber} />}
      title={player.displayName}
      subtitle={replies && <ReplySource replies={replies} />}
      detail={
        // The key stops a recycled row from animating for another player's answer.
        <Pulse key={player.id} value={answer}>
          <AnswerBadge answer={answer} />
        </Pulse>
      }
      onPress={onPress}
    />
  );
}
