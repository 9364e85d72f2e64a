/** Distances and bearings between `{ lat, lon }` positions. */

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const COMPASS_POINTS = ["north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"];

/** Returns the haversine distance in meters. */
export function getDistanceM(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing in radians, clockwise from north, in the range [-π, π]. */
export function getBearing(from, to) {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return Math.atan2(east, north);
}

/** Returns the name of the compass point, of eight, that is closest to `bearing` (radians). */
export function getCompassPoint(bearing) {
  return COMPASS_POINTS[(Math.round(bearing / (Math.PI / 4)) + 8) % 8];
}

/** Returns the duration of a straight-line walk, rounded up to a whole second. */
export function getWalkDurationSec(distanceM, walkingSpeedMps) {
  return Math.ceil(distanceM / walkingSpeedMps);
}
