import { z } from "zod";

import { createRequiredLineField, optionalLineField } from "../schemas/form-fields";

export const teamFormSchema = z.object({
  name: createRequiredLineField("teamNameRequired"),
  category: optionalLineField,
  defaultKit: optionalLineField,
  defaultVenueId: optionalLineField,
});

export type TeamFormInput = z.input<typeof teamFormSchema>;
export type TeamFormValues = z.output<typeof teamFormSchema>;
