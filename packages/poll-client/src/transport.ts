import { type AxiosError, type AxiosInstance, create } from "axios";

import type { ErrorBody } from "./api-types";
import { PollRequestError } from "./poll-request-error";

export const REQUEST_TIMEOUT_MS = 10_000;

type ResponseError = AxiosError<Partial<ErrorBody> | null>;

const NOT_FOUND_CODES = new Set<ErrorBody["code"] | undefined>([
  "poll_not_found",
  "player_not_found",
]);

// The axios error is not kept as `cause`, because its request headers hold the owner secret.
function convertError({ message, response }: ResponseError): PollRequestError {
  // A proxy can answer 404 during a deployment. Only the poll server's own 404 expires a poll.
  const isProxyNotFound = response?.status === 404 && !NOT_FOUND_CODES.has(response.data?.code);
  return new PollRequestError(message, isProxyNotFound ? undefined : response?.status);
}

export function createTransport(baseUrl: string): AxiosInstance {
  const transport = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  transport.interceptors.response.use(undefined, (error: ResponseError) =>
    Promise.reject(convertError(error)),
  );
  return transport;
}
