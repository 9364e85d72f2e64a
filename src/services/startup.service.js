/** Prepares an app context before the first screen. */
import { DOWNLOAD_DIRECTORY, SCHEDULE_DIRECTORY } from "../config/directories.js";
import { listScheduleFileNames } from "../store/systems.store.js";
import { deleteUnreferencedFiles } from "./files.service.js";
import { activatePendingSchedules } from "./scheduleSwap.service.js";
import { deleteUnreferencedMaps } from "./systemMaps.service.js";

async function deleteUnreferencedSchedules(context) {
  const { systems } = context.stores;
  if (!systems.isAuthoritative()) return;
  await deleteUnreferencedFiles(context, SCHEDULE_DIRECTORY, listScheduleFileNames(systems.getState()));
}

/**
 * Loads every store, activates the schedules that are due and deletes the files that an interrupted operation left.
 * It never rejects, and it deletes no file whose store is unreadable.
 */
export async function startApp(context) {
  await Promise.all(Object.values(context.stores).map((store) => store.load()));
  // A failed clean-up only costs space until the next start, and a failed activation is retried while the app runs.
  await Promise.allSettled([
    activatePendingSchedules(context),
    deleteUnreferencedMaps(context),
    deleteUnreferencedFiles(context, DOWNLOAD_DIRECTORY, []),
    deleteUnreferencedSchedules(context),
  ]);
}
