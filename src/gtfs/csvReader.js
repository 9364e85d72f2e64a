/** Splits a byte stream into batches of complete CSV rows. */
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import Papa from "papaparse";
import { IMPORT_LIMITS } from "../config/importLimits.js";
import { createImportError, createLimitError } from "./importErrors.js";

const LINE_FEED = 0x0a;
// The first wins a tie, so a tab that pads another delimiter is not taken for one.
const DELIMITERS = [",", ";", "\t"];
const COLUMN_NAME_PATTERN = /^[\s"]*\w+[\s"]*$/;

/** Returns the delimiter that gives the header the most GTFS-style names, or undefined when all rows are empty. */
function detectDelimiter(text) {
  const header = /[^\s,;"].*/.exec(text)?.[0];
  if (header === undefined) return undefined;
  const nameCounts = DELIMITERS.map(
    (delimiter) => header.split(delimiter).filter((cell) => COLUMN_NAME_PATTERN.test(cell)).length,
  );
  return DELIMITERS[nameCounts.indexOf(Math.max(...nameCounts))];
}

/** papaparse opens a quoted cell only at its first character, so this removes the padding before a quote. */
function trimQuotedCells(text, delimiter) {
  if (!text.includes(' "') && (delimiter === "\t" || !text.includes('\t"'))) return text;
  const padding = delimiter === "\t" ? " *" : "[ \\t]*";
  const quotedCellPattern = new RegExp(`(^|[\\n${delimiter}])${padding}("[^"]*(?:""[^"]*)*)`, "g");
  return text.replace(quotedCellPattern, "$1$2");
}

function parseText(text, delimiter) {
  const hasQuotes = text.includes('"');
  const results = [];
  // A quoted cell may hold a line break, which must not depend on the file's line endings.
  Papa.parse(hasQuotes ? trimQuotedCells(text.replaceAll("\r\n", "\n"), delimiter) : text, {
    delimiter,
    // With a guessed newline, papaparse merges rows that have mixed line endings. A CR may stay in the last cell.
    newline: "\n",
    fastMode: !hasQuotes,
    // V8 allocates the parser in the old generation and promotes whatever it still references. Aborting
    // drops the text, and readBatch empties the rows.
    chunk({ data, errors }, parser) {
      results.push({ rows: data, errors });
      parser.abort();
    },
  });
  return results.pop();
}

/** Returns the offset after the last line feed in `bytes` before `end`, or 0. */
function findLineStart(bytes, end) {
  return bytes.subarray(0, end).lastIndexOf(LINE_FEED) + 1;
}

/** Returns the offset of the row whose `cells`, the last of them an open quoted cell, stop at `end`. */
function findOpenRowStart(bytes, end, cells) {
  let start = end;
  for (let lineCount = cells.join("").split("\n").length - 1; lineCount > 0; lineCount--) {
    start = findLineStart(bytes, start - 1);
  }
  return start;
}

/**
 * Returns `readBatch()`, which reads up to `chunkBytes` with `readChunk` and returns
 * `{ rows, firstRowNumber, isLast, error }`. Cells are not trimmed, and empty rows are included. `error` describes
 * a malformed row that follows `rows`. The caller throws it after those, so that the first fault is reported.
 * `rows` is valid until the next call.
 */
export function createCsvReader(readChunk, { fileName, chunkBytes }) {
  const { maxRowBytes } = IMPORT_LIMITS;
  // Holds the incomplete last row of the previous chunk, followed by the next chunk.
  const buffer = new Uint8Array(maxRowBytes + 1);
  let bufferedBytes = 0;
  let nextRowNumber = 1;
  let delimiter;
  let previousRows = [];

  function parseCompleteRows(isLast) {
    const end = isLast ? bufferedBytes : findLineStart(buffer, bufferedBytes);
    const text = utf8toStringLoose(buffer.subarray(0, end)).replace(/^\uFEFF/, "");
    delimiter ??= detectDelimiter(text);
    // Before the header, the delimiter is unknown and every row is empty.
    if (delimiter === undefined) return { rows: text.split("\n").slice(1).fill([]), end };

    const { rows, errors } = parseText(isLast ? `${text}\n` : text, delimiter);
    const lastCells = rows.pop();
    const [error] = errors;
    if (!error) return { rows, end };
    const isUnclosed = error.code === "MissingQuotes";
    if (isUnclosed && !isLast) return { rows, end: findOpenRowStart(buffer, end, lastCells) };
    const description = `a quoted cell ${isUnclosed ? "is never closed" : "has text after its closing quote"}`;
    const details = { fileName, row: nextRowNumber + error.row };
    return {
      rows: rows.slice(0, error.row),
      end,
      error: createImportError("INVALID_CSV", description, details),
    };
  }

  return function readBatch() {
    previousRows.length = 0;
    const { byteCount, isLast } = readChunk(buffer.subarray(bufferedBytes, bufferedBytes + chunkBytes));
    bufferedBytes += byteCount;
    const { rows, end, error } = parseCompleteRows(isLast);
    buffer.copyWithin(0, end, bufferedBytes);
    bufferedBytes -= end;
    if (bufferedBytes > maxRowBytes) {
      throw createLimitError("the row size in bytes", maxRowBytes, { fileName, row: nextRowNumber });
    }
    const firstRowNumber = nextRowNumber;
    nextRowNumber += rows.length;
    previousRows = rows;
    return { rows, firstRowNumber, isLast, error };
  };
}
