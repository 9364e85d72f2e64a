/** What the screens show of an itinerary beyond its legs: stop times, waits and the ends of rides. */
import { MS_PER_MINUTE, MS_PER_SECOND } from "../utils/calendarDays.js";
import { getServiceDayStart } from "./serviceDays.js";
import { getArrivalSec, getHeadsign, getTripPattern, isApproximateTime } from "./stopTimes.js";

export function listTransitLegs({ legs }) {
  return legs.filter((leg) => leg.type === "transit");
}

/** Returns the transit legs at whose end the rider gets off. */
export function listAlightingLegs(itinerary) {
  return listTransitLegs(itinerary).filter((_leg, index, legs) => !legs[index + 1]?.isContinuation);
}

/** Returns the duration between the minutes that the clock shows, so that it agrees with the displayed times. */
export function getClockDurationSec(fromAt, toAt) {
  return (Math.floor(toAt / MS_PER_MINUTE) - Math.floor(fromAt / MS_PER_MINUTE)) * 60;
}

/** Returns whether the first boarding and the last alighting are approximate. A direct walk's arrival always is. */
export function getApproximateFlags(schedule, itinerary) {
  const legs = listTransitLegs(itinerary);
  if (legs.length === 0) return { isDepartureApproximate: false, isArrivalApproximate: true };
  const lastLeg = legs[legs.length - 1];
  return {
    isDepartureApproximate: isApproximateTime(schedule, legs[0].tripIndex, legs[0].fromStopPosition),
    isArrivalApproximate: isApproximateTime(schedule, lastLeg.tripIndex, lastLeg.toStopPosition),
  };
}

export function hasApproximateRideTime(schedule, itinerary) {
  return listTransitLegs(itinerary).some(({ tripIndex, fromStopPosition, toStopPosition }) =>
    [fromStopPosition, toStopPosition].some((stopPosition) =>
      isApproximateTime(schedule, tripIndex, stopPosition),
    ),
  );
}

/** Returns "departed" once the first vehicle has left, "tooLate" once the first walk had to start, else null. */
export function getMissedReason(itinerary, nowAt) {
  if (itinerary.departureAt >= nowAt) return null;
  return listTransitLegs(itinerary)[0]?.departureAt < nowAt ? "departed" : "tooLate";
}

export function getLegHeadsign(schedule, { tripIndex, fromStopPosition }) {
  return getHeadsign(schedule, tripIndex, fromStopPosition);
}

/** Returns `{ stop, at, isApproximate }` for each stop of a transit leg, from the boarding to the alighting. */
function listLegStopTimes(schedule, leg) {
  const { tripIndex, serviceDay, fromStopPosition, toStopPosition } = leg;
  const dayStartAt = getServiceDayStart(schedule, serviceDay);
  const stopIndexes = getTripPattern(schedule, tripIndex).stopIndexes.slice(
    fromStopPosition,
    toStopPosition + 1,
  );
  return Array.from(stopIndexes, (stopIndex, offset) => {
    const stopPosition = fromStopPosition + offset;
    const arrivalAt = dayStartAt + getArrivalSec(schedule, tripIndex, stopPosition) * MS_PER_SECOND;
    return {
      stop: schedule.stops[stopIndex],
      at: offset === 0 ? leg.departureAt : arrivalAt,
      isApproximate: isApproximateTime(schedule, tripIndex, stopPosition),
    };
  });
}

/**
 * Returns the rows of the leg list. A transit leg gains `headsign` and `stopTimes`. Each one after the first is
 * preceded by `{ type: "wait", durationSec }` or `{ type: "stayOnBoard", line }`.
 */
export function listItinerarySteps(schedule, itinerary) {
  const [firstTransitLeg] = listTransitLegs(itinerary);
  return itinerary.legs.flatMap((leg, index, legs) => {
    if (leg.type === "walk") return [leg];
    const step = {
      ...leg,
      headsign: getLegHeadsign(schedule, leg),
      stopTimes: listLegStopTimes(schedule, leg),
    };
    if (leg === firstTransitLeg) return [step];
    if (leg.isContinuation) return [{ type: "stayOnBoard", line: leg.line }, step];
    // Rounded down, so that a connection never reads as longer than it is.
    const waitMin = Math.floor((leg.departureAt - legs[index - 1].arrivalAt) / MS_PER_MINUTE);
    return [{ type: "wait", durationSec: waitMin * 60 }, step];
  });
}
