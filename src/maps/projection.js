/** Projects positions to a plane whose unit is one meter, with x increasing east and y increasing south. */
import { memoizeByObject } from "../utils/collections.js";
import { METERS_PER_DEGREE } from "../utils/geo.js";

/** Returns an equirectangular projection that is true to scale at the mean latitude of the schedule's stops. */
export const getProjection = memoizeByObject(({ stops }) => {
  const meanLat = stops.reduce((sum, stop) => sum + stop.lat, 0) / stops.length;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((meanLat * Math.PI) / 180);
  return {
    projectPosition: ({ lat, lon }) => ({ x: lon * metersPerLonDegree, y: -lat * METERS_PER_DEGREE }),
    unprojectPoint: ({ x, y }) => ({ lat: -y / METERS_PER_DEGREE, lon: x / metersPerLonDegree }),
  };
});

/** Projects the `[lat, lon]` pairs of a stored shape. */
export function projectShape(schedule, shape) {
  const { projectPosition } = getProjection(schedule);
  return shape.map((pair) => projectPosition({ lat: pair[0], lon: pair[1] }));
}

export function projectPatternStops(schedule, pattern) {
  const { projectPosition } = getProjection(schedule);
  return Array.from(pattern.stopIndexes, (stopIndex) => projectPosition(schedule.stops[stopIndex]));
}
