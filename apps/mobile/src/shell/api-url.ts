/** Returns the poll server's address, which Expo inlines when it builds the bundle. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL is not set");
  return apiUrl;
}
