/** Reads the central directory of a zip or zip64 archive. Offsets follow PKWARE's APPNOTE, section 4.3. */
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import { IMPORT_LIMITS } from "../config/importLimits.js";
import { createArchiveError, createLimitError } from "./importErrors.js";

const END_RECORD = { name: "end of central directory record", signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { name: "zip64 locator", signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD = { name: "zip64 end record", signature: 0x06064b50, byteCount: 56 };
const CENTRAL_HEADER = { name: "central directory header", signature: 0x02014b50, byteCount: 46 };
const LOCAL_HEADER = { name: "local file header", signature: 0x04034b50, byteCount: 30 };

const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;

/** Returns exactly `byteCount` bytes of `file`. */
export function readFileRange(file, offset, byteCount) {
  const isInRange = offset + byteCount <= file.byteCount;
  const bytes = isInRange && byteCount > 0 ? file.readBytes(offset, byteCount) : new Uint8Array(0);
  if (bytes.length !== byteCount) {
    throw createArchiveError(`The archive is truncated: it lacks ${byteCount} bytes at offset ${offset}`);
  }
  return bytes;
}

function readView(file, offset, byteCount) {
  const bytes = readFileRange(file, offset, byteCount);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view, offset) {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasRecord(view, offset, { signature, byteCount }) {
  return offset >= 0 && offset + byteCount <= view.byteLength && view.getUint32(offset, true) === signature;
}

function assertRecord(view, offset, record) {
  if (!hasRecord(view, offset, record)) {
    throw createArchiveError(`The file is not a complete zip archive: missing ${record.name}`);
  }
}

function readRecord(file, offset, record) {
  const view = readView(file, offset, record.byteCount);
  assertRecord(view, 0, record);
  return view;
}

function locateCentralDirectory(file) {
  const maxTailBytes = ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTES;
  const tailBytes = Math.min(file.byteCount, maxTailBytes);
  const tail = readView(file, file.byteCount - tailBytes, tailBytes);
  let endOffset = tailBytes - END_RECORD.byteCount;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset--;
  assertRecord(tail, endOffset, END_RECORD);

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (!hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    return { byteCount: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true) };
  }
  const zip64Record = readRecord(file, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
  return { byteCount: getUint64(zip64Record, 40), offset: getUint64(zip64Record, 48) };
}

/** Replaces the placeholders of `entry` with the values of the zip64 field in the extra data [start, end). */
function applyZip64Field(entry, view, start, end) {
  let offset = start;
  while (offset + 4 <= end && view.getUint16(offset, true) !== ZIP64_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const key of ["byteCount", "compressedByteCount", "headerOffset"]) {
    if (entry[key] !== ZIP64_PLACEHOLDER || offset + 8 > end) continue;
    entry[key] = getUint64(view, offset);
    offset += 8;
  }
}

function parseCentralHeader(view, offset) {
  assertRecord(view, offset, CENTRAL_HEADER);
  const pathStart = offset + CENTRAL_HEADER.byteCount;
  const extraStart = pathStart + view.getUint16(offset + 28, true);
  const extraEnd = extraStart + view.getUint16(offset + 30, true);
  const nextOffset = extraEnd + view.getUint16(offset + 32, true);
  if (nextOffset > view.byteLength) throw createArchiveError("The central directory is truncated");
  const entry = {
    path: utf8toStringLoose(new Uint8Array(view.buffer, view.byteOffset + pathStart, extraStart - pathStart)),
    isEncrypted: (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) !== 0,
    method: view.getUint16(offset + 10, true),
    checksum: view.getUint32(offset + 16, true),
    compressedByteCount: view.getUint32(offset + 20, true),
    byteCount: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  applyZip64Field(entry, view, extraStart, extraEnd);
  return { entry, nextOffset };
}

/** Returns the archive's entries. It checks the declared sizes against the limits and inflates nothing. */
export function readZipEntries(file) {
  const { maxZipBytes, maxCentralDirectoryBytes, maxUnzippedBytes } = IMPORT_LIMITS;
  if (file.byteCount > maxZipBytes) {
    throw createLimitError(`The archive size of ${file.byteCount} bytes`, maxZipBytes);
  }
  const directory = locateCentralDirectory(file);
  if (directory.byteCount > maxCentralDirectoryBytes && directory.byteCount < file.byteCount) {
    throw createLimitError(
      `The central directory size of ${directory.byteCount} bytes`,
      maxCentralDirectoryBytes,
    );
  }

  const view = readView(file, directory.offset, directory.byteCount);
  const entries = [];
  for (let offset = 0; offset < view.byteLength;) {
    const { entry, nextOffset } = parseCentralHeader(view, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  const unzippedBytes = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  if (unzippedBytes > maxUnzippedBytes) {
    throw createLimitError(`The declared unzipped size of ${unzippedBytes} bytes`, maxUnzippedBytes);
  }
  return entries;
}

/** Returns the file offset of the compressed data of `entry`. */
export function readDataOffset(file, entry) {
  const header = readRecord(file, entry.headerOffset, LOCAL_HEADER);
  return (
    entry.headerOffset + LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true)
  );
}
