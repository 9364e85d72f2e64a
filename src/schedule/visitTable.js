/**
 * An index from a stop to its visits: the positions at which it occurs in a list of stop sequences. Visits are
 * numbered through all sequences, and those of one stop form a linked list. Building the table allocates nothing per
 * visit, which keeps a screen's first query within a frame on Hermes.
 */

/** Each of `sequences` has `stopIndexes`. In `firstVisitIndexes` and `nextVisitIndexes`, -1 ends a list. */
export function createVisitTable(sequences, stopCount) {
  let visitIndex = sequences.reduce((count, { stopIndexes }) => count + stopIndexes.length, 0);
  const firstVisitIndexes = new Int32Array(stopCount).fill(-1);
  const nextVisitIndexes = new Int32Array(visitIndex);
  const sequenceIndexes = new Int32Array(visitIndex);
  const positions = new Int32Array(visitIndex);
  // Prepending the visits in descending order leaves each list ascending.
  for (let sequenceIndex = sequences.length - 1; sequenceIndex >= 0; sequenceIndex--) {
    const { stopIndexes } = sequences[sequenceIndex];
    for (let position = stopIndexes.length - 1; position >= 0; position--) {
      const stopIndex = stopIndexes[position];
      visitIndex--;
      sequenceIndexes[visitIndex] = sequenceIndex;
      positions[visitIndex] = position;
      nextVisitIndexes[visitIndex] = firstVisitIndexes[stopIndex];
      firstVisitIndexes[stopIndex] = visitIndex;
    }
  }
  return { firstVisitIndexes, nextVisitIndexes, sequenceIndexes, positions };
}

/** Returns the visits of `stopIndex`, in ascending order, as indexes into `sequenceIndexes` and `positions`. */
export function listVisitIndexes({ firstVisitIndexes, nextVisitIndexes }, stopIndex) {
  const visitIndexes = [];
  for (let index = firstVisitIndexes[stopIndex]; index >= 0; index = nextVisitIndexes[index]) {
    visitIndexes.push(index);
  }
  return visitIndexes;
}
