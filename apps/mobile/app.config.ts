// Expo transpiles only this file. The hook loads the TypeScript modules that it imports.
import "tsx/cjs";
import { resources } from "@squadsheet/locales";
import { themes } from "@squadsheet/ui/themes";
import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { withAccentColor } from "./plugins/with-accent-color";
import { withStorageSize } from "./plugins/with-storage-size";
import { withoutPushEntitlement } from "./plugins/without-push-entitlement";
import { assertReleaseApiUrl } from "./release/assert-release-api-url";

const APPLICATION_ID = "app.squadsheet.coach";

/** The stores need a higher number for every upload. */
const BUILD_NUMBER = 1;

/** An import holds the old and the new data at once, and a backup can be 50 MB. */
const STORAGE_MEGABYTES = 256;

/** Expo's project template and libraries declare these for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

function buildLocales(): ExpoConfig["locales"] {
  return Object.fromEntries(
    Object.entries(resources).map(([language, { native }]) => [
      language,
      {
        ios: {
          NSLocationWhenInUseUsageDescription: native.locationUsage,
          NSMotionUsageDescription: native.motionUsage,
        },
      },
    ]),
  );
}

function listPlugins(): ExpoConfig["plugins"] {
  return [
    ["expo-router", { sitemap: false }],
    [
      "expo-localization",
      {
        supportedLocales: Object.keys(resources),
        // The app reads the device's language as it mounts, so a change must recreate the activity.
        allowDynamicLocaleChangesAndroid: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: resources.en.native.locationUsage,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links Core Motion, so the App Store rejects a build without it.
        motionUsagePermission: resources.en.native.motionUsage,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: themes.light.brandSurface },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 180,
        backgroundColor: themes.light.background,
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: themes.dark.background },
      },
    ],
  ];
}

export default function createConfig(): ExpoConfig {
  // Expo CLI sets NODE_ENV to "production" before it builds a release bundle.
  if (process.env.NODE_ENV === "production") assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  let config: ExpoConfig = {
    name: "Squadsheet",
    slug: "squadsheet",
    scheme: "squadsheet",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: themes.light.primary,
    icon: "./assets/images/icon.png",
    locales: buildLocales(),
    plugins: listPlugins(),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      // Android's automatic backup would upload the rosters to the coach's Google account.
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/adaptive-icon.png",
        backgroundColor: themes.light.brandSurface,
      },
    },
  };
  config = withAccentColor(config, { light: themes.light.primary, dark: themes.dark.primary });
  config = withStorageSize(config, { megabytes: STORAGE_MEGABYTES });
  return withoutPushEntitlement(config);
}
