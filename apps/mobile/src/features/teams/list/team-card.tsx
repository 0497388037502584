import { findNextMatch, getLocalDate, type Team } from "@squadsheet/domain";
import {
  Card,
  Icon,
  IconLabel,
  IconTile,
  Text,
  Touchable,
  useIsNarrowLayout,
  XStack,
  YStack,
} from "@squadsheet/ui";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../../i18n/use-format-date";
import { useCurrentTime } from "../../matches/use-current-time";
import { useTeamMatches } from "../use-teams";
import { useTeamSummary } from "./use-team-summary";

function NextMatchLabel({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation("teams");
  const formatDate = useFormatDate();
  const match = findNextMatch(useTeamMatches(teamId), useCurrentTime());
  const label = match
    ? t(`list.nextMatch.${match.homeAway}`, {
        date: formatDate(getLocalDate(match.startsAt), "short"),
        opponent: match.opponent,
      })
    : t("list.noNextMatch");
  return <IconLabel icon={CalendarDays} label={label} />;
}

export function TeamCard({ team }: { team: Team }): ReactElement {
  const summary = useTeamSummary(team);
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable onPress={() => router.navigate(`/teams/${team.id}`)}>
      <Card paddingBottom={12}>
        <XStack alignItems="center" gap={12}>
          <IconTile icon={Shield} tone="brand" size={isNarrow ? 40 : 48} />
          <YStack flex={1}>
            <Text variant={isNarrow ? "button" : "heading"}>{team.name}</Text>
            <Text variant="caption">{summary}</Text>
          </YStack>
          <Icon icon={ChevronRight} size={18} />
        </XStack>
        <YStack paddingTop={12} borderTopWidth={1} borderColor="$border">
          <NextMatchLabel teamId={team.id} />
        </YStack>
      </Card>
    </Touchable>
  );
}
