import { zodResolver } from "@hookform/resolvers/zod";
import {
  createPlayerFormSchema,
  type Player,
  type PlayerFormInput,
  type PlayerFormValues,
  toPlayerFormInput,
} from "@squadsheet/domain";
import { useForm, type UseFormReturn } from "react-hook-form";

export type PlayerForm = UseFormReturn<PlayerFormInput, unknown, PlayerFormValues>;

export function usePlayerForm(teammates: readonly Player[], player?: Player): PlayerForm {
  return useForm({
    // An archived player is in no poll, so a conflict matters only once they are restored.
    resolver: zodResolver(createPlayerFormSchema(player?.archived ? [] : teammates)),
    defaultValues: toPlayerFormInput(player),
  });
}
