import { Platform } from "react-native";

import { nativeAdapters } from ".";
import { DateTimeDialog } from "./date-time-dialog";
import { DateTimeSheet } from "./date-time-sheet";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("react-native-maps", () => ({}));

describe("nativeAdapters", () => {
  test("has the platform's own date and time picker", () => {
    expect(nativeAdapters.DateTimePicker).toBe(
      Platform.select({ ios: DateTimeSheet, android: DateTimeDialog }),
    );
  });

  test("has a native map on iOS only", () => {
    expect(nativeAdapters.NativeMap).toEqual(
      Platform.select({ ios: expect.any(Function), android: null }),
    );
  });
});
