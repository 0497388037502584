import { IconButton, Spinner, YStack } from "@squadsheet/ui";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import type { MapMarker } from "../../../adapters/geo-types";
import { MapControl } from "../map/map-control";
import { VenueMap } from "../map/venue-map";
import type { VenueSelection } from "./use-venue-selection";
import { getOptionKey, type VenueOption } from "./venue-option";

interface PickerMapProps {
  options: VenueOption[];
  selection: VenueSelection;
}

/** The selected venue keeps its marker when the search no longer matches it. */
function listMarkers({ options, selection }: PickerMapProps): MapMarker[] {
  const { selectedOption, isSelected, selectOption } = selection;
  return [...options.filter((option) => !isSelected(option)), selectedOption].flatMap((option) =>
    option?.coordinates
      ? {
          key: getOptionKey(option),
          title: option.name,
          coordinates: option.coordinates,
          isSelected: isSelected(option),
          onPress: () => selectOption(option),
        }
      : [],
  );
}

export function PickerMap(props: PickerMapProps): ReactElement {
  const { t } = useTranslation("venues");
  const { mapCenter, location } = props.selection;
  // Above the keyboard there is room for either the map or the results.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <YStack display={isKeyboardVisible ? "none" : "flex"}>
      <VenueMap
        center={mapCenter}
        markers={listMarkers(props)}
        deviceCoordinates={location.coordinates}
      >
        {location.isAvailable && (
          <MapControl side="right">
            {location.isLocating ? (
              <Spinner color="primaryText" />
            ) : (
              <IconButton
                icon={LocateFixed}
                label={t("location.request")}
                onPress={location.requestLocation}
              />
            )}
          </MapControl>
        )}
      </VenueMap>
    </YStack>
  );
}
