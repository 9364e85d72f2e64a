/** Reads names that the native projects must match from the device adapters, which Node cannot import. */
import { readFileSync } from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY } from "../../dev/expoCli.js";

function readAdapterConstant(fileName, constantName) {
  const source = readFileSync(path.join(PROJECT_DIRECTORY, "src/adapters", fileName), "utf8");
  const match = source.match(new RegExp(`const ${constantName} = "(.+)";`));
  if (!match) throw new Error(`src/adapters/${fileName} has no string constant ${constantName}`);
  return match[1];
}

export const DATA_DIRECTORY_NAME = readAdapterConstant("dataDirectory.js", "DATA_DIRECTORY_NAME");
export const SOUND_FILE_NAME = readAdapterConstant("notifications.js", "SOUND_FILE_NAME");
