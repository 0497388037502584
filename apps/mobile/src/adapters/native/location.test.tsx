import * as Location from "expo-location";
import { Platform } from "react-native";

import { nativeLocation } from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { DENIED: "denied" },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

describe("nativeLocation", () => {
  test.each([
    ["denied", true],
    ["undetermined", false],
    ["granted", false],
  ])("maps the status %s to denied = %s", async (status, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
    Location.hasServicesEnabledAsync.mockResolvedValue(true);

    expect(await nativeLocation.isPermissionDenied()).toBe(expected);
  });

  test("trusts a denial while services are off only on Android", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await nativeLocation.isPermissionDenied()).toBe(Platform.OS === "android");
  });

  test("does not read an expired one-time grant as a denial", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    await nativeLocation.requestPermission();
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status: Platform.select({ ios: "undetermined", android: "denied" }),
      canAskAgain: true,
    });

    expect(await nativeLocation.isPermissionDenied()).toBe(false);
  });

  test("reports a denial after the first refused prompt", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await nativeLocation.requestPermission();
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      status: "denied",
      canAskAgain: Platform.OS === "android",
    });

    expect(await nativeLocation.isPermissionDenied()).toBe(true);
  });

  test("returns the answer to the foreground prompt", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await nativeLocation.requestPermission()).toBe(true);
  });

  test.each([
    [12, 12],
    [null, Infinity],
  ])("converts a position with the accuracy %s", async (accuracy, accuracyMeters) => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 51.5, longitude: -0.1, accuracy },
    });

    expect(await nativeLocation.getPosition()).toEqual({
      coordinates: { lat: 51.5, lng: -0.1 },
      accuracyMeters,
    });
  });
});
