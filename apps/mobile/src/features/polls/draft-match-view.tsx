import { getActivePlayers } from "@squadsheet/domain";
import { type Action, Button, RowGroup, Screen } from "@squadsheet/ui";
import { router, useFocusEffect } from "expo-router";
import Send from "lucide-react-native/icons/send";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { MatchCard } from "../matches/match-card";
import { MatchStepper } from "../matches/match-stepper";
import { NoteCard } from "../matches/note-card";
import type { MatchOverview, MatchProps } from "../matches/use-match";
import { ReminderRow } from "../settings/reminder-row";
import { PollIntroduction } from "./poll-introduction";
import { PollStartErrorBanner } from "./poll-start-error-banner";
import { ReplyByRow } from "./reply-by-row";
import { usePollLaunch } from "./use-poll-launch";

export function DraftMatchView({ match, team }: MatchProps<MatchOverview>): ReactElement {
  const { t } = useTranslation(["polls", "common", "matches"]);
  const { startAndSharePoll, isStarting, error, clearError } = usePollLaunch(match.id);
  const [replyByDate, setReplyByDate] = useState<string>();

  // The coach corrects the cause of an error on another screen.
  useFocusEffect(clearError);

  function getCorrectiveAction(): Action | undefined {
    if (error === "uploadFailed") return undefined;
    return error === "noActivePlayers"
      ? { label: t("startError.addPlayers"), onPress: () => router.navigate(`/teams/${team.id}`) }
      : {
          label: t("common:actions.edit"),
          onPress: () => router.navigate(`/matches/${match.id}/edit`),
        };
  }

  return (
    <Screen
      footer={
        <>
          {error && <PollStartErrorBanner error={error} action={getCorrectiveAction()} />}
          <Button
            label={t("start.action")}
            icon={Send}
            isLoading={isStarting}
            onPress={() => startAndSharePoll({ replyByDate })}
          />
        </>
      }
    >
      <MatchCard match={match} team={team} />
      <MatchStepper currentStep="poll" />
      <PollIntroduction players={getActivePlayers(team)} />
      <RowGroup>
        <ReplyByRow startsAt={match.startsAt} replyByDate={replyByDate} onChange={setReplyByDate} />
        <ReminderRow />
      </RowGroup>
      <NoteCard title={t("matches:editor.notes")} note={match.notes} />
    </Screen>
  );
}
