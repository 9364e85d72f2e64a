/** Tests the download, render and deletion of system maps over real files and loopback HTTP. */
import { installMap } from "../../src/services/mapInstall.service.js";
import { deleteSystemMaps } from "../../src/services/systemMaps.service.js";
import { createPageConnector } from "../support/fakeRendererPage.js";
import { MAP_INDEX_PATH, MAP_PATH, PDF_BYTES, serveSystemMap } from "../support/systemMaps.js";
import { createTestAdapters, listFilePaths } from "../support/testAdapters.js";
import { startContext } from "../support/testSystem.js";

const SMALL_PAGE = { width: 100, height: 100, isVector: false };
const ERROR_PAGE_ROUTE = { body: "<html>Page not found</html>" };
const ABSENT_STATE = { pageCounts: [], fileNames: [] };
const DOWNLOADED_STATE = { pageCounts: [0], fileNames: ["source"] };
const RENDERED_STATE = { pageCounts: [2], fileNames: ["source", "0-0-0-0.jpg", "1-0-0-0.jpg"] };

async function createFixture(routes) {
  const adapters = createTestAdapters();
  return { adapters, context: await startContext(adapters), ...(await serveSystemMap(routes)) };
}

function runInstall({ context, asset }, { systemId = "honolulu", signal, ...methods } = {}) {
  const onChannelChange = createPageConnector({ openDocument: () => [SMALL_PAGE, SMALL_PAGE], ...methods });
  return installMap(context, { systemId, asset, signal, onChannelChange });
}

async function readState({ stores, adapters }) {
  return {
    pageCounts: stores.maps.getState().maps.map((map) => map.pages?.length ?? 0),
    fileNames: (await listFilePaths(adapters.fileSystem, "maps")).map((path) => path.split("/").at(-1)),
  };
}

test("the renderer receives the whole file, which is kept beside its tiles", async () => {
  const body = Buffer.concat([PDF_BYTES, Buffer.alloc(500_000, "content")]);
  const fixture = await createFixture({ [MAP_PATH]: { body } });
  const chunks = [];

  await runInstall(fixture, { appendChunk: ({ base64 }) => chunks.push(Buffer.from(base64, "base64")) });

  expect(Buffer.concat(chunks).equals(body)).toBe(true);
  expect(await readState(fixture.context)).toEqual(RENDERED_STATE);
});

test.each([
  ["status 404", { status: 404 }],
  ["an error page", ERROR_PAGE_ROUTE],
])("after %s, the map comes from the link on the agency's page", async (_name, route) => {
  const fixture = await createFixture({
    [MAP_PATH]: route,
    [MAP_INDEX_PATH]: { body: '<a href="../SystemMap/SystemMap20270101.pdf">Map</a>' },
    "/SystemMap/SystemMap20270101.pdf": { body: PDF_BYTES },
  });

  await runInstall(fixture);

  expect(await readState(fixture.context)).toEqual(RENDERED_STATE);
});

test.each([
  ["INVALID_MAP", ERROR_PAGE_ROUTE],
  ["MAP_NOT_FOUND", { status: 404 }],
  [
    "LIMIT_EXCEEDED",
    (_request, response) => response.writeHead(200, { "Content-Length": 50_000_001 }).write(PDF_BYTES),
  ],
])("a download that fails with %s leaves nothing", async (code, route) => {
  const fixture = await createFixture({ [MAP_PATH]: route, [MAP_INDEX_PATH]: ERROR_PAGE_ROUTE });

  await expect(runInstall(fixture)).rejects.toMatchObject({ code });

  expect(await readState(fixture.context)).toEqual(ABSENT_STATE);
});

test("without free space, no request is sent", async () => {
  const fixture = await createFixture();
  fixture.adapters.fileSystem.getFreeBytes = async () => 1000;

  await expect(runInstall(fixture)).rejects.toMatchObject({ code: "DISK_FULL" });

  expect(fixture.mapServer.requests).toEqual([]);
});

test.each([
  ["17 pages", new Array(17).fill(SMALL_PAGE)],
  ["400 million pixels", [{ width: 20_000, height: 20_000, isVector: false }]],
])("a map of %s is refused and deleted", async (_name, pages) => {
  const fixture = await createFixture();

  await expect(runInstall(fixture, { openDocument: () => pages })).rejects.toMatchObject({
    code: "LIMIT_EXCEEDED",
  });

  expect(await readState(fixture.context)).toEqual(ABSENT_STATE);
});

test("a failed render deletes its tiles and keeps the source file", async () => {
  const fixture = await createFixture();
  const renderBlock = jest.fn().mockReturnValueOnce(["/9j/"]).mockRejectedValue(new Error("invalid page"));

  await expect(runInstall(fixture, { renderBlock })).rejects.toMatchObject({ code: "MAP_RENDER_FAILED" });

  expect(await readState(fixture.context)).toEqual(DOWNLOADED_STATE);
});

test("a renderer that does not respond for 90 s fails", async () => {
  const fixture = await createFixture();
  const renderBlock = () => new Promise(() => setImmediate(() => fixture.adapters.clock.advanceBy(90_000)));

  await expect(runInstall(fixture, { renderBlock })).rejects.toThrow("no response within 90000 ms");
});

test("a cancellation during the render leaves nothing", async () => {
  const fixture = await createFixture();
  const controller = new AbortController();

  const install = runInstall(fixture, { signal: controller.signal, renderBlock: () => controller.abort() });

  await expect(install).rejects.toMatchObject({ code: "CANCELLED" });
  expect(await readState(fixture.context)).toEqual(ABSENT_STATE);
});

test("deleting a map during its render leaves nothing", async () => {
  const fixture = await createFixture();

  const install = runInstall(fixture, { appendChunk: () => deleteSystemMaps(fixture.context, "honolulu") });

  await expect(install).rejects.toMatchObject({ code: "CANCELLED" });
  expect(await readState(fixture.context)).toEqual(ABSENT_STATE);
});

test("two installs of one map store it once", async () => {
  const fixture = await createFixture();

  await Promise.all([runInstall(fixture), runInstall(fixture)]);

  expect(await readState(fixture.context)).toEqual(RENDERED_STATE);
});

test("deleting a system's maps keeps those of other systems", async () => {
  const fixture = await createFixture();
  await runInstall(fixture);
  await runInstall(fixture, { systemId: "maui" });

  await deleteSystemMaps(fixture.context, "honolulu");

  expect(fixture.context.stores.maps.getState().maps).toMatchObject([{ systemId: "maui" }]);
  expect(await readState(fixture.context)).toEqual(RENDERED_STATE);
});

test("start-up deletes a record whose files a backup did not restore", async () => {
  const fixture = await createFixture();
  await runInstall(fixture);
  await fixture.adapters.fileSystem.deletePath("maps");

  expect(await readState(await startContext(fixture.adapters))).toEqual(ABSENT_STATE);
});

test.each([
  ["the first record", "storage", "setItem", 1, ABSENT_STATE],
  ["the first tile", "fileSystem", "writeFile", 1, DOWNLOADED_STATE],
  ["the second tile", "fileSystem", "writeFile", 2, DOWNLOADED_STATE],
  ["the completed record", "storage", "setItem", 2, DOWNLOADED_STATE],
  ["the record's removal", "storage", "setItem", 3, RENDERED_STATE],
  ["the files' deletion", "fileSystem", "deletePath", 1, ABSENT_STATE],
])(
  "a kill before %s leaves no orphan after a restart",
  async (_step, adapterName, methodName, callNumber, expectedState) => {
    const fixture = await createFixture();
    const adapter = fixture.adapters[adapterName];
    const callOriginal = adapter[methodName];
    let callCount = 0;
    // The selected call never settles, so no later step or clean-up runs.
    await new Promise((resolve, reject) => {
      adapter[methodName] = (...values) =>
        ++callCount === callNumber ? new Promise(() => resolve()) : callOriginal(...values);
      runInstall(fixture)
        .then(() => deleteSystemMaps(fixture.context, "honolulu"))
        .catch(reject);
    });

    expect(await readState(await startContext(fixture.adapters))).toEqual(expectedState);
  },
);
