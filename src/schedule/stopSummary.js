/** What tells a stop from another with the same name: its lines and its direction of travel. */
import { getBearing, getCompassPoint } from "../utils/geo.js";
import { isPatternListed, listPatternLines, MODES } from "./listings.js";
import { listStopVisits } from "./lookup.js";

/** Below this length, the mean of the unit bearing vectors shows that vehicles leave in opposing directions. */
const MIN_MEAN_VECTOR_LENGTH = 0.8;

function findCompassPoint({ stops }, visits) {
  let east = 0;
  let north = 0;
  for (const { pattern, stopPosition } of visits) {
    const { stopIndexes } = pattern;
    const fromPosition = Math.min(stopPosition, stopIndexes.length - 2);
    const bearing = getBearing(stops[stopIndexes[fromPosition]], stops[stopIndexes[fromPosition + 1]]);
    east += Math.sin(bearing);
    north += Math.cos(bearing);
  }
  const hasOneDirection = Math.hypot(east, north) > MIN_MEAN_VECTOR_LENGTH * visits.length;
  return hasOneDirection ? getCompassPoint(Math.atan2(east, north)) : null;
}

/** Returns `{ lines, compassPoint }`. `compassPoint` is null for a stop that is served in several directions. */
export function getStopSummary(schedule, { stopId, mode, day }) {
  const visits = listStopVisits(schedule, { stopId, mode }).filter(({ pattern }) =>
    isPatternListed(schedule, pattern, day),
  );
  const patterns = visits.map((visit) => visit.pattern);
  return { lines: listPatternLines(schedule, patterns), compassPoint: findCompassPoint(schedule, visits) };
}

/** Returns the modes whose trips call at the stop. */
export function listStopModes(schedule, stopId) {
  return MODES.filter((mode) => listStopVisits(schedule, { stopId, mode }).length > 0);
}
