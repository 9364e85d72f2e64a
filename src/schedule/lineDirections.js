/** A line's directions: which patterns belong to each, and the headsigns that name it. */
import { getOrCreate, groupByKey, memoizeByObject } from "../utils/collections.js";
import { getDistanceM } from "../utils/geo.js";
import { groupDayTrips, listPatternStops, sortPatternsByLength } from "./lineStops.js";
import { getHeadsign, getTripPattern } from "./stopTimes.js";

const MAX_SAMPLE_STOP_COUNT = 12;
/** The share of a direction's trips from which a second headsign is part of its name. */
const MIN_BRANCH_SHARE = 1 / 3;

const getPatternsByLine = memoizeByObject(({ patterns }) =>
  groupByKey(patterns, (pattern) => pattern.lineIndex),
);
const getDirectionCache = memoizeByObject(() => new Map());

export function listLinePatterns(schedule, line) {
  return getPatternsByLine(schedule).get(line.index);
}

function findNearestIndex(stops, position) {
  const distancesM = stops.map((stop) => getDistanceM(stop, position));
  return distancesM.indexOf(Math.min(...distancesM));
}

/** Compares by position, because the two directions of a bus line stop at opposite curbs and share no stop. */
function isReverseSequence(stops, referenceStops) {
  const stride = Math.ceil(stops.length / MAX_SAMPLE_STOP_COUNT);
  const indexes = stops
    .filter((_stop, index) => index % stride === 0)
    .map((stop) => findNearestIndex(referenceStops, stop));
  const steps = indexes.slice(1).map((referenceIndex, index) => referenceIndex - indexes[index]);
  // An out-and-back pattern has about as many backward steps as forward ones, and is not a reversal.
  return steps.filter((step) => step < 0).length > 2 * steps.filter((step) => step > 0).length;
}

function groupPatternsByDirection(schedule, line) {
  const patterns = sortPatternsByLength(listLinePatterns(schedule, line));
  const reference = patterns.find((pattern) => pattern.directionId !== null) ?? patterns[0];
  const referenceId = reference.directionId ?? 0;
  const referenceStops = listPatternStops(schedule, reference);
  function deriveDirectionId(pattern) {
    return isReverseSequence(listPatternStops(schedule, pattern), referenceStops)
      ? 1 - referenceId
      : referenceId;
  }
  const groups = groupByKey(patterns, (pattern) => pattern.directionId ?? deriveDirectionId(pattern));
  return [0, 1].filter((id) => groups.has(id)).map((id) => ({ id, patterns: groups.get(id) }));
}

/** Returns the line's one or two `{ id, patterns }`. A missing `direction_id` is derived from the stop order. */
export function listLineDirections(schedule, line) {
  return getOrCreate(getDirectionCache(schedule), line, () => groupPatternsByDirection(schedule, line));
}

/** Returns the `[key, items]` entries of `groupByKey`, the largest group first. */
export function rankGroups(items, getKey) {
  return [...groupByKey(items, getKey)].sort(([, left], [, right]) => right.length - left.length);
}

function summarizeDirection(schedule, direction, serviceDay) {
  const tripIndexes = [...groupDayTrips(schedule, direction.patterns, [serviceDay]).values()].flat();
  const headsigns = rankGroups(tripIndexes, (tripIndex) => getHeadsign(schedule, tripIndex, 0))
    .filter(([, group], rank) => rank === 0 || group.length > MIN_BRANCH_SHARE * tripIndexes.length)
    .map(([headsign]) => headsign);
  const [[mainPattern]] = rankGroups(tripIndexes, (tripIndex) => getTripPattern(schedule, tripIndex));
  const mainStops = listPatternStops(schedule, mainPattern);
  // The two directions of a loop meet halfway, and are far apart at one third.
  return { id: direction.id, headsigns, viaStop: mainStops[Math.floor(mainStops.length / 3)] };
}

/**
 * Returns `{ id, headsigns, viaStop }` for each direction, with its most frequent headsigns on `serviceDay`.
 * `viaStop` is null unless both directions have the same headsigns.
 */
export function listDirectionNames(schedule, line, serviceDay) {
  const names = listLineDirections(schedule, line).map((direction) =>
    summarizeDirection(schedule, direction, serviceDay),
  );
  const isAmbiguous = names[0].headsigns.join() === names[1]?.headsigns.join();
  return isAmbiguous ? names : names.map((name) => ({ ...name, viaStop: null }));
}
