/** Exports the production entry for Android and iOS, and fails if either bundle has a module of dev/. */
import { readFile } from "node:fs/promises";
import path from "node:path";
import { PROJECT_DIRECTORY, runExpoExport } from "../dev/expoCli.js";

const PLATFORMS = ["android", "ios"];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "output", "bundles");
// A source map's paths start with "/" and are relative to the project directory.
const ENTRY_PATH = "/index.js";
const DEV_PATH_PREFIX = "/dev/";

async function readOutputJson(relativePath) {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

async function listModulePaths(platform) {
  const { fileMetadata } = await readOutputJson("metadata.json");
  const { sources } = await readOutputJson(`${fileMetadata[platform].bundle}.map`);
  // With another path format, no path would match DEV_PATH_PREFIX and the check would always pass.
  if (!sources.includes(ENTRY_PATH)) {
    throw new Error(`The ${platform} source map does not list the entry module "${ENTRY_PATH}"`);
  }
  return sources;
}

await runExpoExport([
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--output-dir",
  OUTPUT_DIRECTORY,
  // The Hermes compiler has no build for Linux on Arm.
  ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  "--source-maps",
]);

for (const platform of PLATFORMS) {
  const modulePaths = await listModulePaths(platform);
  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith(DEV_PATH_PREFIX));
  console.log(`${platform}: ${modulePaths.length} modules, ${devModulePaths.length} from dev/`);
  for (const modulePath of devModulePaths) console.error(`  ${modulePath}`);
  if (devModulePaths.length > 0) process.exitCode = 1;
}
