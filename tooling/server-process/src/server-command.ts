import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

// `__dirname`, because Jest and Playwright load this package as CommonJS.
const SERVER_DIRECTORY = path.resolve(__dirname, "../../../apps/server");
const ALEMBIC_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/alembic");
const UVICORN_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/uvicorn");

export interface Command {
  file: string;
  args: string[];
  cwd: string;
  env: NodeJS.ProcessEnv;
}

interface ServerOptions {
  host: string;
  port: number;
  databaseUrl: string;
  publicUrl: string;
  corsOrigins: string[];
  isRateLimitEnabled: boolean;
  isReloadEnabled: boolean;
}

export function isServerInstalled(): boolean {
  return existsSync(ALEMBIC_PATH) && existsSync(UVICORN_PATH);
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await promisify(execFile)(ALEMBIC_PATH, ["upgrade", "head"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

export function buildServerCommand(options: ServerOptions): Command {
  return {
    file: UVICORN_PATH,
    args: [
      "squadsheet.main:create_app",
      "--factory",
      `--host=${options.host}`,
      `--port=${options.port}`,
      "--ws-max-size=4096",
      "--ws-per-message-deflate=false",
      ...(options.isReloadEnabled ? ["--reload", "--reload-dir=src"] : []),
    ],
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      PUBLIC_URL: options.publicUrl,
      CORS_ORIGINS: options.corsOrigins.join(","),
      RATE_LIMIT_ENABLED: String(options.isRateLimitEnabled),
    },
  };
}
