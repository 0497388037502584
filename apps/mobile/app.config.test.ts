import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { resources } from "@squadsheet/locales";
import { AndroidConfig } from "expo/config-plugins";

const PROJECT_PATHS = [
  "app.config.ts",
  "package.json",
  "index.tsx",
  "plugins",
  "release",
  "assets/images",
];

let projectDirectory;

function runExpo(args, apiUrl = "") {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectDirectory,
    stdio: "pipe",
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

async function readAndroidManifest() {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function listAndroidPermissions({ isBlocked }) {
  return (await readAndroidManifest())["uses-permission"]
    .filter(({ $: attributes }) => (attributes["tools:node"] === "remove") === isBlocked)
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""))
    .sort();
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), "squadsheet-project-"));
  for (const relativePath of PROJECT_PATHS) {
    cpSync(path.join(__dirname, relativePath), path.join(projectDirectory, relativePath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(__dirname, "../../node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("EXPO_PUBLIC_API_URL", () => {
  test("is required by an export", () => {
    expect(() => runExpo(["export"])).toThrow("EXPO_PUBLIC_API_URL is not set.");
  });

  test("must be https for the release bundle that Gradle and Xcode embed", () => {
    const args = [
      "export:embed",
      "--platform",
      "android",
      "--dev",
      "false",
      "--bundle-output",
      "main.bundle",
    ];

    expect(() => runExpo(args, "http://polls.example.com")).toThrow(
      'EXPO_PUBLIC_API_URL is "http://polls.example.com".',
    );
  });

  test("can be http in development", () => {
    expect(() => runExpo(["config"], "http://polls.example.com")).not.toThrow();
  });
});

describe("expo prebuild", () => {
  beforeAll(() => runExpo(["prebuild", "--no-install"]));

  test("raises the size limit of the Android database", () => {
    expect(readProjectFile("android/gradle.properties")).toMatch(
      /^AsyncStorage_db_size_in_MB=256$/m,
    );
  });

  test("declares only the Android permissions that the app uses", async () => {
    expect(await listAndroidPermissions({ isBlocked: false })).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "VIBRATE",
    ]);
  });

  test("blocks the unused Android permissions of libraries", async () => {
    expect(await listAndroidPermissions({ isBlocked: true })).toEqual([
      "ACCESS_WIFI_STATE",
      "READ_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ]);
  });

  test("lets Android recreate the activity when the device's language changes", () => {
    const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");

    expect(/android:configChanges="(.*?)"/.exec(manifest)[1]).not.toContain("locale");
  });

  test("disables Android's automatic backup", async () => {
    const { application } = await readAndroidManifest();

    expect(application[0].$["android:allowBackup"]).toBe("false");
  });

  test.each([
    ["values", "#0f66d0"],
    ["values-night", "#6cb0ff"],
  ])("sets the Android accent colour in %s to %s", (resourceDirectory, expectedColor) => {
    expect(readProjectFile(`android/app/src/main/res/${resourceDirectory}/colors.xml`)).toContain(
      `<color name="colorAccent">${expectedColor}</color>`,
    );
  });

  test("declares only the iOS usage strings that the App Store requires", () => {
    expect(readProjectFile("ios/Squadsheet/Info.plist").match(/\w+UsageDescription/g)).toEqual([
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  // Expo does not escape these values, so a translation with a straight double quote fails here.
  test.each(Object.keys(resources))("translates the iOS usage strings into %s", (language) => {
    const { locationUsage, motionUsage } = resources[language].native;
    const strings = readProjectFile(
      `ios/Squadsheet/Supporting/${language}.lproj/InfoPlist.strings`,
    );

    expect(strings.split("\n")).toEqual([
      `NSLocationWhenInUseUsageDescription = ${JSON.stringify(locationUsage)};`,
      `NSMotionUsageDescription = ${JSON.stringify(motionUsage)};`,
    ]);
  });

  test("requests no iOS entitlement", () => {
    expect(readProjectFile("ios/Squadsheet/Squadsheet.entitlements")).not.toContain("<key>");
  });
});
