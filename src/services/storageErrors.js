/** Converts failures of files, SQLite and AsyncStorage to AppErrors. */
import { AppError } from "../utils/AppError.js";

/** How POSIX, SQLite and Foundation describe a full disk. The device libraries pass on only the message. */
const DISK_FULL_MESSAGE = /ENOSPC|no space left|SQLITE_FULL|disk is full|out of space|enough space/i;

export function isDiskFullError(error) {
  return DISK_FULL_MESSAGE.test(error.message);
}

/** Returns `error` if it is an AppError, and otherwise DISK_FULL or STORAGE_FAILED with it as the cause. */
export function convertToStorageError(error) {
  if (error instanceof AppError) return error;
  return new AppError(isDiskFullError(error) ? "DISK_FULL" : "STORAGE_FAILED", error.message, {
    cause: error,
  });
}
