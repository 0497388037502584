import { z } from "zod";

import type { Player } from "../schemas";
import { createRequiredLineField, optionalLineField } from "../schemas/form-fields";
import { findRosterConflict, isActivePlayer } from "./roster";

const playerFieldsSchema = z.object({
  displayName: createRequiredLineField("playerNameRequired"),
  shirtNumber: z
    .string()
    .trim()
    .regex(/^\d{0,2}$/, "shirtNumberInvalid")
    .transform((digits) => (digits === "" ? undefined : Number(digits))),
  position: optionalLineField,
  active: z.boolean(),
});

export type PlayerFormInput = z.input<typeof playerFieldsSchema>;
export type PlayerFormValues = z.output<typeof playerFieldsSchema>;

/** `teammates` are the team's players other than the one being edited. */
export function createPlayerFormSchema(teammates: readonly Player[]): typeof playerFieldsSchema {
  return playerFieldsSchema.superRefine((values, context) => {
    const conflict = values.active ? findRosterConflict(values, teammates) : undefined;
    if (conflict) context.addIssue({ code: "custom", path: ["displayName"], message: conflict });
  });
}

/** Returns an empty form when `player` is omitted. */
export function toPlayerFormInput(player?: Player): PlayerFormInput {
  return {
    displayName: player?.displayName ?? "",
    shirtNumber: String(player?.shirtNumber ?? ""),
    position: player?.position ?? "",
    active: player?.active ?? true,
  };
}

/** Returns an active teammate who has the shirt number that `shirtNumberInput` spells. */
export function findTeammateByShirtNumber(
  shirtNumberInput: string,
  teammates: readonly Player[],
): Player | undefined {
  const shirtNumber = playerFieldsSchema.shape.shirtNumber.safeParse(shirtNumberInput).data;
  if (shirtNumber === undefined) return undefined;
  return teammates.filter(isActivePlayer).find((teammate) => teammate.shirtNumber === shirtNumber);
}
