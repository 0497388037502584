import type { Match, MatchPoll, PendingOperation } from "@squadsheet/domain";

import { buildOperation } from "../pending-operations";
import { getPollContent, isSamePollContent, type PollContent } from "../poll-content";
import { findMatchByPollId } from "../selectors";
import type { DataAccess } from "./data-access";
import { filterRecords } from "./record-map";

interface PollUpload {
  /** The match as it was uploaded, with `edit` applied. */
  match: Match;
  content: PollContent;
  poll: MatchPoll;
  edit: (match: Match) => Match;
}

/** The actions by which sync records the server's responses. Screens do not call them. */
export interface PollActions {
  /** Gives the match its new poll. Replacing an earlier poll clears the replies. */
  attachPoll: (upload: PollUpload) => void;
  /** Does nothing when no match holds the poll any more. */
  updatePollMatch: (pollId: string, updater: (match: Match, poll: MatchPoll) => Match) => void;
  /** Does nothing when a later change has replaced `operation`. */
  completeOperation: (operation: PendingOperation) => void;
}

function canAttachPoll(match: Match, upload: PollUpload): boolean {
  return match.status === upload.match.status && match.teamId === upload.match.teamId;
}

function clearReplies(match: Match): Match {
  // A confirmation refers to a decline, so it goes with the replies.
  const callUpDraft = match.callUpDraft && { ...match.callUpDraft, confirmedPlayerIds: [] };
  return { ...match, replies: {}, callUpDraft };
}

export function createPollSlice({ getData, commit }: DataAccess): PollActions {
  return {
    attachPoll(upload) {
      const { poll } = upload;
      const data = getData();
      const addOperation = (kind: PendingOperation["kind"]): Record<string, PendingOperation> => ({
        ...data.pendingOperations,
        [poll.id]: buildOperation(kind, poll),
      });

      // The coach can delete, cancel or edit the match while the upload is in flight.
      const currentMatch = data.matches[upload.match.id];
      if (!currentMatch || !canAttachPoll(currentMatch, upload)) {
        commit({ pendingOperations: addOperation("delete") });
        return;
      }
      const editedMatch = upload.edit(
        currentMatch.poll ? clearReplies(currentMatch) : currentMatch,
      );
      const match: Match = { ...editedMatch, status: "polling", poll };
      const isUploadCurrent = isSamePollContent(upload.content, getPollContent(data, match));
      commit({
        matches: { ...data.matches, [match.id]: match },
        pendingOperations: isUploadCurrent ? data.pendingOperations : addOperation("update"),
      });
    },

    updatePollMatch(pollId, updater) {
      const data = getData();
      const match = findMatchByPollId(data, pollId);
      if (match?.poll)
        commit({ matches: { ...data.matches, [match.id]: updater(match, match.poll) } });
    },

    completeOperation(operation) {
      const { pendingOperations } = getData();
      commit({
        pendingOperations: filterRecords(pendingOperations, (queued) => queued !== operation),
      });
    },
  };
}
