import { spawn, type ChildProcess } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import net, { type AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from "./database";
import { buildServerCommand, migrateDatabase, type Command } from "./server-command";

const HOST = "127.0.0.1";
const HEALTH_CHECK_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 60_000;

export interface TestServer {
  url: string;
  databaseUrl: string;
  /** Kills the process. The data stays, and `start` listens on the same port again. */
  stop: () => Promise<void>;
  start: () => Promise<void>;
  /** Kills the process and drops its database. */
  dispose: () => Promise<void>;
}

/** Runs the real server on loopback, with a new database and by default no rate limits. */
export async function startTestServer({ isRateLimitEnabled = false } = {}): Promise<TestServer> {
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const databaseName = `squadsheet_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  const command = buildServerCommand({
    host: HOST,
    port,
    databaseUrl,
    publicUrl: url,
    corsOrigins: [],
    isRateLimitEnabled,
    isReloadEnabled: false,
  });
  let serverProcess: ChildProcess | undefined;

  async function start(): Promise<void> {
    serverProcess ??= await spawnServer(command, url);
  }

  async function stop(): Promise<void> {
    if (serverProcess) await killProcess(serverProcess);
    serverProcess = undefined;
  }

  async function dispose(): Promise<void> {
    await stop();
    await dropDatabase(databaseUrl);
  }

  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
    await start();
  } catch (error) {
    await dispose();
    throw error;
  }
  return { url, databaseUrl, stop, start, dispose };
}

async function findFreePort(): Promise<number> {
  const listener = net.createServer().listen(0, HOST);
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), "close");
  return port;
}

async function spawnServer({ file, args, cwd, env }: Command, url: string): Promise<ChildProcess> {
  const serverProcess = spawn(file, args, { cwd, env, stdio: ["ignore", "ignore", "pipe"] });
  let stderr = "";
  serverProcess.stderr.setEncoding("utf8").on("data", (chunk: string) => (stderr += chunk));
  await once(serverProcess, "spawn");

  for (let elapsedMs = 0; elapsedMs < STARTUP_TIMEOUT_MS; elapsedMs += HEALTH_CHECK_INTERVAL_MS) {
    if (hasExited(serverProcess)) break;
    if (await isHealthy(url)) return serverProcess;
    await sleep(HEALTH_CHECK_INTERVAL_MS);
  }
  await killProcess(serverProcess);
  throw new Error(`GET ${url}/health did not return 200. Server stderr:\n${stderr}`);
}

// node:http, because the Expo Jest presets replace the global fetch.
function isHealthy(url: string): Promise<boolean> {
  return new Promise((resolve) => {
    http
      .get(`${url}/health`, { agent: false }, (response) => {
        resolve(response.resume().statusCode === 200);
      })
      .on("error", () => resolve(false));
  });
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function killProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill("SIGKILL");
  await once(child, "exit");
}
