/** Prepares an app context before the first screen. */
import { DOWNLOAD_DIRECTORY, SCHEDULE_DIRECTORY } from "../config/directories.js";
import { listScheduleFileNames } from "../store/systems.store.js";
import { deleteUnreferencedFiles } from "./files.service.js";

/**
 * Loads every store, then deletes the files that an interrupted operation left. When a store cannot be read, it
 * throws STORE_UNREADABLE and deletes nothing.
 */
export async function startApp(context) {
  const { stores } = context;
  await Promise.all(Object.values(stores).map((store) => store.load()));
  // A failed clean-up only costs space until the next start.
  await Promise.allSettled([
    deleteUnreferencedFiles(context, DOWNLOAD_DIRECTORY, []),
    deleteUnreferencedFiles(context, SCHEDULE_DIRECTORY, listScheduleFileNames(stores.systems.getState())),
  ]);
}
