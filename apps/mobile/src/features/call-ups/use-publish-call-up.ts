import { publishCallUp } from "@squadsheet/domain";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { router, useNavigation } from "expo-router";
import { useState } from "react";

import { regenerateNoticeText } from "../../messages/notice-message";
import { useAppActions, useAppStoreApi } from "../../store";
import { useClosePoll } from "../../sync";
import {
  findRequiredConfirmation,
  type Publication,
  type RequiredConfirmation,
  selectPublication,
} from "./publication";
import { useShareNotice } from "./use-share-notice";

type PublishPrompt = RequiredConfirmation | "closeFailure";

interface CallUpPublisher {
  closePollAndPublish: () => Promise<void>;
  /** Leaves closing an open poll to the pending operations. */
  publishAndShare: () => Promise<void>;
  isClosing: boolean;
  /** The question that publishing waits on. */
  prompt: PublishPrompt | undefined;
  dismissPrompt: () => void;
}

export function usePublishCallUp(matchId: string): CallUpPublisher {
  const store = useAppStoreApi();
  const navigation = useNavigation();
  const { updateMatch, flushWrites } = useAppActions();
  const { closePoll, isClosing } = useClosePoll();
  const shareNotice = useShareNotice(matchId);
  const [prompt, setPrompt] = useState<PublishPrompt>();

  /** Reads the latest state, and prompts when the coach has something to confirm first. */
  function getConfirmedPublication(): Publication | undefined {
    const publication = selectPublication(store.getState(), matchId);
    const confirmation = publication && findRequiredConfirmation(publication);
    setPrompt(confirmation);
    return confirmation ? undefined : publication;
  }

  async function publishAndShare(): Promise<void> {
    const publication = getConfirmedPublication();
    if (!publication) return;
    const match = publishCallUp(publication.match, { ...publication, now: new Date() });
    updateMatch(matchId, () =>
      regenerateNoticeText(match, publication.team, store.getState().settings),
    );
    void notificationAsync(NotificationFeedbackType.Success);
    router.dismissTo(`/matches/${matchId}`);
    // Families must not get a notice that the phone has not stored. A banner reports the failure.
    const [write] = await Promise.allSettled([flushWrites()]);
    if (write.status === "fulfilled") await shareNotice();
  }

  async function closePollAndPublish(): Promise<void> {
    // Closing is irreversible, so known questions come before it, and the final votes after it.
    if (!getConfirmedPublication()) return;
    const closedMatch = await closePoll(matchId);
    // The coach may have gone back to change the squad during a slow request.
    if (!navigation.isFocused()) return;
    if (closedMatch) await publishAndShare();
    else setPrompt("closeFailure");
  }

  return {
    closePollAndPublish,
    publishAndShare,
    isClosing,
    prompt,
    dismissPrompt: () => setPrompt(undefined),
  };
}
