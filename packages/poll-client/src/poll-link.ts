/** Returns the address of the family page. It holds the poll id and never the owner secret. */
export function buildPollLink(baseUrl: string, pollId: string): string {
  return `${baseUrl.replace(/\/+$/, "")}/p/${pollId}`;
}
