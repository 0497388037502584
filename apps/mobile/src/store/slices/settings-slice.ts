import type { Settings } from "@squadsheet/domain";

import type { DataAccess } from "./data-access";

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsSlice({ getData, commit }: DataAccess): SettingsActions {
  return {
    updateSettings(changes) {
      commit({ settings: { ...getData().settings, ...changes } });
    },
  };
}
