import { nativeCrypto } from "@squadsheet/mobile/src/adapters/native/crypto";
import type { Adapters } from "@squadsheet/mobile/src/adapters/types";

import { StubDateTimePicker } from "./stub-date-time-picker";
import { stubFiles } from "./stub-files";
import { stubGeoAssets } from "./stub-geo-assets";
import { stubLocation } from "./stub-location";
import { stubNotifications } from "./stub-notifications";
import { stubShare } from "./stub-share";
import { stubStorage } from "./stub-storage";

export const previewAdapters: Adapters = {
  storage: stubStorage,
  // expo-crypto also runs in a browser.
  crypto: nativeCrypto,
  share: stubShare,
  files: stubFiles,
  notifications: stubNotifications,
  DateTimePicker: StubDateTimePicker,
  geoAssets: stubGeoAssets,
  location: stubLocation,
  NativeMap: null,
};
