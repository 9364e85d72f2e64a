/** Stops and lines by id, and the patterns that call at a stop. */
import { AppError } from "../utils/AppError.js";
import { memoizeByObject } from "../utils/collections.js";

const getItemsById = memoizeByObject((items) => new Map(items.map((item) => [item.id, item])));

const getVisitsByRootStop = memoizeByObject(({ stops, patterns }) => {
  const visitsByRootStop = stops.map(() => []);
  for (const pattern of patterns) {
    pattern.stopIndexes.forEach((stopIndex, stopPosition) => {
      visitsByRootStop[stops[stopIndex].rootIndex].push({ pattern, stopPosition });
    });
  }
  return visitsByRootStop;
});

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
  return getVisitsByRootStop(schedule)[getRootStop(schedule, stopId).index].filter(({ pattern }) => {
    const line = schedule.lines[pattern.lineIndex];
    return line.mode === mode && (lineId === null || line.id === lineId);
  });
}
