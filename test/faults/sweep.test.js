/**
 * Fails every file, database and storage operation of each workflow in turn. The clock starts on January 11 at
 * 07:00.
 */
import { installFromFile, installSystem } from "../../src/services/install.service.js";
import { installMap } from "../../src/services/mapInstall.service.js";
import { syncSystem } from "../../src/services/sync.service.js";
import { removeSystem } from "../../src/services/systemRemoval.service.js";
import { createPageConnector } from "../support/fakeRendererPage.js";
import { buildFeedZip, buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { createPickedFile } from "../support/pickedFile.js";
import { saveFavorites } from "../support/storedFavorites.js";
import { createFeedRoute, describeFeed } from "../support/syncFixtures.js";
import { serveSystemMap } from "../support/systemMaps.js";
import { FEED_PATH, serveTestSystem, startContext } from "../support/testSystem.js";
import { createTrip } from "../support/tripFixtures.js";
import { testEveryFaultPoint } from "./support/sweep.js";

const OLD_FEED = {
  version: "v1",
  trips: ["08:00", "24:45"].map((time) => createTrip(time, { shapeId: "S" })),
  shapes: [{ id: "S", points: [21.3, 21.31].map((lat) => [lat, -157.85]) }],
};
const NEW_FEED = describeFeed(["09:00"], { version: "v2" });
const FUTURE_FEED = describeFeed(["09:00"], { version: "v2", startDate: "2027-01-15" });

const EMPTY_STATE = { versions: [], departures: [], maps: [] };
const OLD_STATE = { versions: ["v1"], departures: ["01-11 08:00", "01-12 00:45"], maps: [] };
const PENDING_STATE = { ...OLD_STATE, versions: ["v1", "v2"] };
const DOWNLOADED_MAP = { isRendered: false, fileNames: ["source"] };
const RENDERED_MAP = { isRendered: true, fileNames: ["source", "0-0-0-0.jpg", "1-0-0-0.jpg"] };

async function createEmptyApp() {
  const app = await serveTestSystem({ feed: OLD_FEED });
  const context = await startContext(app.adapters);
  await saveFavorites(context, await buildSchedule(OLD_FEED));
  return { ...app, context };
}

/** Installs OLD_FEED, and then serves `nextFeed`. */
async function createInstalledApp(nextFeed = OLD_FEED) {
  const app = await createEmptyApp();
  await installSystem(app.context, app.system);
  app.server.setRoute(FEED_PATH, createFeedRoute(nextFeed));
  return app;
}

async function createPendingApp() {
  const app = await createInstalledApp(FUTURE_FEED);
  await syncSystem(app.context, app.system);
  return app;
}

async function createSyncFixture(nextFeed) {
  const app = await createInstalledApp(nextFeed);
  return { ...app, runWorkflow: (context) => syncSystem(context, app.system) };
}

function installTwoPageMap(context, asset) {
  const page = { width: 100, height: 100, isVector: false };
  const onChannelChange = createPageConnector({ openDocument: () => [page, page] });
  return installMap(context, { systemId: "honolulu", asset, onChannelChange });
}

describe("an install from the catalog", () => {
  testEveryFaultPoint({
    async createFixture() {
      const app = await createEmptyApp();
      return { ...app, runWorkflow: (context) => installSystem(context, app.system) };
    },
    states: [EMPTY_STATE, OLD_STATE],
  });
});

describe("an install from a file", () => {
  testEveryFaultPoint({
    async createFixture() {
      const pickedFile = createPickedFile(buildFeedZip(OLD_FEED));
      return { ...(await createEmptyApp()), runWorkflow: (context) => installFromFile(context, pickedFile) };
    },
    states: [EMPTY_STATE, OLD_STATE],
  });
});

describe("a sync that replaces the schedule", () => {
  testEveryFaultPoint({
    createFixture: () => createSyncFixture(NEW_FEED),
    states: [OLD_STATE, { versions: ["v2"], departures: ["01-11 09:00"], maps: [] }],
  });
});

describe("a sync that stores a pending schedule", () => {
  testEveryFaultPoint({
    createFixture: () => createSyncFixture(FUTURE_FEED),
    states: [OLD_STATE, PENDING_STATE],
  });
});

describe("a start-up that activates a pending schedule", () => {
  testEveryFaultPoint({
    async createFixture() {
      const app = await createPendingApp();
      app.adapters.clock.setNow(parseLocalTime("00:30", "2027-01-15"));
      return app;
    },
    states: [{ versions: ["v2"], departures: ["01-15 00:45", "01-15 09:00"], maps: [] }],
  });
});

describe("the removal of a system", () => {
  testEveryFaultPoint({
    async createFixture() {
      const app = await createPendingApp();
      await installTwoPageMap(app.context, (await serveSystemMap()).asset);
      const snapshot = {
        systemId: "honolulu",
        format: "gtfs-realtime",
        fetchedAt: 0,
        advisories: [],
        omittedCount: 0,
      };
      await app.context.stores.advisories.update(() => ({ snapshots: [snapshot] }));
      return { ...app, runWorkflow: (context) => removeSystem(context, "honolulu") };
    },
    states: [{ ...PENDING_STATE, maps: [RENDERED_MAP] }, PENDING_STATE, EMPTY_STATE],
  });
});

describe("a map download", () => {
  testEveryFaultPoint({
    async createFixture() {
      const { asset } = await serveSystemMap();
      return { ...(await createInstalledApp()), runWorkflow: (context) => installTwoPageMap(context, asset) };
    },
    states: [OLD_STATE, { ...OLD_STATE, maps: [DOWNLOADED_MAP] }, { ...OLD_STATE, maps: [RENDERED_MAP] }],
  });
});
