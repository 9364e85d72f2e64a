/**
 * A route, as RAPTOR uses the word, holds the chains that run the same sequence of patterns. The stop at which two
 * trips join has two positions: riders alight at the first and board at the second.
 */
import { STOP_FLAGS } from "../schedule/flags.js";
import { getTripPattern, isDeparture } from "../schedule/stopTimes.js";
import { createChain, splitOvertakingChains } from "./chains.js";
import { BACKWARD, FORWARD } from "./directions.js";

/** Returns a route, as yet without chains, that has one visit for each stop time of `tripIndexes`. */
export function createRoute(schedule, routeIndex, tripIndexes) {
  const visits = [];
  for (const tripIndex of tripIndexes) {
    const pattern = getTripPattern(schedule, tripIndex);
    const { stopIndexes, stopFlags } = pattern;
    const stopCount = stopIndexes.length;
    for (let stopPosition = 0; stopPosition < stopCount; stopPosition++) {
      visits.push({
        routeIndex,
        position: visits.length,
        stopIndex: stopIndexes[stopPosition],
        canBoard: isDeparture(pattern, stopPosition),
        canAlight: stopPosition > 0 && (stopFlags[stopPosition] & STOP_FLAGS.noDropOff) === 0,
      });
    }
  }
  return { visits, chainSources: [], forwardGroups: null, backwardGroups: null };
}

/** A backward search enters a chain where riders alight and exits it where they board. */
function orientChain(chain, direction) {
  return {
    tripIndexes: chain.tripIndexes,
    serviceDay: chain.serviceDay,
    direction,
    startSec: chain.startSec,
    offsetStart: chain.offsetStart,
    entryOffsets: direction === FORWARD ? chain.departureOffsets : chain.arrivalOffsets,
    exitOffsets: direction === FORWARD ? chain.arrivalOffsets : chain.departureOffsets,
  };
}

/** Returns the route's chains in groups that do not overtake, each in ascending order of signed time. */
export function getChainGroups(schedule, route, direction) {
  if (route.forwardGroups === null) {
    const chains = route.chainSources.map((source) => createChain(schedule, source));
    const groups = splitOvertakingChains(schedule, chains, route.visits.length);
    route.forwardGroups = groups.map((group) => group.map((chain) => orientChain(chain, FORWARD)));
    route.backwardGroups = groups.map((group) =>
      group.map((chain) => orientChain(chain, BACKWARD)).reverse(),
    );
  }
  return direction === FORWARD ? route.forwardGroups : route.backwardGroups;
}

export function getEntrySec(chain, position) {
  return chain.direction * (chain.startSec + chain.entryOffsets[chain.offsetStart + position]);
}

export function getExitSec(chain, position) {
  return chain.direction * (chain.startSec + chain.exitOffsets[chain.offsetStart + position]);
}

/** Returns the index of the first chain below `endIndex` whose entry at `position` is `minSec` or later. */
export function findFirstChain(chains, endIndex, position, minSec) {
  let low = 0;
  let high = endIndex;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getEntrySec(chains[middle], position) < minSec) low = middle + 1;
    else high = middle;
  }
  return low;
}
