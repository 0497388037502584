import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import { assertReleaseApiUrl } from "./assert-release-api-url";
import { type Bundle, listBundleViolations } from "./bundle-violations";

const PROJECT_DIRECTORY = path.resolve(__dirname, "..");
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");
const PLATFORMS = ["ios", "android"] as const;

/** The Hermes compiler's only Linux binary is for x64. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function runExpoExport(): void {
  const args = [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ];
  const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: PROJECT_DIRECTORY,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(status ?? 1);
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function readBundle(platform: Platform, apiUrl: string): Bundle {
  const bundlePath = readOutputJson<ExportMetadata>("metadata.json").fileMetadata[platform].bundle;
  const content = readFileSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  return {
    platform,
    modulePaths: readOutputJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
    hasApiUrl: content.includes(apiUrl),
    bytecodeByteCount: HAS_HERMES_COMPILER ? content.length : null,
  };
}

function formatSummary({ platform, modulePaths, bytecodeByteCount }: Bundle): string {
  const bytecodeSize =
    bytecodeByteCount === null
      ? `not measured on ${process.platform}-${process.arch}`
      : `${(bytecodeByteCount / 1_000_000).toFixed(2)} MB`;
  return `${platform}: ${modulePaths.length} modules, Hermes bytecode ${bytecodeSize}`;
}

const { EXPO_PUBLIC_API_URL } = process.env;
assertReleaseApiUrl(EXPO_PUBLIC_API_URL);
runExpoExport();
const bundles = PLATFORMS.map((platform) => readBundle(platform, EXPO_PUBLIC_API_URL));
for (const bundle of bundles) console.log(formatSummary(bundle));
for (const violation of bundles.flatMap(listBundleViolations)) {
  console.error(violation);
  process.exitCode = 1;
}
