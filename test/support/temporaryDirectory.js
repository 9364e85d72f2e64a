/** Temporary directories that last for one test. */
import { mkdtempSync } from "node:fs";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { registerCleanup } from "./cleanups.js";

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), "alanui-test-"));
  registerCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 5 }));
  return directory;
}
