/** Prepares an app context before the first screen. */
import { DOWNLOAD_DIRECTORY, SCHEDULE_DIRECTORY } from "../config/directories.js";
import { listScheduleFileNames } from "../store/systems.store.js";
import { deleteUnreferencedFiles } from "./files.service.js";
import { activatePendingSchedules } from "./scheduleSwap.service.js";
import { deleteUnreferencedMaps } from "./systemMaps.service.js";

/**
 * Loads every store, activates the schedules that are due and deletes the files that an interrupted operation left.
 * When a store cannot be read, it throws STORE_UNREADABLE and deletes nothing.
 */
export async function startApp(context) {
  const { stores } = context;
  await Promise.all(Object.values(stores).map((store) => store.load()));
  // A failed clean-up only costs space until the next start, and a failed activation is retried while the app runs.
  await Promise.allSettled([
    activatePendingSchedules(context),
    deleteUnreferencedMaps(context),
    deleteUnreferencedFiles(context, DOWNLOAD_DIRECTORY, []),
    deleteUnreferencedFiles(context, SCHEDULE_DIRECTORY, listScheduleFileNames(stores.systems.getState())),
  ]);
}
