/**
 * Stay-on-board chains: the trips that one vehicle runs in a row with riders on board. Most chains have one trip.
 * A chain's time at a stop position is `startSec` plus its offset at `offsetStart + position`.
 */
import { findPatternTrips } from "../schedule/serviceDays.js";
import { getArrivalSec, getTripPattern } from "../schedule/stopTimes.js";

/** Returns the offsets of consecutive trips in one array, relative to the start of the first trip. */
function concatenateOffsets(schedule, tripIndexes, offsets) {
  const { startSecs, profileStarts } = schedule.trips;
  const chainOffsets = [];
  for (const tripIndex of tripIndexes) {
    const tripOffsetSec = startSecs[tripIndex] - startSecs[tripIndexes[0]];
    const profileEnd = profileStarts[tripIndex] + getTripPattern(schedule, tripIndex).stopIndexes.length;
    for (let index = profileStarts[tripIndex]; index < profileEnd; index++) {
      chainOffsets.push(tripOffsetSec + offsets[index]);
    }
  }
  return chainOffsets;
}

/** Adds the times to a chain of `tripIndexes`. `dayStartSec` is the start of `serviceDay` in network time. */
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
