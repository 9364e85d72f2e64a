/**
 * Compact storage for millions of rows that arrive in any order and are read back by group, in sequence order:
 * stop times by trip, and points by shape. The rows of a group form a linked list in fixed-size pages, so the
 * store never copies itself to grow and needs no global sort.
 */
import { createRowList, sortRowList } from "./rowOrder.js";

// A row is [index of the group's previous row, sequence, value 0, value 1, value 2, value 3].
const ROW_LENGTH = 6;
const PAGE_SHIFT = 14;
const PAGE_ROW_COUNT = 1 << PAGE_SHIFT;
const PAGE_MASK = PAGE_ROW_COUNT - 1;

export function createGroupedRows(groupCount) {
  // Hermes indexes plain arrays faster than typed ones, so only the pages are typed.
  const lastRowIndexes = new Array(groupCount).fill(-1);
  const columns = [[], [], [], []];
  const [column0, column1, column2, column3] = columns;
  const rowList = createRowList();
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
    return true;
  }

  function listGroupRows(groupIndex) {
    const { rowIndexes, sequences } = rowList;
    let rowCount = 0;
    for (let rowIndex = lastRowIndexes[groupIndex]; rowIndex >= 0; rowCount++) {
      const page = pages[rowIndex >> PAGE_SHIFT];
      const offset = (rowIndex & PAGE_MASK) * ROW_LENGTH;
      rowIndexes[rowCount] = rowIndex;
      sequences[rowCount] = page[offset + 1] >>> 0;
      rowIndex = page[offset];
    }
    return sortRowList(rowList, rowCount);
  }

  /** Overwrites the start of each of `columns` with the values of a group, and returns its row count. */
  function loadGroup(groupIndex) {
    const rowCount = listGroupRows(groupIndex);
    const { rowIndexes } = rowList;
    for (let index = 0; index < rowCount; index++) {
      const rowIndex = rowIndexes[rowCount - 1 - index];
      const page = pages[rowIndex >> PAGE_SHIFT];
      const offset = (rowIndex & PAGE_MASK) * ROW_LENGTH;
      column0[index] = page[offset + 2];
      column1[index] = page[offset + 3];
      column2[index] = page[offset + 4];
      column3[index] = page[offset + 5];
    }
    return rowCount;
  }

  return { appendRow, loadGroup, columns };
}
