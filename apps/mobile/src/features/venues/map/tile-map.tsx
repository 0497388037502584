import {
  listVisibleTiles,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  panCamera,
  type Point,
  projectToViewport,
  type ViewportSize,
  zoomCamera,
} from "@squadsheet/domain";
import { IconButton } from "@squadsheet/ui";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { MapProps } from "../../../adapters/geo-types";
import { MapControl } from "./map-control";
import { DeviceMarker, VenueMarker } from "./map-markers";
import { TileImage } from "./tile-image";

/** Below Android's touch slop of 8, so that the map takes a drag before the enclosing list does. */
const MIN_PAN_DISTANCE = 5;

function isInViewport({ x, y }: Point, { width, height }: ViewportSize): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Draws the bundled tiles with plain views, on platforms that have no `NativeMap`. */
export function TileMap({
  tilePack,
  colorScheme,
  camera: requestedCamera,
  markers,
  deviceCoordinates,
}: MapProps): ReactElement {
  const { t } = useTranslation("venues");
  const [viewport, setViewport] = useState<ViewportSize>({ width: 0, height: 0 });
  const [camera, setCamera] = useState(requestedCamera);
  const [appliedCamera, setAppliedCamera] = useState(requestedCamera);
  if (requestedCamera !== appliedCamera) {
    setAppliedCamera(requestedCamera);
    setCamera(requestedCamera);
  }

  function zoomMap(
    scale: number,
    focalPoint = { x: viewport.width / 2, y: viewport.height / 2 },
  ): void {
    setCamera((current) => zoomCamera(current, scale, focalPoint, viewport));
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_PAN_DISTANCE)
    .onChange(({ changeX, changeY }) =>
      setCamera((current) => panCamera(current, { x: changeX, y: changeY }, viewport)),
    );
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoomMap(scaleChange, { x: focalX, y: focalY }));

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
        <View
          role="group"
          aria-label={t("map.label")}
          style={{ flex: 1, zIndex: 0 }}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          {listVisibleTiles(camera, viewport).map(({ key, ...tileProps }) => (
            <TileImage key={key} tilePack={tilePack} colorScheme={colorScheme} {...tileProps} />
          ))}
          {markers.map((marker) => {
            const point = projectToViewport(marker.coordinates, camera, viewport);
            return (
              isInViewport(point, viewport) && (
                <VenueMarker key={marker.key} marker={marker} point={point} />
              )
            );
          })}
          {deviceCoordinates && (
            <DeviceMarker point={projectToViewport(deviceCoordinates, camera, viewport)} />
          )}
        </View>
      </GestureDetector>
      <MapControl side="left">
        <IconButton
          icon={Plus}
          label={t("map.zoomIn")}
          isDisabled={camera.zoom >= MAX_MAP_ZOOM}
          onPress={() => zoomMap(2)}
        />
        <IconButton
          icon={Minus}
          label={t("map.zoomOut")}
          isDisabled={camera.zoom <= MIN_MAP_ZOOM}
          onPress={() => zoomMap(0.5)}
        />
      </MapControl>
    </>
  );
}
