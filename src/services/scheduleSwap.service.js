/** Makes an imported feed a system's current or pending schedule, and activates a pending one on its day. */
import { SCHEDULE_DIRECTORY } from "../config/directories.js";
import { carryOverServiceDays } from "../schedule/carryOver.js";
import { getActivationDay } from "../schedule/feedValidity.js";
import { listServiceDays } from "../schedule/serviceDays.js";
import { findInstalledSystem, listScheduleFileNames, putInstalledSystem } from "../store/systems.store.js";
import { throwIfCancelled } from "../utils/cancellation.js";
import { getInstant, getLocalDay } from "../utils/timeZones.js";
import {
  deleteScheduleFile,
  getSchedulePath,
  readEncodedScheduleShapes,
  readRecordedSchedule,
  readScheduleFile,
  readWithRetry,
  writeScheduleFile,
} from "./scheduleFile.service.js";
import { createScheduleFileName, describeFeed } from "./scheduleRecords.js";
import { rebuildSystemRecords } from "./systemRecovery.service.js";

/** Saves `getChanges(state)` in one storage write, and only then deletes the files that no record names any more. */
export async function commitSystems(context, getChanges) {
  const { systems } = context.stores;
  let oldFileNames;
  await systems.update((state) => {
    oldFileNames = listScheduleFileNames(state);
    return getChanges(state);
  });
  const fileNames = listScheduleFileNames(systems.getState());
  for (const fileName of oldFileNames) {
    if (!fileNames.includes(fileName)) await deleteScheduleFile(context, getSchedulePath(fileName));
  }
}

/** Returns the fields of an installed system after a check that gave a result. */
export function createCheckFields(context, hasUpdate) {
  const nowAt = context.adapters.clock.getNow();
  return { hasUpdate, lastCheckAt: nowAt, lastAttemptAt: nowAt };
}

/** Returns `feed` plus the service days of the old schedule that are still running when it is replaced. */
async function addRunningServiceDays(context, feed, { oldRecord, oldSchedule, activationDay }) {
  const { timezone, firstServiceDay } = feed.schedule.feed;
  const swapAt = Math.max(
    context.adapters.clock.getNow(),
    getInstant(timezone, { day: activationDay, hour: 0 }),
  );
  const serviceDays = listServiceDays(oldSchedule, swapAt, swapAt).filter((day) => day < firstServiceDay);
  if (serviceDays.length === 0) return feed;
  const { schedule, oldShapeIndexes } = carryOverServiceDays(feed.schedule, {
    oldSchedule,
    serviceDays,
    shapeCount: feed.shapes.length,
  });
  const oldPath = getSchedulePath(oldRecord.fileName);
  const oldShapes = await readWithRetry(() => readEncodedScheduleShapes(context, oldPath, oldShapeIndexes));
  // A corrupt old file must not prevent its own replacement.
  if (!oldShapes) return feed;
  return {
    schedule,
    shapes: feed.shapes.concat(oldShapeIndexes.map((index) => oldShapes.get(index))),
  };
}

/** Writes `feed` to `path`, validates the file by reading it back and returns its size in bytes. */
async function writeValidatedFile(context, path, feed) {
  const { fileSystem } = context.adapters;
  await fileSystem.createDirectory(SCHEDULE_DIRECTORY);
  await writeScheduleFile(context, path, feed);
  await readScheduleFile(context, path);
  return fileSystem.getFileSize(path);
}

async function swapSchedule(context, { systemId, feed, validators, signal, getOtherChanges }) {
  const oldRecord = findInstalledSystem(context.stores.systems.getState(), systemId)?.current;
  const oldSchedule = oldRecord && (await readRecordedSchedule(context, oldRecord));
  const installedAt = context.adapters.clock.getNow();
  const currentDay = getLocalDay(feed.schedule.feed.timezone, installedAt);
  const activationDay = getActivationDay(feed.schedule.feed, oldSchedule ? oldRecord : null, currentDay);
  const isPending = activationDay > currentDay;
  const storedFeed = oldSchedule
    ? await addRunningServiceDays(context, feed, { oldRecord, oldSchedule, activationDay })
    : feed;
  const fileName = createScheduleFileName({ systemId, activationDay, installedAt });
  try {
    const byteCount = await writeValidatedFile(context, getSchedulePath(fileName), storedFeed);
    const record = { ...describeFeed(feed.schedule.feed), fileName, byteCount, installedAt, activationDay };
    const records = isPending ? { pending: record } : { current: record, pending: null };
    throwIfCancelled(signal);
    await commitSystems(context, (state) => ({
      ...putInstalledSystem(state, systemId, {
        ...records,
        ...createCheckFields(context, false),
        validators,
      }),
      ...getOtherChanges?.(state, record),
    }));
  } catch (error) {
    if (context.stores.systems.isAuthoritative())
      await deleteScheduleFile(context, getSchedulePath(fileName));
    throw error;
  }
  return isPending ? "pending" : "updated";
}

export function isActivationDue({ pending }, nowAt) {
  return pending !== null && getLocalDay(pending.timezone, nowAt) >= pending.activationDay;
}

async function promotePendingRecords(context) {
  const { installedSystems } = context.stores.systems.getState();
  const nowAt = context.adapters.clock.getNow();
  for (const { systemId, pending } of installedSystems.filter((system) => isActivationDue(system, nowAt))) {
    // An unreadable file must not replace a readable one. The next sync downloads it again.
    const isReadable = (await readRecordedSchedule(context, pending)) !== null;
    const fields = isReadable ? { current: pending, pending: null } : { hasUpdate: true };
    await commitSystems(context, (state) => putInstalledSystem(state, systemId, fields));
  }
}

/** Makes each pending schedule whose day has come the current one. It needs no connection. */
export function activatePendingSchedules(context) {
  return context.swapQueue.runTask(() =>
    context.stores.systems.isLoaded() ? promotePendingRecords(context) : rebuildSystemRecords(context),
  );
}

/**
 * Stores `options.feed` for `options.systemId` and returns "updated" or "pending". The optional
 * `getOtherChanges(state, record)` is saved in the same write. A failure leaves no new file or record.
 */
export function storeFeed(context, options) {
  return context.swapQueue.runTask(async () => {
    // The new feed must be compared with the schedule that is due today.
    await promotePendingRecords(context);
    return swapSchedule(context, options);
  });
}
