import type { Coordinates, MapCamera, MapColorScheme, TilePack } from "@squadsheet/domain";

export interface GeoAssetsAdapter {
  readVenueIndex(): Promise<Uint8Array>;
  readTilePack(): Promise<Uint8Array>;
}

export interface DevicePosition {
  coordinates: Coordinates;
  /** The radius of uncertainty. Infinity when the device reports none. */
  accuracyMeters: number;
}

export interface LocationAdapter {
  /** Never shows the system prompt. */
  isPermissionDenied(): Promise<boolean>;
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout. */
  getPosition(): Promise<DevicePosition>;
}

export interface MapMarker {
  key: string;
  title: string;
  coordinates: Coordinates;
  isSelected: boolean;
  onPress: () => void;
}

export interface MapProps {
  tilePack: TilePack;
  colorScheme: MapColorScheme;
  /** The map moves to this camera whenever the object's identity changes. */
  camera: MapCamera;
  markers: MapMarker[];
  deviceCoordinates?: Coordinates;
}
