/** Writing and reading schedule files, over real SQLite. */
import { readFileSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { createNodeDatabase } from "../../dev/adapters/node/database.js";
import { readSchedule, readShapes } from "../../src/db/readSchedule.js";
import { writeSchedule } from "../../src/db/writeSchedule.js";
import { FULL_FEED, STOP_TIMES } from "../gtfs/importHelpers.js";
import { buildFeed } from "../support/feedBuilder.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const FILE_NAME = "schedule.db";
const UNREADABLE_ERROR = { name: "AppError", code: "SCHEDULE_UNREADABLE" };

async function writeFeed(description = FULL_FEED) {
  const directory = createTemporaryDirectory();
  const feed = await buildFeed(description);

  async function runWithConnection(operation) {
    const connection = await createNodeDatabase(directory).openDatabase(FILE_NAME);
    return operation(connection).finally(() => connection.close());
  }

  await runWithConnection((connection) => writeSchedule(connection, feed));
  return { feed, directory, filePath: join(directory, FILE_NAME), runWithConnection };
}

test.each([
  ["every feature", FULL_FEED],
  ["no dwell time, shape or transfer rule", { trips: [{ stopTimes: STOP_TIMES }] }],
  [
    "SQL and control characters in ids",
    { trips: [{ id: "');\0DROP TABLE parts;--", headsign: "1", stopTimes: STOP_TIMES }] },
  ],
  [
    "sections of several parts",
    {
      trips: [{ stopTimes: Array.from({ length: 600 }, (_, hour) => [`S${hour}`, `${hour}:00`]) }],
      frequencies: [{ startTime: "00:00", endTime: "10:00", headwaySec: 1 }],
    },
  ],
])("reads back a schedule with %s", async (_, description) => {
  const { feed, runWithConnection } = await writeFeed(description);

  expect(await runWithConnection(readSchedule)).toEqual(feed.schedule);
});

test("leaves no journal beside the file", async () => {
  const { directory } = await writeFeed();

  expect(readdirSync(directory)).toEqual([FILE_NAME]);
});

test("opens a schedule with two database calls", async () => {
  const { runWithConnection } = await writeFeed();
  const getRows = jest.fn();

  await runWithConnection((connection) =>
    readSchedule({ getRows: getRows.mockImplementation(connection.getRows) }),
  );

  expect(getRows).toHaveBeenCalledTimes(2);
});

test("reads each requested shape once and ignores index -1", async () => {
  const { runWithConnection } = await writeFeed();

  const shapes = await runWithConnection((connection) => readShapes(connection, [1, -1, 1]));

  expect([...shapes]).toEqual([
    [
      1,
      [
        [21.3, -157.85],
        [21.318, -157.85],
      ],
    ],
  ]);
});

test.each([
  ["an unknown user_version", "PRAGMA user_version = 2"],
  [
    "a changed time",
    "UPDATE parts SET content = zeroblob(length(content)) WHERE section = 'trips.startSecs'",
  ],
  ["a changed element type", "UPDATE parts SET encoding = 'Int16Array' WHERE section = 'trips.startSecs'"],
  ["a missing middle part", "DELETE FROM parts WHERE part_index = 3"],
  ["a missing last part", "DELETE FROM parts WHERE part_index = (SELECT max(part_index) FROM parts)"],
  ["a missing table", "DROP TABLE parts"],
])("refuses a file with %s", async (_, sql) => {
  const { runWithConnection } = await writeFeed();
  await runWithConnection((connection) => connection.execute(sql));

  await expect(runWithConnection(readSchedule)).rejects.toMatchObject(UNREADABLE_ERROR);
});

test.each([0, 50, 4096, -1])("refuses a file that is cut at byte %i", async (end) => {
  const { filePath, runWithConnection } = await writeFeed();
  writeFileSync(filePath, readFileSync(filePath).subarray(0, end));

  await expect(runWithConnection(readSchedule)).rejects.toMatchObject(UNREADABLE_ERROR);
});

test.each([
  ["changed", "UPDATE shapes SET content = x'3f3f'"],
  ["missing", "DELETE FROM shapes"],
])("refuses a %s shape", async (_, sql) => {
  const { runWithConnection } = await writeFeed();
  await runWithConnection((connection) => connection.execute(sql));

  await expect(runWithConnection((connection) => readShapes(connection, [0]))).rejects.toMatchObject(
    UNREADABLE_ERROR,
  );
});

test("gives the same schedule or SCHEDULE_UNREADABLE after any bit flip", async () => {
  const { feed, filePath, runWithConnection } = await writeFeed();
  const cleanBytes = readFileSync(filePath);
  const usedOffsets = [...cleanBytes.keys()].filter((offset) => cleanBytes[offset] !== 0);

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.constantFrom(...usedOffsets)), fc.nat(7), async (offset, bitIndex) => {
      const bytes = Buffer.from(cleanBytes);
      bytes[offset] ^= 1 << bitIndex;
      writeFileSync(filePath, bytes);

      await runWithConnection(readSchedule).then(
        (schedule) => expect(schedule).toEqual(feed.schedule),
        (error) => expect(error).toMatchObject(UNREADABLE_ERROR),
      );
    }),
    { seed: 20270108, numRuns: 300 },
  );
});

test("leaves an unreadable file when a write fails", async () => {
  const { feed, filePath, runWithConnection } = await writeFeed();
  writeFileSync(filePath, "");
  const run = jest.fn().mockRejectedValue(new Error("database or disk is full"));

  const result = runWithConnection((connection) => writeSchedule({ ...connection, run }, feed));

  await expect(result).rejects.toThrow("database or disk is full");
  await expect(runWithConnection(readSchedule)).rejects.toMatchObject(UNREADABLE_ERROR);
});
