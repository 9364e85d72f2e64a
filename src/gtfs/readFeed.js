/** The importer's entry point: a GTFS zip to a validated schedule. */
import { createCooperativeTask } from "../utils/cooperativeTask.js";
import { buildPatterns } from "./buildPatterns.js";
import { buildStops } from "./buildStops.js";
import { buildTripColumns } from "./buildTripColumns.js";
import { findFeedEntries, getContentHash, sumEntryBytes } from "./feedEntries.js";
import { readFrequencies } from "./frequencies.js";
import { GROUPING_PROGRESS_SHARE, groupTrips } from "./groupTrips.js";
import { linkContinuations } from "./linkContinuations.js";
import { readLines } from "./readLines.js";
import { readMetadata } from "./readMetadata.js";
import { indexShapes, readPolylines } from "./readPolylines.js";
import { readServices } from "./readServices.js";
import { readStops } from "./readStops.js";
import { readTransferRules } from "./readTransferRules.js";
import { readTrips } from "./readTrips.js";
import { createWarningLog } from "./warnings.js";
import { readZipEntries } from "./zipDirectory.js";

const DEFAULT_CHUNK_BYTES = 32 * 1024;

function describeFeed({ entries, warnings }, { timezone, version, agencies, feedEndDay }, services) {
  const firstServiceDay = services.reduce((day, service) => Math.min(day, service.firstDay), Infinity);
  const lastServiceDay = services.reduce((day, service) => Math.max(day, service.lastDay), -Infinity);
  return {
    timezone,
    version,
    contentHash: getContentHash(entries),
    firstServiceDay,
    lastServiceDay,
    validThroughDay: Math.min(lastServiceDay, feedEndDay ?? Infinity),
    agencies,
    warnings: warnings.listWarnings(),
  };
}

/**
 * Reads the zip behind `file`, a handle of `fileSystem.openFile` that the caller closes. Returns
 * `{ schedule, shapes }`, where `shapes` holds an encoded polyline for each shape index. `onProgress` receives
 * increasing fractions that end with 1. A rejected feed and an aborted `signal` throw an AppError.
 */
export async function readFeed(file, { signal, onProgress, chunkBytes = DEFAULT_CHUNK_BYTES } = {}) {
  const task = createCooperativeTask({ signal, onProgress });
  await task.yieldIfDue();
  const entries = findFeedEntries(readZipEntries(file));
  const progressPerByte = (1 - GROUPING_PROGRESS_SHARE) / Math.max(1, sumEntryBytes(entries));
  const context = {
    file,
    entries,
    task,
    warnings: createWarningLog(),
    chunkBytes,
    progressPerByte,
    rowPages: [],
  };

  const metadata = await readMetadata(context);
  const stopsById = await readStops(context);
  const linesById = await readLines(context);
  const servicesById = await readServices(context);
  const tripsById = await readTrips(context, { linesById, servicesById });
  await readFrequencies(context, tripsById);
  // Shapes come first, so that the stop times reuse the rowPages of their points.
  const polylinesById = await readPolylines(context, tripsById);
  const grouped = await groupTrips(context, { tripsById, stopsById });
  // The pages take most of an import's memory.
  context.rowPages = [];
  const { stops, stopIndexesById } = await buildStops(task, grouped.patterns, stopsById);
  const transferRules = await readTransferRules(context, stopIndexesById);
  const { shapes, shapeIndexesById } = await indexShapes(task, grouped.trips, polylinesById);

  const { lines, services, headsigns, serviceIndexes, headsignIndexes, patternGroups } = await buildPatterns(
    task,
    grouped.patterns,
    stopIndexesById,
  );
  const { trips, profiles } = await buildTripColumns(task, {
    patternGroups,
    runCount: grouped.runCount,
    serviceIndexes,
    headsignIndexes,
    shapeIndexesById,
  });
  await linkContinuations(task, grouped.trips, trips.nextTripIndexes);

  const feed = describeFeed(context, metadata, [...serviceIndexes.keys()]);
  const patterns = patternGroups.map((group) => group.pattern);
  task.completeProgress();
  return {
    schedule: { feed, stops, lines, services, headsigns, patterns, trips, profiles, transferRules },
    shapes,
  };
}
