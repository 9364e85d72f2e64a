/**
 * Orders the rows of one group by descending sequence, in place, and drops rows that repeat a sequence.
 * `pointers` and `sequences` are reused arrays whose first `rowCount` elements run from the group's last row
 * in the file to its first. The first row with a sequence is therefore written last, and wins.
 */

// Sequences whose range is at most this multiple of their count are sorted without comparisons.
const MAX_DENSE_RANGE_FACTOR = 16;
const MAX_SLOT_COUNT = 65_536;

function sortDenseRows({ pointers, sequences, slots }, rowCount, maxSequence, slotCount) {
  slots.fill(-1, 0, slotCount);
  for (let index = 0; index < rowCount; index++) slots[maxSequence - sequences[index]] = pointers[index];
  let keptRowCount = 0;
  for (let slot = 0; slot < slotCount; slot++) {
    const pointer = slots[slot];
    if (pointer >= 0) pointers[keptRowCount++] = pointer;
  }
  return keptRowCount;
}

function sortSparseRows({ pointers, sequences }, rowCount) {
  const pointersBySequence = new Map();
  for (let index = 0; index < rowCount; index++) pointersBySequence.set(sequences[index], pointers[index]);
  const sortedSequences = sequences.subarray(0, rowCount).sort();
  let keptRowCount = 0;
  let previousSequence = -1;
  for (let index = rowCount - 1; index >= 0; index--) {
    const sequence = sortedSequences[index];
    if (sequence !== previousSequence) pointers[keptRowCount++] = pointersBySequence.get(sequence);
    previousSequence = sequence;
  }
  return keptRowCount;
}

export function createRowList(capacity) {
  return {
    pointers: new Int32Array(capacity),
    sequences: new Uint32Array(capacity),
    slots: new Int32Array(MAX_SLOT_COUNT),
  };
}

/** Reorders `rowList.pointers` and returns the number of rows that it keeps. */
export function sortRowList(rowList, rowCount) {
  const { sequences } = rowList;
  let minSequence = Infinity;
  let maxSequence = 0;
  let isSorted = true;
  for (let index = 0; index < rowCount; index++) {
    const sequence = sequences[index];
    if (sequence < minSequence) minSequence = sequence;
    else isSorted = false;
    if (sequence > maxSequence) maxSequence = sequence;
  }
  if (isSorted) return rowCount;
  const slotCount = maxSequence - minSequence + 1;
  const isDense = slotCount <= rowCount * MAX_DENSE_RANGE_FACTOR && slotCount <= MAX_SLOT_COUNT;
  return isDense
    ? sortDenseRows(rowList, rowCount, maxSequence, slotCount)
    : sortSparseRows(rowList, rowCount);
}
