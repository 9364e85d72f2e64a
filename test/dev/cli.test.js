import { spawnSync } from "node:child_process";
import { readdirSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { buildFeedZip } from "../support/feedBuilder.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";

const FEED = {
  trips: [
    {
      stopTimes: [
        ["A", "08:00"],
        ["B", "08:10"],
      ],
    },
  ],
};
const QUERY = { type: "departures", stopId: "A", mode: "bus", departAfter: "2027-01-11T07:00:00-10:00" };

function runCli(cliArguments, input) {
  const { status, stdout } = spawnSync(process.execPath, [resolve("dev/cli/index.js"), ...cliArguments], {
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
