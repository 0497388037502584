import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StorageAdapter } from "@squadsheet/mobile/src/adapters/types";

import { getPreviewOption } from "../preview-options";

const fault = getPreviewOption("storage") ?? "";

/** What a read of the draft match returns under each fault. */
const FAULTY_VALUES: Record<string, string> = {
  corruptRecord: "{",
  newerVersion: '{"formatVersion":999,"record":{}}',
};

/** The browser's local storage, with the fault that the `storage` option selects. */
export const stubStorage: StorageAdapter = {
  async getAllKeys() {
    if (fault === "readFailure") throw new Error("storage=readFailure is set");
    return AsyncStorage.getAllKeys();
  },
  async multiGet(keys) {
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([key, value]) => [
      key,
      key.includes("/draft") ? (FAULTY_VALUES[fault] ?? value) : value,
    ]);
  },
  async multiSet(entries) {
    if (fault === "writeFailure") throw new Error("storage=writeFailure is set");
    return AsyncStorage.multiSet(entries);
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
