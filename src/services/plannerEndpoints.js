/** The planner's endpoints: their names and positions, and the form in which they outlive a sync. */
import { listLandmarks } from "../config/landmarks.js";
import { POSITION_WALK_M } from "../routing/searchPresets.js";
import { resolveLandmarkStop } from "../schedule/landmarkSearch.js";
import { findRootStop } from "../schedule/lookup.js";
import { findNearestStops } from "../schedule/nearestStops.js";
import { createStopReference, resolveStopReference } from "../schedule/stopReferences.js";
import { formatName } from "../utils/displayNames.js";

export function getLandmarkPosition(schedule, landmark) {
  const { lat, lon } = resolveLandmarkStop(schedule, landmark) ?? landmark;
  return { lat, lon };
}

/** Returns the nearest listed stop of `mode` that a rider at `position` may walk to, or null. */
export function findAccessStop(schedule, { position, mode, day }) {
  const [nearest] = findNearestStops(schedule, { position, mode, day });
  return nearest && nearest.distanceM <= POSITION_WALK_M ? nearest.stop : null;
}

/**
 * Returns `{ name, position, stop }`, or null for an unknown stop or landmark. `stop` is null unless the endpoint is a
 * stop. The current location has a null `name`, and `currentPosition` as its position.
 */
export function resolveEndpoint(schedule, systemId, endpoint, currentPosition = null) {
  if (endpoint.type === "currentLocation") return { name: null, position: currentPosition, stop: null };
  if (endpoint.type === "stop") {
    const stop = findRootStop(schedule, endpoint.stopId);
    return stop && { name: formatName(stop.name), position: { lat: stop.lat, lon: stop.lon }, stop };
  }
  const landmark = listLandmarks(systemId).find(({ id }) => id === endpoint.landmarkId);
  if (!landmark) return null;
  return { name: landmark.name, position: getLandmarkPosition(schedule, landmark), stop: null };
}

/** Returns `endpoint` with a stop reference in place of a stop id, or null for an unknown stop. */
export function createEndpointReference(schedule, endpoint) {
  if (endpoint.type !== "stop") return endpoint;
  const stop = findRootStop(schedule, endpoint.stopId);
  return stop && { type: "stop", stop: createStopReference(stop) };
}

/** Returns the endpoint that `reference` names in `schedule`, or null when it no longer exists. */
export function resolveEndpointReference(schedule, systemId, reference) {
  if (reference.type !== "stop") return resolveEndpoint(schedule, systemId, reference) && reference;
  const stop = resolveStopReference(schedule, reference.stop);
  return stop && { type: "stop", stopId: stop.id };
}
