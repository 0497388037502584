import {
  createImportedPlayer,
  DEFAULT_ROSTER_CHOICES,
  type ImportedPlayer,
  parseRoster,
  type Team,
} from "@squadsheet/domain";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters/context";
import { NotFoundScreen } from "../../../navigation/not-found-screen";
import { useAppActions, useStoreSnapshot } from "../../../store";
import { runParser } from "../parse-outcome";
import { useImportFlow } from "../use-import-flow";
import { RosterPreview } from "./roster-preview";

function RosterImport({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation("imports");
  const { crypto } = useAdapters();
  const { savePlayers } = useAppActions();
  const { source, choices, updateChoices, finishImport, renderScreen } = useImportFlow(
    "roster",
    DEFAULT_ROSTER_CHOICES,
  );
  const { result: roster, failure } = useMemo(
    () => runParser(source.submittedText, parseRoster),
    [source.submittedText],
  );

  function addPlayers(importedPlayers: ImportedPlayer[]): void {
    const players = importedPlayers.map((player) =>
      createImportedPlayer(player, crypto.createUuid()),
    );
    finishImport(() => savePlayers(team.id, players), t("roster.added", { count: players.length }));
  }

  const preview = roster && (
    <RosterPreview
      roster={roster}
      team={team}
      choices={choices}
      onChange={updateChoices}
      onConfirm={addPlayers}
      onChangeSource={source.reopenSource}
    />
  );
  return renderScreen(preview, failure);
}

export function RosterImportScreen({ teamId }: { teamId: string }): ReactElement {
  const team = useStoreSnapshot().teams[teamId];
  return team ? <RosterImport team={team} /> : <NotFoundScreen />;
}
