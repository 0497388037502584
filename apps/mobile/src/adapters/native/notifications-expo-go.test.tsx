jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => true }));

// jest-expo has no mocks for these two Android modules.
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));

// In Expo Go on Android, expo-notifications throws from every push API.
test("loads the notifications adapter in Expo Go", () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});

  expect(() => require("./notifications")).not.toThrow();
});
