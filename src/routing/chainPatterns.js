/**
 * A chain pattern, a "route" in RAPTOR, holds the chains that run the same sequence of patterns. The stop at which two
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

/** Returns a chain pattern, as yet without chains, that has one position for each stop time of `tripIndexes`. */
export function createChainPattern(schedule, tripIndexes) {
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

/** Returns the chain pattern's chains in groups that do not overtake, each in ascending order of signed time. */
export function getChainGroups(schedule, chainPattern, direction) {
  if (chainPattern.forwardGroups === null) {
    const chains = chainPattern.chainSources.map((source) => createChain(schedule, source));
    chainPattern.forwardGroups = splitOvertakingChains(schedule, chains, chainPattern.stopIndexes.length);
    chainPattern.backwardGroups = chainPattern.forwardGroups.map((group) => group.slice().reverse());
  }
  return direction === FORWARD ? chainPattern.forwardGroups : chainPattern.backwardGroups;
}
