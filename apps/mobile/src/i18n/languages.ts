import { type Language, LANGUAGES, type Settings } from "@squadsheet/domain";
import { getLocales } from "expo-localization";

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first of `languageCodes` that the app supports, else English. */
export function resolveLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? "en";
}

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales().map((locale) => locale.languageCode));
}

export function getInterfaceLanguage(settings: Settings): Language {
  return settings.interfaceLanguage ?? getDeviceLanguage();
}

export function getMessageLanguage(settings: Settings): Language {
  return settings.messageLanguage ?? getDeviceLanguage();
}
