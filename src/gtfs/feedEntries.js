/** Finds the files of the one GTFS feed among a zip's entries. */
import CRC32 from "crc-32";
import { createArchiveError, createImportError, truncateValue } from "./importErrors.js";

export const REQUIRED_FILE_NAMES = ["agency.txt", "stops.txt", "routes.txt", "trips.txt", "stop_times.txt"];
const CALENDAR_FILE_NAMES = ["calendar.txt", "calendar_dates.txt"];
const OPTIONAL_FILE_NAMES = ["feed_info.txt", "frequencies.txt", "transfers.txt", "shapes.txt"];
const FILE_NAMES = [...REQUIRED_FILE_NAMES, ...CALENDAR_FILE_NAMES, ...OPTIONAL_FILE_NAMES];

const MACOS_METADATA_PATTERN = /(^|[/\\])(__MACOSX[/\\]|\._)/;

/** Returns `{ path, entries }` for each directory that has a GTFS file. */
function groupEntriesByDirectory(zipEntries) {
  const directories = new Map();
  for (const entry of zipEntries) {
    const fileName = entry.path.split(/[/\\]/).pop().toLowerCase();
    if (!FILE_NAMES.includes(fileName)) continue;
    const path = entry.path.slice(0, -fileName.length) || "./";
    if (!directories.has(path)) directories.set(path, { path, entries: new Map() });
    const { entries } = directories.get(path);
    if (entries.has(fileName) && entries.get(fileName).checksum !== entry.checksum) {
      throw createArchiveError("the archive has two different entries with this name", fileName);
    }
    entries.set(fileName, { ...entry, fileName });
  }
  return [...directories.values()];
}

function findMissingFileName(entries) {
  return REQUIRED_FILE_NAMES.find((fileName) => !entries.has(fileName));
}

function createNestingError(members) {
  const value = truncateValue(members.map((member) => member.path).join(", "));
  return createImportError("NESTED_ARCHIVE", `The archive must hold one feed, got ${value}`, { value });
}

/** Returns a Map from lower-case GTFS file name to zip entry. */
export function findFeedEntries(zipEntries) {
  const contentEntries = zipEntries.filter((entry) => !MACOS_METADATA_PATTERN.test(entry.path));
  const directories = groupEntriesByDirectory(contentEntries);
  const feeds = directories.filter((directory) => !findMissingFileName(directory.entries));
  if (feeds.length > 1) throw createNestingError(feeds);
  const archives = contentEntries.filter((entry) => /\.zip$/i.test(entry.path));
  if (directories.length === 0 && archives.length > 0) throw createNestingError(archives);

  directories.sort((left, right) => right.entries.size - left.entries.size);
  const entries = (feeds[0] ?? directories[0])?.entries ?? new Map();
  const fileName = findMissingFileName(entries);
  if (fileName) throw createImportError("MISSING_FILE", "the required file is absent", { fileName });
  if (!CALENDAR_FILE_NAMES.some((name) => entries.has(name))) {
    const description = "this file or calendar_dates.txt is required, and both are absent";
    throw createImportError("MISSING_FILE", description, { fileName: "calendar.txt" });
  }
  return entries;
}

export function sumEntryBytes(entries) {
  return [...entries.values()].reduce((sum, entry) => sum + entry.byteCount, 0);
}

/** Returns 16 hexadecimal digits that ignore compression, entry order, timestamps and unread files. */
export function getContentHash(entries) {
  const summary = FILE_NAMES.map((name) => `${entries.get(name)?.checksum}:${entries.get(name)?.byteCount}`);
  return [CRC32.str(summary.join()) >>> 0, sumEntryBytes(entries)]
    .map((value) => value.toString(16).padStart(8, "0"))
    .join("");
}
