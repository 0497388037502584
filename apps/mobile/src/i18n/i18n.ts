// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { resources } from "@squadsheet/locales";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { getDeviceLanguage } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: (typeof resources)["en"];
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // Texts go to native views and the share sheet, never into HTML.
  interpolation: { escapeValue: false },
});
