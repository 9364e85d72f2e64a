/** Reads a GTFS zip in the app's data directory. */
import { readFeed } from "../gtfs/readFeed.js";
import { toStorageError } from "./storageErrors.js";

/** Returns `{ schedule, shapes }`. `options` has the optional `signal` and `onProgress(fraction)`. */
export async function readFeedFile(context, path, options) {
  let file;
  try {
    file = await context.adapters.fileSystem.openFile(path);
    return await readFeed(file, options);
  } catch (error) {
    throw toStorageError(error);
  } finally {
    file?.close();
  }
}
