/** Stops and lines by id, and the patterns that call at a stop. */
import { AppError } from "../utils/AppError.js";
import { getOrCreate, groupByKey, memoizeByObject } from "../utils/collections.js";
import { createVisitTable, listVisitIndexes } from "./visitTable.js";

const getItemsById = memoizeByObject((items) =>
  items.reduce((map, item) => map.set(item.id, item), new Map()),
);

const getChildStopsByRoot = memoizeByObject(({ stops }) =>
  groupByKey(
    stops.filter((stop) => stop.rootIndex !== stop.index),
    (stop) => stop.rootIndex,
  ),
);

const getVisitTable = memoizeByObject(({ stops, patterns }) => createVisitTable(patterns, stops.length));
const getVisitCache = memoizeByObject(() => new Map());

/** Returns the root stop at `rootIndex` and its children. */
export function listMemberStops(schedule, rootIndex) {
  return [schedule.stops[rootIndex]].concat(getChildStopsByRoot(schedule).get(rootIndex) ?? []);
}

function listRootStopVisits(schedule, rootIndex) {
  const table = getVisitTable(schedule);
  return listMemberStops(schedule, rootIndex)
    .flatMap((stop) => listVisitIndexes(table, stop.index))
    .sort((left, right) => left - right)
    .map((visitIndex) => ({
      pattern: schedule.patterns[table.sequenceIndexes[visitIndex]],
      stopPosition: table.positions[visitIndex],
    }));
}

/** Returns the root stop of `stopId`, or null when the schedule has no such stop. */
export function findRootStop(schedule, stopId) {
  const stop = getItemsById(schedule.stops).get(stopId);
  return stop ? schedule.stops[stop.rootIndex] : null;
}

/** Returns the root stop of `stopId`. Throws INVALID_QUERY when the schedule has no such stop. */
export function getRootStop(schedule, stopId) {
  const rootStop = findRootStop(schedule, stopId);
  if (!rootStop)
    throw new AppError("INVALID_QUERY", `stopId ${JSON.stringify(stopId)} is not in the schedule`);
  return rootStop;
}

/** Returns the line with `lineId`, or null. */
export function findLine(schedule, lineId) {
  return getItemsById(schedule.lines).get(lineId) ?? null;
}

/**
 * Returns `{ pattern, stopPosition }` for each call of a pattern of `mode` at the root stop of `stopId` or at
 * one of its children. `lineId` restricts the result to one line.
 */
export function listStopVisits(schedule, { stopId, mode, lineId = null }) {
  const visits = getOrCreate(getVisitCache(schedule), getRootStop(schedule, stopId).index, (rootIndex) =>
    listRootStopVisits(schedule, rootIndex),
  );
  return visits.filter(({ pattern }) => {
    const line = schedule.lines[pattern.lineIndex];
    return line.mode === mode && (lineId === null || line.id === lineId);
  });
}
