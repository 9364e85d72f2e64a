/** Streams the content of one zip entry and verifies its size and CRC-32. */
import CRC32 from "crc-32";
import { Z_NO_FLUSH, Z_OK, Z_STREAM_END, ZStream, zlibInflate, zlibInflateInit2 } from "pako";
import { createArchiveError } from "./importErrors.js";
import { readDataOffset, readFileRange } from "./zipDirectory.js";

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const RAW_DEFLATE_WINDOW_BITS = -15;
const FILE_READ_BYTES = 256 * 1024;

/**
 * Returns `readChunk(target)`, which writes the entry's next bytes to the non-empty Uint8Array `target` and
 * returns `{ byteCount, isLast }`. It inflates no more than `target` holds, whatever the compression ratio.
 */
export function createEntryReader(file, entry) {
  const { fileName, method } = entry;
  if (entry.isEncrypted) throw createArchiveError("the entry is encrypted", fileName);
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw createArchiveError(
      `the compression method must be 0 (stored) or 8 (deflate), got ${method}`,
      fileName,
    );
  }
  let inputOffset = readDataOffset(file, entry);
  const inputEnd = inputOffset + entry.compressedByteCount;
  const isStored = method === STORED_METHOD || entry.compressedByteCount === 0;
  const stream = new ZStream();
  zlibInflateInit2(stream, RAW_DEFLATE_WINDOW_BITS);
  let outputByteCount = 0;
  let checksum = 0;

  function readInput(maxByteCount) {
    const bytes = readFileRange(file, inputOffset, Math.min(maxByteCount, inputEnd - inputOffset));
    inputOffset += bytes.length;
    return bytes;
  }

  function copyChunk(target) {
    const bytes = readInput(target.length);
    target.set(bytes);
    return { byteCount: bytes.length, isLast: inputOffset === inputEnd };
  }

  function inflateChunk(target) {
    if (stream.avail_in === 0) {
      stream.input = readInput(FILE_READ_BYTES);
      stream.next_in = 0;
      stream.avail_in = stream.input.length;
    }
    stream.output = target;
    stream.next_out = 0;
    stream.avail_out = target.length;
    const status = zlibInflate(stream, Z_NO_FLUSH);
    if (status !== Z_OK && status !== Z_STREAM_END) {
      throw createArchiveError(`the deflate stream is corrupt (${stream.msg || "unexpected end"})`, fileName);
    }
    return { byteCount: stream.next_out, isLast: status === Z_STREAM_END };
  }

  return function readChunk(target) {
    const chunk = isStored ? copyChunk(target) : inflateChunk(target);
    outputByteCount += chunk.byteCount;
    if (outputByteCount > entry.byteCount || (chunk.isLast && outputByteCount < entry.byteCount)) {
      throw createArchiveError(`the size differs from the declared ${entry.byteCount} bytes`, fileName);
    }
    checksum = CRC32.buf(target.subarray(0, chunk.byteCount), checksum);
    if (chunk.isLast && checksum >>> 0 !== entry.checksum) {
      throw createArchiveError(
        `the CRC-32 ${checksum >>> 0} differs from the declared ${entry.checksum}`,
        fileName,
      );
    }
    return chunk;
  };
}
