/** Installs a transit system: downloads its feed, builds a schedule file and commits its record. */
import { v4 as createUuid } from "uuid";
import { DOWNLOAD_DIRECTORY, SCHEDULE_DIRECTORY } from "../config/directories.js";
import { IMPORT_LIMITS } from "../config/importLimits.js";
import { findInstalledSystem, putInstalledSystem } from "../store/systems.store.js";
import { throwIfCancelled } from "../utils/cancellation.js";
import { downloadFile } from "./download.service.js";
import { readFeedFile } from "./feedFile.service.js";
import { discardPath } from "./files.service.js";
import {
  deleteScheduleFile,
  getSchedulePath,
  readScheduleFile,
  writeScheduleFile,
} from "./scheduleFile.service.js";
import { toStorageError } from "./storageErrors.js";

const DOWNLOAD_END_PERCENT = 30;
const IMPORT_END_PERCENT = 98;

/** Returns a function that passes each new highest whole percentage to `onProgress`. */
function createPercentReporter(onProgress) {
  let highestPercent = -1;
  return (percent) => {
    if (Math.floor(percent) <= highestPercent) return;
    highestPercent = Math.floor(percent);
    onProgress?.(highestPercent);
  };
}

async function fetchFeed(context, url, { signal, reportPercent }) {
  const path = `${DOWNLOAD_DIRECTORY}/${createUuid()}.zip`;
  await context.adapters.fileSystem.createDirectory(DOWNLOAD_DIRECTORY);
  await downloadFile(context, {
    url,
    path,
    maxBytes: IMPORT_LIMITS.maxZipBytes,
    signal,
    onProgress: (fraction) => reportPercent(fraction * DOWNLOAD_END_PERCENT),
  });
  try {
    return await readFeedFile(context, path, {
      signal,
      onProgress: (fraction) =>
        reportPercent(DOWNLOAD_END_PERCENT + fraction * (IMPORT_END_PERCENT - DOWNLOAD_END_PERCENT)),
    });
  } finally {
    await discardPath(context, path);
  }
}

/** Writes `feed` to `fileName`, validates the file by reading it back and returns its record. */
async function storeFeed(context, feed, fileName) {
  const { clock, fileSystem } = context.adapters;
  const path = getSchedulePath(fileName);
  await fileSystem.createDirectory(SCHEDULE_DIRECTORY);
  await writeScheduleFile(context, path, feed);
  const schedule = await readScheduleFile(context, path);
  return {
    fileName,
    byteCount: await fileSystem.getFileSize(path),
    feedVersion: schedule.feed.version,
    contentHash: schedule.feed.contentHash,
    installedAt: clock.getNow(),
  };
}

/** One storage write makes `record` current. The file that it replaces is deleted only afterwards. */
async function commitSchedule(context, systemId, record) {
  let replacedRecord;
  await context.stores.systems.update((state) => {
    replacedRecord = findInstalledSystem(state, systemId)?.current;
    return { ...putInstalledSystem(state, { systemId, current: record }), activeSystemId: systemId };
  });
  if (replacedRecord) await deleteScheduleFile(context, getSchedulePath(replacedRecord.fileName));
}

/**
 * Installs `system` and makes it active. `onProgress` receives whole percentages that only rise. A failure or a
 * cancellation leaves no file and changes no record.
 */
export async function installSystem(context, system, { signal, onProgress } = {}) {
  const reportPercent = createPercentReporter(onProgress);
  const fileName = `${createUuid()}.db`;
  try {
    const feed = await fetchFeed(context, system.feedUrl, { signal, reportPercent });
    const record = await storeFeed(context, feed, fileName);
    throwIfCancelled(signal);
    await commitSchedule(context, system.id, record);
  } catch (error) {
    await deleteScheduleFile(context, getSchedulePath(fileName));
    throw toStorageError(error);
  }
  reportPercent(100);
}
