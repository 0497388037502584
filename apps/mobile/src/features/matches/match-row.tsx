import { getLocalDate, getLocalTime } from "@squadsheet/domain";
import { Badge, ListRow, Text, XStack, YStack } from "@squadsheet/ui";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../i18n/use-format-date";
import { useAppStore } from "../../store";
import { MatchStatusBadge } from "./match-status-badge";
import type { MatchOverview } from "./use-match";

function DateTile({ date }: { date: string }): ReactElement {
  const formatDate = useFormatDate();
  return (
    <YStack
      minWidth={48}
      alignItems="center"
      marginVertical={2}
      padding={5}
      borderRadius="$input"
      backgroundColor="$surfaceMuted"
    >
      <Text variant="badge" fontSize={11} color="$textMuted" textTransform="uppercase">
        {formatDate(date, "month")}
      </Text>
      <Text variant="heading" lineHeight={23}>
        {formatDate(date, "day")}
      </Text>
    </YStack>
  );
}

function OutcomeBadge({ match }: { match: MatchOverview }): ReactElement {
  const { t } = useTranslation("matches");
  if (!match.callUp) return <MatchStatusBadge status={match.status} />;
  return (
    <Badge
      tone="success"
      icon={Check}
      label={t("list.calledUp", { count: match.callUp.selectedPlayerIds.length })}
    />
  );
}

interface MatchRowProps {
  match: MatchOverview;
  /** Replaces the badge with the match's status. */
  badge?: ReactNode;
}

/** A compact row that opens the match. */
export function MatchRow({ match, badge }: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const teamName = useAppStore((state) => state.teams[match.teamId]?.name);
  const date = getLocalDate(match.startsAt);
  return (
    <ListRow
      leading={<DateTile date={date} />}
      title={t(`matchLabel.${match.homeAway}`, { opponent: match.opponent })}
      subtitle={
        <XStack flexWrap="wrap" columnGap={4} maxWidth="100%">
          <Text variant="caption" numberOfLines={1} flexShrink={1}>
            {teamName} ·
          </Text>
          <Text variant="caption" flexShrink={1}>
            {formatDate(date, "weekday")} {getLocalTime(match.startsAt)}
          </Text>
        </XStack>
      }
      detail={badge ?? <OutcomeBadge match={match} />}
      onPress={() => router.navigate(`/matches/${match.id}`)}
    />
  );
}
