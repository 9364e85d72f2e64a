/** Tests what happens while a sync is in progress. */
import { installFromUrl } from "../../src/services/install.service.js";
import { syncSystem } from "../../src/services/sync.service.js";
import { removeSystem } from "../../src/services/systemRemoval.service.js";
import { findInstalledSystem } from "../../src/store/systems.store.js";
import { buildFeedZip } from "../support/feedBuilder.js";
import {
  createFeedRoute,
  describeFeed,
  getCurrentPath,
  installRoute,
  listDepartureTimes,
  listFeedRequestMethods,
} from "../support/syncFixtures.js";
import { listFilePaths } from "../support/testAdapters.js";
import { createStalledRoute } from "../support/testServer.js";
import { FEED_PATH, startContext } from "../support/testSystem.js";
import { waitUntil } from "../support/waitUntil.js";

const NEW_FEED = describeFeed(["09:00"], { version: "v2" });

async function prepareUpdate() {
  const app = await installRoute(createFeedRoute(describeFeed(["08:00"])));
  app.server.setRoute(FEED_PATH, createFeedRoute(NEW_FEED, { ETag: '"new"' }));
  return app;
}

async function startStalledSync(signal) {
  const app = await prepareUpdate();
  const { route, resumeResponse } = createStalledRoute(buildFeedZip(NEW_FEED));
  app.server.setRoute(FEED_PATH, route);
  const onProgress = jest.fn();
  const outcome = syncSystem(app.context, app.system, { signal, onProgress }).catch((error) => error.code);
  await waitUntil(() => onProgress.mock.calls.length > 0);
  return { ...app, outcome, resumeResponse };
}

test("two simultaneous syncs download once", async () => {
  const { context, server, system } = await prepareUpdate();

  await Promise.all([syncSystem(context, system), syncSystem(context, system)]);

  expect(listFeedRequestMethods(server)).toEqual(["HEAD", "GET", "HEAD"]);
});

test("a sync that ends after a switch updates its own system and leaves the other active", async () => {
  const { context, server, outcome, resumeResponse } = await startStalledSync();
  server.setRoute("/other.zip", createFeedRoute(describeFeed(["12:00"])));
  await installFromUrl(context, server.getUrl("/other.zip"));

  resumeResponse();
  await outcome;

  expect(await listDepartureTimes(context)).toEqual(["01-11 12:00"]);
  expect(findInstalledSystem(context.stores.systems.getState(), "honolulu").current.feedVersion).toBe("v2");
});

test("removing the system cancels its download and leaves no file", async () => {
  const { context, adapters, outcome } = await startStalledSync();

  await removeSystem(context, "honolulu");

  expect(await outcome).toBe("CANCELLED");
  expect(await listFilePaths(adapters.fileSystem)).toEqual([]);
});

test("removing the system during the commit does not restore it", async () => {
  const { context, adapters, system } = await prepareUpdate();
  const { setItem } = adapters.storage;
  let removal;
  jest.spyOn(adapters.storage, "setItem").mockImplementationOnce((key, value) => {
    removal = removeSystem(context, system.id);
    return setItem(key, value);
  });

  await syncSystem(context, system);
  await removal;

  expect(context.stores.systems.getState().installedSystems).toEqual([]);
  expect(await listFilePaths(adapters.fileSystem)).toEqual([]);
});

test("Retry straight after Cancel leaves only the new schedule", async () => {
  const controller = new AbortController();
  const { context, adapters, server, system, outcome } = await startStalledSync(controller.signal);
  server.setRoute(FEED_PATH, createFeedRoute(NEW_FEED));

  controller.abort();

  expect(await Promise.all([outcome, syncSystem(context, system)])).toEqual(["CANCELLED", "updated"]);
  expect(await listFilePaths(adapters.fileSystem)).toEqual([getCurrentPath(context)]);
});

test("every query during a sync gets the old or the new schedule", async () => {
  const { context, system } = await prepareUpdate();
  const answers = new Set();
  let isSyncing = true;
  const recordAnswer = async () => answers.add((await listDepartureTimes(context)).join());
  async function pollDepartures() {
    while (isSyncing) await recordAnswer();
    await recordAnswer();
  }

  await Promise.all([syncSystem(context, system).finally(() => (isSyncing = false)), pollDepartures()]);

  expect([...answers]).toEqual(["01-11 08:00", "01-11 09:00"]);
});

test.each([
  ["before the commit", "storage", "setItem", "01-11 08:00"],
  ["after the commit", "fileSystem", "deletePath", "01-11 09:00"],
])("a kill %s leaves one whole schedule", async (_title, adapterName, methodName, expectedTime) => {
  const { context, adapters, system } = await prepareUpdate();
  const mockMethod = jest.spyOn(adapters[adapterName], methodName).mockReturnValueOnce(new Promise(() => {}));
  syncSystem(context, system);
  await waitUntil(() => mockMethod.mock.calls.length > 0);

  const restartedContext = await startContext(adapters);

  expect(await listDepartureTimes(restartedContext)).toEqual([expectedTime]);
  expect(await listFilePaths(adapters.fileSystem)).toEqual([getCurrentPath(restartedContext)]);
});

test("an import that spends an hour in the background completes", async () => {
  const { context, adapters, system } = await prepareUpdate();
  const { openFile } = adapters.fileSystem;
  // The first call reads the content hash, and the second starts the import.
  jest
    .spyOn(adapters.fileSystem, "openFile")
    .mockImplementationOnce(openFile)
    .mockImplementationOnce(async (path) => {
      const file = await openFile(path);
      const { readBytes } = file;
      jest.spyOn(file, "readBytes").mockImplementationOnce((offset, length) => {
        adapters.appState.setForeground(false);
        adapters.clock.advanceBy(3_600_000);
        adapters.appState.setForeground(true);
        return readBytes(offset, length);
      });
      return file;
    });

  expect(await syncSystem(context, system)).toBe("updated");
  expect(adapters.clock.getNow()).toBe(Date.parse("2027-01-11T08:00:00-10:00"));
  expect(await listDepartureTimes(context)).toEqual(["01-11 09:00"]);
});
