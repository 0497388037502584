import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import type { Adapters } from "../types";
import { nativeCrypto } from "./crypto";
import { DateTimeDialog } from "./date-time-dialog";
import { DateTimeSheet } from "./date-time-sheet";
import { nativeFiles } from "./files";
import { nativeGeoAssets } from "./geo-assets";
import { nativeLocation } from "./location";
import { NativeMap } from "./native-map";
import { nativeNotifications } from "./notifications";
import { nativeShare } from "./share";

export const nativeAdapters: Adapters = {
  storage: AsyncStorage,
  crypto: nativeCrypto,
  share: nativeShare,
  files: nativeFiles,
  notifications: nativeNotifications,
  DateTimePicker: Platform.OS === "android" ? DateTimeDialog : DateTimeSheet,
  geoAssets: nativeGeoAssets,
  location: nativeLocation,
  NativeMap,
};
