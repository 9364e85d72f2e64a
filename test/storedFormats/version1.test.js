/** Opens what version 1 of each format stored. After a release, a failure here calls for a migration. */
import { cpSync, existsSync, readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import { SCHEMA_VERSION } from "../../src/db/schema.js";
import { listLevels, listTiles } from "../../src/maps/tiles.js";
import { getTargetPath, resolveTarget } from "../../src/services/favoriteTargets.js";
import { readScheduleFile, readScheduleShapes } from "../../src/services/scheduleFile.service.js";
import { getMapPaths, getTilePath } from "../../src/services/systemMaps.service.js";
import { STORE_DEFINITIONS } from "../../src/store/createStores.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { getCurrentPath, listDepartureTimes } from "../support/syncFixtures.js";
import { startContext } from "../support/testSystem.js";
import { createTestAdapters, listFilePaths } from "../support/testAdapters.js";

const FIXTURE_DIRECTORY = join(__dirname, "version1");
const EXPECTED_STATES = {
  advisories: {
    snapshots: [{ advisories: [{ title: [{ text: "Detour" }], selectors: [{ stopId: "A" }] }] }],
  },
  alarm: { alarm: { stopName: "Zoo", leadMin: 5, fireAt: parseLocalTime("08:15"), state: "scheduled" } },
  favorites: { favorites: [{ label: "My stop" }, { label: "My line" }, { label: "My route" }] },
  maps: {
    maps: [{ title: "System Map", mediaType: "application/pdf", pages: [{ width: 3000, height: 500 }] }],
  },
  planner: {
    usesBothModes: true,
    recentSearches: [{ from: { type: "currentLocation" }, to: { landmarkId: "zoo" } }],
  },
  recentStops: { entries: [{ systemId: "honolulu", mode: "bus", stopId: "A" }] },
  settings: { mode: "rail", walkingSpeedMps: 0.9, language: "en" },
  systems: {
    activeSystemId: "honolulu",
    installedSystems: [
      { systemId: "added-6cc15bad-7c3e-59e7-9612-88e2d3703183", pending: null },
      { current: { feedVersion: "v1" }, pending: { feedVersion: "v2" }, validators: { etag: '"v2"' } },
    ],
    addedSystems: [{ name: "Example Transit", feedUrl: "" }],
  },
};

function copyFixture() {
  const adapters = createTestAdapters();
  cpSync(join(FIXTURE_DIRECTORY, "files"), fileURLToPath(adapters.fileSystem.getUri("")), {
    recursive: true,
  });
  for (const fileName of readdirSync(join(FIXTURE_DIRECTORY, "storage"))) {
    const text = readFileSync(join(FIXTURE_DIRECTORY, "storage", fileName), "utf8");
    adapters.storage.items.set(basename(fileName, ".json"), text);
  }
  return adapters;
}

async function openFixture() {
  const context = await startContext(copyFixture());
  return { context, schedule: await readScheduleFile(context, getCurrentPath(context)) };
}

describe.each(STORE_DEFINITIONS)("the $name store", ({ name, version }) => {
  test("has a fixture of its current version", () => {
    expect(readdirSync(join(__dirname, `version${version}`, "storage"))).toContain(`alanui.${name}.json`);
  });

  test("loads version 1", async () => {
    const { stores } = await startContext(copyFixture());

    expect(stores[name].getState()).toMatchObject(EXPECTED_STATES[name]);
  });
});

test("the schedule database has a fixture of its current version", () => {
  expect(existsSync(join(__dirname, `version${SCHEMA_VERSION}`, "files", "schedules"))).toBe(true);
});

test("the schedule database gives every section and its departures", async () => {
  const { context, schedule } = await openFixture();

  expect(schedule).toMatchObject({
    feed: { timezone: "Pacific/Honolulu", version: "v1" },
    stops: [{ id: "A", code: "983", name: "Alapaʻi", lat: 21.3, lon: -157.85 }, { id: "B" }, { id: "C" }],
    lines: [{ id: "L1", shortName: "2", longName: "School", mode: "bus", color: "#2563EB" }],
    services: [
      { weekdayMask: 0b11111, addedDays: [parseDay("2027-01-09")], removedDays: [parseDay("2027-01-12")] },
    ],
    headsigns: ["", "Waikiki"],
    transferRules: [{ fromStopIndex: 1, toStopIndex: 1, minDurationSec: 240 }],
  });
  expect([...schedule.profiles.arrivalOffsets]).toEqual([0, 600, 1200]);
  expect([...schedule.profiles.departureOffsets]).toEqual([0, 720, 1200]);
  expect(await listDepartureTimes(context)).toEqual(["01-11 08:00", "01-11 08:30"]);
});

test("the schedule database gives its shape", async () => {
  const { context } = await openFixture();

  const shapes = await readScheduleShapes(context, getCurrentPath(context), [0]);

  expect(shapes.get(0).flat()).toEqual([21.3, -157.85, 21.34, -157.85]);
});

test("the pending schedule is activated on its day", async () => {
  const adapters = copyFixture();
  adapters.clock.setNow(parseLocalTime("07:00", "2027-02-01"));

  expect(await listDepartureTimes(await startContext(adapters))).toEqual(["02-01 09:00"]);
});

test("each favorite resolves in the schedule", async () => {
  const { context, schedule } = await openFixture();

  const { favorites } = context.stores.favorites.getState();

  expect(
    favorites.map((favorite) => getTargetPath(resolveTarget(schedule, favorite, parseDay("2027-01-11")))),
  ).toEqual(["/stop/A?mode=bus&lineId=L1", "/line/L1", "/route?from=stop-A&to=stop-B&modes=bus"]);
});

test("the map has exactly the files that the viewer reads", async () => {
  const { adapters, stores } = await startContext(copyFixture());
  const [{ id, pages }] = stores.maps.getState().maps;

  const tilePaths = listLevels(pages[0])
    .flatMap(listTiles)
    .map((tile) => getTilePath(id, 0, tile));

  expect(tilePaths.map((path) => basename(path))).toEqual([
    "0-0-0-0.jpg",
    "0-1-0-0.jpg",
    "0-1-1-0.jpg",
    "0-1-2-0.jpg",
  ]);
  expect(await listFilePaths(adapters.fileSystem, "maps")).toEqual([
    getMapPaths(id).sourcePath,
    ...tilePaths,
  ]);
});
