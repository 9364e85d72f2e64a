/** Converts a path of the search to an itinerary with legs. */
import { getServiceDayStart } from "../schedule/serviceDays.js";
import { getArrivalSec, getDepartureSec, getTripPattern } from "../schedule/stopTimes.js";
import { MS_PER_SECOND } from "../utils/calendarDays.js";
import { getWalkDurationSec } from "../utils/geo.js";

/** Returns one leg for each trip of the chain that the ride covers. */
function buildTransitLegs(schedule, { chain, boardPosition, alightPosition }) {
  const { tripIndexes, serviceDay } = chain;
  const dayStartAt = getServiceDayStart(schedule, serviceDay);
  const legs = [];
  let tripStartPosition = 0;
  for (const tripIndex of tripIndexes) {
    const { stopIndexes, lineIndex } = getTripPattern(schedule, tripIndex);
    const fromStopPosition = Math.max(boardPosition - tripStartPosition, 0);
    const toStopPosition = Math.min(alightPosition - tripStartPosition, stopIndexes.length - 1);
    tripStartPosition += stopIndexes.length;
    if (fromStopPosition >= toStopPosition) continue;
    legs.push({
      type: "transit",
      fromStop: schedule.stops[stopIndexes[fromStopPosition]],
      toStop: schedule.stops[stopIndexes[toStopPosition]],
      departureAt: dayStartAt + getDepartureSec(schedule, tripIndex, fromStopPosition) * MS_PER_SECOND,
      arrivalAt: dayStartAt + getArrivalSec(schedule, tripIndex, toStopPosition) * MS_PER_SECOND,
      line: schedule.lines[lineIndex],
      tripIndex,
      serviceDay,
      fromStopPosition,
      toStopPosition,
      isContinuation: legs.length > 0,
    });
  }
  return legs;
}

/** Returns the itinerary of `finalPath`. The first walk ends at the boarding, and the others start at the alighting. */
export function buildItinerary(schedule, { origin, destination, walkingSpeedMps }, finalPath) {
  const getDurationMs = ({ distanceM }) => getWalkDurationSec(distanceM, walkingSpeedMps) * MS_PER_SECOND;
  const isEndpointMember = ({ rootStop }, stop) => stop.rootIndex === rootStop?.index;

  function buildWalkLeg(walk, fromStop, toStop, departureAt) {
    const arrivalAt = departureAt + getDurationMs(walk);
    return { type: "walk", fromStop, toStop, departureAt, arrivalAt, distanceM: walk.distanceM };
  }

  const rides = [];
  for (let { ride } = finalPath; ride !== null; ride = ride.previousPath.ride) rides.unshift(ride);

  const legs = [];
  for (const ride of rides) {
    const { walk } = ride.previousPath;
    const transitLegs = buildTransitLegs(schedule, ride);
    const { fromStop, departureAt } = transitLegs[0];
    const previousLeg = legs[legs.length - 1];
    if (!previousLeg && !isEndpointMember(origin, fromStop)) {
      legs.push(buildWalkLeg(walk, origin.rootStop, fromStop, departureAt - getDurationMs(walk)));
    } else if (previousLeg && previousLeg.toStop !== fromStop) {
      legs.push(buildWalkLeg(walk, previousLeg.toStop, fromStop, previousLeg.arrivalAt));
    }
    legs.push(...transitLegs);
  }
  const { toStop, arrivalAt } = legs[legs.length - 1];
  if (!isEndpointMember(destination, toStop)) {
    legs.push(buildWalkLeg(finalPath.walk, toStop, destination.rootStop, arrivalAt));
  }

  return {
    departureAt: legs[0].departureAt,
    arrivalAt: legs[legs.length - 1].arrivalAt,
    transferCount: rides.length - 1,
    walkDistanceM: finalPath.walkDistanceM,
    legs,
  };
}
