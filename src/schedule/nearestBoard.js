/** The nearest stops with the way to each and its next departures. */
import { getBearing, getCompassPoint, getWalkDurationSec } from "../utils/geo.js";
import { getLocalDay } from "../utils/timeZones.js";
import { findNearestStops } from "./nearestStops.js";
import { findNextStopDepartures } from "./nextDepartures.js";

const DEPARTURES_PER_STOP = 2;
const MAX_WALK_DISTANCE_M = 5000;

/**
 * Returns `{ rows, isFar }`. A row is `{ stop, distanceM, compassPoint, walkDurationSec, departures, emptyReason }`.
 * `walkDurationSec` is null beyond 5 km, and `isFar` is true when that holds for the nearest stop.
 */
export function buildNearestBoard(schedule, { position, mode, at, walkingSpeedMps }) {
  const day = getLocalDay(schedule.feed.timezone, at);
  const rows = findNearestStops(schedule, { position, mode, day }).map(({ stop, distanceM }) => ({
    stop,
    distanceM,
    compassPoint: getCompassPoint(getBearing(position, stop)),
    walkDurationSec: distanceM > MAX_WALK_DISTANCE_M ? null : getWalkDurationSec(distanceM, walkingSpeedMps),
    ...findNextStopDepartures(schedule, { stopId: stop.id, mode, at, limit: DEPARTURES_PER_STOP }),
  }));
  return { rows, isFar: rows[0]?.walkDurationSec === null };
}
