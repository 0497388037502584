import { ANSWERS, countAnswers, type Player } from "@squadsheet/domain";
import { CounterTile, XStack } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";

import { useAppStore } from "../../store";
import { ANSWER_STYLES } from "./answer-badge";

interface ReplyCountersProps {
  matchId: string;
  players: readonly Player[];
}

export function ReplyCounters({ matchId, players }: ReplyCountersProps): ReactElement {
  const { t } = useTranslation();
  const counts = useAppStore(
    useShallow((state) => countAnswers(state.matches[matchId]?.replies ?? {}, players)),
  );
  return (
    <XStack flexWrap="wrap" gap={8}>
      {ANSWERS.map((answer) => (
        <CounterTile
          key={answer}
          count={counts[answer]}
          label={t(`answers.${answer}`)}
          tone={ANSWER_STYLES[answer].tone}
        />
      ))}
    </XStack>
  );
}
