import { z } from "zod";

import type { Team } from "../schemas";
import { createRequiredLineField, normalizeLine, optionalLineField } from "../schemas/form-fields";
import { foldText } from "../text";

export const teamFormSchema = z.object({
  name: createRequiredLineField("teamNameRequired"),
  category: optionalLineField,
  defaultKit: optionalLineField,
  defaultVenueId: optionalLineField,
});

export type TeamFormInput = z.input<typeof teamFormSchema>;
export type TeamFormValues = z.output<typeof teamFormSchema>;

export function createTeam(
  values: Pick<TeamFormValues, "name"> & Partial<TeamFormValues>,
  origin: Pick<Team, "id" | "createdAt">,
): Team {
  return { ...origin, ...values, archived: false, players: [] };
}

/** Returns an empty form when `team` is omitted. */
export function toTeamFormInput(team?: Team): TeamFormInput {
  return {
    name: team?.name ?? "",
    category: team?.category ?? "",
    defaultKit: team?.defaultKit ?? "",
    defaultVenueId: team?.defaultVenueId ?? "",
  };
}

function foldTeamName(name: string): string {
  // The iOS keyboard types a curly apostrophe, and the Android keyboard a straight one.
  return foldText(normalizeLine(name)).replaceAll("’", "'");
}

/** Ignores letter case, accents and extra white space. */
export function isSameTeamName(left: string, right: string): boolean {
  return foldTeamName(left) === foldTeamName(right);
}
