/** Aligns one sequence with another along a longest common subsequence (Hunt and Szymanski, 1977). */
import { groupByKey } from "./collections.js";
import { findLowerBound } from "./sortedArrays.js";

/** Returns the last link of a list of `{ index, referenceIndex, previous }` matches, or undefined. */
function findLongestMatchList(reference, sequence) {
  const indexesByValue = groupByKey([...reference.keys()].reverse(), (index) => reference[index]);
  // Entry n is the common subsequence of length n + 1 that ends earliest in `reference`.
  const endIndexes = [];
  const endMatches = [];
  sequence.forEach((value, index) => {
    for (const referenceIndex of indexesByValue.get(value) ?? []) {
      const prefixLength = findLowerBound(endIndexes, referenceIndex);
      if (endIndexes[prefixLength] === referenceIndex) continue;
      endIndexes[prefixLength] = referenceIndex;
      endMatches[prefixLength] = { index, referenceIndex, previous: endMatches[prefixLength - 1] };
    }
  });
  return endMatches.pop();
}

/** Returns the index in `reference` of each element of `sequence`, or -1. The matched indexes ascend. */
export function alignSequence(reference, sequence) {
  const referenceIndexes = sequence.map(() => -1);
  let nextIndex = -1;
  for (let match = findLongestMatchList(reference, sequence); match; match = match.previous) {
    // Of a repeated value's occurrences, prefer the one that is adjacent to the next match.
    nextIndex = reference[nextIndex - 1] === sequence[match.index] ? nextIndex - 1 : match.referenceIndex;
    referenceIndexes[match.index] = nextIndex;
  }
  return referenceIndexes;
}
