import { getActivePlayers, type Team } from "@squadsheet/domain";
import { useTranslation } from "react-i18next";

/** Returns the category and the count of active players, such as "Under 12 · 14 players". */
export function useTeamSummary(team: Team): string {
  const { t } = useTranslation();
  const playerCountText = t("playerCount", { count: getActivePlayers(team).length });
  return team.category ? `${team.category} · ${playerCountText}` : playerCountText;
}
