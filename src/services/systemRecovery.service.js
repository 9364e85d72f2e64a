/** Rebuilds the state of an unreadable systems store from the schedule files, so that they answer offline. */
import { SCHEDULE_DIRECTORY } from "../config/directories.js";
import {
  findInstalledSystem,
  putAddedSystem,
  putInstalledSystem,
  SYSTEMS_STORE,
} from "../store/systems.store.js";
import { getLocalDay } from "../utils/timeZones.js";
import { describeAddedSystem } from "./addedSystems.js";
import { getSchedulePath, readRecordedSchedule } from "./scheduleFile.service.js";
import { describeFeed, parseScheduleFileName } from "./scheduleRecords.js";

/** Returns `state` with the record of one more file, which must be newer than those in it. */
async function addScheduleFile(context, state, { systemId, ...file }) {
  const { catalog, clock, fileSystem } = context.adapters;
  const schedule = await readRecordedSchedule(context, file);
  if (!schedule) return state;
  const { activationDay, fileName, installedAt } = file;
  const byteCount = await fileSystem.getFileSize(getSchedulePath(fileName));
  const record = { ...describeFeed(schedule.feed), ...file, byteCount };
  const isPending =
    findInstalledSystem(state, systemId) !== null &&
    activationDay > getLocalDay(record.timezone, clock.getNow());
  // A pending file starts with the service days that it carries over.
  const records = isPending
    ? { pending: { ...record, firstServiceDay: Math.max(record.firstServiceDay, activationDay) } }
    : { current: record, pending: null };
  const checkFields = {
    validators: null,
    hasUpdate: false,
    lastCheckAt: installedAt,
    lastAttemptAt: installedAt,
  };
  const isAdded = !catalog.some(({ id }) => id === systemId);
  return {
    ...state,
    ...putInstalledSystem(state, systemId, { ...records, ...checkFields }),
    ...(isAdded &&
      putAddedSystem(state, describeAddedSystem({ id: systemId, schedule, source: {}, byteCount }))),
    activeSystemId: systemId,
  };
}

/**
 * Publishes a record for each readable file, and writes nothing. The active system is that of the most recent stop,
 * or else that of the newest file. The feed URL of an added system is not recoverable.
 */
export async function rebuildSystemRecords(context) {
  const { recentStops, systems } = context.stores;
  const fileNames = await context.adapters.fileSystem.listNames(SCHEDULE_DIRECTORY);
  const files = fileNames.map(parseScheduleFileName).filter(Boolean);
  let state = SYSTEMS_STORE.defaults;
  for (const file of files.sort((left, right) => left.installedAt - right.installedAt)) {
    state = await addScheduleFile(context, state, file);
  }
  const recentStop = recentStops
    .getState()
    .entries.find(({ systemId }) => findInstalledSystem(state, systemId));
  systems.setFallbackState({ ...state, activeSystemId: recentStop?.systemId ?? state.activeSystemId });
}
