import {
  type NewPoll,
  type NewVote,
  type Poll,
  type PollCredentials,
  type PollDetails,
  PollRequestError,
  type Vote,
} from "@squadsheet/poll-client";

import { computeSha256Sync, nodeCrypto } from "./node-crypto";

interface StoredPoll {
  details: PollDetails;
  ownerHash: string;
  closed: boolean;
  votes: Vote[];
}

const MAX_PLAYER_COUNT = 100;

export function buildHttpError(status: number): PollRequestError {
  return new PollRequestError(`Request failed with status code ${status}`, status);
}

function validateDetails({ players }: PollDetails): void {
  const keyCount = new Set(players.map((player) => player.key)).size;
  if (keyCount === 0 || keyCount > MAX_PLAYER_COUNT || keyCount !== players.length)
    throw buildHttpError(422);
}

function hasPlayer({ players }: PollDetails, playerKey: string): boolean {
  return players.some((player) => player.key === playerKey);
}

/** The server's rules, without a network. It has no date limits and never purges a poll. */
export class FakePollBackend {
  readonly polls = new Map<string, StoredPoll>();

  createPoll({ ownerHash, ...details }: NewPoll, id = nodeCrypto.createRandomHex(11)) {
    validateDetails(details);
    this.polls.set(id, { details, ownerHash, closed: false, votes: [] });
    return { id };
  }

  getPoll(pollId: string): Poll {
    const { details, closed } = this.requirePoll(pollId);
    return { ...details, id: pollId, closed };
  }

  updatePoll(credentials: PollCredentials, details: PollDetails): void {
    validateDetails(details);
    const poll = this.requireOwnedPoll(credentials);
    if (poll.closed) throw buildHttpError(409);
    poll.details = details;
    poll.votes = poll.votes.filter((vote) => hasPlayer(details, vote.playerKey));
  }

  submitVote(pollId: string, newVote: NewVote): Vote {
    const { playerKey, answer } = newVote;
    const poll = this.requirePoll(pollId);
    if (poll.closed) throw buildHttpError(409);
    if (!hasPlayer(poll.details, playerKey)) throw buildHttpError(404);

    const previousVote = poll.votes.find((vote) => vote.playerKey === playerKey);
    if (newVote.answer === "none" && newVote.expectedUpdatedAt !== previousVote?.updatedAt) {
      throw buildHttpError(412);
    }
    const earliestTime = previousVote ? Date.parse(previousVote.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(Date.now(), earliestTime)).toISOString();
    const vote = { playerKey, answer, updatedAt };
    poll.votes = [...poll.votes.filter((other) => other !== previousVote), vote];
    return vote;
  }

  getVotes(credentials: PollCredentials): Vote[] {
    return this.requireOwnedPoll(credentials).votes;
  }

  deletePoll(credentials: PollCredentials): void {
    this.requireOwnedPoll(credentials);
    this.polls.delete(credentials.pollId);
  }

  isOwner({ pollId, ownerSecret }: PollCredentials): boolean {
    return this.polls.get(pollId)?.ownerHash === computeSha256Sync(ownerSecret);
  }

  requirePoll(pollId: string): StoredPoll {
    const poll = this.polls.get(pollId);
    if (!poll) throw buildHttpError(404);
    return poll;
  }

  private requireOwnedPoll(credentials: PollCredentials): StoredPoll {
    const poll = this.requirePoll(credentials.pollId);
    if (!this.isOwner(credentials)) throw buildHttpError(403);
    return poll;
  }
}
