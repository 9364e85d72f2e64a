/**
 * Installs a system from the catalog, a URL or a picked file, and makes it active. An install always builds a new
 * schedule file, so it also repairs one. `options` has the optional `signal` and `onProgress(percent)`. A failure or
 * a cancellation leaves no file and changes no record.
 */
import { putAddedSystem } from "../store/systems.store.js";
import { describeAddedSystem, getAgencySystemId, getUrlSystemId } from "./addedSystems.js";
import { runWithFeedArchive } from "./feedArchive.service.js";
import { fetchValidators } from "./feedValidators.service.js";
import { storeFeed } from "./scheduleSwap.service.js";
import { runSystemOperation } from "./systemOperations.js";

/** A picked file has no system id until it has been read. */
const PICKED_FILE_OPERATION_ID = "picked-file";

function installFeed(context, source, operation) {
  return runWithFeedArchive(context, source, operation, async ({ validators, readFeed }) => {
    const feed = await readFeed();
    const id = source.systemId ?? getAgencySystemId(feed.schedule);

    function getOtherChanges(state, { byteCount }) {
      if (context.adapters.catalog.some((system) => system.id === id)) return { activeSystemId: id };
      const system = describeAddedSystem({ id, schedule: feed.schedule, source, byteCount });
      return { ...putAddedSystem(state, system), activeSystemId: id };
    }

    return storeFeed(context, { systemId: id, feed, validators, signal: operation.signal, getOtherChanges });
  });
}

export function installSystem(context, { id: systemId, feedUrl: url }, options = {}) {
  return runSystemOperation(context, systemId, options, async (operation) => {
    const validators = await fetchValidators(context, url, operation.signal);
    return installFeed(context, { systemId, url, validators }, operation);
  });
}

/** The URL of a catalog system installs that system. */
export function installFromUrl(context, feedUrl, options) {
  const catalogSystem = context.adapters.catalog.find((system) => system.feedUrl === feedUrl);
  return installSystem(context, catalogSystem ?? { id: getUrlSystemId(feedUrl), feedUrl }, options);
}

/** `pickedFile` is a result of `documentPicker.pickZipFile`. Its copy in the cache is deleted in every case. */
export async function installFromFile(context, pickedFile, options = {}) {
  try {
    return await runSystemOperation(context, PICKED_FILE_OPERATION_ID, options, (operation) =>
      installFeed(context, { pickedFile }, operation),
    );
  } finally {
    // The operating system empties the cache eventually.
    await context.adapters.documentPicker.deleteCopy(pickedFile.uri).catch(() => {});
  }
}
