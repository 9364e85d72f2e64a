/**
 * `node test/storedFormats/generateFixture.js <directory>` uses the app's services on a small synthetic feed and
 * replaces `storage/` and `files/` in that directory with what they stored. Never regenerate a released version.
 */
import { cpSync, mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { format, resolveConfig } from "prettier";
import { installFromFile, installSystem } from "../../src/services/install.service.js";
import { installMap } from "../../src/services/mapInstall.service.js";
import { syncSystem } from "../../src/services/sync.service.js";
import { addRecentSearch } from "../../src/store/planner.store.js";
import { addRecentStop } from "../../src/store/recentStops.store.js";
import { setAlarmForArrival } from "../support/alarmContext.js";
import { runCleanups } from "../support/cleanups.js";
import { createPageConnector } from "../support/fakeRendererPage.js";
import { buildFeedZip, buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { createPickedFile } from "../support/pickedFile.js";
import { saveFavorites } from "../support/storedFavorites.js";
import { createFeedRoute, describeFeed } from "../support/syncFixtures.js";
import { serveSystemMap } from "../support/systemMaps.js";
import { FEED_PATH, serveTestSystem, startContext } from "../support/testSystem.js";

const STOP_TIMES = [
  ["A", "08:00"],
  ["B", "08:10", { departure: "08:12" }],
  ["C", "08:20"],
];
const FEED = {
  version: "v1",
  stops: [
    { id: "A", code: "983", name: "Alapaʻi", lat: 21.3 },
    { id: "B", code: "131", name: "Bishop", lat: 21.32 },
    { id: "C", code: "151", name: "Zoo", lat: 21.34 },
  ],
  lines: [{ id: "L1", shortName: "2", longName: "School", color: "#2563EB" }],
  services: [{ id: "ALL", weekdays: "1111100", addedDates: ["2027-01-09"], removedDates: ["2027-01-12"] }],
  trips: [{ headsign: "Waikiki", directionId: 0, shapeId: "S", stopTimes: STOP_TIMES }],
  frequencies: [{ startTime: "08:00", endTime: "09:00", headwaySec: 1800, exactTimes: 1 }],
  transfers: [{ fromStopId: "B", toStopId: "B", transferType: 2, minTransferSec: 240 }],
  shapes: [{ id: "S", points: [21.3, 21.34].map((lat) => [lat, -157.85]) }],
};
const PENDING_FEED = describeFeed(["09:00"], { version: "v2", startDate: "2027-02-01" });
const ADVISORY = {
  id: "1",
  title: [{ language: "en", text: "Detour" }],
  body: [{ language: "en", text: "Use Bishop" }],
  url: "https://transit.example/detour",
  publishedAt: null,
  hasPublishedTime: false,
  fetchedAt: parseLocalTime("07:00"),
  periods: [{ startAt: parseLocalTime("06:00"), endAt: null }],
  selectors: [{ stopId: "A" }],
};

async function storeSchedules(context, { server, system }) {
  await installFromFile(context, createPickedFile(buildFeedZip(describeFeed(["10:00"]))));
  await installSystem(context, system);
  server.setRoute(FEED_PATH, createFeedRoute(PENDING_FEED, { ETag: '"v2"' }));
  await syncSystem(context, system);
}

async function storeDownloads(context, systemId) {
  const { asset } = await serveSystemMap();
  const onChannelChange = createPageConnector({
    openDocument: () => [{ width: 3000, height: 500, isVector: false }],
  });
  await installMap(context, { systemId, asset, onChannelChange });
  const { fetchedAt } = ADVISORY;
  const snapshot = { systemId, format: "gtfs-realtime", fetchedAt, advisories: [ADVISORY], omittedCount: 0 };
  await context.stores.advisories.update(() => ({ snapshots: [snapshot] }));
}

async function storeRiderData(context, systemId) {
  const { planner, recentStops, settings } = context.stores;
  const search = {
    systemId,
    from: { type: "currentLocation" },
    to: { type: "landmark", landmarkId: "zoo" },
  };
  await saveFavorites(context, await buildSchedule(FEED));
  await setAlarmForArrival(context, "08:20");
  await planner.update((state) => ({ ...addRecentSearch(state, search), usesBothModes: true }));
  await recentStops.update((state) => addRecentStop(state, { systemId, mode: "bus", stopId: "A" }));
  await settings.update(() => ({ mode: "rail", walkingSpeedMps: 0.9, language: "en" }));
}

async function writeFixture({ fileSystem, storage }, outputDirectory) {
  const [fileDirectory, storageDirectory] = ["files", "storage"].map((name) => join(outputDirectory, name));
  [fileDirectory, storageDirectory].forEach((path) => rmSync(path, { recursive: true, force: true }));
  cpSync(fileURLToPath(fileSystem.getUri("")), fileDirectory, { recursive: true });
  mkdirSync(storageDirectory);
  for (const [key, text] of storage.items) {
    const filepath = join(storageDirectory, `${key}.json`);
    writeFileSync(filepath, await format(text, { ...(await resolveConfig(filepath)), filepath }));
  }
}

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new Error("usage: generateFixture.js <outputDirectory>");
try {
  const app = await serveTestSystem({ feed: FEED });
  const context = await startContext(app.adapters);
  await storeSchedules(context, app);
  await storeDownloads(context, app.system.id);
  await storeRiderData(context, app.system.id);
  await writeFixture(app.adapters, outputDirectory);
} finally {
  await runCleanups();
}
