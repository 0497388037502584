import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Team,
  type TeamFormInput,
  teamFormSchema,
  type TeamFormValues,
  toTeamFormInput,
} from "@squadsheet/domain";
import { useForm, type UseFormReturn } from "react-hook-form";

export type TeamForm = UseFormReturn<TeamFormInput, unknown, TeamFormValues>;

export function useTeamForm(team?: Team): TeamForm {
  return useForm({ resolver: zodResolver(teamFormSchema), defaultValues: toTeamFormInput(team) });
}
