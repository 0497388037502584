import {
  type Answer,
  getEffectiveAnswer,
  getRosterMatchCount,
  type PlayerReplies,
  type PlayerRotation,
} from "@squadsheet/domain";
import { CheckboxRow, Shirt, Text } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnswerBadge } from "../polls/answer-badge";
import { ReplyConflictNote } from "../polls/reply-conflict-note";

function SeasonSummary({ rotation }: { rotation: PlayerRotation }): ReactElement {
  const { t } = useTranslation("callUps");
  const { omissionStreak, calledUpCount } = rotation;
  const matchCount = getRosterMatchCount(rotation);
  if (omissionStreak > 0) {
    return (
      <Text variant="label" color="$warningText">
        {t("season.leftOut", { count: omissionStreak })}
      </Text>
    );
  }
  return (
    <Text variant="caption">
      {matchCount === 0
        ? t("season.noMatches")
        : t("season.calledUp", { calledUpCount, matchCount })}
    </Text>
  );
}

interface CandidateRowProps {
  rotation: PlayerRotation;
  replies: PlayerReplies | undefined;
  /** The answer that the row is listed under. The row shows a badge once its own differs. */
  section: Answer;
  isSelected: boolean;
  onPress: () => void;
}

export function CandidateRow({
  rotation,
  replies,
  section,
  isSelected,
  onPress,
}: CandidateRowProps): ReactElement {
  const answer = getEffectiveAnswer(replies);
  return (
    <CheckboxRow
      leading={<Shirt number={rotation.player.shirtNumber} />}
      title={rotation.player.displayName}
      subtitle={
        <>
          <SeasonSummary rotation={rotation} />
          <ReplyConflictNote replies={replies} />
        </>
      }
      detail={answer !== section && <AnswerBadge answer={answer} />}
      isChecked={isSelected}
      onPress={onPress}
    />
  );
}
