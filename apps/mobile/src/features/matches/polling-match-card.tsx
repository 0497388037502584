import {
  type AnswerCounts,
  ANSWERS,
  countAnswers,
  getActivePlayers,
  type Match,
} from "@squadsheet/domain";
import { IconLabel, Text, Touchable, XStack, YStack } from "@squadsheet/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "../../store";
import { usePollStatus } from "../polls/use-poll-status";
import { MatchCard } from "./match-card";

const SEGMENT_COLORS = {
  available: "$onBrandSuccess",
  unavailable: "$onBrandDanger",
  none: "$brandOverlay",
} as const;

/** One segment for each player. */
function ReplySegments({ counts }: { counts: AnswerCounts }): ReactElement {
  const answers = ANSWERS.flatMap((answer) => Array.from({ length: counts[answer] }, () => answer));
  return (
    <XStack aria-hidden gap={answers.length > 30 ? 1 : 3} marginTop={6}>
      {answers.map((answer, index) => (
        <YStack
          key={index}
          flex={1}
          height={8}
          borderRadius="$pill"
          backgroundColor={SEGMENT_COLORS[answer]}
        />
      ))}
    </XStack>
  );
}

export function PollingMatchCard({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation("matches");
  const team = useAppStore((state) => state.teams[match.teamId]);
  const status = usePollStatus(match.id);
  if (!team) return null;
  const counts = countAnswers(match.replies, getActivePlayers(team));
  return (
    <Touchable onPress={() => router.navigate(`/matches/${match.id}`)}>
      <MatchCard match={match} team={team}>
        <ReplySegments counts={counts} />
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12}>
          <Text variant="label" color="$onBrandSurface">
            {t("list.available", { count: counts.available })}
          </Text>
          <Text variant="caption" color="$onBrandSurfaceMuted" flexShrink={1}>
            {t("list.unavailable", { count: counts.unavailable })} ·{" "}
            {t("list.noReply", { count: counts.none })}
          </Text>
        </XStack>
        {status && <IconLabel icon={status.icon} color="onBrandSurface" label={status.title} />}
      </MatchCard>
    </Touchable>
  );
}
