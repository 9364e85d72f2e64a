/** What tells a stop from another with the same name: its lines and its direction of travel. */
import { getBearing, getCompassPoint } from "../utils/geo.js";
import { isPatternListed, listPatternLines, MODES } from "./listings.js";
import { listStopVisits } from "./lookup.js";

/** Below this length, the mean of the unit bearing vectors shows that vehicles leave in opposing directions. */
const MIN_MEAN_VECTOR_LENGTH = 0.8;

/** Returns the bearing to the next stop, else from the previous one, else null. */
function findTravelBearing({ stops }, { pattern: { stopIndexes }, stopPosition }) {
  const stop = stops[stopIndexes[stopPosition]];
  // Some feeds give a layover two stop times at one position, and there is no bearing between those.
  const hasOtherPosition = (other) => other && (other.lat !== stop.lat || other.lon !== stop.lon);
  const nextStop = stops[stopIndexes[stopPosition + 1]];
  if (hasOtherPosition(nextStop)) return getBearing(stop, nextStop);
  const previousStop = stops[stopIndexes[stopPosition - 1]];
  return hasOtherPosition(previousStop) ? getBearing(previousStop, stop) : null;
}

function findCompassPoint(schedule, visits) {
  let east = 0;
  let north = 0;
  let bearingCount = 0;
  for (const visit of visits) {
    const bearing = findTravelBearing(schedule, visit);
    if (bearing === null) continue;
    east += Math.sin(bearing);
    north += Math.cos(bearing);
    bearingCount++;
  }
  const hasOneDirection = Math.hypot(east, north) > MIN_MEAN_VECTOR_LENGTH * bearingCount;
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
