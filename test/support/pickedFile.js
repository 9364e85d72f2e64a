/** A zip as the document picker hands it over. */
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { createTemporaryDirectory } from "./temporaryDirectory.js";

export function createPickedFile(bytes, name = "google_transit.zip") {
  const path = join(createTemporaryDirectory(), "copy.zip");
  writeFileSync(path, bytes);
  return { uri: pathToFileURL(path).href, name, byteCount: bytes.length };
}
