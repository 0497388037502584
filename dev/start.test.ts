import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { test } from "node:test";

import { getDatabaseUrl } from "@squadsheet/server-process";

function runStartScript(databaseUrl) {
  return spawnSync(process.execPath, ["--import=tsx", "start.ts"], {
    cwd: import.meta.dirname,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    encoding: "utf8",
  });
}

test("prints one line with the fix when PostgreSQL is unreachable", async () => {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const closedHost = `127.0.0.1:${listener.address().port}`;
  await once(listener.close(), "close");

  const { status, stderr } = runStartScript(`postgresql://coach:secret@${closedHost}/squadsheet`);

  assert.equal(status, 1);
  assert.equal(
    stderr,
    `PostgreSQL is unreachable at ${closedHost}. Start it, or set DATABASE_URL in .env (see .env.example).\n`,
  );
});

test("prints one line with the fix when PostgreSQL refuses the login", () => {
  const databaseUrl = new URL(getDatabaseUrl());
  databaseUrl.username = "squadsheet_unknown_user";

  const { status, stderr } = runStartScript(databaseUrl.href);

  assert.equal(status, 1);
  assert.match(stderr, /^PostgreSQL at \S+ refused access \(.+\)\. Set DATABASE_URL in .+\n$/);
});

test("prints one line with the fix when DATABASE_URL is malformed", () => {
  const { status, stderr } = runStartScript("squadsheet");

  assert.equal(status, 1);
  assert.match(stderr, /^DATABASE_URL is not a URL\. Set it in \.env to .+\n$/);
});
