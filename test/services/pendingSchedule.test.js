/** Tests a feed that starts in the future. The clock starts on January 11 at 07:00. */
import { getSchedulePath, readScheduleShapes } from "../../src/services/scheduleFile.service.js";
import { syncSystem } from "../../src/services/sync.service.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import {
  createFeedRoute,
  describeFeed,
  getActiveRecord,
  getCurrentPath,
  installRoute,
  listDepartureTimes,
} from "../support/syncFixtures.js";
import { listFilePaths } from "../support/testAdapters.js";
import { FEED_PATH, startContext } from "../support/testSystem.js";
import { createTrip } from "../support/tripFixtures.js";

const OLD_FEED = describeFeed(["08:00", "24:45"]);
const FUTURE_FEED = describeFeed(["00:40"], { version: "v2", startDate: "2027-01-15" });

function syncFeed({ context, server, system }, feed) {
  server.setRoute(FEED_PATH, createFeedRoute(feed));
  return syncSystem(context, system);
}

async function preparePending(oldFeed = OLD_FEED) {
  const app = await installRoute(createFeedRoute(oldFeed));
  return { ...app, result: await syncFeed(app, FUTURE_FEED) };
}

function restartContext({ adapters }, time, date) {
  adapters.clock.setNow(parseLocalTime(time, date));
  return startContext(adapters);
}

test("a future feed does not replace one that covers today", async () => {
  const { context, result } = await preparePending();

  expect(result).toBe("pending");
  expect(await listDepartureTimes(context)).toEqual(["01-11 08:00", "01-12 00:45"]);
});

test("the pending feed counts as up to date", async () => {
  expect(await syncFeed(await preparePending(), FUTURE_FEED)).toBe("upToDate");
});

test.each([
  ["23:59", "2027-01-14", "v1", 2],
  ["00:00", "2027-01-15", "v2", 1],
])(
  "a start at %s on %s has version %s and %i files",
  async (time, date, expectedVersion, expectedFileCount) => {
    const context = await restartContext(await preparePending(), time, date);

    expect(getActiveRecord(context).current.feedVersion).toBe(expectedVersion);
    expect(await listFilePaths(context.adapters.fileSystem)).toHaveLength(expectedFileCount);
  },
);

test("at 00:30 the old feed's last trip and the new feed's first both depart", async () => {
  const context = await restartContext(await preparePending(), "00:30", "2027-01-15");

  expect(await listDepartureTimes(context)).toEqual(["01-15 00:40", "01-15 00:45"]);
});

test("a sync at 00:30 on the new feed's first day keeps the old feed's last trip", async () => {
  const app = await installRoute(createFeedRoute(OLD_FEED));
  app.adapters.clock.setNow(parseLocalTime("00:30", "2027-01-15"));

  await syncFeed(app, FUTURE_FEED);

  expect(await listDepartureTimes(app.context)).toEqual(["01-15 00:40", "01-15 00:45"]);
});

test("a carried trip keeps its shape", async () => {
  const points = [
    [21.3, -157.85],
    [21.31, -157.85],
  ];
  const app = await preparePending({
    trips: [createTrip("24:45", { shapeId: "S" })],
    shapes: [{ id: "S", points }],
  });

  const context = await restartContext(app, "00:30", "2027-01-15");

  expect((await readScheduleShapes(context, getCurrentPath(context), [0])).get(0)).toEqual(points);
});

test("the pending feed is activated early when the old one has ended", async () => {
  const app = await preparePending(describeFeed(["24:45"], { endDate: "2027-01-12" }));

  const context = await restartContext(app, "00:30", "2027-01-13");

  expect(getActiveRecord(context).current.feedVersion).toBe("v2");
  expect(await listDepartureTimes(context)).toEqual(["01-13 00:45"]);
});

test("a future feed replaces an ended one at once", async () => {
  const { result } = await preparePending(describeFeed(["08:00"], { endDate: "2027-01-10" }));

  expect(result).toBe("updated");
});

test("a feed that the agency withdraws is no longer pending", async () => {
  const app = await preparePending();

  await syncFeed(app, OLD_FEED);

  expect(getActiveRecord(app.context).pending).toBeNull();
  expect(await listFilePaths(app.adapters.fileSystem)).toEqual([getCurrentPath(app.context)]);
});

test("a missing pending file leaves the old schedule and offers an update", async () => {
  const app = await preparePending();
  await app.adapters.fileSystem.deletePath(getSchedulePath(getActiveRecord(app.context).pending.fileName));

  const context = await restartContext(app, "07:00", "2027-01-15");

  expect(getActiveRecord(context)).toMatchObject({ current: { feedVersion: "v1" }, hasUpdate: true });
  expect(await syncSystem(context, app.system)).toBe("updated");
});

test("one failed read of the pending file does not delay its activation", async () => {
  const app = await preparePending();
  jest.spyOn(app.adapters.database, "openDatabase").mockRejectedValueOnce(new Error("disk I/O error"));

  const context = await restartContext(app, "07:00", "2027-01-15");

  expect(getActiveRecord(context).current.feedVersion).toBe("v2");
});
