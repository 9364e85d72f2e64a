/**
 * Router paths of the screens that take feed ids. An id is opaque text, and the router decodes percent escapes
 * more than once, so ids have an escape of their own: "~" and four hexadecimal digits per UTF-16 code unit.
 */
import { formatIsoDate } from "./calendarDays.js";

/** The end of the year 9999, the last date that GTFS can express. */
const MAX_INSTANT = 253_402_300_799_999;

export function encodeIdParameter(id) {
  return id.replace(/[^A-Za-z0-9_-]/g, (unit) => `~${unit.charCodeAt(0).toString(16).padStart(4, "0")}`);
}

/** Returns the id in a route parameter, or null when the parameter is absent or repeated. */
export function decodeIdParameter(parameter) {
  if (typeof parameter !== "string") return null;
  return parameter.replace(/~([0-9a-f]{4})/g, (_match, digits) => String.fromCharCode(parseInt(digits, 16)));
}

/** Returns the instant, index or number of seconds in a route parameter, or null when it is not valid. */
export function parseIntegerParameter(parameter) {
  return /^\d+$/.test(parameter) && Number(parameter) <= MAX_INSTANT ? Number(parameter) : null;
}

/** Returns `pathname` with a query of those `parameters` that are neither null nor undefined. */
export function buildPath(pathname, parameters) {
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `${name}=${encodeIdParameter(String(value))}`)
    .join("&");
  return query ? `${pathname}?${query}` : pathname;
}

/** `mode`, the `lineId` filter and the instant `at` are optional. */
export function getStopPath({ stopId, mode, lineId, at }) {
  return buildPath(`/stop/${encodeIdParameter(stopId)}`, { mode, lineId, at });
}

export function getLinePath({ lineId }) {
  return `/line/${encodeIdParameter(lineId)}`;
}

/**
 * The start time tells apart the trips of one frequency template. The optional `stopPosition` is the stop to
 * highlight. Its stop id goes with it, because a sync can put another stop at that position.
 */
export function getTripPath({ trips, patterns, stops }, { tripIndex, serviceDay, stopPosition }) {
  const { stopIndexes } = patterns[trips.patternIndexes[tripIndex]];
  return buildPath(`/trip/${encodeIdParameter(trips.ids[tripIndex])}`, {
    date: formatIsoDate(serviceDay),
    startSec: trips.startSecs[tripIndex],
    stopPosition,
    stopId: stops[stopIndexes[stopPosition]]?.id,
  });
}

/** The `lineId` filter is optional. */
export function getStopTimetablePath({ stopId, mode, lineId, serviceDay }) {
  return buildPath(`/timetable/stop/${encodeIdParameter(stopId)}`, {
    mode,
    lineId,
    date: formatIsoDate(serviceDay),
  });
}

export function getLineTimetablePath({ lineId, directionId, serviceDay }) {
  return buildPath(`/timetable/line/${encodeIdParameter(lineId)}`, {
    directionId,
    date: formatIsoDate(serviceDay),
  });
}
