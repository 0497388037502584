import { assertReleaseApiUrl } from "./assert-release-api-url";

describe("assertReleaseApiUrl", () => {
  test.each([
    "https://polls.example.com",
    "https://polls.example.com/",
    "https://example.com:8443",
  ])("accepts %s", (apiUrl) => {
    expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
  });

  test.each([undefined, ""])("reports %p as not set", (apiUrl) => {
    expect(() => assertReleaseApiUrl(apiUrl)).toThrow("EXPO_PUBLIC_API_URL is not set.");
  });

  test.each([
    "http://polls.example.com",
    "polls.example.com",
    "https://",
    "https://polls.example.com ",
    "https://polls.example.com:port",
    "https://example.com/polls",
    "https://user:password@example.com",
  ])("rejects %p", (apiUrl) => {
    expect(() => assertReleaseApiUrl(apiUrl)).toThrow(`EXPO_PUBLIC_API_URL is "${apiUrl}".`);
  });
});
