/** Tests sync against each kind of server response. */
import { syncSystem } from "../../src/services/sync.service.js";
import { buildFeedZip } from "../support/feedBuilder.js";
import {
  createFeedRoute,
  createMethodRoute,
  describeFeed,
  getActiveRecord,
  getCurrentPath,
  installRoute,
  listDepartureTimes,
  listFeedRequestMethods,
} from "../support/syncFixtures.js";
import { listFilePaths } from "../support/testAdapters.js";
import { createStalledRoute } from "../support/testServer.js";
import { FEED_PATH } from "../support/testSystem.js";
import { waitUntil } from "../support/waitUntil.js";

const OLD_FEED = describeFeed(["08:00"]);
const NEW_FEED = describeFeed(["09:00"]);
const NEW_ZIP = buildFeedZip(NEW_FEED);

/** Installs the 08:00 feed, and then serves `route` in its place. */
async function prepareSync(route) {
  const app = await installRoute(createFeedRoute(OLD_FEED, { ETag: '"old"' }));
  if (route) app.server.setRoute(FEED_PATH, route);
  return app;
}

function dropConnection(request, response) {
  response.writeHead(200, { "Content-Length": NEW_ZIP.length, ETag: '"new"' });
  if (request.method === "HEAD") response.end();
  else response.write(NEW_ZIP.subarray(0, 100), () => response.destroy());
}

test("an equal ETag gives upToDate without a download", async () => {
  const { context, server, system } = await prepareSync();

  expect(await syncSystem(context, system)).toBe("upToDate");
  expect(listFeedRequestMethods(server)).toEqual(["HEAD"]);
});

test("a new ETag on equal content is stored, and the schedule file is kept", async () => {
  const { context, system } = await prepareSync(createFeedRoute(OLD_FEED, { ETag: '"new"' }));
  const { current } = getActiveRecord(context);

  expect(await syncSystem(context, system)).toBe("upToDate");
  expect(getActiveRecord(context)).toMatchObject({ current, validators: { etag: '"new"' } });
});

test.each([
  ["a new ETag", createFeedRoute(NEW_FEED, { ETag: '"new"' })],
  ["no validators", createFeedRoute(NEW_FEED)],
  ["a redirect", { status: 302, headers: { Location: "/moved.zip" } }],
  [
    "a refused HEAD",
    createMethodRoute({ HEAD: { status: 405, headers: { ETag: '"old"' } }, GET: { body: NEW_ZIP } }),
  ],
  [
    "a 304 to HEAD",
    createMethodRoute({ HEAD: { status: 304, headers: { ETag: '"old"' } }, GET: { body: NEW_ZIP } }),
  ],
  ["no Content-Length", createMethodRoute({ HEAD: { headers: { ETag: '"new"' } }, GET: { body: NEW_ZIP } })],
])("changed content under the same feed_version is an update, with %s", async (_title, route) => {
  const { context, adapters, server, system } = await prepareSync(route);
  server.setRoute("/moved.zip", createFeedRoute(NEW_FEED, { ETag: '"new"' }));

  expect(await syncSystem(context, system)).toBe("updated");
  expect(await listDepartureTimes(context)).toEqual(["01-11 09:00"]);
  expect(await listFilePaths(adapters.fileSystem)).toEqual([getCurrentPath(context)]);
});

test.each([
  ["status 304", { status: 304 }, "REQUEST_FAILED"],
  ["status 404", { status: 404 }, "REQUEST_FAILED"],
  ["status 500", { status: 500 }, "REQUEST_FAILED"],
  ["a dropped connection", dropConnection, "REQUEST_FAILED"],
  [
    "a sign-in page that has the stored ETag",
    { headers: { "Content-Type": "text/html", ETag: '"old"' }, body: "<html>Sign in</html>" },
    "INVALID_ARCHIVE",
  ],
])("%s fails and changes nothing", async (_title, route, expectedCode) => {
  const { context, adapters, system } = await prepareSync(route);
  const record = getActiveRecord(context);

  await expect(syncSystem(context, system)).rejects.toMatchObject({ code: expectedCode });
  expect(getActiveRecord(context)).toBe(record);
  expect(await listDepartureTimes(context)).toEqual(["01-11 08:00"]);
  expect(await listFilePaths(adapters.fileSystem)).toEqual([getCurrentPath(context)]);
});

test("a stall of 30 s fails, and the old schedule answers", async () => {
  const { context, adapters, system } = await prepareSync(createStalledRoute(NEW_ZIP).route);
  const onProgress = jest.fn();
  const sync = syncSystem(context, system, { onProgress });
  await waitUntil(() => onProgress.mock.calls.length > 0);

  adapters.clock.advanceBy(30_000);

  await expect(sync).rejects.toMatchObject({ code: "TIMEOUT" });
  expect(await listDepartureTimes(context)).toEqual(["01-11 08:00"]);
});

test("a HEAD that gets no response delays the download by 10 s", async () => {
  const { context, adapters, server, system } = await prepareSync((request, response) => {
    if (request.method === "GET") response.end(NEW_ZIP);
  });
  const sync = syncSystem(context, system);
  await waitUntil(() => server.requests.length > 0);

  adapters.clock.advanceBy(10_000);

  expect(await sync).toBe("updated");
});

test("a feed that is published during a download is found by the next sync", async () => {
  const { context, server, system } = await prepareSync((request, response) => {
    if (request.method === "GET")
      server.setRoute(FEED_PATH, createFeedRoute(describeFeed(["10:00"]), { ETag: '"newest"' }));
    response.writeHead(200, { ETag: '"new"' }).end(NEW_ZIP);
  });
  await syncSystem(context, system);

  await syncSystem(context, system);

  expect(await listDepartureTimes(context)).toEqual(["01-11 10:00"]);
});

test.each([
  ["an HTML type", { "Content-Type": "text/html; charset=utf-8" }],
  ["another length than the zip", { "Content-Length": 20 }],
])("validators of a response with %s are not stored", async (_title, headers) => {
  const { context, system } = await prepareSync(
    createMethodRoute({ HEAD: { headers: { ...headers, ETag: '"portal"' } }, GET: { body: NEW_ZIP } }),
  );

  await syncSystem(context, system);

  expect(getActiveRecord(context).validators).toBeNull();
});

test("a corrupt schedule file is rebuilt although the feed is unchanged", async () => {
  const { context, adapters, system } = await prepareSync();
  await adapters.fileSystem.writeFile(getCurrentPath(context), new Uint8Array(4096));

  await syncSystem(context, system);

  expect(await listDepartureTimes(context)).toEqual(["01-11 08:00"]);
});
