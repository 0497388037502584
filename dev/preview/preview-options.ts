// Read once, because the router replaces the query string as it navigates.
const parameters = new URLSearchParams(window.location.search);

/** Returns a query parameter of the address that opened the preview. CONTRIBUTING.md lists them. */
export function getPreviewOption(name: string): string | null {
  return parameters.get(name);
}
