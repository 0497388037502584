import * as Location from "expo-location";
import { Platform } from "react-native";

import type { LocationAdapter } from "../geo-types";

let wasLastRequestRefused = false;

export const nativeLocation: LocationAdapter = {
  async isPermissionDenied() {
    const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.DENIED) return false;
    // iOS reports "denied" for every app while Location Services are off.
    if (Platform.OS === "ios") return Location.hasServicesEnabledAsync();
    // Android also reports "denied" after an "Only this time" grant has expired.
    return !canAskAgain || wasLastRequestRefused;
  },

  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    wasLastRequestRefused = !granted;
    return granted;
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
