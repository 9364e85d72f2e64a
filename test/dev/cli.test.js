/** Tests the feed CLI as a child process. */
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildFeedZip } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const CLI_PATH = join(__dirname, "../../dev/cli/index.js");
const FEED = { trips: [buildLineTrip("AB", "08:00")] };
const QUERY = { type: "departures", stopId: "A", mode: "bus", departAfter: "2027-01-11T07:00:00-10:00" };

function runCli(cliArguments, input) {
  const { status, stdout } = spawnSync(process.execPath, [CLI_PATH, ...cliArguments], {
    input,
    encoding: "utf8",
  });
  return { status, output: JSON.parse(stdout) };
}

function importFeed(bytes, directory = createTemporaryDirectory()) {
  writeFileSync(join(directory, "feed.zip"), bytes);
  return { directory, ...runCli(["import", join(directory, "feed.zip"), join(directory, "feed.db")]) };
}

function runQuery(directory, query) {
  return runCli(["query", join(directory, "feed.db")], JSON.stringify(query)).output;
}

test("import prints what it stored", () => {
  expect(importFeed(buildFeedZip(FEED)).output).toEqual({
    stopCount: 2,
    lineCount: 1,
    tripCount: 1,
    warnings: [],
  });
});

test("a rejected import exits with 1 and leaves no file", () => {
  const { directory, status, output } = importFeed("not a zip");

  expect([status, output.code, readdirSync(directory)]).toEqual([1, "INVALID_ARCHIVE", ["feed.zip"]]);
});

test("a rejected import keeps the existing database", () => {
  const { directory } = importFeed(buildFeedZip(FEED));

  importFeed("not a zip", directory);

  expect(runQuery(directory, QUERY).results).toMatchObject([{ departureAt: "2027-01-11T18:00:00.000Z" }]);
});

test("a second import replaces the database", () => {
  const { directory } = importFeed(buildFeedZip(FEED));

  importFeed(buildFeedZip({ trips: [buildLineTrip("AB", "09:00")] }), directory);

  expect(runQuery(directory, QUERY).results).toMatchObject([{ departureAt: "2027-01-11T19:00:00.000Z" }]);
});

test("import does not replace a file that is not a database", () => {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, "feed.db"), "another feed");

  const { output } = importFeed(buildFeedZip(FEED), directory);

  expect(output.code).toBe("INVALID_OUTPUT");
  expect(readFileSync(join(directory, "feed.db"), "utf8")).toBe("another feed");
});

test.each([
  ["an instant without an offset", { departAfter: "2027-01-11T07:00:00" }, "departAfter"],
  ["an unknown mode", { mode: "boat" }, "mode"],
  ["an unknown stop", { stopId: "Z" }, "stopId"],
  ["an unknown type", { type: "fares" }, "type"],
])("a query with %s is invalid and names the field", (_fault, changes, expectedField) => {
  const { directory } = importFeed(buildFeedZip(FEED));

  expect(runQuery(directory, { ...QUERY, ...changes })).toEqual({
    code: "INVALID_QUERY",
    message: expect.stringContaining(expectedField),
  });
});
