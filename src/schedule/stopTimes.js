/** One trip's stop time, read from its pattern and its timing profile. */
import { STOP_FLAGS, TRIP_FLAGS } from "./flags.js";

export function getTripPattern(schedule, tripIndex) {
  return schedule.patterns[schedule.trips.patternIndexes[tripIndex]];
}

export function getArrivalSec({ trips, profiles }, tripIndex, stopPosition) {
  return trips.startSecs[tripIndex] + profiles.arrivalOffsets[trips.profileStarts[tripIndex] + stopPosition];
}

export function getDepartureSec({ trips, profiles }, tripIndex, stopPosition) {
  return (
    trips.startSecs[tripIndex] + profiles.departureOffsets[trips.profileStarts[tripIndex] + stopPosition]
  );
}

/** A departure is a stop time that allows pickup and is not the last of its trip. */
export function isDeparture(pattern, stopPosition) {
  return (
    stopPosition < pattern.stopIndexes.length - 1 &&
    (pattern.stopFlags[stopPosition] & STOP_FLAGS.noPickup) === 0
  );
}

/** Returns whether the time is interpolated or follows from a headway. */
export function isApproximateTime(schedule, tripIndex, stopPosition) {
  return (
    (schedule.trips.flags[tripIndex] & TRIP_FLAGS.headwayBased) !== 0 ||
    (getTripPattern(schedule, tripIndex).stopFlags[stopPosition] & STOP_FLAGS.interpolated) !== 0
  );
}

/** Returns the stop time's headsign, else the trip's, else the name of the trip's last root stop. */
export function getHeadsign(schedule, tripIndex, stopPosition) {
  const { stopHeadsignIndexes, stopIndexes } = getTripPattern(schedule, tripIndex);
  const headsignIndex = stopHeadsignIndexes[stopPosition] || schedule.trips.headsignIndexes[tripIndex];
  if (headsignIndex > 0) return schedule.headsigns[headsignIndex];
  const lastStop = schedule.stops[stopIndexes[stopIndexes.length - 1]];
  return schedule.stops[lastStop.rootIndex].name;
}
