/** Reads frequencies.txt and expands a trip into its runs. */
import { IMPORT_LIMITS } from "../config/importLimits.js";
import { TRIP_FLAGS } from "../schedule/flags.js";
import { parseNumber, parseServiceTime } from "./cellValues.js";
import { createLimitError } from "./importErrors.js";
import { readRecords } from "./readTable.js";

const FREQUENCY_TABLE = {
  fileName: "frequencies.txt",
  requiredColumns: ["trip_id", "start_time", "end_time", "headway_secs"],
  optionalColumns: ["exact_times"],
};
const { fileName } = FREQUENCY_TABLE;

function countFrequencyRuns({ startSec, endSec, headwaySec }) {
  return Math.max(0, Math.ceil((endSec - startSec) / headwaySec));
}

export function assertRunCount(runCount, row) {
  const { maxTripCount } = IMPORT_LIMITS;
  if (runCount > maxTripCount) {
    throw createLimitError(`the expanded trip count of ${runCount}`, maxTripCount, { fileName, row });
  }
}

/** Sets `frequencies`, a Map from start time to frequency, on each template trip. */
export function readFrequencies(context, tripsById) {
  const { addWarning } = context.warnings;
  let runCount = 0;
  return readRecords(context, FREQUENCY_TABLE, (record, row) => {
    const trip = tripsById.get(record.trip_id);
    const startSec = parseServiceTime(record.start_time);
    const endSec = parseServiceTime(record.end_time);
    const headwaySec = Number(record.headway_secs);
    if (trip?.frequencies?.has(startSec)) return;
    if (!trip) {
      addWarning("UNKNOWN_TRIP", fileName, record.trip_id);
    } else if (headwaySec <= 0) {
      addWarning("INVALID_FREQUENCY", fileName, trip.id);
    } else if (startSec < 0 || endSec < 0 || !Number.isInteger(headwaySec)) {
      addWarning("INVALID_ROW", fileName, FREQUENCY_TABLE.requiredColumns.map((name) => record[name]).join());
      // Skipping only the row would publish the template's own times as a departure.
      trip.hasMalformedRow = true;
    } else if (trip.service) {
      if (endSec <= startSec) addWarning("INVALID_FREQUENCY", fileName, trip.id);
      const flags = parseNumber(record.exact_times) === 1 ? 0 : TRIP_FLAGS.headwayBased;
      const frequency = { startSec, endSec, headwaySec, flags };
      trip.frequencies ??= new Map();
      trip.frequencies.set(startSec, frequency);
      runCount += countFrequencyRuns(frequency);
      assertRunCount(runCount, row);
    }
  });
}

/** Returns the number of schedule trips that `trip` expands to. */
export function countTripRuns(trip) {
  if (!trip.frequencies) return 1;
  return [...trip.frequencies.values()].reduce((sum, frequency) => sum + countFrequencyRuns(frequency), 0);
}

/** Appends `{ trip, startSec, flags }` to `runs` for each start of `trip`. */
export function appendTripRuns(runs, trip) {
  if (!trip.frequencies) {
    runs.push({ trip, startSec: trip.startSec, flags: 0 });
    return;
  }
  for (const frequency of trip.frequencies.values()) {
    for (let startSec = frequency.startSec; startSec < frequency.endSec; startSec += frequency.headwaySec) {
      runs.push({ trip, startSec, flags: frequency.flags });
    }
  }
}
