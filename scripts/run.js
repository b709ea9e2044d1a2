import { spawnSync } from "node:child_process";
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

export const expo = (...args) =>
  run("node", ["node_modules/expo/bin/cli", ...args], {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
  });
