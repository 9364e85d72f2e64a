/** Runs the project's Expo CLI as a child process. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";
import { text } from "node:stream/consumers";

export const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

const require = createRequire(import.meta.url);
const manifestPath = require.resolve("expo/package.json");
const CLI_PATH = path.join(path.dirname(manifestPath), require(manifestPath).bin.expo);

/** Returns the child process. `env` is added to this process's environment. */
export function spawnExpo(args, { env, stdio }) {
  return spawn(process.execPath, [CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: "1", ...env },
    stdio,
  });
}

/** Runs `expo export` without network access. On failure, rejects with the command's output. */
export async function runExpoExport(args) {
  const child = spawnExpo(["export", ...args], {
    env: { EXPO_OFFLINE: "1" },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo export ${args.join(" ")} exited with code ${exitCode}\n${stdout}${stderr}`);
  }
}
