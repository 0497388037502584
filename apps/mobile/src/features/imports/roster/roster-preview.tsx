import {
  createImportedPlayer,
  getRosterOptionNames,
  type ImportedPlayer,
  type ParsedRoster,
  type PlannedPlayer,
  planRosterImport,
  type Player,
  type RosterChoices,
  type Team,
} from "@squadsheet/domain";
import { RowGroup, SwitchRow } from "@squadsheet/ui";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmButton } from "../confirm-button";
import { PreviewList } from "../preview-list";
import { PlannedPlayerRow } from "./planned-player-row";
import { PlayerEditSheet } from "./player-edit-sheet";

interface RosterPreviewProps {
  roster: ParsedRoster;
  team: Team;
  choices: RosterChoices;
  onChange: (change: Partial<RosterChoices>) => void;
  onConfirm: (players: ImportedPlayer[]) => void;
  onChangeSource: () => void;
}

function toPreviewPlayer({ player, index }: PlannedPlayer): Player {
  return createImportedPlayer(player, String(index));
}

export function RosterPreview({
  roster,
  team,
  choices,
  onChange,
  onConfirm,
  onChangeSource,
}: RosterPreviewProps): ReactElement {
  const { t } = useTranslation("imports");
  const [editedRow, setEditedRow] = useState<PlannedPlayer | null>(null);
  const plan = useMemo(
    () => planRosterImport(roster, team.players, choices),
    [roster, team, choices],
  );
  const newRows = plan.filter((row) => !row.existingPlayer);
  const existingRows = plan.filter((row) => row.existingPlayer);
  const selectedRows = plan.filter((row) => row.status === "new");

  function getTeammates({ index }: PlannedPlayer): Player[] {
    const otherRows = selectedRows.filter((row) => row.index !== index);
    return [...team.players, ...otherRows.map(toPreviewPlayer)];
  }

  function savePlayer({ index }: PlannedPlayer, player: ImportedPlayer): void {
    onChange({
      editedPlayers: { ...choices.editedPlayers, [index]: player },
      selections: { ...choices.selections, [index]: true },
    });
    setEditedRow(null);
  }

  function togglePlayer({ index, status }: PlannedPlayer): void {
    onChange({ selections: { ...choices.selections, [index]: status !== "new" } });
  }

  const options = plan.length > 0 && (
    <RowGroup>
      {getRosterOptionNames(roster).map((name) => (
        <SwitchRow
          key={name}
          title={t(`roster.options.${name}.title`)}
          subtitle={t(`roster.options.${name}.hint`)}
          value={choices[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
    </RowGroup>
  );

  return (
    <>
      <PreviewList
        kind="roster"
        sections={[
          [t("roster.sections.new", { rowCount: newRows.length }), newRows],
          [t("roster.sections.existing", { rowCount: existingRows.length }), existingRows],
        ]}
        skippedRows={roster.skippedRows}
        hasNewRows={newRows.length > 0}
        renderRow={(row) => (
          <PlannedPlayerRow
            row={row}
            onEdit={() => setEditedRow(row)}
            onToggle={() => togglePlayer(row)}
          />
        )}
        listHeader={options}
        footer={
          <ConfirmButton
            kind="roster"
            rowCount={selectedRows.length}
            onConfirm={() => onConfirm(selectedRows.map((row) => row.player))}
            onChangeSource={onChangeSource}
          />
        }
      />
      {editedRow && (
        <PlayerEditSheet
          player={toPreviewPlayer(editedRow)}
          teammates={getTeammates(editedRow)}
          onSave={(player) => savePlayer(editedRow, player)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </>
  );
}
