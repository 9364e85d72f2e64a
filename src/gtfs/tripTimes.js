/** Turns the times of one trip into validated offsets from its start. */
import { SECONDS_PER_DAY } from "../utils/calendarDays.js";
import { getDistanceM } from "../utils/geo.js";
import { BLANK_TIME } from "./cellValues.js";

const MAX_BACKWARD_STEP_SEC = SECONDS_PER_DAY / 2;
// Unwrapping may not produce a time that a cell, with its three hour digits, could not hold.
const MAX_TIME_SEC = 1000 * 3600;

/** Some feeds restart at 00:00 after midnight instead of going on to 24:00. */
function unwrapTime(timeSec, previousSec) {
  let unwrappedSec = timeSec;
  while (previousSec - unwrappedSec > MAX_BACKWARD_STEP_SEC) unwrappedSec += SECONDS_PER_DAY;
  return unwrappedSec;
}

/**
 * Overwrites the first `stopCount` of `arrivals`, except blank ones, with offsets from the first departure, and
 * unwraps `dwellTimes`. Returns that departure, or null when an end is untimed or a time is malformed or decreasing.
 */
export function convertTimesToOffsets(arrivals, dwellTimes, stopCount) {
  if (arrivals[0] < 0 || arrivals[stopCount - 1] < 0) return null;
  const startSec = unwrapTime(arrivals[0] + dwellTimes[0], arrivals[0]);
  let previousSec = 0;
  for (let stopPosition = 0; stopPosition < stopCount; stopPosition++) {
    let arrivalSec = arrivals[stopPosition];
    let departureSec = arrivalSec + dwellTimes[stopPosition];
    if (arrivalSec < previousSec || departureSec < arrivalSec) {
      if (arrivalSec === BLANK_TIME) continue;
      if (arrivalSec < 0 || departureSec < 0) return null;
      arrivalSec = unwrapTime(arrivalSec, previousSec);
      departureSec = unwrapTime(departureSec, arrivalSec);
      if (arrivalSec < previousSec || departureSec < arrivalSec || departureSec >= MAX_TIME_SEC) return null;
      dwellTimes[stopPosition] = departureSec - arrivalSec;
    }
    arrivals[stopPosition] = arrivalSec - startSec;
    previousSec = departureSec;
  }
  arrivals[0] = 0;
  dwellTimes[0] = 0;
  return startSec;
}

/** Returns the stop-to-stop distance from the first of `stops` to each of them. */
export function getCumulativeDistancesM(stops) {
  const distancesM = [0];
  for (let index = 1; index < stops.length; index++) {
    distancesM.push(distancesM[index - 1] + getDistanceM(stops[index - 1], stops[index]));
  }
  return distancesM;
}

/** Fills each run of blank times in proportion to the distance between its timed neighbors. */
export function interpolateTimes(arrivals, dwellTimes, distancesM) {
  let fromPosition = 0;
  for (let toPosition = 1, stopCount = distancesM.length; toPosition < stopCount; toPosition++) {
    if (arrivals[toPosition] === BLANK_TIME) continue;
    const fromSec = arrivals[fromPosition] + dwellTimes[fromPosition];
    const durationSec = arrivals[toPosition] - fromSec;
    const fromM = distancesM[fromPosition];
    const lengthM = distancesM[toPosition] - fromM;
    for (let stopPosition = fromPosition + 1; stopPosition < toPosition; stopPosition++) {
      const elapsedSec = lengthM === 0 ? 0 : (durationSec * (distancesM[stopPosition] - fromM)) / lengthM;
      arrivals[stopPosition] = Math.round(fromSec + elapsedSec);
    }
    fromPosition = toPosition;
  }
}
