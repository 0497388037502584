import {
  type Coordinates,
  getWorldSize,
  type MapCamera,
  MAX_TILE_ZOOM,
  TILE_IMAGE_SIZE,
} from "@squadsheet/domain";
import { useThemeColors } from "@squadsheet/ui";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import MapView, { type LatLng, Marker, type Region, UrlTile } from "react-native-maps";

import type { MapProps } from "../geo-types";
import { createTileCache } from "./tile-cache";

/** In metres. It limits the magnification of the last tile zoom to about two. */
const CAMERA_ZOOM_RANGE = { minCenterCoordinateDistance: 250_000 };

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion({ center, zoom }: MapCamera, width: number): Region {
  // MapKit enlarges the latitude span to fit the view's aspect ratio.
  const longitudeDelta = Math.min(180, (360 * width) / getWorldSize(zoom));
  return { ...convertToLatLng(center), latitudeDelta: 0.1, longitudeDelta };
}

export function NativeMap({
  tilePack,
  colorScheme,
  camera,
  markers,
  deviceCoordinates,
}: MapProps): ReactElement {
  const colors = useThemeColors();
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapView>(null);
  const tileCache = useMemo(() => createTileCache(tilePack, colorScheme), [tilePack, colorScheme]);
  // The files must exist before the native view mounts, which an effect cannot guarantee.
  const region = useMemo(() => {
    tileCache.unpackTiles(camera.center);
    return convertToRegion(camera, width);
  }, [tileCache, camera, width]);

  useEffect(() => {
    mapRef.current?.animateToRegion(region, 0);
  }, [region]);

  return (
    <MapView
      // An overlay keeps the images that it has loaded, so a new palette needs a new view.
      key={colorScheme}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      cameraZoomRange={CAMERA_ZOOM_RANGE}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      showsUserLocation={deviceCoordinates !== undefined}
      onRegionChange={({ latitude, longitude }) =>
        tileCache.unpackTiles({ lat: latitude, lng: longitude })
      }
    >
      <UrlTile
        urlTemplate={tileCache.urlTemplate}
        tileSize={TILE_IMAGE_SIZE}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
      />
      {markers.map(({ key, title, coordinates, isSelected, onPress }) => (
        <Marker
          key={key}
          title={title}
          coordinate={convertToLatLng(coordinates)}
          pinColor={isSelected ? colors.primary : colors.brandSurface}
          zIndex={isSelected ? 1 : 0}
          onPress={onPress}
        />
      ))}
    </MapView>
  );
}
