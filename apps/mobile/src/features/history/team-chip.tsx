import type { Team } from "@squadsheet/domain";
import { Chip, OptionSheet } from "@squadsheet/ui";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useTeams } from "../teams/use-teams";

/** No record id is empty. */
const ALL_TEAMS_VALUE = "";

interface TeamChipProps {
  /** Undefined selects all teams. */
  team: Team | undefined;
  hasAllTeamsOption?: boolean;
  onChange: (teamId: string | undefined) => void;
}

export function TeamChip({ team, hasAllTeamsOption, onChange }: TeamChipProps): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const teams = useTeams();
  const [isOpen, setIsOpen] = useState(false);

  const allTeamsOption = { value: ALL_TEAMS_VALUE, label: t("common:allTeams") };
  const teamOptions = [...teams]
    .sort((left, right) => Number(left.archived) - Number(right.archived))
    .map(({ id, name, archived }) => ({
      value: id,
      label: name,
      description: archived ? t("team.archived") : undefined,
    }));
  const label = team?.name ?? allTeamsOption.label;

  return (
    <>
      <Chip
        label={label}
        accessibleName={t("team.filter", { team: label })}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("team.title")}
          options={hasAllTeamsOption ? [allTeamsOption, ...teamOptions] : teamOptions}
          value={team?.id ?? ALL_TEAMS_VALUE}
          onChange={(value) => onChange(value === ALL_TEAMS_VALUE ? undefined : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
