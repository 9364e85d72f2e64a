/**
 * A route, as RAPTOR uses the word, holds the chains that run the same sequence of patterns. The stop at which two
 * trips join has two positions: riders alight at the first and board at the second.
 */
import { STOP_FLAGS } from "../schedule/flags.js";
import { getTripPattern } from "../schedule/stopTimes.js";
import { concatenateTypedArrays } from "../utils/typedArrays.js";
import { createChain, splitOvertakingChains } from "./chainTimes.js";
import { FORWARD } from "./directions.js";

/** Returns the pattern's `stopFlags` with no drop-off at its first stop and no pickup at its last. */
function getAccessFlags({ stopFlags }) {
  const flags = stopFlags.slice();
  flags[0] |= STOP_FLAGS.noDropOff;
  flags[flags.length - 1] |= STOP_FLAGS.noPickup;
  return flags;
}

/** Returns a route, as yet without chains, that has one position for each stop time of `tripIndexes`. */
export function createRoute(schedule, tripIndexes) {
  const patterns = tripIndexes.map((tripIndex) => getTripPattern(schedule, tripIndex));
  const stopSequences = patterns.map((pattern) => pattern.stopIndexes);
  return {
    stopIndexes: concatenateTypedArrays(stopSequences, Int32Array),
    stopFlags: concatenateTypedArrays(patterns.map(getAccessFlags), Uint8Array),
    chainSources: [],
    forwardGroups: null,
    backwardGroups: null,
  };
}

/** Returns the route's chains in groups that do not overtake, each in ascending order of signed time. */
export function getChainGroups(schedule, route, direction) {
  if (route.forwardGroups === null) {
    const chains = route.chainSources.map((source) => createChain(schedule, source));
    route.forwardGroups = splitOvertakingChains(schedule, chains, route.stopIndexes.length);
    route.backwardGroups = route.forwardGroups.map((group) => group.slice().reverse());
  }
  return direction === FORWARD ? route.forwardGroups : route.backwardGroups;
}
