/** Exports the dev entry for the web, unless the existing export was built from the same files. */
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY, runExpoExport } from "../../dev/expoCli.js";

export const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dev", "dist");

const HASH_PATH = path.join(EXPORT_DIRECTORY, "input-hash.txt");
// package-lock.json represents node_modules.
const IGNORED_NAMES = [".expo", ".git", "node_modules"];
const IGNORED_PATHS = [
  ...["android", "ios", "dist"].flatMap((name) => [name, `dev/${name}`]),
  ...["coverage", "docs", "output", "scripts", "test"],
].map((relativePath) => path.join(PROJECT_DIRECTORY, relativePath));

function listInputPaths(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (IGNORED_NAMES.includes(entry.name) || IGNORED_PATHS.includes(entryPath)) return [];
    if (entry.isDirectory()) return listInputPaths(entryPath);
    return entry.isFile() ? [entryPath] : [];
  });
}

function computeInputHash() {
  const hash = createHash("sha256");
  for (const filePath of listInputPaths(PROJECT_DIRECTORY))
    hash.update(filePath).update(readFileSync(filePath));
  const inlinedVariables = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return hash.update(JSON.stringify(inlinedVariables)).digest("hex");
}

export async function prepareWebExport({ isExportSkipped }) {
  const previousHash = existsSync(HASH_PATH) ? readFileSync(HASH_PATH, "utf8") : null;
  if (isExportSkipped) {
    if (!previousHash) throw new Error(`--skip-export requires an export in ${EXPORT_DIRECTORY}`);
    return;
  }
  const inputHash = computeInputHash();
  if (inputHash === previousHash) return;

  console.log("Exporting the preview");
  await runExpoExport(["--platform", "web", "--no-minify", "--output-dir", EXPORT_DIRECTORY, "dev"]);
  writeFileSync(HASH_PATH, inputHash);
}
