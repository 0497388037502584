import assert from "node:assert/strict";
import { test } from "node:test";

import { runUntilFirstExit } from "./process-group";

function buildCommand(script) {
  return { file: process.execPath, args: ["--eval", script], cwd: ".", env: {} };
}

const FAILING_COMMAND = buildCommand("process.exit(3)");
const ENDLESS_COMMAND = buildCommand("setInterval(() => {}, 1000)");

test("terminates the foreground process when the background process exits", async () => {
  const exitCode = await runUntilFirstExit({
    background: FAILING_COMMAND,
    foreground: ENDLESS_COMMAND,
  });

  assert.equal(exitCode, 3);
});

test("terminates the background process when the foreground process exits", async () => {
  const exitCode = await runUntilFirstExit({
    background: ENDLESS_COMMAND,
    foreground: FAILING_COMMAND,
  });

  assert.equal(exitCode, 3);
});
