import { z } from "zod";

export const LANGUAGES = ["en", "es", "it", "fr", "de", "pt"] as const;
export const MESSAGE_FORMATS = ["whatsapp", "plain"] as const;

const languageSchema = z.enum(LANGUAGES);

export const settingsSchema = z.object({
  /** Each language follows the device while it is unset. */
  interfaceLanguage: languageSchema.optional(),
  messageLanguage: languageSchema.optional(),
  messageFormat: z.enum(MESSAGE_FORMATS),
  seasonStart: z.object({ month: z.int().min(1).max(12), day: z.int().min(1).max(31) }),
  isReminderEnabled: z.boolean(),
  lastExportedAt: z.iso.datetime().optional(),
});

export type Language = z.infer<typeof languageSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type MessageFormat = Settings["messageFormat"];
export type SeasonStart = Settings["seasonStart"];

export const DEFAULT_SETTINGS: Settings = {
  messageFormat: "whatsapp",
  seasonStart: { month: 8, day: 1 },
  isReminderEnabled: false,
};
