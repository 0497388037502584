/**
 * - `unreachable`: no response within the timeout, or a rate limit. Every other request would fail too.
 * - `serverError`: a 5xx.
 * - `notFound`: an unknown or expired poll.
 * - `closed`: the poll takes no more votes or updates.
 * - `refused`: every other 4xx, which a retry cannot fix.
 */
type PollRequestErrorCode = "unreachable" | "serverError" | "notFound" | "closed" | "refused";

function classifyStatus(status: number | undefined): PollRequestErrorCode {
  if (status === undefined || status === 429) return "unreachable";
  if (status === 404) return "notFound";
  if (status === 409) return "closed";
  return status >= 400 && status < 500 ? "refused" : "serverError";
}

/** The only error with which a `PollClient` request rejects. */
export class PollRequestError extends Error {
  override readonly name = "PollRequestError";
  readonly code: PollRequestErrorCode;
  /** Undefined when the poll server did not answer. */
  readonly status: number | undefined;

  constructor(message: string, status?: number) {
    super(message);
    this.code = classifyStatus(status);
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, code: PollRequestErrorCode): boolean {
  return error instanceof PollRequestError && error.code === code;
}
