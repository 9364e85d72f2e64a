/**
 * Checks an installed system's feed for changes, and syncs it. `options` has the optional `signal` and
 * `onProgress(percent)`. After a failure or a cancellation the old schedule still answers.
 */
import { findInstalledSystem, getLatestRecord, putInstalledSystem } from "../store/systems.store.js";
import { AppError } from "../utils/AppError.js";
import { MS_PER_DAY } from "../utils/calendarDays.js";
import { runWithFeedArchive } from "./feedArchive.service.js";
import { compareValidators, fetchValidators } from "./feedValidators.service.js";
import { readRecordedSchedule } from "./scheduleFile.service.js";
import { createCheckFields, storeFeed } from "./scheduleSwap.service.js";
import { runSystemOperation } from "./systemOperations.js";

function getInstalledSystem(context, systemId) {
  const installedSystem = findInstalledSystem(context.stores.systems.getState(), systemId);
  if (!installedSystem) throw new AppError("CANCELLED", `systemId ${systemId} is no longer installed`);
  return installedSystem;
}

function saveFields(context, systemId, fields) {
  return context.stores.systems.update((state) => putInstalledSystem(state, systemId, fields));
}

async function saveCheckResult(context, systemId, { hasUpdate, ...fields }) {
  await saveFields(context, systemId, { ...createCheckFields(context, hasUpdate), ...fields });
  return hasUpdate ? "updateAvailable" : "upToDate";
}

async function hasReadableFiles(context, { current, pending }) {
  if (pending && !(await readRecordedSchedule(context, pending))) return false;
  return (await readRecordedSchedule(context, current)) !== null;
}

async function hasSameContent(archive, installedSystem) {
  return (await archive.readContentHash()) === getLatestRecord(installedSystem).contentHash;
}

/** Returns the `source` for `runWithFeedArchive`, and the `comparison` that `compareValidators` describes. */
async function probeFeed(context, url, installedSystem, signal) {
  const validators = await fetchValidators(context, url, signal);
  const comparison = compareValidators(validators, installedSystem.validators);
  // With no stored validators, a modification after the download is still a change.
  const isModified = Date.parse(validators?.lastModified) > getLatestRecord(installedSystem).installedAt;
  return {
    source: { url, validators },
    comparison: comparison === "unknown" && isModified ? "changed" : comparison,
  };
}

/** Returns "upToDate" or "updateAvailable". It downloads the feed only when validators cannot tell. */
export function checkSystem(context, system, options = {}) {
  return runSystemOperation(context, system.id, options, async (operation) => {
    const installedSystem = getInstalledSystem(context, system.id);
    const { source, comparison } = await probeFeed(
      context,
      system.feedUrl,
      installedSystem,
      operation.signal,
    );
    const isReadable = await hasReadableFiles(context, installedSystem);
    if (comparison !== "unknown") {
      return saveCheckResult(context, system.id, { hasUpdate: comparison === "changed" || !isReadable });
    }
    return runWithFeedArchive(context, source, operation, async (archive) => {
      const isCurrent = (await hasSameContent(archive, installedSystem)) && isReadable;
      const fields = isCurrent ? { hasUpdate: false, validators: archive.validators } : { hasUpdate: true };
      return saveCheckResult(context, system.id, fields);
    });
  });
}

/** Returns "upToDate", "updated" or "pending". It replaces an unreadable file, and never changes the active system. */
export function syncSystem(context, system, options = {}) {
  return runSystemOperation(context, system.id, options, async (operation) => {
    const { signal } = operation;
    const installedSystem = getInstalledSystem(context, system.id);
    const { source, comparison } = await probeFeed(context, system.feedUrl, installedSystem, signal);
    const isReadable = await hasReadableFiles(context, installedSystem);
    if (isReadable && comparison === "unchanged")
      return saveCheckResult(context, system.id, { hasUpdate: false });
    return runWithFeedArchive(context, source, operation, async (archive) => {
      const { validators } = archive;
      if (isReadable && (await hasSameContent(archive, installedSystem))) {
        return saveCheckResult(context, system.id, { hasUpdate: false, validators });
      }
      return storeFeed(context, { systemId: system.id, feed: await archive.readFeed(), validators, signal });
    });
  });
}

export function isDailyCheckDue({ lastAttemptAt }, nowAt) {
  // The absolute value covers a clock that was set back.
  return Math.abs(nowAt - lastAttemptAt) >= MS_PER_DAY;
}

/**
 * The automatic check: at most one HEAD request in 24 hours, and never a download. The attempt is saved before the
 * request, so a failure or a kill counts too. Being offline does not.
 */
export function runDailyCheck(context, system) {
  const { clock, connectivity } = context.adapters;
  return runSystemOperation(context, system.id, {}, async ({ signal }) => {
    const installedSystem = getInstalledSystem(context, system.id);
    if (!system.feedUrl || !connectivity.isOnline() || !isDailyCheckDue(installedSystem, clock.getNow()))
      return;
    await saveFields(context, system.id, { lastAttemptAt: clock.getNow() });
    const { comparison } = await probeFeed(context, system.feedUrl, installedSystem, signal);
    if (comparison === "unknown") return;
    // Only a check that the rider starts may clear the badge: it can also stand for an unreadable file.
    await saveCheckResult(context, system.id, {
      hasUpdate: comparison === "changed" || installedSystem.hasUpdate,
    });
  });
}
