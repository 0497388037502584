import { ANSWERS, countAnswers, type Player } from "@squadsheet/domain";
import { CounterTile, XStack, YStack } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useAppStore } from "../../store";
import { ANSWER_STYLES } from "./answer-badge";

/** Three tiles fit side by side on the smallest phone, and wrap with larger text. */
const MIN_TILE_WIDTH = 88;

interface ReplyCountersProps {
  matchId: string;
  players: readonly Player[];
}

export function ReplyCounters({ matchId, players }: ReplyCountersProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const counts = useAppStore(
    useShallow((state) => countAnswers(state.matches[matchId]?.replies ?? {}, players)),
  );
  return (
    <XStack flexWrap="wrap" gap={8}>
      {ANSWERS.map((answer) => (
        <YStack key={answer} flexGrow={1} width={MIN_TILE_WIDTH * fontScale}>
          <CounterTile
            count={counts[answer]}
            label={t(`answers.${answer}`)}
            tone={ANSWER_STYLES[answer].tone}
          />
        </YStack>
      ))}
    </XStack>
  );
}
