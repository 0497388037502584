export type * from "./api-types";
export { createPollClient, type PollClient } from "./poll-client";
export { buildPollLink } from "./poll-link";
export { hasErrorCode, PollRequestError } from "./poll-request-error";
export type { PollListener } from "./poll-socket";
export { pollQueryKeys } from "./query-keys";
export { REQUEST_TIMEOUT_MS } from "./transport";
