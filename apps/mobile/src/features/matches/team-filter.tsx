import type { Team } from "@squadsheet/domain";
import { Chip, SCREEN_MARGIN } from "@squadsheet/ui";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

interface TeamFilterProps {
  teams: readonly Team[];
  /** Undefined selects all teams. */
  teamId: string | undefined;
  onChange: (teamId: string | undefined) => void;
}

export function TeamFilter({ teams, teamId, onChange }: TeamFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -SCREEN_MARGIN, flexGrow: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
    >
      <Chip
        label={t("allTeams")}
        isSelected={teamId === undefined}
        onPress={() => onChange(undefined)}
      />
      {teams.map((team) => (
        <Chip
          key={team.id}
          label={team.name}
          isSelected={team.id === teamId}
          onPress={() => onChange(team.id)}
        />
      ))}
    </ScrollView>
  );
}
