import type { PlayerOutcome, PlayerRotation } from "@squadsheet/domain";
import { Badge, CounterTile, XStack, YStack } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ANSWER_STYLES } from "../polls/answer-badge";
import { COLUMN_ICONS } from "./rotation-columns";

const OUTCOME_STYLES = {
  calledUp: { column: "calledUpCount", tone: "success", icon: COLUMN_ICONS.calledUpCount },
  omitted: { column: "omissionCount", tone: "warning", icon: COLUMN_ICONS.notCalledCount },
  unavailable: { column: "unavailableCount", ...ANSWER_STYLES.unavailable },
  noReply: { column: "noReplyCount", ...ANSWER_STYLES.none },
} as const;

export function OutcomeCounters({ rotation }: { rotation: PlayerRotation }): ReactElement {
  const { t } = useTranslation("history");
  return (
    <XStack flexWrap="wrap" margin={-4}>
      {Object.values(OUTCOME_STYLES).map(({ column, tone }) => (
        <YStack key={column} flexGrow={1} minWidth="50%" maxWidth="100%" padding={4}>
          <CounterTile count={rotation[column]} label={t(`columns.${column}`)} tone={tone} />
        </YStack>
      ))}
    </XStack>
  );
}

export function OutcomeBadges({ outcomes }: { outcomes: readonly PlayerOutcome[] }): ReactElement {
  const { t } = useTranslation("history");
  return (
    <YStack gap={4} maxWidth="100%">
      {outcomes.map((outcome) => {
        const { column, tone, icon } = OUTCOME_STYLES[outcome];
        return <Badge key={outcome} label={t(`columns.${column}`)} tone={tone} icon={icon} />;
      })}
    </YStack>
  );
}
