import { computeDistanceKm, type Coordinates, needsLinkConfirmation } from "@squadsheet/domain";
import { IconButton, ListRow, Text, XStack, YStack } from "@squadsheet/ui";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VenueSelection } from "./use-venue-selection";
import { isSavedVenue, type VenueOption } from "./venue-option";

function roundDistanceKm(from: Coordinates, to: Coordinates): number {
  const distanceKm = computeDistanceKm(from, to);
  return Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0));
}

export function VenueRow({
  option,
  selection,
}: {
  option: VenueOption;
  selection: VenueSelection;
}): ReactElement {
  const { t } = useTranslation("venues");
  const { origin } = selection;
  const isSelected = selection.isSelected(option);
  const isSaved = isSavedVenue(option);
  const unselectedIcon = isSaved ? Star : MapPin;
  return (
    <XStack
      alignItems="center"
      paddingRight={isSaved ? 4 : 0}
      backgroundColor={isSelected ? "$primaryContainer" : "$surface"}
    >
      <YStack flex={1}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          icon={isSelected ? CircleCheck : unselectedIcon}
          title={option.name}
          subtitle={
            <>
              {option.address !== "" && <Text variant="caption">{option.address}</Text>}
              {isSaved && needsLinkConfirmation(option) && (
                <Text variant="caption" color="$warningText">
                  {t("picker.linkUnchecked")}
                </Text>
              )}
            </>
          }
          detail={
            !isSaved &&
            origin &&
            t("picker.distance", { distance: roundDistanceKm(origin, option.coordinates) })
          }
          tone={isSelected ? "primary" : undefined}
          isHighlighted={isSelected}
          onPress={() => selection.selectOption(option)}
        />
      </YStack>
      {isSaved && (
        <IconButton
          icon={Pencil}
          color="textMuted"
          label={t("picker.edit", { name: option.name })}
          onPress={() => router.navigate(`/venues/${option.id}`)}
        />
      )}
    </XStack>
  );
}
