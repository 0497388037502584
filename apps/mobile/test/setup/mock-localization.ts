jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en" }]),
  getCalendars: jest.fn(() => [{ timeZone: "Europe/Madrid" }]),
}));
