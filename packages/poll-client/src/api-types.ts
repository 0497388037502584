import type { components } from "./generated/api";

type Schemas = components["schemas"];

export type PollDetails = Schemas["PollDetails"];
export type NewPoll = Schemas["PollCreate"];
export type CreatedPoll = Schemas["PollCreated"];
export type Poll = Schemas["Poll"];
export type NewVote = Schemas["VoteCast"] | Schemas["VoteWithdrawal"];
export type Vote = Schemas["Vote"];
export type ErrorBody = Schemas["ErrorResponse"];

export interface PollCredentials {
  pollId: string;
  ownerSecret: string;
}
