/** Finds stay-on-board chains: the trips that a vehicle runs in a row with riders on board. Most have one trip. */
import { findPatternTrips } from "../schedule/serviceDays.js";
import { getArrivalSec } from "../schedule/stopTimes.js";

/**
 * Returns `firstTripIndex` and its continuations. Nobody boards after `toSec`, so the result omits the trailing
 * trips that only repeat a pattern which the chain has already run after `toSec`.
 */
function followContinuations({ nextTripIndexes, patternIndexes, startSecs }, firstTripIndex, toSec) {
  const tripIndexes = [firstTripIndex];
  if (nextTripIndexes[firstTripIndex] < 0) return tripIndexes;
  const latePatternIndexes = [];
  let usefulTripCount = 1;
  for (let index = nextTripIndexes[firstTripIndex]; index >= 0; index = nextTripIndexes[index]) {
    tripIndexes.push(index);
    if (latePatternIndexes.includes(patternIndexes[index])) continue;
    usefulTripCount = tripIndexes.length;
    if (startSecs[index] > toSec) latePatternIndexes.push(patternIndexes[index]);
  }
  return tripIndexes.slice(0, usefulTripCount);
}

/** Returns the trip indexes of each chain of `patterns` that has a stop time in [fromSec, toSec] of `serviceDay`. */
export function listChainTrips(schedule, { patterns, serviceDay, fromSec, toSec }) {
  const { trips } = schedule;
  const tripIndexes = [];
  const continuationIndexes = new Set();
  for (const pattern of patterns) {
    const lastPosition = pattern.stopIndexes.length - 1;
    for (const tripIndex of findPatternTrips(schedule, pattern, serviceDay, fromSec, toSec)) {
      if (getArrivalSec(schedule, tripIndex, lastPosition) < fromSec) continue;
      tripIndexes.push(tripIndex);
      if (trips.nextTripIndexes[tripIndex] >= 0) continuationIndexes.add(trips.nextTripIndexes[tripIndex]);
    }
  }
  return tripIndexes
    .filter((tripIndex) => !continuationIndexes.has(tripIndex))
    .map((tripIndex) => followContinuations(trips, tripIndex, toSec));
}
