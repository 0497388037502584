import { type Answer, type Player, setCoachReply } from "@squadsheet/domain";
import { ListRow, RowGroup, Sheet, Shirt, Text, XStack, YStack } from "@squadsheet/ui";
import { selectionAsync } from "expo-haptics";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppActions, useAppStore } from "../../store";
import { ANSWER_STYLES } from "./answer-badge";
import { useFormatReplyTime } from "./use-format-reply-time";

const COACH_ANSWERS = ["available", "unavailable"] as const;

interface ReplySheetProps {
  matchId: string;
  player: Player;
  onClose: () => void;
}

/** Lets the coach set a player's reply, or clear it so that the family's answer applies again. */
export function ReplySheet({ matchId, player, onClose }: ReplySheetProps): ReactElement {
  const { t } = useTranslation(["polls", "common"]);
  const { updateMatch } = useAppActions();
  const formatReplyTime = useFormatReplyTime();
  const { coach, family } =
    useAppStore((state) => state.matches[matchId]?.replies[player.id]) ?? {};
  const familyAnswer = family?.answer ?? "none";

  function saveAnswer(answer: Answer | undefined): void {
    const reply = answer && { answer, updatedAt: new Date().toISOString() };
    updateMatch(matchId, (match) => setCoachReply(match, player.id, reply));
    void selectionAsync();
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <XStack alignItems="center" gap={12}>
        <Shirt number={player.shirtNumber} />
        <YStack flex={1}>
          <Text role="heading" variant="button">
            {player.displayName}
          </Text>
          <Text variant="caption">
            {t(`reply.family.${familyAnswer}`, {
              time: family && formatReplyTime(family.updatedAt),
            })}
          </Text>
        </YStack>
      </XStack>
      <RowGroup>
        {COACH_ANSWERS.map((answer) => {
          const isSelected = coach?.answer === answer;
          return (
            <ListRow
              key={answer}
              role="radio"
              aria-checked={isSelected}
              icon={ANSWER_STYLES[answer].icon}
              title={t(`common:answers.${answer}`)}
              detail={isSelected && t("reply.setByCoach")}
              tone={isSelected ? ANSWER_STYLES[answer].tone : undefined}
              isHighlighted={isSelected}
              onPress={() => saveAnswer(answer)}
            />
          );
        })}
        {coach && (
          <ListRow
            icon={Undo2}
            title={familyAnswer === "none" ? t("reply.clear") : t("reply.useFamilyAnswer")}
            onPress={() => saveAnswer(undefined)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
