/** The stops, next times and first and last trips that the line screen shows for one direction and instant. */
import { getLocalDay } from "../utils/timeZones.js";
import {
  getDepartureRootStop,
  listDayDepartures,
  listFirstDepartureVisits,
  listLastDepartureVisits,
} from "./departures.js";
import { findNextStopTimes, groupDayTrips, mergePatternStops } from "./lineStops.js";
import { findNextServiceDay } from "./serviceDays.js";
import { findCurrentSpan, findSpan } from "./serviceSpans.js";

function addOriginStop(schedule, departure) {
  return { ...departure, stop: getDepartureRootStop(schedule, departure) };
}

function findNextSpan(schedule, visits, fromDay) {
  const serviceDay = findNextServiceDay(
    schedule,
    visits.map((visit) => visit.pattern),
    fromDay,
  );
  return serviceDay === null ? null : findSpan(schedule, visits, serviceDay);
}

/**
 * Returns `{ serviceDay, rows, patterns, firstTrip, lastTrip, nextSpan }` at the instant `at`.
 * - `serviceDay` is an earlier day while one of its trips can still be boarded, and otherwise the local date.
 * - A row is `{ stop, coverage, nextTime }`. The rows cover `patterns`: those of `serviceDay` and the local date.
 * - `firstTrip` and `lastTrip` are departures with their origin `stop`. On a day without service they are null,
 *   and `nextSpan` is the span of the next day with service, if there is one.
 */
export function buildLineBoard(schedule, { direction, at }) {
  const localDay = getLocalDay(schedule.feed.timezone, at);
  const serviceDay =
    findCurrentSpan(schedule, listLastDepartureVisits(direction.patterns), at)?.serviceDay ?? localDay;
  const tripsByPattern = groupDayTrips(schedule, direction.patterns, [...new Set([serviceDay, localDay])]);
  const stopList = mergePatternStops(schedule, tripsByPattern);
  const nextTimes = findNextStopTimes(schedule, { stopList, patterns: direction.patterns, at });
  const originVisits = listFirstDepartureVisits(direction.patterns);
  const tripStarts = listDayDepartures(schedule, originVisits, serviceDay);
  const hasService = tripStarts.length > 0;
  return {
    serviceDay,
    rows: stopList.rows.map((row, rowIndex) => ({ ...row, nextTime: nextTimes[rowIndex] })),
    patterns: [...tripsByPattern.keys()],
    firstTrip: hasService ? addOriginStop(schedule, tripStarts[0]) : null,
    lastTrip: hasService ? addOriginStop(schedule, tripStarts[tripStarts.length - 1]) : null,
    nextSpan: hasService ? null : findNextSpan(schedule, originVisits, serviceDay),
  };
}
