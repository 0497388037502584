/**
 * @typedef {"available" | "unavailable"} Answer
 * @typedef {{ key: string, label: string }} Player
 * @typedef {{ id: string, teamName: string, matchLabel: string, startsAt: string,
 *   closed: boolean, players: Player[] }} Poll
 */

const REQUEST_TIMEOUT_MS = 10_000;

class HttpError extends Error {
  /** @param {number} status */
  constructor(status) {
    super(`Request failed with status ${status}`);
    this.status = status;
  }
}

/** @type {(error: unknown, status: number) => boolean} */
export function hasStatus(error, status) {
  return error instanceof HttpError && error.status === status;
}

/** @type {(pollId: string) => Promise<Poll | null>} */
export async function fetchPoll(pollId) {
  const response = await fetchWithTimeout(`/polls/${pollId}`);
  if (response.status === 404) return null;
  if (!response.ok) throw new HttpError(response.status);
  return response.json();
}

/** @type {() => Promise<Document>} */
export async function fetchPage() {
  const response = await fetchWithTimeout(location.href);
  if (!response.ok && response.status !== 404) throw new HttpError(response.status);
  return new DOMParser().parseFromString(await response.text(), "text/html");
}

/**
 * @param {string} pollId
 * @param {{ playerKey: string, answer: Answer | "none", expectedUpdatedAt?: string }} vote
 * @returns {Promise<{ updatedAt: string }>}
 */
export async function postVote(pollId, vote) {
  const response = await fetchWithTimeout(`/polls/${pollId}/votes`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(vote),
  });
  if (!response.ok) throw new HttpError(response.status);
  return response.json();
}

/** @type {(url: string, options?: RequestInit) => Promise<Response>} */
function fetchWithTimeout(url, options) {
  // iOS 15 lacks AbortSignal.timeout.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return fetch(url, { ...options, signal: controller.signal });
}
