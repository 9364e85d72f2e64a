/** Projects positions to a plane whose unit is one meter, with x increasing east and y increasing south. */
import { memoizeByObject } from "../utils/collections.js";
import { METERS_PER_DEGREE } from "../utils/geo.js";

/** Returns the longitude of the same meridian that is within 180° of `centerLon`. */
function wrapLongitude(lon, centerLon) {
  if (lon < centerLon - 180) return lon + 360;
  return lon > centerLon + 180 ? lon - 360 : lon;
}

/**
 * Returns an equirectangular projection that is true to scale at the mean latitude of the schedule's stops, and
 * continuous across the antimeridian.
 */
export const getProjection = memoizeByObject(({ stops }) => {
  const meanLat = stops.reduce((sum, stop) => sum + stop.lat, 0) / stops.length;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((meanLat * Math.PI) / 180);
  const centerLon = stops[0].lon;
  const projectCoordinates = (lat, lon) => ({
    x: wrapLongitude(lon, centerLon) * metersPerLonDegree,
    y: -lat * METERS_PER_DEGREE,
  });
  return {
    projectCoordinates,
    projectPosition: ({ lat, lon }) => projectCoordinates(lat, lon),
    unprojectPoint: ({ x, y }) => ({
      lat: -y / METERS_PER_DEGREE,
      lon: wrapLongitude(x / metersPerLonDegree, 0),
    }),
  };
});

/** Projects the `[lat, lon]` pairs of a stored shape. */
export function projectShape(schedule, shape) {
  const { projectCoordinates } = getProjection(schedule);
  return shape.map((pair) => projectCoordinates(pair[0], pair[1]));
}

export function projectPatternStops(schedule, pattern) {
  const { projectPosition } = getProjection(schedule);
  return Array.from(pattern.stopIndexes, (stopIndex) => projectPosition(schedule.stops[stopIndex]));
}
