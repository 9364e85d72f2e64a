/** Builds `schedule.trips` and `schedule.profiles`. */
import { compareIds } from "./cellValues.js";
import { appendTripRuns } from "./frequencies.js";
import { createIntegerArray } from "./integerArrays.js";

function compareRuns(left, right) {
  return left.startSec - right.startSec || compareIds(left.trip, right.trip) || left.flags - right.flags;
}

/** `profileStarts` maps each profile, its arrival offsets followed by its dwell times, to its start. */
async function concatenateProfiles(task, profileStarts, offsetCount, maxOffsetSec) {
  const arrivalOffsets = createIntegerArray(offsetCount, maxOffsetSec);
  const departureOffsets = createIntegerArray(offsetCount, maxOffsetSec);
  let hasDwellTime = false;
  await task.visitValues([...profileStarts.keys()], (profile) => {
    const start = profileStarts.get(profile);
    const stopCount = profile.length / 2;
    for (let stopPosition = 0; stopPosition < stopCount; stopPosition++) {
      const arrivalSec = profile[stopPosition];
      const dwellSec = profile[stopCount + stopPosition];
      arrivalOffsets[start + stopPosition] = arrivalSec;
      departureOffsets[start + stopPosition] = arrivalSec + dwellSec;
      if (dwellSec !== 0) hasDwellTime = true;
    }
  });
  // Many feeds have no dwell times. One array then serves as both, in memory and in the database.
  return { arrivalOffsets, departureOffsets: hasDwellTime ? departureOffsets : arrivalOffsets };
}

/** Returns `{ trips, profiles }`. It sets each pattern's trip range and each source trip's `index`. */
export async function buildTripColumns(
  task,
  { patternGroups, runCount, serviceIndexes, headsignIndexes, shapeIndexesById },
) {
  const trips = {
    ids: [],
    patternIndexes: createIntegerArray(runCount, patternGroups.length),
    serviceIndexes: createIntegerArray(runCount, serviceIndexes.size),
    startSecs: new Int32Array(runCount),
    profileStarts: new Int32Array(runCount),
    headsignIndexes: createIntegerArray(runCount, headsignIndexes.size),
    shapeIndexes: createIntegerArray(runCount, shapeIndexesById.size),
    nextTripIndexes: createIntegerArray(runCount, runCount).fill(-1),
    flags: new Uint8Array(runCount),
  };
  const profileStarts = new Map();
  let offsetCount = 0;
  let maxOffsetSec = 0;

  function allocateProfile(profile) {
    const start = offsetCount;
    profileStarts.set(profile, start);
    offsetCount += profile.length / 2;
    return start;
  }

  function appendRun({ trip, startSec, flags }) {
    const index = trips.ids.length;
    trip.index = index;
    trips.ids.push(trip.id);
    trips.serviceIndexes[index] = serviceIndexes.get(trip.service);
    trips.startSecs[index] = startSec;
    trips.profileStarts[index] = profileStarts.get(trip.profile) ?? allocateProfile(trip.profile);
    trips.headsignIndexes[index] = headsignIndexes.get(trip.headsign);
    trips.shapeIndexes[index] = shapeIndexesById.get(trip.shapeId) ?? -1;
    trips.flags[index] = flags;
  }

  for (const { pattern, trips: sourceTrips } of patternGroups) {
    const runs = [];
    await task.visitValues(sourceTrips, (trip) => appendTripRuns(runs, trip));
    pattern.firstTripIndex = trips.ids.length;
    pattern.tripCount = runs.length;
    await task.visitValues(await task.sortValues(runs, compareRuns), appendRun);
    trips.patternIndexes.fill(pattern.index, pattern.firstTripIndex, trips.ids.length);
    maxOffsetSec = Math.max(maxOffsetSec, pattern.maxDurationSec);
  }
  return { trips, profiles: await concatenateProfiles(task, profileStarts, offsetCount, maxOffsetSec) };
}
