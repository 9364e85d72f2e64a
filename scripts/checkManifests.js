/** Runs `expo prebuild` on a copy of the project, and fails unless the native projects request what the app uses. */
import { once } from "node:events";
import { cp, mkdtemp, readdir, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { PROJECT_DIRECTORY, spawnExpo } from "../dev/expoCli.js";
import { listAndroidChecks } from "./manifests/androidChecks.js";
import { listIosChecks } from "./manifests/iosChecks.js";

const UNCOPIED_NAMES = ["android", "coverage", "dev", "ios", "node_modules", "output"];

async function copyProject(targetDirectory) {
  for (const name of await readdir(PROJECT_DIRECTORY)) {
    if (name.startsWith(".") || UNCOPIED_NAMES.includes(name)) continue;
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(targetDirectory, name), { recursive: true });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(targetDirectory, "node_modules"),
    "junction",
  );
}

async function runPrebuild(directory) {
  const child = spawnExpo(["prebuild", directory, "--no-install"], {
    env: { EXPO_OFFLINE: "1", CI: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) throw new Error(`expo prebuild exited with code ${exitCode}`);
}

function reportCheck({ title, actual, expected }) {
  const differences = [
    ...actual.filter((value) => !expected.includes(value)).map((value) => `unexpected ${value}`),
    ...expected.filter((value) => !actual.includes(value)).map((value) => `missing ${value}`),
  ];
  console.log(`${differences.length === 0 ? "ok  " : "FAIL"} ${title}`);
  for (const difference of new Set(differences)) console.log(`       ${difference}`);
  if (differences.length > 0) process.exitCode = 1;
}

const copyDirectory = await mkdtemp(path.join(tmpdir(), "alanui-prebuild-"));
try {
  await copyProject(copyDirectory);
  await runPrebuild(copyDirectory);
  [...(await listAndroidChecks(copyDirectory)), ...(await listIosChecks(copyDirectory))].forEach(reportCheck);
} finally {
  await rm(copyDirectory, { recursive: true });
}
