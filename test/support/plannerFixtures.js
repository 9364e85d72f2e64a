/** Short descriptions of stops and trips for the planner's tests. */
import { METERS_PER_DEGREE } from "../../src/utils/geo.js";
import { parseTrip } from "./tripFixtures.js";

/** Returns the position `northM` meters north of the feed builder's first stop. */
export function buildPosition(northM) {
  return { lat: 21.3 + northM / METERS_PER_DEGREE, lon: -157.85 };
}

/** Takes meters north by stop id: `{ A: 0, B: 3000 }`. */
export function buildStops(northMById) {
  return Object.entries(northMById).map(([id, northM]) => ({ id, ...buildPosition(northM) }));
}

/** `stopTimesText` reads "A 08:00, B 08:10". A stop without a time is interpolated. */
export function buildTrip(lineId, stopTimesText, tripFields = {}) {
  return parseTrip(stopTimesText, { lineId, ...tripFields });
}

export function buildStopEndpoint(stopId) {
  return { type: "stop", stopId };
}
