/**
 * Compact storage for millions of rows that arrive in any order and are read back by group, in sequence order:
 * stop times by trip, and points by shape. The rows of a group form a linked list in fixed-size pages, so the
 * store never copies itself to grow and needs no global sort.
 */
import { createRowList, sortRowList } from "./rowOrder.js";

// A short row is [pointer to the group's previous row, sequence, value 0, value 1]. A long row adds values 2 and
// 3, which are usually 0. A pointer is a row's offset over all pages, which is even, plus 1 for a long row.
const SHORT_ROW_LENGTH = 4;
const LONG_ROW_LENGTH = 6;
const LONG_ROW_TAG = 1;
const PAGE_SHIFT = 16;
const PAGE_LENGTH = 1 << PAGE_SHIFT;
const OFFSET_MASK = PAGE_LENGTH - 2;

function createColumns(length) {
  return Array.from({ length: 4 }, () => new Int32Array(length));
}

/** Returns the length of the linked list that ends at `lastPointer`, and lists as many of its rows as fit. */
function listRows({ pointers, sequences }, pages, lastPointer) {
  let rowCount = 0;
  for (let pointer = lastPointer; pointer >= 0; rowCount++) {
    const page = pages[pointer >> PAGE_SHIFT];
    const offset = pointer & OFFSET_MASK;
    pointers[rowCount] = pointer;
    sequences[rowCount] = page[offset + 1];
    pointer = page[offset];
  }
  return rowCount;
}

function copyValues([column0, column1, column2, column3], pages, pointers, rowCount) {
  column2.fill(0, 0, rowCount);
  column3.fill(0, 0, rowCount);
  for (let index = 0; index < rowCount; index++) {
    const pointer = pointers[rowCount - 1 - index];
    const page = pages[pointer >> PAGE_SHIFT];
    const offset = pointer & OFFSET_MASK;
    column0[index] = page[offset + 2];
    column1[index] = page[offset + 3];
    if (pointer & LONG_ROW_TAG) {
      column2[index] = page[offset + 4];
      column3[index] = page[offset + 5];
    }
  }
}

/** The store overwrites the Int32Arrays in `pages`, which a finished store may have left, before it adds more. */
export function createGroupedRows(groupCount, pages) {
  const lastPointers = new Int32Array(groupCount).fill(-1);
  let columns = createColumns(0);
  let rowList = createRowList(0);
  let lastPage = null;
  let lastPageStart = -PAGE_LENGTH;
  let freeOffset = PAGE_LENGTH;

  function appendPage() {
    lastPageStart += PAGE_LENGTH;
    lastPage = pages[lastPageStart >> PAGE_SHIFT] ??= new Int32Array(PAGE_LENGTH);
    freeOffset = 0;
  }

  /** The values are 32-bit integers. Returns false, and stores nothing, unless `sequence` is a uint32. */
  function appendRow(groupIndex, sequence, value0, value1, value2, value3) {
    if (sequence !== sequence >>> 0) return false;
    if (freeOffset + LONG_ROW_LENGTH > PAGE_LENGTH) appendPage();
    const page = lastPage;
    const offset = freeOffset;
    page[offset] = lastPointers[groupIndex];
    page[offset + 1] = sequence;
    page[offset + 2] = value0;
    page[offset + 3] = value1;
    if (value2 === 0 && value3 === 0) {
      lastPointers[groupIndex] = lastPageStart + offset;
      freeOffset = offset + SHORT_ROW_LENGTH;
    } else {
      page[offset + 4] = value2;
      page[offset + 5] = value3;
      lastPointers[groupIndex] = lastPageStart + offset + LONG_ROW_TAG;
      freeOffset = offset + LONG_ROW_LENGTH;
    }
    return true;
  }

  /** Returns `{ rowCount, columns }`. The four columns may be longer than `rowCount`, and the next call reuses them. */
  function loadGroup(groupIndex) {
    const storedRowCount = listRows(rowList, pages, lastPointers[groupIndex]);
    if (storedRowCount > rowList.pointers.length) {
      columns = createColumns(2 * storedRowCount);
      rowList = createRowList(2 * storedRowCount);
      return loadGroup(groupIndex);
    }
    const rowCount = sortRowList(rowList, storedRowCount);
    copyValues(columns, pages, rowList.pointers, rowCount);
    return { rowCount, columns };
  }

  return { appendRow, loadGroup };
}
