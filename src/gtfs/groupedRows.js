/**
 * Compact storage for millions of rows that arrive in any order and are read back by group, in sequence order:
 * stop times by trip, and points by shape. The rows of a group form a linked list in fixed-size pages, so the
 * store never copies itself to grow and needs no global sort.
 */

// A row is [index of the group's previous row, sequence, value 0, value 1, value 2, value 3].
const ROW_LENGTH = 6;
const PAGE_SHIFT = 14;
const PAGE_ROW_COUNT = 1 << PAGE_SHIFT;
const PAGE_MASK = PAGE_ROW_COUNT - 1;

/** Sorts the first `rowCount` rows by sequence, keeps the first of equal ones and returns the new count. */
function sortRows(sequences, columns, rowCount) {
  const rowIndexes = Array.from({ length: rowCount }, (_, rowIndex) => rowIndex)
    .sort((left, right) => sequences[left] - sequences[right] || left - right)
    .filter((rowIndex, rank, sorted) => rank === 0 || sequences[rowIndex] !== sequences[sorted[rank - 1]]);
  for (const column of columns) {
    const values = column.slice(0, rowCount);
    for (let rank = 0; rank < rowIndexes.length; rank++) column[rank] = values[rowIndexes[rank]];
  }
  return rowIndexes.length;
}

export function createGroupedRows(groupCount) {
  // Hermes indexes plain arrays faster than typed ones, so only the pages are typed.
  const lastRowIndexes = new Array(groupCount).fill(-1);
  const rowCounts = new Array(groupCount).fill(0);
  const sequences = [];
  const columns = [[], [], [], []];
  const [column0, column1, column2, column3] = columns;
  const pages = [];
  let lastPage = null;
  let totalRowCount = 0;

  /** The values are 32-bit integers. Returns false, and stores nothing, unless `sequence` is a uint32. */
  function appendRow(groupIndex, sequence, value0, value1, value2, value3) {
    if (sequence !== sequence >>> 0) return false;
    const offset = (totalRowCount & PAGE_MASK) * ROW_LENGTH;
    if (offset === 0) {
      lastPage = new Int32Array(PAGE_ROW_COUNT * ROW_LENGTH);
      pages.push(lastPage);
    }
    const page = lastPage;
    page[offset] = lastRowIndexes[groupIndex];
    page[offset + 1] = sequence;
    page[offset + 2] = value0;
    page[offset + 3] = value1;
    page[offset + 4] = value2;
    page[offset + 5] = value3;
    lastRowIndexes[groupIndex] = totalRowCount++;
    rowCounts[groupIndex]++;
    return true;
  }

  /** Overwrites the start of each of `columns` with the values of a group, and returns its row count. */
  function loadGroup(groupIndex) {
    const rowCount = rowCounts[groupIndex];
    while (sequences.length < rowCount) {
      sequences.push(0);
      for (const column of columns) column.push(0);
    }
    let rowIndex = lastRowIndexes[groupIndex];
    let nextSequence = Infinity;
    let isSorted = true;
    for (let rank = rowCount - 1; rank >= 0; rank--) {
      const page = pages[rowIndex >> PAGE_SHIFT];
      const offset = (rowIndex & PAGE_MASK) * ROW_LENGTH;
      const sequence = page[offset + 1] >>> 0;
      if (sequence >= nextSequence) isSorted = false;
      nextSequence = sequence;
      sequences[rank] = sequence;
      column0[rank] = page[offset + 2];
      column1[rank] = page[offset + 3];
      column2[rank] = page[offset + 4];
      column3[rank] = page[offset + 5];
      rowIndex = page[offset];
    }
    return isSorted ? rowCount : sortRows(sequences, columns, rowCount);
  }

  return { appendRow, loadGroup, columns };
}
