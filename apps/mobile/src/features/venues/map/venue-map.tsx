import { type Coordinates, type MapCamera, MAX_TILE_ZOOM, MIN_MAP_ZOOM } from "@squadsheet/domain";
import { Spinner, Text, TextButton, useThemeName, YStack } from "@squadsheet/ui";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { useAdapters } from "../../../adapters/context";
import type { MapProps } from "../../../adapters/geo-types";
import { useTilePack } from "../geo-asset-queries";
import { TileMap } from "./tile-map";

const WORLD_CAMERA: MapCamera = { center: { lat: 22, lng: 0 }, zoom: MIN_MAP_ZOOM };
const WINDOW_HEIGHT_FRACTION = 0.24;

interface VenueMapProps extends Pick<MapProps, "markers" | "deviceCoordinates"> {
  /** The map returns here whenever the object's identity changes. Undefined shows the world. */
  center: Coordinates | undefined;
  /** Controls that overlay the map. */
  children?: ReactNode;
}

export function VenueMap({ center, children, ...mapProps }: VenueMapProps): ReactElement {
  const { t } = useTranslation(["venues", "common"]);
  const { NativeMap } = useAdapters();
  const MapView = NativeMap ?? TileMap;
  const colorScheme = useThemeName();
  const { height } = useWindowDimensions();
  const { data: tilePack, isError, isPending, refetch } = useTilePack();
  const camera = useMemo(() => (center ? { center, zoom: MAX_TILE_ZOOM } : WORLD_CAMERA), [center]);
  return (
    <YStack
      height={Math.round(height * WINDOW_HEIGHT_FRACTION)}
      justifyContent="center"
      overflow="hidden"
      borderRadius="$card"
      borderWidth={1}
      borderColor="$border"
      backgroundColor="$surfaceMuted"
    >
      {tilePack && (
        <MapView tilePack={tilePack} colorScheme={colorScheme} camera={camera} {...mapProps} />
      )}
      {isPending && <Spinner />}
      {isError && (
        <>
          <Text variant="caption" textAlign="center">
            {t("map.loadFailed")}
          </Text>
          <TextButton label={t("common:actions.retry")} onPress={() => void refetch()} />
        </>
      )}
      {children}
    </YStack>
  );
}
