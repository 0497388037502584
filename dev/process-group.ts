import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";

import type { Command } from "@squadsheet/server-process";

/**
 * Runs both commands until one exits, terminates the other, and returns the first exit code.
 * Only `foreground` gets stdin, so it alone reads key commands from the terminal.
 */
export async function runUntilFirstExit(commands: {
  background: Command;
  foreground: Command;
}): Promise<number> {
  const children = [
    spawnCommand(commands.background, "ignore"),
    spawnCommand(commands.foreground, "inherit"),
  ];
  const terminateChildren = (): void => children.forEach((child) => child.kill());
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, terminateChildren);

  const exitCodes = children.map(waitForExitCode);
  try {
    return await Promise.race(exitCodes);
  } finally {
    terminateChildren();
    await Promise.allSettled(exitCodes);
  }
}

function spawnCommand(
  { file, args, cwd, env }: Command,
  stdin: "ignore" | "inherit",
): ChildProcess {
  return spawn(file, args, { cwd, env, stdio: [stdin, "inherit", "inherit"] });
}

async function waitForExitCode(child: ChildProcess): Promise<number> {
  await once(child, "exit");
  return child.exitCode ?? (child.killed ? 0 : 1);
}
