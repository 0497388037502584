import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { buildServerCommand, getDatabaseUrl, type Command } from "@squadsheet/server-process";

import { findLanAddress } from "./lan-address";
import { prepareServer, PrerequisiteError } from "./prerequisites";
import { runUntilFirstExit } from "./process-group";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const LOOPBACK_ADDRESS = "127.0.0.1";
const SERVER_PORT = 8000;
const PREVIEW_PORT = 8082;

interface Target {
  projectDirectory: string;
  expoArgs: string[];
  bindAddress: string;
  serverUrl: string;
  corsOrigins: string[];
  isRateLimitEnabled: boolean;
}

function getPhoneTarget(): Target {
  const address = findLanAddress(networkInterfaces()) ?? LOOPBACK_ADDRESS;
  return {
    projectDirectory: "apps/mobile",
    expoArgs: [],
    bindAddress: "0.0.0.0",
    serverUrl: process.env.PUBLIC_URL || `http://${address}:${SERVER_PORT}`,
    corsOrigins: [],
    isRateLimitEnabled: true,
  };
}

function getPreviewTarget(): Target {
  return {
    projectDirectory: "dev/preview",
    expoArgs: ["--web", "--localhost", `--port=${PREVIEW_PORT}`],
    bindAddress: LOOPBACK_ADDRESS,
    serverUrl: `http://${LOOPBACK_ADDRESS}:${SERVER_PORT}`,
    corsOrigins: ["localhost", LOOPBACK_ADDRESS].map((host) => `http://${host}:${PREVIEW_PORT}`),
    // Each load of the demo data creates a poll, and the server listens on loopback only.
    isRateLimitEnabled: false,
  };
}

function buildExpoCommand(target: Target): Command {
  const cwd = path.join(ROOT_DIRECTORY, target.projectDirectory);
  const expoCliPath = createRequire(path.join(cwd, "package.json")).resolve("expo/bin/cli");
  return {
    file: process.execPath,
    args: [expoCliPath, "start", ...target.expoArgs],
    cwd,
    env: { ...process.env, EXPO_PUBLIC_API_URL: target.serverUrl },
  };
}

async function runTarget(target: Target): Promise<number> {
  const databaseUrl = getDatabaseUrl();
  await prepareServer(databaseUrl);
  console.log(`The app and its poll links use ${target.serverUrl}`);
  return runUntilFirstExit({
    background: buildServerCommand({
      host: target.bindAddress,
      port: SERVER_PORT,
      databaseUrl,
      publicUrl: target.serverUrl,
      corsOrigins: target.corsOrigins,
      isRateLimitEnabled: target.isRateLimitEnabled,
      isReloadEnabled: true,
    }),
    foreground: buildExpoCommand(target),
  });
}

const { values } = parseArgs({ options: { preview: { type: "boolean" } } });
try {
  process.exitCode = await runTarget(values.preview ? getPreviewTarget() : getPhoneTarget());
} catch (error) {
  if (!(error instanceof PrerequisiteError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
