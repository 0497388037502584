import { getLocalDate, getLocalTime } from "@squadsheet/domain";
import { BrandCard, IconLabel, Text, XStack } from "@squadsheet/ui";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatDate } from "../../i18n/use-format-date";
import { useAppStore } from "../../store";
import { MatchStatusBadge } from "./match-status-badge";
import type { MatchOverview, MatchProps } from "./use-match";

interface MatchCardProps extends MatchProps<MatchOverview> {
  children?: ReactNode;
}

export function MatchCard({ match, team, children }: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { startsAt, homeAway, opponent, venueId } = match;
  const savedVenue = useAppStore((state) => (venueId ? state.venues[venueId] : undefined));
  const venue = match.callUp?.venue ?? savedVenue;
  return (
    <BrandCard>
      <XStack alignItems="center" gap={12}>
        <Text variant="label" color="$onBrandSurfaceMuted" flex={1}>
          {team.name} · {t(`homeAway.${homeAway}`)}
        </Text>
        <MatchStatusBadge status={match.status} tone="onBrand" />
      </XStack>
      <Text variant="title" color="$onBrandSurface">
        {t(`matchLabel.${homeAway}`, { opponent })}
      </Text>
      <XStack flexWrap="wrap" columnGap={14} rowGap={4}>
        <IconLabel
          icon={Clock}
          color="onBrandSurfaceMuted"
          label={`${formatDate(getLocalDate(startsAt), "short")}, ${getLocalTime(startsAt)}`}
        />
        {venue && <IconLabel icon={MapPin} color="onBrandSurfaceMuted" label={venue.name} />}
      </XStack>
      {children}
    </BrandCard>
  );
}
