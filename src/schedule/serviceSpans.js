/** Service spans: the first and the last departure of a service day at a stop. */
import { MS_PER_SECOND } from "../utils/calendarDays.js";
import { groupByKey } from "../utils/collections.js";
import { getLocalDay } from "../utils/timeZones.js";
import { listDepartureVisits } from "./departures.js";
import { sortLines } from "./listings.js";
import { findPatternTrips, getServiceDayStart, listServiceDays } from "./serviceDays.js";
import { getDepartureSec, isApproximateTime } from "./stopTimes.js";

/**
 * Returns `{ serviceDay, firstAt, lastAt, isFirstApproximate, isLastApproximate }` over `visits`, or null when no trip
 * runs on `serviceDay`.
 */
export function findSpan(schedule, visits, serviceDay) {
  let firstSec = Infinity;
  let lastSec = -Infinity;
  let isFirstApproximate = false;
  let isLastApproximate = false;
  for (const { pattern, stopPosition } of visits) {
    for (const tripIndex of findPatternTrips(schedule, pattern, serviceDay)) {
      const departureSec = getDepartureSec(schedule, tripIndex, stopPosition);
      if (departureSec < firstSec) {
        firstSec = departureSec;
        isFirstApproximate = isApproximateTime(schedule, tripIndex, stopPosition);
      }
      if (departureSec > lastSec) {
        lastSec = departureSec;
        isLastApproximate = isApproximateTime(schedule, tripIndex, stopPosition);
      }
    }
  }
  if (firstSec === Infinity) return null;
  const dayStartAt = getServiceDayStart(schedule, serviceDay);
  return {
    serviceDay,
    firstAt: dayStartAt + firstSec * MS_PER_SECOND,
    lastAt: dayStartAt + lastSec * MS_PER_SECOND,
    isFirstApproximate,
    isLastApproximate,
  };
}

/**
 * Returns the span that applies at the instant `at`, or null: that of an earlier service day while its last
 * departure is still ahead, and otherwise that of the local date.
 */
export function findCurrentSpan(schedule, visits, at) {
  const localDay = getLocalDay(schedule.feed.timezone, at);
  const earlierDays = listServiceDays(schedule, at, at).filter((serviceDay) => serviceDay < localDay);
  for (const serviceDay of earlierDays.reverse()) {
    const span = findSpan(schedule, visits, serviceDay);
    if (span && span.lastAt >= at) return span;
  }
  return findSpan(schedule, visits, localDay);
}

/** A departure's own flags cover all lines. In one line's list, the ends of that line's `span` are marked too. */
export function markSpanEnds(departure, span) {
  if (departure.serviceDay !== span?.serviceDay) return departure;
  const { departureAt } = departure;
  return { ...departure, isFirst: departureAt === span.firstAt, isLast: departureAt === span.lastAt };
}

/** Returns `{ line, visits }` for each line of `visits`, in natural order. */
export function groupVisitsByLine(schedule, visits) {
  const visitsByLine = groupByKey(visits, ({ pattern }) => schedule.lines[pattern.lineIndex]);
  return sortLines(schedule, visitsByLine.keys()).map((line) => ({ line, visits: visitsByLine.get(line) }));
}

/** Returns `{ line, serviceDay, firstAt, lastAt }` for each line that departs from the stop on `serviceDay`. */
export function findServiceSpans(schedule, { stopId, mode, serviceDay }) {
  const lineGroups = groupVisitsByLine(schedule, listDepartureVisits(schedule, { stopId, mode }));
  return lineGroups.flatMap(({ line, visits }) => {
    const span = findSpan(schedule, visits, serviceDay);
    return span ? [{ line, ...span }] : [];
  });
}
