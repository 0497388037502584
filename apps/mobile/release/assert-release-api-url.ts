function isHttpsOrigin(url: string): boolean {
  return /^https:\/\/[^\s/?#@]+\/?$/.test(url) && URL.canParse(url);
}

/**
 * Requests carry children's names and the owner secret, so a release never uses cleartext.
 * A path is refused because socket.io would read it as a namespace.
 */
export function assertReleaseApiUrl(apiUrl: string | undefined): asserts apiUrl is string {
  if (apiUrl && isHttpsOrigin(apiUrl)) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL is ${apiUrl ? `"${apiUrl}"` : "not set"}. A release build requires ` +
      "the poll server's https origin, such as https://polls.example.com",
  );
}
