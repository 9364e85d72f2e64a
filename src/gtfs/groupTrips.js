/** Validates each trip's stop times and groups the valid trips by pattern. */
import { STOP_FLAGS } from "../schedule/flags.js";
import { createColumnPool } from "./columnPool.js";
import { assertRunCount, countTripRuns } from "./frequencies.js";
import { createImportError } from "./importErrors.js";
import { STOP_FLAG_BIT_COUNT, readStopTimes } from "./readStopTimes.js";
import { convertTimesToOffsets, getCumulativeDistancesM, interpolateTimes } from "./tripTimes.js";

const MAX_SKIPPED_TRIP_PERCENT = 10;
const STOP_FLAG_MASK = (1 << STOP_FLAG_BIT_COUNT) - 1;

/** The share of an import's progress that grouping takes. Reading the files takes the remainder. */
export const GROUPING_PROGRESS_SHARE = 0.08;

/** `values` holds the stop keys followed by the headsign indexes. */
function createStopSequence(values, allStops, stopHeadsigns) {
  const stopCount = values.length / 2;
  const sequence = { stops: [], flags: [], headsigns: [], distancesM: null, patterns: new Map() };
  for (let stopPosition = 0; stopPosition < stopCount; stopPosition++) {
    sequence.stops.push(allStops[values[stopPosition] >> STOP_FLAG_BIT_COUNT]);
    sequence.flags.push(values[stopPosition] & STOP_FLAG_MASK);
    sequence.headsigns.push(stopHeadsigns[values[stopCount + stopPosition]]);
  }
  if (sequence.flags.some((flags) => flags & STOP_FLAGS.interpolated)) {
    sequence.distancesM = getCumulativeDistancesM(sequence.stops);
  }
  return sequence;
}

function assertTripCounts({ timedTripCount, skippedTripCount, runCount }, warnings) {
  const details = { fileName: "trips.txt" };
  const causes = warnings
    .listWarnings()
    .map((warning) => `; ${warning.message}`)
    .join("");
  if (skippedTripCount * 100 > timedTripCount * MAX_SKIPPED_TRIP_PERCENT) {
    const share = `${skippedTripCount} of ${timedTripCount} trips with stop times`;
    const description = `${share} are invalid, which exceeds ${MAX_SKIPPED_TRIP_PERCENT}%${causes}`;
    throw createImportError("TOO_MANY_INVALID_TRIPS", description, details);
  }
  if (runCount === 0) throw createImportError("EMPTY_FEED", `no trip runs on any date${causes}`, details);
  assertRunCount(runCount);
}

/**
 * Returns `{ patterns, trips, runCount }`. A pattern is `{ line, directionId, sequence, services, trips }`,
 * `trips` holds the valid trips that run, and `runCount` is their number after frequency expansion. A trip's
 * `profile` holds its arrival offsets followed by its dwell times.
 */
export async function groupTrips(context, { tripsById, stopsById }) {
  const { task, warnings } = context;
  const { rows, stopHeadsigns } = await readStopTimes(context, { tripsById, stopsById });
  const allStops = [...stopsById.values()];
  const internSequence = createColumnPool((values) => createStopSequence(values, allStops, stopHeadsigns));
  const internProfile = createColumnPool((values) => values);
  const patterns = [];
  const trips = [];
  const counts = { timedTripCount: 0, skippedTripCount: 0, runCount: 0 };

  function internPattern(sequence, { line, directionId }) {
    const key = `${directionId} ${line.id}`;
    if (!sequence.patterns.has(key)) {
      const pattern = { line, directionId, sequence, services: new Set(), trips: [] };
      sequence.patterns.set(key, pattern);
      patterns.push(pattern);
    }
    return sequence.patterns.get(key);
  }

  /** Adds `trip` to its pattern. Returns a warning code if it is invalid. */
  function addTrip(trip, { rowCount: stopCount, columns }) {
    if (!trip.line) return "UNKNOWN_LINE";
    if (trip.hasMalformedRow) return "INVALID_TIMES";
    if (stopCount < 2) return "TOO_FEW_STOP_TIMES";
    const [stopKeys, arrivals, dwellTimes, headsignIndexes] = columns;
    const startSec = convertTimesToOffsets(arrivals, dwellTimes, stopCount);
    if (startSec === null) return "INVALID_TIMES";
    const runCount = countTripRuns(trip);
    if (runCount === 0) return null;

    const sequence = internSequence(stopKeys, headsignIndexes, stopCount);
    if (sequence.distancesM) interpolateTimes(arrivals, dwellTimes, sequence.distancesM);
    trip.startSec = startSec;
    trip.endSec = startSec + arrivals[stopCount - 1];
    trip.profile = internProfile(arrivals, dwellTimes, stopCount);
    trip.pattern = internPattern(sequence, trip);
    trip.pattern.services.add(trip.service);
    trip.pattern.trips.push(trip);
    trips.push(trip);
    counts.runCount += runCount;
    return null;
  }

  const progressPerTrip = GROUPING_PROGRESS_SHARE / tripsById.size;
  await task.visitValues(tripsById.values(), (trip) => {
    task.addProgress(progressPerTrip);
    const stopTimes = rows.loadGroup(trip.rowIndex);
    const hasStopTimes = stopTimes.rowCount > 0 || trip.hasSkippedStopTime;
    if (hasStopTimes) counts.timedTripCount++;
    const warningCode = trip.service ? addTrip(trip, stopTimes) : null;
    if (!warningCode) return;
    warnings.addWarning(warningCode, "trips.txt", trip.id);
    if (hasStopTimes) counts.skippedTripCount++;
  });
  assertTripCounts(counts, warnings);
  return { patterns, trips, runCount: counts.runCount };
}
