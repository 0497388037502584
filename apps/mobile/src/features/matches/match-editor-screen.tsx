import {
  applyMatchForm,
  checkPollKickoff,
  getLocalDate,
  type Match,
  type MatchFormValues,
  isMatchEditable,
  toMatchFormInput,
} from "@squadsheet/domain";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "../../navigation/not-found-screen";
import { ScreenHeader } from "../../navigation/screen-header";
import { useDiscardGuard } from "../../navigation/use-discard-guard";
import { useAppActions } from "../../store";
import { DayChangeSheet } from "./day-change-sheet";
import { MatchForm } from "./match-form";
import { useMatch } from "./use-match";
import { useMatchForm } from "./use-match-form";

function MatchEditor({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation("matches");
  const { updateMatch } = useAppActions();
  const controller = useMatchForm(toMatchFormInput(match));
  const { formState, handleSubmit, setError } = controller.form;
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);
  const [dayChangeValues, setDayChangeValues] = useState<MatchFormValues | null>(null);
  const isPolling = match.status === "polling";

  function closeEditor(): void {
    setDayChangeValues(null);
    disableGuard();
    router.dismissTo(`/matches/${match.id}`);
  }

  function saveMatch(values: MatchFormValues): void {
    const { startsAt } = applyMatchForm(match, values);
    const isPollMoved = isPolling && startsAt !== match.startsAt;
    const kickoffError = isPollMoved && checkPollKickoff(startsAt, new Date());
    if (kickoffError) {
      setError("date", { message: kickoffError });
    } else if (isPollMoved && values.date !== getLocalDate(match.startsAt)) {
      setDayChangeValues(values);
    } else {
      updateMatch(match.id, (current) => applyMatchForm(current, values));
      closeEditor();
    }
  }

  return (
    <>
      <ScreenHeader title={t("editor.editTitle")} />
      <MatchForm {...controller} isTeamFixed={isPolling} onSubmit={handleSubmit(saveMatch)} />
      {dayChangeValues && (
        <DayChangeSheet
          matchId={match.id}
          values={dayChangeValues}
          onSaved={closeEditor}
          onClose={() => setDayChangeValues(null)}
        />
      )}
      {discardSheet}
    </>
  );
}

export function MatchEditorScreen({ matchId }: { matchId: string }): ReactElement {
  const match = useMatch(matchId)?.match;
  return match && isMatchEditable(match) ? <MatchEditor match={match} /> : <NotFoundScreen />;
}
