/** Reloads or resets an unreadable store. */
import { reconcileAlarm } from "./alarm.service.js";
import { convertToStorageError } from "./storageErrors.js";
import { rebuildSystemRecords } from "./systemRecovery.service.js";

/** Reads the store again. Throws STORE_UNREADABLE. */
export async function reloadStore(context, storeName) {
  await context.stores[storeName].load();
  context.stores[storeName].assertLoaded();
}

/** Backs up the unreadable value and replaces it. Throws BACKUP_FAILED, DISK_FULL or STORAGE_FAILED. */
export async function resetStore(context, storeName) {
  try {
    // The rebuild at start-up may have failed, and the next start deletes every schedule without a record.
    if (storeName === "systems") await rebuildSystemRecords(context);
    await context.stores[storeName].reset();
  } catch (error) {
    throw convertToStorageError(error);
  }
  // Cancels the old alarm's notification. The next return to the foreground retries a failure.
  if (storeName === "alarm") await Promise.allSettled([reconcileAlarm(context)]);
}
