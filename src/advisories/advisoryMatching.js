/** Relates advisories to the lines and stops of a schedule. */
import { sortLines } from "../schedule/listings.js";
import { findLine, findRootStop, listStopVisits } from "../schedule/lookup.js";
import { groupByKey, memoizeByObject } from "../utils/collections.js";

/** "A", "A LINE" and "Route A" are one name. */
function normalizeLineName(name) {
  return name.toUpperCase().replace(/\b(ROUTE|LINE)\b|\s/g, "");
}

const getLinesByName = memoizeByObject(({ lines }) =>
  groupByKey(lines, (line) => normalizeLineName(line.shortName || line.longName)),
);
const getStopIdsByCode = memoizeByObject(({ stops }) => new Map(stops.map(({ code, id }) => [code, id])));

function findTripPattern({ trips, patterns }, tripId) {
  return patterns[trips.patternIndexes[trips.ids.indexOf(tripId)]];
}

/**
 * Returns the selector's targets, `{ line, stop, mode, directionId, pattern }`, in which an undefined field matches
 * anything. `stop` is null if it is not in the schedule. A selector without a known line or stop has no target.
 */
function resolveSelector(schedule, { lineId, lineName, tripId, stopId, stopCode, mode, directionId }) {
  const pattern = tripId ? findTripPattern(schedule, tripId) : undefined;
  const stop =
    stopId || stopCode
      ? findRootStop(schedule, stopId || getStopIdsByCode(schedule).get(stopCode))
      : undefined;
  if (!lineId && !lineName && !tripId) return stop ? [{ stop, mode }] : [];

  const lines = lineName
    ? (getLinesByName(schedule).get(normalizeLineName(lineName)) ?? [])
    : [lineId ? findLine(schedule, lineId) : schedule.lines[pattern?.lineIndex]];
  return lines.filter(Boolean).map((line) => ({ line, stop, directionId, pattern }));
}

const getTargetResolver = memoizeByObject((schedule) =>
  memoizeByObject(({ selectors }) => selectors.flatMap((selector) => resolveSelector(schedule, selector))),
);

/** Returns whether the target's line calls at `stop` in the target's direction and on its trip's pattern. */
function isStopServed(schedule, { line, directionId, pattern: tripPattern }, stop) {
  return listStopVisits(schedule, { stopId: stop.id, mode: line.mode, lineId: line.id }).some(
    ({ pattern }) =>
      tripPattern
        ? pattern === tripPattern
        : directionId === undefined || pattern.directionId === null || pattern.directionId === directionId,
  );
}

function isTargetMatch(schedule, target, { stops, lines }) {
  if (target.line && !lines.some(({ id }) => id === target.line.id)) return false;
  if (target.mode && !lines.some(({ mode }) => mode === target.mode)) return false;
  // A screen without stops covers the whole line.
  if (stops.length === 0) return target.line !== undefined;
  return stops.some(
    (stop) =>
      stop &&
      (target.stop === undefined || target.stop === stop) &&
      (!target.line || isStopServed(schedule, target, stop)),
  );
}

function listSubjects(schedule, targets) {
  const listDistinct = (name) => [...new Set(targets.map((target) => target[name]))].filter(Boolean);
  return { stops: listDistinct("stop"), lines: sortLines(schedule, listDistinct("line")) };
}

/** Returns the `{ stops, lines }` of the schedule that `advisory` names. */
export function listAdvisorySubjects(schedule, advisory) {
  return listSubjects(schedule, getTargetResolver(schedule)(advisory));
}

/** Returns `{ advisories, stops, lines }`: the advisories for a screen, and its stops and lines that they name. */
export function matchAdvisories(schedule, advisories, { stops, lines }) {
  // An open itinerary can hold a stop that a sync has removed, which resolves to null.
  const subjects = { stops: stops.map(({ id }) => findRootStop(schedule, id)), lines };
  const resolveTargets = getTargetResolver(schedule);
  const matches = advisories
    .map((advisory) => ({
      advisory,
      targets: resolveTargets(advisory).filter((target) => isTargetMatch(schedule, target, subjects)),
    }))
    .filter(({ targets }) => targets.length > 0);
  return {
    advisories: matches.map(({ advisory }) => advisory),
    ...listSubjects(
      schedule,
      matches.flatMap(({ targets }) => targets),
    ),
  };
}
