/** Finds the trips that continue as another trip with riders on board. */
import { compareIds } from "./cellValues.js";

const MAX_LAYOVER_SEC = 119;

function compareBlockTrips(left, right) {
  return left.startSec - right.startSec || left.endSec - right.endSec || compareIds(left, right);
}

function isContinuation(previousTrip, trip) {
  const layoverSec = trip.startSec - previousTrip.endSec;
  const previousStops = previousTrip.pattern.sequence.stops;
  return (
    layoverSec >= 0 &&
    layoverSec <= MAX_LAYOVER_SEC &&
    trip.line.mode === previousTrip.line.mode &&
    trip.pattern.sequence.stops[0] === previousStops[previousStops.length - 1]
  );
}

/** Returns the non-frequency trips of each pair of service and block. */
async function groupTripsByBlock(task, trips) {
  const blocks = [];
  const blocksByService = new Map();
  await task.visitValues(trips, (trip) => {
    if (trip.blockId === "" || trip.frequencies) return;
    if (!blocksByService.has(trip.service)) blocksByService.set(trip.service, new Map());
    const blocksById = blocksByService.get(trip.service);
    if (!blocksById.has(trip.blockId)) {
      blocksById.set(trip.blockId, []);
      blocks.push(blocksById.get(trip.blockId));
    }
    blocksById.get(trip.blockId).push(trip);
  });
  return blocks;
}

/** Fills the column `nextTripIndexes`. Each of `trips` must have its `index`. */
export async function linkContinuations(task, trips, nextTripIndexes) {
  for (const block of await groupTripsByBlock(task, trips)) {
    const blockTrips = await task.sortValues(block, compareBlockTrips);
    for (let rank = 1; rank < blockTrips.length; rank++) {
      const previousTrip = blockTrips[rank - 1];
      const trip = blockTrips[rank];
      if (isContinuation(previousTrip, trip)) nextTripIndexes[previousTrip.index] = trip.index;
    }
  }
}
