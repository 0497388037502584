import { OptionSheet, PickerField } from "@squadsheet/ui";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppStore } from "../../store";
import { useActiveTeams } from "../teams/use-teams";

interface TeamFieldProps {
  teamId: string;
  onChange: (teamId: string) => void;
}

export function TeamField({ teamId, onChange }: TeamFieldProps): ReactElement {
  const { t } = useTranslation("matches");
  const teams = useActiveTeams();
  const teamName = useAppStore((state) => state.teams[teamId]?.name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t("editor.team")}
        value={teamName}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("editor.team")}
          options={teams.map((team) => ({ value: team.id, label: team.name }))}
          value={teamId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
