import {
  createDraftMatch,
  findLastUsedTeam,
  getMatchFormDefaults,
  type Match,
  type MatchFormInput,
  type MatchFormValues,
  type Team,
} from "@squadsheet/domain";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters/context";
import { getDeviceTimeZone } from "../../i18n/device-time-zone";
import { ScreenHeader } from "../../navigation/screen-header";
import { StatusScreen } from "../../navigation/status-screen";
import { useDiscardGuard } from "../../navigation/use-discard-guard";
import { useAppActions, useAppStore } from "../../store";
import { useActiveTeams } from "../teams/use-teams";
import { MatchForm } from "./match-form";
import { useMatchForm } from "./use-match-form";

interface NewMatchFormProps {
  initialTeam: Team;
  matches: readonly Match[];
}

function NewMatchForm({ initialTeam, matches }: NewMatchFormProps): ReactElement {
  const { crypto } = useAdapters();
  const { addMatches } = useAppActions();
  const teams = useAppStore((state) => state.teams);
  // One id for the screen's lifetime, so that a double tap saves one match.
  const [matchId] = useState(crypto.createUuid);
  const getDefaults = (team: Team): MatchFormInput =>
    getMatchFormDefaults(team, matches, new Date());
  const controller = useMatchForm(getDefaults(initialTeam));
  const {
    formState: { isDirty, dirtyFields },
    handleSubmit,
    resetField,
  } = controller.form;
  const { discardSheet, disableGuard } = useDiscardGuard(isDirty);

  function changeTeam(teamId: string): void {
    const team = teams[teamId];
    controller.changeTeam(teamId);
    if (team && !dirtyFields.time) resetField("time", { defaultValue: getDefaults(team).time });
  }

  function saveMatch(values: MatchFormValues): void {
    addMatches([
      createDraftMatch(values, {
        id: matchId,
        timeZone: getDeviceTimeZone(),
        createdAt: new Date().toISOString(),
      }),
    ]);
    disableGuard();
    router.replace(`/matches/${matchId}`);
  }

  return (
    <>
      <MatchForm {...controller} changeTeam={changeTeam} onSubmit={handleSubmit(saveMatch)} />
      {discardSheet}
    </>
  );
}

/** Without `teamId`, the form starts with the last used team. */
export function NewMatchScreen({ teamId }: { teamId?: string }): ReactElement {
  const { t } = useTranslation("matches");
  const matches = Object.values(useAppStore((state) => state.matches));
  const teams = useActiveTeams();
  const team = teams.find(({ id }) => id === teamId) ?? findLastUsedTeam(teams, matches);
  return (
    <>
      <ScreenHeader title={t("list.newMatch")} />
      {team ? (
        <NewMatchForm initialTeam={team} matches={matches} />
      ) : (
        <StatusScreen
          icon={Users}
          title={t("editor.noTeamTitle")}
          message={t("editor.noTeamMessage")}
          action={{ label: t("list.newTeam"), onPress: () => router.navigate("/teams/new") }}
        />
      )}
    </>
  );
}
