import type { AxiosRequestConfig } from "axios";

import type {
  CreatedPoll,
  NewPoll,
  NewVote,
  Poll,
  PollCredentials,
  PollDetails,
  Vote,
} from "./api-types";
import { buildPollLink } from "./poll-link";
import { createPollSubscriber, type SubscribeToPoll } from "./poll-socket";
import { createTransport } from "./transport";

/** The poll server's API. Every request rejects with a `PollRequestError`. */
export interface PollClient {
  createPoll: (poll: NewPoll) => Promise<CreatedPoll>;
  getPoll: (pollId: string) => Promise<Poll>;
  updatePoll: (credentials: PollCredentials, details: PollDetails) => Promise<void>;
  submitVote: (pollId: string, vote: NewVote) => Promise<Vote>;
  getVotes: (credentials: PollCredentials) => Promise<Vote[]>;
  /** Idempotent. Resolves to the final votes. */
  closePoll: (credentials: PollCredentials) => Promise<Vote[]>;
  deletePoll: (credentials: PollCredentials) => Promise<void>;
  subscribeToPoll: SubscribeToPoll;
  buildLink: (pollId: string) => string;
}

function buildOwnerConfig(ownerSecret: string): AxiosRequestConfig {
  return { headers: { "X-Owner-Secret": ownerSecret } };
}

/** `baseUrl` is the server's origin. Nothing connects before the first request or subscription. */
export function createPollClient(baseUrl: string): PollClient {
  const transport = createTransport(baseUrl);
  return {
    async createPoll(poll) {
      return (await transport.post<CreatedPoll>("/polls", poll)).data;
    },
    async getPoll(pollId) {
      return (await transport.get<Poll>(`/polls/${pollId}`)).data;
    },
    async updatePoll({ pollId, ownerSecret }, details) {
      await transport.put(`/polls/${pollId}`, details, buildOwnerConfig(ownerSecret));
    },
    async submitVote(pollId, vote) {
      return (await transport.post<Vote>(`/polls/${pollId}/votes`, vote)).data;
    },
    async getVotes({ pollId, ownerSecret }) {
      const config = buildOwnerConfig(ownerSecret);
      return (await transport.get<Vote[]>(`/polls/${pollId}/votes`, config)).data;
    },
    async closePoll({ pollId, ownerSecret }) {
      const config = buildOwnerConfig(ownerSecret);
      return (await transport.post<Vote[]>(`/polls/${pollId}/close`, undefined, config)).data;
    },
    async deletePoll({ pollId, ownerSecret }) {
      await transport.delete(`/polls/${pollId}`, buildOwnerConfig(ownerSecret));
    },
    subscribeToPoll: createPollSubscriber(baseUrl),
    buildLink: (pollId) => buildPollLink(baseUrl, pollId),
  };
}
