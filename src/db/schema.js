/** The tables of a schedule file, and the checksums that guard their rows. */
import { crc32 } from "@exodus/bytes/crc.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";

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

/** Returns a signed 32-bit checksum of a row: the values of its `keys` columns and its `content`. */
export function computeChecksum(keys, content) {
  return crc32(utf8fromStringLoose(keys.join())) ^ crc32(content);
}
