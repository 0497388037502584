import { MAX_ACTIVE_PLAYER_COUNT, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "@squadsheet/domain";
import type { FieldError } from "react-hook-form";
import { useTranslation } from "react-i18next";

const LIMITS = {
  maxNameLength: MAX_NAME_LENGTH,
  maxNoteLength: MAX_NOTE_LENGTH,
  maxPlayerCount: MAX_ACTIVE_PLAYER_COUNT,
};

/** Translates a form schema's error: a key of the "validation" namespace, or `namespace:key`. */
export function useFieldError(error: FieldError | undefined): string | undefined {
  const { t } = useTranslation("validation");
  const key = error?.message;
  return key && t(key, { ...LIMITS, defaultValue: key });
}
