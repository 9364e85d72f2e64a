/** One vehicle's stops and times, through the trips that it continues as with riders on board. */
import { MS_PER_SECOND } from "../utils/calendarDays.js";
import { STOP_FLAGS } from "./flags.js";
import { listPatternStops } from "./lineStops.js";
import { isServiceActive } from "./serviceCalendar.js";
import { getServiceDayStart } from "./serviceDays.js";
import {
  getArrivalSec,
  getDepartureSec,
  getHeadsign,
  getTripPattern,
  isApproximateTime,
  isDeparture,
} from "./stopTimes.js";

/**
 * Returns the index of the trip with `tripId` that starts at `startSec` on `serviceDay`, or -1. A new feed may
 * reuse a trip id, so a non-null `stopPosition` or `stopId` must also name the same stop of that trip.
 */
export function findTripIndex(
  schedule,
  { tripId, startSec, serviceDay, stopPosition = null, stopId = null },
) {
  const { trips, services, stops } = schedule;
  if (serviceDay === null) return -1;
  // The trips of a frequency template share an id, and so do a carried trip and its successor in the new feed.
  const isMatch = (index) =>
    trips.startSecs[index] === startSec && isServiceActive(services[trips.serviceIndexes[index]], serviceDay);
  let tripIndex = trips.ids.indexOf(tripId);
  while (tripIndex >= 0 && !isMatch(tripIndex)) tripIndex = trips.ids.indexOf(tripId, tripIndex + 1);
  if (tripIndex < 0) return -1;
  if (stopPosition === null && stopId === null) return tripIndex;
  return stops[getTripPattern(schedule, tripIndex).stopIndexes[stopPosition]]?.id === stopId ? tripIndex : -1;
}

/** Returns `{ tripIndex, line, headsign }`, with the headsign that the vehicle shows at `stopPosition`. */
export function getTripSummary(schedule, tripIndex, stopPosition) {
  const line = schedule.lines[getTripPattern(schedule, tripIndex).lineIndex];
  return { tripIndex, line, headsign: getHeadsign(schedule, tripIndex, stopPosition) };
}

function listStopTimes(schedule, tripIndex, dayStartAt) {
  const pattern = getTripPattern(schedule, tripIndex);
  const trip = getTripSummary(schedule, tripIndex, 0);
  return listPatternStops(schedule, pattern).map((stop, stopPosition) => ({
    trip,
    stop,
    arrivalAt: dayStartAt + getArrivalSec(schedule, tripIndex, stopPosition) * MS_PER_SECOND,
    departureAt: dayStartAt + getDepartureSec(schedule, tripIndex, stopPosition) * MS_PER_SECOND,
    isApproximate: isApproximateTime(schedule, tripIndex, stopPosition),
    hasPickup: isDeparture(pattern, stopPosition),
    hasDropOff: stopPosition > 0 && (pattern.stopFlags[stopPosition] & STOP_FLAGS.noDropOff) === 0,
    nextTrip: null,
  }));
}

/**
 * Returns `{ trip, stop, arrivalAt, departureAt, isApproximate, hasPickup, hasDropOff, nextTrip }` for each stop of
 * the trip and its continuations, up to `maxTripCount` trips. The stop of a join appears once, with the departure of
 * its `nextTrip`. Elsewhere `nextTrip` is null. `trip` and `nextTrip` are results of `getTripSummary`.
 */
export function listTripStops(schedule, { tripIndex, serviceDay, maxTripCount = Infinity }) {
  const { nextTripIndexes } = schedule.trips;
  const dayStartAt = getServiceDayStart(schedule, serviceDay);
  const stopTimes = listStopTimes(schedule, tripIndex, dayStartAt);
  let tripCount = 1;
  for (let nextIndex = nextTripIndexes[tripIndex]; nextIndex >= 0; nextIndex = nextTripIndexes[nextIndex]) {
    const [{ trip, departureAt, hasPickup }, ...laterStopTimes] = listStopTimes(
      schedule,
      nextIndex,
      dayStartAt,
    );
    Object.assign(stopTimes[stopTimes.length - 1], { nextTrip: trip, departureAt, hasPickup });
    if (tripCount === maxTripCount) break;
    stopTimes.push(...laterStopTimes);
    tripCount++;
  }
  return stopTimes;
}

/** Returns those of `stopTimes` after `boardingIndex` at which a rider can still get off at the instant `at`. */
export function selectAlightingStops(stopTimes, { boardingIndex, at }) {
  return stopTimes.filter(
    ({ hasDropOff, arrivalAt }, index) => index > boardingIndex && hasDropOff && arrivalAt > at,
  );
}
