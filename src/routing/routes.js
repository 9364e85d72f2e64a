/**
 * A route, as RAPTOR uses the word, holds the chains that run the same sequence of patterns. The stop at which two
 * trips join has two positions: riders alight at the first and board at the second.
 */
import { STOP_FLAGS } from "../schedule/flags.js";
import { getTripPattern, isDeparture } from "../schedule/stopTimes.js";
import { createChain, splitOvertakingChains } from "./chainTimes.js";
import { FORWARD } from "./directions.js";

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

/** Returns the route's chains in groups that do not overtake, each in ascending order of signed time. */
export function getChainGroups(schedule, route, direction) {
  if (route.forwardGroups === null) {
    const chains = route.chainSources.map((source) => createChain(schedule, source));
    route.forwardGroups = splitOvertakingChains(schedule, chains, route.visits.length);
    route.backwardGroups = route.forwardGroups.map((group) => group.slice().reverse());
  }
  return direction === FORWARD ? route.forwardGroups : route.backwardGroups;
}
