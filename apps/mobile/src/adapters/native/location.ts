import * as Location from "expo-location";
import { Platform } from "react-native";

import type { LocationAdapter } from "../geo-types";

export const nativeLocation: LocationAdapter = {
  async isPermissionDenied() {
    const { status } = await Location.getForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.DENIED) return false;
    // iOS reports "denied" for every app while Location Services are off.
    return Platform.OS !== "ios" || Location.hasServicesEnabledAsync();
  },

  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return {
      coordinates: { lat: coords.latitude, lng: coords.longitude },
      accuracyMeters: coords.accuracy ?? Infinity,
    };
  },
};
