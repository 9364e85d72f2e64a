/** The tables of a schedule file, and the checksums that guard their rows. */
import CRC32 from "crc-32";

/** The file's `PRAGMA user_version`. Increment it with any change to the tables or the sections. */
export const SCHEMA_VERSION = 1;

// `parts` is created and filled last. It then owns the end of the file, so opening detects a truncation.
export const CREATE_TABLES_SQL = `
  CREATE TABLE shapes (
    shape_index INTEGER PRIMARY KEY,
    content BLOB NOT NULL,
    checksum INTEGER NOT NULL
  );
  CREATE TABLE parts (
    part_index INTEGER PRIMARY KEY,
    section TEXT NOT NULL,
    encoding TEXT NOT NULL,
    content BLOB NOT NULL,
    checksum INTEGER NOT NULL
  );`;

/**
 * Returns the two sums of the checksum that SQLite uses for its write-ahead log, over `bytes` padded with zeros.
 * A change to any one word changes them. On Hermes, a CRC of the same bytes is most of the time of opening a schedule.
 */
function computeWordSums(bytes) {
  const wordCount = 2 * Math.ceil(bytes.length / 8);
  const words = new Int32Array(wordCount);
  new Uint8Array(words.buffer).set(bytes);
  let firstSum = 0;
  let secondSum = 0;
  for (let index = 0; index < wordCount; index += 2) {
    firstSum = (firstSum + words[index] + secondSum) | 0;
    secondSum = (secondSum + words[index + 1] + firstSum) | 0;
  }
  return [firstSum, secondSum];
}

/** Returns a signed 32-bit checksum of a row: the values of its `keys` columns and its `content`. */
export function computeChecksum(keys, content) {
  return CRC32.str([...keys, content.length, ...computeWordSums(content)].join());
}
