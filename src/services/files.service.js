/** File handles, free-space checks and clean-up in the app's data directory. */
import { AppError } from "../utils/AppError.js";

/** Space that a download leaves free, so that the schedule database and rider data can still be written. */
const RESERVED_BYTES = 20_000_000;

/** Throws DISK_FULL unless `byteCount` bytes and the reserve fit in `freeBytes`. */
export function assertFreeSpace(freeBytes, byteCount) {
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (freeBytes < requiredBytes) {
    throw new AppError("DISK_FULL", `${requiredBytes} bytes are required, ${freeBytes} are free`);
  }
}

/** Opens `path`, returns the result of `readFile(file)` and closes the handle. */
export async function runWithFile(context, path, readFile) {
  const file = await context.adapters.fileSystem.openFile(path);
  try {
    return await readFile(file);
  } finally {
    file.close();
  }
}

/** Deletes `path` and never rejects: start-up deletes whatever a failure leaves. */
export async function discardPath(context, path) {
  await context.adapters.fileSystem.deletePath(path).catch(() => {});
}

/** Deletes every entry of `directory` whose name is not in `referencedNames`. */
export async function deleteUnreferencedFiles(context, directory, referencedNames) {
  for (const name of await context.adapters.fileSystem.listNames(directory)) {
    if (!referencedNames.includes(name)) await discardPath(context, `${directory}/${name}`);
  }
}
