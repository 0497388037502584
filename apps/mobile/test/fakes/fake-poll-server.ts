import type { AppData, Match } from "@squadsheet/domain";
import {
  buildPollLink,
  type NewPoll,
  type NewVote,
  type Poll,
  type PollClient,
  type PollCredentials,
  type PollListener,
  PollRequestError,
  REQUEST_TIMEOUT_MS,
} from "@squadsheet/poll-client";

import { getPollContent } from "../../src/store/poll-content";
import { buildHttpError, FakePollBackend } from "./fake-poll-server-backend";
import { computeSha256Sync } from "./node-crypto";

export function findPlayerKey(poll: Poll, playerLabel: string): string {
  const player = poll.players.find(({ label }) => label === playerLabel);
  if (!player) throw new Error(`Poll ${poll.id} has no player with the label "${playerLabel}"`);
  return player.key;
}

/** An in-process poll server. `client` is the phone's side, and the methods are everyone else's. */
export class FakePollServer {
  /** The body of each `POST /polls` that arrived. */
  readonly uploads: NewPoll[] = [];
  /** Makes each request fail after the client's timeout, by `setTimeout`. */
  isTimingOut = false;
  /** Makes each request fail with this HTTP status. */
  failureStatus: number | undefined = undefined;
  /** Delays each response, by `setTimeout`. The request takes effect before the delay. */
  latencyMs = 0;
  /** Keeps the socket connected but delivers no events, so that only a fetch finds a vote. */
  isDroppingEvents = false;

  private isOffline = false;
  private readonly backend = new FakePollBackend();
  private readonly subscriptions = new Map<PollListener, PollCredentials>();

  readonly client: PollClient = {
    createPoll: (poll) =>
      this.handleRequest(() => {
        this.uploads.push(poll);
        return this.backend.createPoll(poll);
      }),
    getPoll: (pollId) => this.handleRequest(() => this.backend.getPoll(pollId)),
    updatePoll: (credentials, details) =>
      this.handleRequest(() => this.backend.updatePoll(credentials, details)),
    submitVote: (pollId, vote) => this.handleRequest(() => this.submitVote(pollId, vote)),
    getVotes: (credentials) => this.handleRequest(() => this.backend.getVotes(credentials)),
    closePoll: (credentials) =>
      this.handleRequest(() => {
        const votes = this.backend.getVotes(credentials);
        this.closePoll(credentials.pollId);
        return votes;
      }),
    deletePoll: (credentials) => this.handleRequest(() => this.backend.deletePoll(credentials)),
    subscribeToPoll: (credentials, listener) => {
      this.subscriptions.set(listener, credentials);
      void Promise.resolve().then(() => this.joinRoom(listener));
      return () => this.subscriptions.delete(listener);
    },
    buildLink: (pollId) => buildPollLink("https://polls.example", pollId),
  };

  /** Oldest first. */
  listPolls(): Poll[] {
    return [...this.backend.polls.keys()].map((pollId) => this.backend.getPoll(pollId));
  }

  /** Creates the unexpired polls of `data` with their family replies. An unknown poll is a 404. */
  seedPolls(data: AppData): void {
    for (const match of Object.values(data.matches)) this.seedPoll(data, match);
  }

  /** Cuts or restores the phone's requests and socket. Families can still vote. */
  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    for (const listener of this.subscriptions.keys()) {
      if (isOffline) listener.onDisconnected();
      else this.joinRoom(listener);
    }
  }

  /** Delivers the live event synchronously. Throws a 409 when the poll is closed. */
  voteAsFamily(pollId: string, playerLabel: string, answer: "available" | "unavailable") {
    const playerKey = findPlayerKey(this.backend.getPoll(pollId), playerLabel);
    return this.submitVote(pollId, { playerKey, answer });
  }

  /** Closes the poll as another phone with the same secret would. */
  closePoll(pollId: string): void {
    this.backend.requirePoll(pollId).closed = true;
    this.emitEvent(pollId, (listener) => listener.onClosed());
  }

  expirePoll(pollId: string): void {
    this.backend.polls.delete(pollId);
  }

  private seedPoll(data: AppData, match: Match): void {
    const { poll } = match;
    if (!poll || poll.state === "expired") return;
    // Factory-built matches share one poll id, and the open poll is the one that sync requests.
    if (poll.state === "closed" && this.backend.polls.has(poll.id)) return;

    const { opponent, startsAt, teamName, players } = getPollContent(data, match);
    const keyedPlayers = players.flatMap(({ id, label }) => {
      const key = poll.playerKeys[id];
      return key ? { key, label } : [];
    });
    this.backend.polls.set(poll.id, {
      details: {
        matchLabel: `vs ${opponent}`,
        opponent,
        startsAt,
        teamName,
        players: keyedPlayers,
      },
      ownerHash: computeSha256Sync(poll.ownerSecret),
      closed: poll.state === "closed",
      votes: Object.entries(poll.playerKeys).flatMap(([playerId, playerKey]) => {
        const reply = match.replies[playerId]?.family;
        return reply ? { playerKey, ...reply } : [];
      }),
    });
  }

  private submitVote(pollId: string, newVote: NewVote) {
    const vote = this.backend.submitVote(pollId, newVote);
    this.emitEvent(pollId, (listener) => listener.onVote(vote));
    return vote;
  }

  private joinRoom(listener: PollListener): void {
    const credentials = this.subscriptions.get(listener);
    if (credentials && !this.isOffline && this.backend.isOwner(credentials)) listener.onJoined();
  }

  private emitEvent(pollId: string, deliver: (listener: PollListener) => void): void {
    if (this.isOffline || this.isDroppingEvents) return;
    for (const [listener, credentials] of this.subscriptions) {
      if (credentials.pollId === pollId && this.backend.isOwner(credentials)) deliver(listener);
    }
  }

  private async handleRequest<Response>(createResponse: () => Response): Promise<Response> {
    if (this.isOffline) throw new PollRequestError("Network Error");
    if (this.failureStatus) throw buildHttpError(this.failureStatus);
    if (this.isTimingOut) {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
      throw new PollRequestError(`timeout of ${REQUEST_TIMEOUT_MS}ms exceeded`);
    }
    const response = createResponse();
    if (this.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    return response;
  }
}
