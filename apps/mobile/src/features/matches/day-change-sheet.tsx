import {
  applyMatchForm,
  type Match,
  type MatchFormValues,
  setReplyByDate,
} from "@squadsheet/domain";
import { Button, MessageSheet } from "@squadsheet/ui";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppActions } from "../../store";
import { PollStartErrorBanner } from "../polls/poll-start-error-banner";
import { usePollLaunch } from "../polls/use-poll-launch";

interface DayChangeSheetProps {
  matchId: string;
  values: MatchFormValues;
  onSaved: () => void;
  onClose: () => void;
}

/** Saves a polling match on another day, either with its replies or with a new poll. */
export function DayChangeSheet({
  matchId,
  values,
  onSaved,
  onClose,
}: DayChangeSheetProps): ReactElement {
  const { t } = useTranslation("matches");
  const { updateMatch } = useAppActions();
  const { startAndSharePoll, isStarting, error } = usePollLaunch(matchId, onSaved);
  const edit = (match: Match): Match => applyMatchForm(match, values);

  function keepReplies(): void {
    updateMatch(matchId, (match) => setReplyByDate(edit(match), undefined));
    onSaved();
  }

  function closeUnlessStarting(): void {
    // An upload cannot be cancelled, and it replaces the link that families have.
    if (!isStarting) onClose();
  }

  return (
    <MessageSheet
      icon={CalendarClock}
      tone="primary"
      title={t("dayChange.title")}
      message={t("dayChange.message")}
      onClose={closeUnlessStarting}
    >
      {error && <PollStartErrorBanner error={error} />}
      <Button
        label={t("dayChange.askAgain")}
        isLoading={isStarting}
        onPress={() => startAndSharePoll({ edit })}
      />
      <Button
        label={t("dayChange.keepReplies")}
        variant="outlined"
        isDisabled={isStarting}
        onPress={keepReplies}
      />
    </MessageSheet>
  );
}
