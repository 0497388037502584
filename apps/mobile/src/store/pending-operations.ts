import type { AppData, Match, MatchPoll, PendingOperation } from "@squadsheet/domain";
import { shallow } from "zustand/vanilla/shallow";

import { getPollContent, isSamePollContent } from "./poll-content";

type OperationKind = PendingOperation["kind"];
type MatchWithPoll = Match & { poll: MatchPoll };

export function buildOperation(
  kind: OperationKind,
  { id, ownerSecret }: Pick<MatchPoll, "id" | "ownerSecret">,
): PendingOperation {
  return { kind, pollId: id, ownerSecret };
}

function hasPoll(match: Match): match is MatchWithPoll {
  return match.poll !== undefined;
}

function indexMatchesByPollId({ matches }: AppData): Map<string, MatchWithPoll> {
  return new Map(
    Object.values(matches)
      .filter(hasPoll)
      .map((match) => [match.poll.id, match]),
  );
}

/**
 * Returns `next` with the requests that the change from `previous` owes the server.
 * A content change always yields a new object, by which sync detects an edit during its request.
 */
export function derivePendingOperations(previous: AppData, next: AppData): AppData {
  const previousMatches = indexMatchesByPollId(previous);
  const nextMatches = indexMatchesByPollId(next);

  function deriveOperation(match: MatchWithPoll): PendingOperation | undefined {
    const { poll } = match;
    if (poll.state !== "open") return undefined;

    const previousMatch = previousMatches.get(poll.id);
    const kind = match.status === "polling" ? "update" : "close";
    const isNewlyRequired =
      kind === "close"
        ? previousMatch?.status !== match.status
        : previousMatch !== undefined &&
          !isSamePollContent(getPollContent(previous, previousMatch), getPollContent(next, match));
    if (isNewlyRequired) return buildOperation(kind, poll);

    // The kinds differ when a match is restored before its poll was closed or deleted.
    const queued = next.pendingOperations[poll.id];
    return queued && queued.kind !== kind ? buildOperation(kind, poll) : queued;
  }

  const pendingOperations = { ...next.pendingOperations };
  for (const [pollId, { poll }] of previousMatches) {
    if (!nextMatches.has(pollId)) pendingOperations[pollId] = buildOperation("delete", poll);
  }
  for (const [pollId, match] of nextMatches) {
    const operation = deriveOperation(match);
    if (operation) pendingOperations[pollId] = operation;
    else delete pendingOperations[pollId];
  }
  return shallow(pendingOperations, next.pendingOperations) ? next : { ...next, pendingOperations };
}
