/**
 * The rows of the Favorites tab, as pure functions of a schedule and the time.
 *
 * A row is `{ favorite, target, departures, itinerary, emptyReason, walkingSpeedMps, computedAt, validUntilAt }`.
 * `emptyReason` says why it has no departure, or is null. Only a route has an `itinerary`, which may be one walk.
 */
import { getApproximateFlags, getLegHeadsign, listTransitLegs } from "../schedule/itineraryDetails.js";
import { listLinePatterns } from "../schedule/lineDirections.js";
import { isPatternListed } from "../schedule/listings.js";
import { findNextLineDepartures, findNextStopDepartures } from "../schedule/nextDepartures.js";
import { MS_PER_MINUTE } from "../utils/calendarDays.js";
import { getInstant, getLocalDay } from "../utils/timeZones.js";
import { isStopServed, resolveTarget } from "./favoriteTargets.js";
import { findNextItinerary } from "./planner.service.js";

/** A direct walk has no departure that would expire it, but a ride can become the faster choice. */
const WALK_VALIDITY_MS = 5 * MS_PER_MINUTE;

function getNextMidnight({ feed: { timezone } }, at) {
  return getInstant(timezone, { day: getLocalDay(timezone, at) + 1, hour: 0 });
}

function summarizeStop(schedule, { favorite, target: { stop, mode, line }, computedAt }, day) {
  if (!stop) return { emptyReason: "stopNotServed" };
  const isLineMissing = favorite.line !== null && line === null;
  const summary = isLineMissing
    ? null
    : findNextStopDepartures(schedule, { stopId: stop.id, mode, lineId: line?.id, at: computedAt, limit: 1 });
  // A stop is no longer listed after midnight of its last service day, while that day's trips may still depart.
  if (summary?.departures.length > 0) return summary;

  const query = { stopId: stop.id, modes: [mode], day };
  if (!isStopServed(schedule, query)) return { emptyReason: "stopNotServed" };
  if (isLineMissing || !isStopServed(schedule, { ...query, lineId: line?.id }))
    return { emptyReason: "lineNotAtStop" };
  return summary;
}

function summarizeLine(schedule, { target: { line }, computedAt }, day) {
  if (!line) return { emptyReason: "lineNotRunning" };
  const departures = findNextLineDepartures(schedule, { line, at: computedAt });
  if (departures.length > 0) return { departures };
  if (day > schedule.feed.validThroughDay) return { emptyReason: "scheduleEnded" };
  const isListed = listLinePatterns(schedule, line).some((pattern) =>
    isPatternListed(schedule, pattern, day),
  );
  return { emptyReason: isListed ? "noMoreService" : "lineNotRunning" };
}

function summarizeRoute(_schedule, { favorite, target }) {
  const missingField = ["from", "to"].find((field) => !target[field]);
  if (missingField)
    return { emptyReason: favorite[missingField].type === "stop" ? "stopNotServed" : "landmarkMissing" };
  const needsLocation = [target.from, target.to].some(({ type }) => type === "currentLocation");
  return { emptyReason: needsLocation ? "needsLocation" : "pending" };
}

const SUMMARIZERS = { stop: summarizeStop, line: summarizeLine, route: summarizeRoute };

function getValidityEnd(schedule, { departures, itinerary, computedAt }) {
  if (itinerary) return departures.length > 0 ? itinerary.departureAt : computedAt + WALK_VALIDITY_MS;
  if (departures.length === 0) return getNextMidnight(schedule, computedAt) - 1;
  return Math.min(...departures.map((departure) => departure.departureAt));
}

function applySummary(schedule, row, { departures = [], itinerary = null, emptyReason = null }) {
  const validUntilAt = getValidityEnd(schedule, { departures, itinerary, computedAt: row.computedAt });
  return { ...row, departures, itinerary, emptyReason, validUntilAt };
}

function buildRow(schedule, favorite, { at, walkingSpeedMps }) {
  const day = getLocalDay(schedule.feed.timezone, at);
  const row = { favorite, target: resolveTarget(schedule, favorite, day), walkingSpeedMps, computedAt: at };
  return applySummary(schedule, row, SUMMARIZERS[favorite.kind](schedule, row, day));
}

function isRowCurrent(row, { at, walkingSpeedMps }) {
  return row.computedAt <= at && at <= row.validUntilAt && row.walkingSpeedMps === walkingSpeedMps;
}

/**
 * Returns a row for each of `query.favorites` at the instant `query.at`. It reuses those of `previousRows`, which must
 * come from the same schedule, that are still current, and returns that very array when nothing changed. It runs no
 * itinerary search: a route's `emptyReason` is "pending" until `completeRouteRow`.
 */
export function buildFavoriteRows(schedule, query, previousRows = []) {
  const previousRowsById = new Map(previousRows.map((row) => [row.favorite.id, row]));
  const rows = query.favorites.map((favorite) => {
    const row = previousRowsById.get(favorite.id);
    if (!row || !isRowCurrent(row, query)) return buildRow(schedule, favorite, query);
    return row.favorite === favorite ? row : { ...row, favorite };
  });
  const isUnchanged =
    rows.length === previousRows.length && rows.every((row, index) => row === previousRows[index]);
  return isUnchanged ? previousRows : rows;
}

function findRouteEmptyReason(schedule, { from, to, modes }, at) {
  const day = getLocalDay(schedule.feed.timezone, at);
  if (day > schedule.feed.validThroughDay) return "scheduleEnded";
  const isUnservedStop = ({ type, stopId }) =>
    type === "stop" && !isStopServed(schedule, { stopId, modes, day });
  return [from, to].some(isUnservedStop) ? "stopNotServed" : "noTrips";
}

/** Returns the pending `row` with its next itinerary of today or, failing that, of tomorrow. */
export function completeRouteRow(schedule, row, at) {
  const { from, to, modes } = row.target;
  const query = { systemId: row.favorite.systemId, from, to, modes, walkingSpeedMps: row.walkingSpeedMps };
  const itinerary =
    findNextItinerary(schedule, { ...query, departAfter: at }) ??
    findNextItinerary(schedule, { ...query, departAfter: getNextMidnight(schedule, at) });
  const computedRow = { ...row, computedAt: at };
  if (!itinerary)
    return applySummary(schedule, computedRow, {
      emptyReason: findRouteEmptyReason(schedule, row.target, at),
    });
  const departures = listTransitLegs(itinerary)
    .slice(0, 1)
    .map((leg) => ({
      departureAt: leg.departureAt,
      line: leg.line,
      headsign: getLegHeadsign(schedule, leg),
      isApproximate: getApproximateFlags(schedule, itinerary).isDepartureApproximate,
    }));
  return applySummary(schedule, computedRow, { departures, itinerary });
}
