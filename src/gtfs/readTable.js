/** Reads one GTFS file as a table: it matches the header, then passes on the rows that fit it. */
import { IMPORT_LIMITS } from "../config/importLimits.js";
import { copyText, isBlankRow } from "./cellValues.js";
import { createCsvReader } from "./csvReader.js";
import { REQUIRED_FILE_NAMES } from "./feedEntries.js";
import { createImportError, createLimitError, truncateValue } from "./importErrors.js";
import { createEntryReader } from "./zipEntryReader.js";

/** Returns the index of each column of `table` by name. An absent optional column has index -1. */
function matchHeader({ fileName, requiredColumns = [], optionalColumns = [] }, cells, row) {
  const names = cells.map((cell) => cell.trim().toLowerCase());
  if (names.some((name) => /\r(?!\n)/.test(name))) {
    throw createImportError("INVALID_CSV", "line endings must be LF or CRLF, got CR", { fileName, row });
  }
  const column = requiredColumns.find((name) => !names.includes(name));
  if (column) {
    const header = JSON.stringify(truncateValue(cells.join().trim()));
    const description = `the required column ${column} is absent from the header ${header}`;
    throw createImportError("MISSING_COLUMN", description, { fileName, row, column });
  }
  return Object.fromEntries(
    [...requiredColumns, ...optionalColumns].map((name) => [name, names.indexOf(name)]),
  );
}

/**
 * Streams the file of `table` (`{ fileName, requiredColumns, optionalColumns, rowLimitName }`), if the feed has
 * it. `createRowVisitor(columnIndexes)` returns the function that receives each `(cells, rowNumber)`. Short rows
 * are padded. Cells are not trimmed, and all of them may be blank.
 */
export async function readTable(context, table, createRowVisitor) {
  const { file, entries, task, warnings, chunkBytes, progressPerByte } = context;
  const { fileName, rowLimitName = "maxOtherRowCount" } = table;
  const maxRowCount = IMPORT_LIMITS[rowLimitName];
  if (!entries.has(fileName)) return;
  const readEntryChunk = createEntryReader(file, entries.get(fileName));
  let visitRow = null;
  let columnCount = -1;
  let rowCount = 0;

  function readChunk(target) {
    const chunk = readEntryChunk(target);
    task.addProgress(chunk.byteCount * progressPerByte);
    return chunk;
  }

  /** Handles the header and any row whose length differs from it. Returns whether `cells` is a data row. */
  function normalizeRow(cells, rowNumber) {
    if (isBlankRow(cells)) return false;
    if (!visitRow) {
      visitRow = createRowVisitor(matchHeader(table, cells, rowNumber));
      columnCount = cells.length;
      return false;
    }
    while (cells.length < columnCount) cells.push("");
    const extraText = cells.slice(columnCount).join(" ").trim();
    if (extraText !== "") warnings.addWarning("EXTRA_CELLS", fileName, extraText);
    return extraText === "";
  }

  function visitBatch({ rows, firstRowNumber }) {
    for (let index = 0, end = rows.length; index < end; index++) {
      const cells = rows[index];
      const row = firstRowNumber + index;
      if (cells.length !== columnCount && !normalizeRow(cells, row)) continue;
      if (++rowCount > maxRowCount) throw createLimitError("the row count", maxRowCount, { fileName, row });
      visitRow(cells, row);
    }
  }

  const readBatch = createCsvReader(readChunk, { fileName, chunkBytes });
  for (let isLast = false; !isLast;) {
    await task.yieldIfDue();
    const batch = readBatch();
    visitBatch(batch);
    if (batch.error) throw batch.error;
    isLast = batch.isLast;
  }
  if (!visitRow && REQUIRED_FILE_NAMES.includes(fileName)) matchHeader(table, [], 1);
}

/** Returns `cell` as trimmed text that is safe to retain, and reports bytes that were not UTF-8. */
export function readCellText(context, fileName, cell) {
  if (cell === "") return cell;
  const text = copyText(cell.trim());
  if (text.includes("\uFFFD")) context.warnings.addWarning("INVALID_ENCODING", fileName, text);
  return text;
}

/** Calls `visitRecord(record, rowNumber)` for each non-empty row. `record` has text for each column of `table`. */
export function readRecords(context, table, visitRecord) {
  return readTable(context, table, (columnIndexes) => {
    const names = Object.keys(columnIndexes);
    const indexes = Object.values(columnIndexes);
    return (cells, rowNumber) => {
      if (isBlankRow(cells)) return;
      const record = {};
      for (let index = 0; index < names.length; index++) {
        const columnIndex = indexes[index];
        record[names[index]] =
          columnIndex < 0 ? "" : readCellText(context, table.fileName, cells[columnIndex]);
      }
      visitRecord(record, rowNumber);
    };
  });
}

/** Returns a Map from each id in `table.idColumn` to `createEntity(record, index)` of its first row. */
export async function readEntities(context, table, createEntity) {
  const entities = new Map();
  await readRecords(context, table, (record) => {
    const id = record[table.idColumn];
    if (id === "") context.warnings.addWarning("INVALID_ROW", table.fileName, `blank ${table.idColumn}`);
    else if (!entities.has(id)) entities.set(id, createEntity(record, entities.size));
  });
  return entities;
}
