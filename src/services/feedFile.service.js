/** Reads a GTFS zip in the app's data directory. */
import { readFeed } from "../gtfs/readFeed.js";
import { runWithFile } from "./files.service.js";
import { convertToStorageError } from "./storageErrors.js";

/** Returns `{ schedule, shapes }`. `options` has the optional `signal` and `onProgress(fraction)`. */
export async function readFeedFile(context, path, options) {
  try {
    return await runWithFile(context, path, (file) => readFeed(file, options));
  } catch (error) {
    throw convertToStorageError(error);
  }
}
