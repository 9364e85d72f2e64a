/** The reasons for which a planner request has no itineraries. */
import { listModes } from "../schedule/listings.js";
import { listStopModes } from "../schedule/stopSummary.js";
import { getDistanceM } from "../utils/geo.js";
import { getLocalDay } from "../utils/timeZones.js";
import { findAccessStop } from "./plannerEndpoints.js";

/** Returns "sameEndpoint" or "otherMode" for a request that must not be searched, else null. */
export function findRequestProblem(schedule, { origin, destination, modes }) {
  const isSameEndpoint =
    origin.stop && destination.stop
      ? origin.stop === destination.stop
      : getDistanceM(origin.position, destination.position) === 0;
  if (isSameEndpoint) return "sameEndpoint";
  const needsOtherMode = ({ stop }) =>
    stop !== null && !listStopModes(schedule, stop.id).some((mode) => modes.includes(mode));
  return [origin, destination].some(needsOtherMode) ? "otherMode" : null;
}

/**
 * Returns why the complete plan of `request` is empty: "scheduleEnded", "noStopNearOrigin", "noStopNearDestination",
 * "otherMode", "noEarlierTrips" or "noLaterTrips".
 */
export function findEmptyPlanReason(schedule, { origin, destination, modes, timing, at }) {
  const day = getLocalDay(schedule.feed.timezone, at);
  const hasAccess = ({ position }, accessModes) =>
    accessModes.some((mode) => findAccessStop(schedule, { position, mode, day }));
  if (day > schedule.feed.validThroughDay) return "scheduleEnded";
  if (!hasAccess(origin, listModes(schedule))) return "noStopNearOrigin";
  if (!hasAccess(destination, listModes(schedule))) return "noStopNearDestination";
  if (!hasAccess(origin, modes) || !hasAccess(destination, modes)) return "otherMode";
  return timing === "arriveBy" ? "noEarlierTrips" : "noLaterTrips";
}
