/** The one ordered stop list of a line's direction, merged from its patterns, and the next time at each stop. */
import { MS_PER_DAY, MS_PER_SECOND } from "../utils/calendarDays.js";
import { alignSequence } from "../utils/sequenceAlignment.js";
import { mergeSequences } from "../utils/sequenceMerge.js";
import { STOP_FLAGS } from "./flags.js";
import { findPatternTrips, getServiceDayStart, listServiceDays } from "./serviceDays.js";
import { getArrivalSec, getDepartureSec, isApproximateTime, isDeparture } from "./stopTimes.js";

/** Returns the root stop at each stop position of `pattern`. */
export function listPatternStops({ stops }, pattern) {
  return Array.from(pattern.stopIndexes, (stopIndex) => stops[stops[stopIndex].rootIndex]);
}

function listAllTrips({ firstTripIndex, tripCount }) {
  return Array.from({ length: tripCount }, (_value, offset) => firstTripIndex + offset);
}

/**
 * Returns a Map from each of `patterns` that runs on `serviceDays` to its trip indexes on those days. If none runs,
 * the Map has every pattern with all of its trips, so that a line keeps its stops and names on a day without service.
 */
export function groupDayTrips(schedule, patterns, serviceDays) {
  const entries = patterns
    .map((pattern) => [pattern, serviceDays.flatMap((day) => findPatternTrips(schedule, pattern, day))])
    .filter(([, tripIndexes]) => tripIndexes.length > 0);
  return new Map(entries.length > 0 ? entries : patterns.map((pattern) => [pattern, listAllTrips(pattern)]));
}

/** Returns a copy of `patterns` by descending stop count. */
export function sortPatternsByLength(patterns) {
  return [...patterns].sort(
    (left, right) => right.stopIndexes.length - left.stopIndexes.length || left.index - right.index,
  );
}

/** Returns those of `patterns`, longest first, that serve a stop which no longer pattern serves. */
export function selectCoveringPatterns(patterns) {
  const coveredStopIndexes = new Set();
  return sortPatternsByLength(patterns).filter(({ stopIndexes }) => {
    const previousCount = coveredStopIndexes.size;
    stopIndexes.forEach((stopIndex) => coveredStopIndexes.add(stopIndex));
    return coveredStopIndexes.size > previousCount;
  });
}

function getCoverage(tripCount, totalTripCount) {
  if (tripCount === totalTripCount) return "all";
  return tripCount > totalTripCount / 2 ? "most" : "some";
}

/**
 * Returns `{ rows, rowIndexesByPattern }` for the result of `groupDayTrips`. A row is `{ stop, coverage }`, where
 * `coverage` says which trips serve it: "all", "most" or "some". The Map gives a pattern's row for each stop position.
 */
export function mergePatternStops(schedule, tripsByPattern) {
  const patterns = sortPatternsByLength(tripsByPattern.keys());
  const { values, indexLists } = mergeSequences(
    patterns.map((pattern) => listPatternStops(schedule, pattern)),
  );
  const tripCounts = values.map(() => 0);
  let totalTripCount = 0;
  patterns.forEach((pattern, index) => {
    const tripCount = tripsByPattern.get(pattern).length;
    for (const rowIndex of indexLists[index]) tripCounts[rowIndex] += tripCount;
    totalTripCount += tripCount;
  });
  return {
    rows: values.map((stop, rowIndex) => ({
      stop,
      coverage: getCoverage(tripCounts[rowIndex], totalTripCount),
    })),
    rowIndexesByPattern: new Map(patterns.map((pattern, index) => [pattern, indexLists[index]])),
  };
}

/** A pattern of the next service day may be absent from `stopList`. Its stops without a row get -1. */
function getRowIndexes(schedule, { rows, rowIndexesByPattern }, pattern) {
  if (rowIndexesByPattern.has(pattern)) return rowIndexesByPattern.get(pattern);
  const rowStops = rows.map((row) => row.stop);
  const patternStops = listPatternStops(schedule, pattern);
  return alignSequence(rowStops, patternStops).map((rowIndex, stopPosition) =>
    rowIndex < 0 ? rowStops.indexOf(patternStops[stopPosition]) : rowIndex,
  );
}

/** Returns `{ tripIndex, timeSec }` for the earliest time in [fromSec, beforeSec), or null. Trips may overtake. */
function findEarliestTime(schedule, tripIndexes, { stopPosition, getTimeSec, fromSec, beforeSec }) {
  let earliest = null;
  let limitSec = beforeSec;
  for (const tripIndex of tripIndexes) {
    if (schedule.trips.startSecs[tripIndex] >= limitSec) break;
    const timeSec = getTimeSec(schedule, tripIndex, stopPosition);
    if (timeSec >= fromSec && timeSec < limitSec) {
      earliest = { tripIndex, timeSec };
      limitSec = timeSec;
    }
  }
  return earliest;
}

/**
 * Returns, for each row of `stopList`, the first departure of `patterns` within 24 hours of `at`, else the first
 * arrival, else null. A time is `{ at, isArrival, isApproximate }`.
 */
export function findNextStopTimes(schedule, { stopList, patterns, at }) {
  const departures = stopList.rows.map(() => null);
  const arrivals = stopList.rows.map(() => null);

  function collectTimes(pattern, serviceDay) {
    const dayStartAt = getServiceDayStart(schedule, serviceDay);
    const fromSec = (at - dayStartAt) / MS_PER_SECOND;
    const tripIndexes = findPatternTrips(schedule, pattern, serviceDay, fromSec);
    if (tripIndexes.length === 0) return;
    getRowIndexes(schedule, stopList, pattern).forEach((rowIndex, stopPosition) => {
      const isArrival = !isDeparture(pattern, stopPosition);
      if (rowIndex < 0 || (isArrival && pattern.stopFlags[stopPosition] & STOP_FLAGS.noDropOff)) return;
      const times = isArrival ? arrivals : departures;
      const earliest = findEarliestTime(schedule, tripIndexes, {
        stopPosition,
        getTimeSec: isArrival ? getArrivalSec : getDepartureSec,
        fromSec,
        beforeSec: ((times[rowIndex]?.at ?? at + MS_PER_DAY) - dayStartAt) / MS_PER_SECOND,
      });
      if (!earliest) return;
      times[rowIndex] = {
        at: dayStartAt + earliest.timeSec * MS_PER_SECOND,
        isArrival,
        isApproximate: isApproximateTime(schedule, earliest.tripIndex, stopPosition),
      };
    });
  }

  for (const serviceDay of listServiceDays(schedule, at, at + MS_PER_DAY)) {
    patterns.forEach((pattern) => collectTimes(pattern, serviceDay));
  }
  return departures.map((departure, rowIndex) => departure ?? arrivals[rowIndex]);
}
