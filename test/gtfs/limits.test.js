/** Each import limit is enforced as soon as it is crossed. */
import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { constants, deflateRawSync } from "node:zlib";
import { IMPORT_LIMITS } from "../../src/config/importLimits.js";
import { readFeed } from "../../src/gtfs/readFeed.js";
import { buildFeedFiles, buildFeedZip, buildSchedule } from "../support/feedBuilder.js";
import { FULL_FEED, STOP_TIMES, importFiles, importZip } from "./importHelpers.js";
import { writeZip } from "./zipWriter.js";

const BYTES_PER_MB = 1024 * 1024;
const files = buildFeedFiles(FULL_FEED);

afterEach(() => jest.restoreAllMocks());

/** Returns a zip whose stops.txt inflates to `prefix` and then 1 GB of `filler`. */
function buildOversizedZip(prefix, filler, byteCount = 1025 * BYTES_PER_MB) {
  const deflateBlock = (content) => deflateRawSync(content, { finishFlush: constants.Z_FULL_FLUSH });
  const fillerBlocks = new Array(1024).fill(deflateBlock(Buffer.alloc(BYTES_PER_MB, filler)));
  const data = Buffer.concat([
    deflateBlock(files["stops.txt"] + prefix),
    ...fillerBlocks,
    deflateRawSync(""),
  ]);
  return writeZip(files, { overrides: { "stops.txt": { data, byteCount } } });
}

function buildFrequencyZip() {
  const frequencies = Array.from({ length: 500 }, (_, hour) => ({
    startTime: `${hour}:00`,
    endTime: "999:00",
    headwaySec: 1,
  }));
  return buildFeedZip({ trips: [{ stopTimes: STOP_TIMES }], frequencies });
}

test.each([
  ["an endless row", () => buildOversizedZip("", "x"), "LIMIT_EXCEEDED", { fileName: "stops.txt", row: 6 }],
  [
    "an endless quoted cell",
    () => buildOversizedZip('"', "x\n"),
    "LIMIT_EXCEEDED",
    { fileName: "stops.txt", row: 6 },
  ],
  [
    "an entry past its declared size",
    () => buildOversizedZip("", "\n", 1000),
    "INVALID_ARCHIVE",
    { fileName: "stops.txt" },
  ],
  ["a billion frequency trips", buildFrequencyZip, "LIMIT_EXCEEDED", { fileName: "frequencies.txt", row: 3 }],
])("refuses %s under a cap on time and RSS", (_, buildZip, code, details) => {
  const scriptPath = join(__dirname, "importProcess.js");

  const outcome = JSON.parse(
    execFileSync(process.execPath, [scriptPath], { input: buildZip(), timeout: 60_000 }),
  );

  expect(outcome).toMatchObject({ code, details });
  expect(outcome.peakRssBytes).toBeLessThan(200 * BYTES_PER_MB);
});

test("refuses a zip over 500 MB without reading it", async () => {
  const file = { byteCount: 500 * BYTES_PER_MB + 1, readBytes: jest.fn() };

  await expect(readFeed(file)).rejects.toMatchObject({ code: "LIMIT_EXCEEDED" });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("refuses declared sizes that total over 2 GB before it inflates a corrupt first entry", async () => {
  const overrides = {
    "agency.txt": { checksum: 1 },
    "shapes.txt": { byteCount: 1024 * BYTES_PER_MB },
    "stop_times.txt": { byteCount: 1024 * BYTES_PER_MB },
  };

  await expect(importZip(writeZip(files, { overrides }))).rejects.toMatchObject({ code: "LIMIT_EXCEEDED" });
});

test("reads a zip64 size above 32 bits in full", async () => {
  const bytes = writeZip(files, { isZip64: true, overrides: { "shapes.txt": { byteCount: 2 ** 32 + 100 } } });

  await expect(importZip(bytes)).rejects.toMatchObject({ code: "LIMIT_EXCEEDED" });
});

test("accepts a row of exactly 1 MB and refuses one more byte", async () => {
  const importRow = (suffix) =>
    importFiles({ "routes.txt": `route_id,route_type,note\nL1,3,x${"ā".repeat(524_285)}${suffix}\n` });

  await expect(importRow("")).resolves.toMatchObject({ lines: [{ id: "L1" }] });
  await expect(importRow("x")).rejects.toMatchObject({ code: "LIMIT_EXCEEDED", details: { row: 2 } });
});

test.each([
  ["maxStopTimeCount", "stop_times.txt"],
  ["maxShapePointCount", "shapes.txt"],
  ["maxTripCount", "trips.txt"],
  ["maxOtherRowCount", "stops.txt"],
])("refuses the first row past %s in %s", async (limitName, fileName) => {
  jest.replaceProperty(IMPORT_LIMITS, limitName, 3);

  await expect(buildSchedule(FULL_FEED)).rejects.toMatchObject({
    code: "LIMIT_EXCEEDED",
    details: { fileName, row: 5 },
  });
});

test("counts regular and frequency trips together against maxTripCount", async () => {
  jest.replaceProperty(IMPORT_LIMITS, "maxTripCount", 7);

  await expect(buildSchedule(FULL_FEED)).rejects.toThrow(
    "the expanded trip count of 8 exceeds the limit of 7",
  );
});
