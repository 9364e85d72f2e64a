/** Tests the Node download adapter against a loopback server. */
import { createTestAdapters } from "../../support/testAdapters.js";
import { createStalledRoute, startTestServer } from "../../support/testServer.js";

const BODY = Uint8Array.of(1, 2, 3, 4);

test("follows a redirect, writes the file and reports progress", async () => {
  const { downloader, fileSystem } = createTestAdapters();
  const server = await startTestServer({
    "/old": { status: 302, headers: { Location: "/new" } },
    "/new": { body: BODY },
  });
  const onProgress = jest.fn();

  await downloader.downloadFile({ url: server.getUrl("/old"), path: "feed.zip", onProgress });

  expect(await fileSystem.readFile("feed.zip")).toEqual(BODY);
  expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: 4, totalBytes: 4 });
});

test("reports totalBytes -1 for a response without Content-Length", async () => {
  const { downloader } = createTestAdapters();
  const server = await startTestServer((request, response) => response.write(BODY, () => response.end()));
  const onProgress = jest.fn();

  await downloader.downloadFile({ url: server.getUrl("/"), path: "feed.zip", onProgress });

  expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: 4, totalBytes: -1 });
});

test.each([304, 403, 500])("rejects status %i", async (status) => {
  const { downloader } = createTestAdapters();
  const server = await startTestServer({ "/": { status } });

  const download = downloader.downloadFile({ url: server.getUrl("/"), path: "feed.zip" });

  await expect(download).rejects.toThrow(`status ${status}`);
});

test("leaves a partial file after an abort", async () => {
  const { downloader, fileSystem } = createTestAdapters();
  const server = await startTestServer(createStalledRoute(BODY).route);
  const controller = new AbortController();

  const download = downloader.downloadFile({
    url: server.getUrl("/"),
    path: "feed.zip",
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(download).rejects.toMatchObject({ code: "ERR_CANCELED" });
  expect(await fileSystem.getFileSize("feed.zip")).toBe(2);
});

test("rejects when the connection closes before the body is complete", async () => {
  const { downloader } = createTestAdapters();
  const server = await startTestServer((request, response) => {
    response.writeHead(200, { "Content-Length": 8 });
    response.write(BODY, () => response.destroy());
  });

  const download = downloader.downloadFile({ url: server.getUrl("/"), path: "feed.zip" });

  await expect(download).rejects.toMatchObject({ code: "ECONNRESET" });
});
