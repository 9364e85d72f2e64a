/**
 * The times of a stay-on-board chain, in network time. A position counts the stop times of all its trips, and the
 * time there is `startSec` plus the offset at `offsetStart + position`.
 */
import { getTripPattern } from "../schedule/stopTimes.js";
import { FORWARD } from "./directions.js";

/** Returns the offsets of consecutive trips in one array, relative to the start of the first trip. */
function concatenateOffsets(schedule, tripIndexes, offsets) {
  const { startSecs, profileStarts } = schedule.trips;
  const getStopCount = (tripIndex) => getTripPattern(schedule, tripIndex).stopIndexes.length;
  const chainOffsets = new Int32Array(
    tripIndexes.reduce((sum, tripIndex) => sum + getStopCount(tripIndex), 0),
  );
  let position = 0;
  for (const tripIndex of tripIndexes) {
    const tripOffsetSec = startSecs[tripIndex] - startSecs[tripIndexes[0]];
    const profileEnd = profileStarts[tripIndex] + getStopCount(tripIndex);
    for (let index = profileStarts[tripIndex]; index < profileEnd; index++) {
      chainOffsets[position++] = tripOffsetSec + offsets[index];
    }
  }
  return chainOffsets;
}

/** Returns the chain of `tripIndexes`. `dayStartSec` is the start of `serviceDay` in network time. */
export function createChain(schedule, { tripIndexes, serviceDay, dayStartSec }) {
  const { trips, profiles } = schedule;
  const chain = {
    tripIndexes,
    serviceDay,
    startSec: dayStartSec + trips.startSecs[tripIndexes[0]],
    offsetStart: trips.profileStarts[tripIndexes[0]],
    arrivalOffsets: profiles.arrivalOffsets,
    departureOffsets: profiles.departureOffsets,
  };
  if (tripIndexes.length > 1) {
    chain.offsetStart = 0;
    chain.arrivalOffsets = concatenateOffsets(schedule, tripIndexes, profiles.arrivalOffsets);
    chain.departureOffsets =
      profiles.departureOffsets === profiles.arrivalOffsets
        ? chain.arrivalOffsets
        : concatenateOffsets(schedule, tripIndexes, profiles.departureOffsets);
  }
  return chain;
}

/** Returns the signed time at which a search gets on: the departure if FORWARD, else the arrival. */
export function getEntrySec(chain, position, direction) {
  return direction === FORWARD
    ? chain.startSec + chain.departureOffsets[chain.offsetStart + position]
    : -chain.startSec - chain.arrivalOffsets[chain.offsetStart + position];
}

/** Returns the signed time at which a search gets off: the arrival if FORWARD, else the departure. */
export function getExitSec(chain, position, direction) {
  return direction === FORWARD
    ? chain.startSec + chain.arrivalOffsets[chain.offsetStart + position]
    : -chain.startSec - chain.departureOffsets[chain.offsetStart + position];
}

/** Returns the index of the first of the sorted `chains` whose entry at `position` is `minSec` or later. */
export function findFirstChain(chains, position, direction, minSec) {
  let low = 0;
  let high = chains.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getEntrySec(chains[middle], position, direction) < minSec) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `chain` must start no earlier than `previousChain`. */
function isNeverEarlier(chain, previousChain, offsetsName, positionCount) {
  const offsets = chain[offsetsName];
  const previousOffsets = previousChain[offsetsName];
  const start = chain.offsetStart;
  const previousStart = previousChain.offsetStart;
  if (offsets === previousOffsets && start === previousStart) return true;
  const headwaySec = chain.startSec - previousChain.startSec;
  for (let position = 0; position < positionCount; position++) {
    if (headwaySec + offsets[start + position] < previousOffsets[previousStart + position]) return false;
  }
  return true;
}

/** Splits chains of one stop sequence into groups, each sorted by time, in which no chain overtakes another. */
export function splitOvertakingChains({ profiles }, chains, positionCount) {
  const hasDwellTimes = profiles.departureOffsets !== profiles.arrivalOffsets;
  const canAppendChain = (chain, previousChain) =>
    isNeverEarlier(chain, previousChain, "arrivalOffsets", positionCount) &&
    (!hasDwellTimes || isNeverEarlier(chain, previousChain, "departureOffsets", positionCount));
  const groups = [];
  for (const chain of [...chains].sort((left, right) => left.startSec - right.startSec)) {
    const group = groups.find((candidate) => canAppendChain(chain, candidate[candidate.length - 1]));
    if (group) group.push(chain);
    else groups.push([chain]);
  }
  return groups;
}
