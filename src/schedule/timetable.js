/** A stop's whole service day by hour, with the footnote marks of a printed timetable. */
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "../utils/calendarDays.js";
import { groupByKey } from "../utils/collections.js";
import { getLocalDay, getLocalTime } from "../utils/timeZones.js";
import { findDepartures, listDayDepartures, listDepartureVisits } from "./departures.js";
import { rankGroups } from "./lineDirections.js";
import { groupDayTrips, mergePatternStops } from "./lineStops.js";
import { sortLines } from "./listings.js";
import { findNextServiceDay } from "./serviceDays.js";
import { findCurrentSpan } from "./serviceSpans.js";
import { getTripPattern, isDeparture } from "./stopTimes.js";

/** Omits "a" and "p", which read as AM and PM after a minute, and "i", "l" and "o", which resemble digits. */
const MARK_LETTERS = "bcdefghjkmnqrstuvwxyz";

/** A timetable's scope is `{ stopId, mode, lineId, direction }`. `lineId` and `direction` may be null. */
function listScopeVisits(schedule, { direction = null, ...query }) {
  const visits = listDepartureVisits(schedule, query);
  return direction ? visits.filter(({ pattern }) => direction.patterns.includes(pattern)) : visits;
}

/** Returns "" for rank 0, then "b" to "z", "bb" and so on. */
function getMark(rank) {
  if (rank === 0) return "";
  return (
    getMark(Math.floor((rank - 1) / MARK_LETTERS.length)) + MARK_LETTERS[(rank - 1) % MARK_LETTERS.length]
  );
}

/** Sets `mark` on each of `departures` and returns the legend. A line's most frequent headsign has no mark. */
function assignMarks(schedule, departures) {
  const departuresByLine = groupByKey(departures, (departure) => departure.line);
  return sortLines(schedule, departuresByLine.keys()).flatMap((line) =>
    rankGroups(departuresByLine.get(line), (departure) => departure.headsign).map(
      ([headsign, group], rank) => {
        const mark = getMark(rank);
        for (const departure of group) departure.mark = mark;
        return { line, headsign, mark };
      },
    ),
  );
}

/** Returns the UTC offset of an hour group. */
function getOffsetMs({ day, hour, startAt }) {
  return day * MS_PER_DAY + hour * MS_PER_HOUR - startAt;
}

/** Groups by instant, so that an hour which a clock change repeats has two groups. */
function groupByHour(timezone, departures, serviceDay) {
  const hours = [];
  let current = null;
  for (const departure of departures) {
    const { departureAt } = departure;
    if (!current || departureAt >= current.startAt + MS_PER_HOUR) {
      const { day, hour, minute } = getLocalTime(timezone, departureAt);
      const startAt = (Math.floor(departureAt / MS_PER_MINUTE) - minute) * MS_PER_MINUTE;
      const isNewDate = day !== (current?.day ?? serviceDay);
      const clockChangeMs = current ? getOffsetMs({ day, hour, startAt }) - getOffsetMs(current) : 0;
      current = { startAt, day, hour, isNewDate, clockChangeMs, departures: [] };
      hours.push(current);
    }
    current.departures.push(departure);
  }
  return hours;
}

/**
 * Returns `{ hours, legend, hasOneLine, headsign }` for `scope` on `serviceDay`.
 * - An hour is `{ startAt, day, hour, isNewDate, clockChangeMs, departures }`. `isNewDate` and `clockChangeMs`
 *   compare it with the hour before.
 * - A legend entry is `{ line, headsign, mark }`, and each departure has its entry's `mark`.
 * - `headsign` restricts `hours`. It is `chosenHeadsign` if the day has one line and that headsign, else null.
 */
export function buildTimetable(schedule, scope, { serviceDay, chosenHeadsign = null }) {
  const departures = listDayDepartures(schedule, listScopeVisits(schedule, scope), serviceDay);
  const legend = assignMarks(schedule, departures);
  const hasOneLine = legend.every(({ line }) => line === legend[0].line);
  const isFiltered = hasOneLine && legend.some(({ headsign }) => headsign === chosenHeadsign);
  const matches = isFiltered ? departures.filter(({ headsign }) => headsign === chosenHeadsign) : departures;
  return {
    hours: groupByHour(schedule.feed.timezone, matches, serviceDay),
    legend,
    hasOneLine,
    headsign: isFiltered ? chosenHeadsign : null,
  };
}

/** Returns an earlier service day while its last departure in `scope` is ahead of `at`, else the local date. */
export function findRunningServiceDay(schedule, scope, at) {
  const span = findCurrentSpan(schedule, listScopeVisits(schedule, scope), at);
  return span?.serviceDay ?? getLocalDay(schedule.feed.timezone, at);
}

/**
 * Returns the instant of the first departure in `hours` from `at` on. Returns null if that is 24 hours or more
 * ahead, or if a departure of another service day that has the same `scope` and `headsign` precedes it.
 */
export function findNextTimetableTime(schedule, scope, { hours, headsign = null, at }) {
  const isAhead = (departure) => departure.departureAt >= at;
  const next = hours.find((hour) => hour.departures.some(isAhead))?.departures.find(isAhead);
  if (!next || next.departureAt >= at + MS_PER_DAY) return null;
  const window = { departAfter: at, departBefore: next.departureAt, limit: Infinity };
  const hasEarlierDeparture = findDepartures(schedule, { ...scope, ...window }).some(
    (departure) =>
      (headsign === null || departure.headsign === headsign) &&
      (!scope.direction || scope.direction.patterns.includes(getTripPattern(schedule, departure.tripIndex))),
  );
  return hasEarlierDeparture ? null : next.departureAt;
}

/**
 * Returns `{ rows, mainStop }`: the rows of the direction's stop list at which riders can board, and the first
 * stop with more than half of the busiest row's departures. `mainStop` is null if `rows` is empty.
 */
export function listTimetableStops(schedule, { direction, serviceDay }) {
  const tripsByPattern = groupDayTrips(schedule, direction.patterns, [serviceDay]);
  const { rows, rowIndexesByPattern } = mergePatternStops(schedule, tripsByPattern);
  const departureCounts = rows.map(() => 0);
  for (const [pattern, rowIndexes] of rowIndexesByPattern) {
    const tripCount = tripsByPattern.get(pattern).length;
    rowIndexes.forEach((rowIndex, stopPosition) => {
      if (isDeparture(pattern, stopPosition)) departureCounts[rowIndex] += tripCount;
    });
  }
  const maxDepartureCount = Math.max(...departureCounts);
  return {
    rows: rows.filter((_row, rowIndex) => departureCounts[rowIndex] > 0),
    mainStop: rows.find((_row, rowIndex) => departureCounts[rowIndex] > maxDepartureCount / 2)?.stop ?? null,
  };
}

/** Returns the first day, `fromDay` or later, with a departure in `scope`, or null. */
export function findNextTimetableDay(schedule, scope, fromDay) {
  const patterns = listScopeVisits(schedule, scope).map((visit) => visit.pattern);
  return findNextServiceDay(schedule, patterns, fromDay);
}
