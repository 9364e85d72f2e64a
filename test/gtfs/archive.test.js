/** The zip layouts that the importer accepts and rejects. */
import { buildFeedFiles, zipFeedFiles } from "../support/feedBuilder.js";
import { FULL_FEED, importZip } from "./importHelpers.js";
import { writeZip } from "./zipWriter.js";

const files = buildFeedFiles(FULL_FEED);
const cleanZip = zipFeedFiles(files);

function renameFiles(getPath) {
  return Object.fromEntries(Object.entries(files).map(([name, text]) => [getPath(name), text]));
}

test.each([
  ["stored entries", zipFeedFiles(files, { level: 0 })],
  ["data descriptors", writeZip(files, { hasDataDescriptors: true })],
  ["zip64 records", writeZip(files, { isZip64: true })],
  ["an archive comment", writeZip(files, { comment: "Exported on 2027-01-04" })],
  ["reversed entries", zipFeedFiles(Object.fromEntries(Object.entries(files).reverse()))],
  ["a directory", zipFeedFiles(renameFiles((name) => `export/gtfs/${name}`))],
  ["backslashes in paths", zipFeedFiles(renameFiles((name) => `gtfs\\${name}`))],
  ["upper-case file names", zipFeedFiles(renameFiles((name) => name.toUpperCase()))],
  ["__MACOSX entries", zipFeedFiles({ ...renameFiles((name) => `__MACOSX/${name}`), ...files })],
  ["extra files", zipFeedFiles({ ...files, "notes.txt": '"', "old/stops.txt": "x", "maps.zip": "x" })],
])("gives the same schedule and contentHash for a zip with %s", async (_, bytes) => {
  expect(await importZip(bytes)).toEqual(await importZip(cleanZip));
});

test("changes contentHash when one time changes", async () => {
  const changedZip = zipFeedFiles({
    ...files,
    "stop_times.txt": files["stop_times.txt"].replaceAll("08:45", "08:46"),
  });

  const [clean, changed] = await Promise.all([importZip(cleanZip), importZip(changedZip)]);

  expect(changed.schedule.feed.contentHash).toMatch(/^[0-9a-f]{16}$/);
  expect(changed.schedule.feed.contentHash).not.toBe(clean.schedule.feed.contentHash);
});

test.each([
  ["an empty file", new Uint8Array(0)],
  ["an HTML page", Buffer.from("<!doctype html><title>Sign in to the network</title>")],
  ["a zip without its end", cleanZip.subarray(0, cleanZip.length - 5)],
  ["a zip without its start", cleanZip.subarray(100)],
  ["two different entries for one file", zipFeedFiles({ ...files, "Stops.txt": "stop_id\n" })],
])("rejects %s as INVALID_ARCHIVE", async (_, bytes) => {
  await expect(importZip(bytes)).rejects.toMatchObject({ name: "AppError", code: "INVALID_ARCHIVE" });
});

test.each([
  ["a wrong CRC-32", { checksum: 1 }, "CRC-32"],
  ["more bytes than declared", { byteCount: 10 }, "size"],
  ["fewer bytes than declared", { byteCount: 100_000 }, "size"],
  ["a corrupt deflate stream", { data: Buffer.from([0xff, 0xff, 0xff]) }, "corrupt"],
  ["an unfinished deflate stream", { data: Buffer.from([0, 9, 0]) }, "unexpected end"],
  ["an unsupported compression method", { method: 12 }, "got 12"],
  ["encryption", { flags: 1 }, "encrypted"],
])("rejects an entry with %s and names the file", async (_, override, expectedText) => {
  await expect(importZip(writeZip(files, { overrides: { "trips.txt": override } }))).rejects.toMatchObject({
    code: "INVALID_ARCHIVE",
    message: expect.stringContaining(expectedText),
    details: { fileName: "trips.txt" },
  });
});

test.each([
  ["zips", { "bus.zip": cleanZip, "rail.zip": cleanZip }, "bus.zip, rail.zip"],
  [
    "two feed directories",
    { ...renameFiles((name) => `bus/${name}`), ...renameFiles((name) => `rail/${name}`) },
    "bus/, rail/",
  ],
])("rejects a zip that holds %s as NESTED_ARCHIVE", async (_, nestedFiles, value) => {
  await expect(importZip(zipFeedFiles(nestedFiles))).rejects.toMatchObject({
    code: "NESTED_ARCHIVE",
    details: { value },
  });
});

test.each(["agency.txt", "stops.txt", "routes.txt", "trips.txt", "stop_times.txt"])(
  "rejects a feed without %s",
  async (fileName) => {
    const bytes = zipFeedFiles({ ...files, [fileName]: undefined });

    await expect(importZip(bytes)).rejects.toMatchObject({ code: "MISSING_FILE", details: { fileName } });
  },
);

test("rejects a feed that has neither calendar file", async () => {
  const bytes = zipFeedFiles({ ...files, "calendar.txt": undefined, "calendar_dates.txt": undefined });

  await expect(importZip(bytes)).rejects.toMatchObject({
    code: "MISSING_FILE",
    details: { fileName: "calendar.txt" },
  });
});
