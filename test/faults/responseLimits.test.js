/** Tests that responses which declare no size and never end are cut off. */
import { Readable } from "node:stream";
import { refreshAdvisories } from "../../src/services/advisory.service.js";
import { downloadMap } from "../../src/services/mapDownload.service.js";
import { startContext } from "../support/testSystem.js";
import { MAP_INDEX_PATH, MAP_PATH, serveSystemMap } from "../support/systemMaps.js";
import { createTestAdapters, listFilePaths } from "../support/testAdapters.js";
import { startTestServer } from "../support/testServer.js";

function* generateChunks() {
  const chunk = Buffer.alloc(256 * 1024, "%PDF-");
  for (;;) yield chunk;
}

function sendEndlessResponse(_request, response) {
  Readable.from(generateChunks()).pipe(response);
}

test.each(["thebus-disruptions", "thebus-rider-alerts", "gtfs-realtime"])(
  "an endless %s response is refused",
  async (format) => {
    const server = await startTestServer(sendEndlessResponse);
    const system = { id: "honolulu", advisorySources: [{ format, url: server.getUrl("/") }] };

    const errors = await refreshAdvisories(await startContext(createTestAdapters()), system);

    expect(errors[format].code).toBe("LIMIT_EXCEEDED");
  },
);

test.each([
  ["map", { [MAP_PATH]: sendEndlessResponse }],
  ["map index page", { [MAP_PATH]: { status: 404 }, [MAP_INDEX_PATH]: sendEndlessResponse }],
])("an endless %s is refused and leaves no file", async (_name, routes) => {
  const context = await startContext(createTestAdapters());
  const { asset } = await serveSystemMap(routes);

  await expect(downloadMap(context, { systemId: "honolulu", asset })).rejects.toMatchObject({
    code: "LIMIT_EXCEEDED",
  });
  expect(await listFilePaths(context.adapters.fileSystem)).toEqual([]);
});
