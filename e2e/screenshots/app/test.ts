import { test as base } from "@playwright/test";
import { resources } from "@squadsheet/locales";
import { createInstance, type TFunction } from "i18next";

import { AppPreview } from "./app-preview";

export interface PreviewOptions {
  /** The demo data that `openRoute` loads by default. */
  dataSet: string;
}

interface Fixtures {
  app: AppPreview;
  /** Translates a `namespace:key` into the language of the project's locale. */
  t: TFunction;
}

export const test = base.extend<PreviewOptions & Fixtures>({
  dataSet: ["season", { option: true }],
  app: async ({ page, dataSet }, provide) => {
    await provide(new AppPreview(page, dataSet));
  },
  t: async ({ locale }, provide) => {
    await provide(
      await createInstance().init({
        resources,
        lng: locale,
        fallbackLng: "en",
        defaultNS: "common",
        interpolation: { escapeValue: false },
      }),
    );
  },
});
