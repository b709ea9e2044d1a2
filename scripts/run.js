import { spawnSync } from "node:child_process";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs a command in the project's root, and ends this script if it fails. */
export function run(command, args, env = {}) {
  const { status } = spawnSync(command, args, {
    cwd: ROOT,
    // `npm pack` prints the tarball's name on stdout, and scripts read it from there.
    stdio: ["inherit", process.stderr, "inherit"],
    shell: process.platform === "win32",
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

// Left to itself, Metro uses one worker on two cores.
const WORKERS = ["--max-workers", String(Math.min(8, availableParallelism()))];

export const expoExport = (...args) =>
  run("node", ["node_modules/expo/bin/cli", "export", ...args, ...WORKERS], {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  });
