/** Tests the stall timeout, limits and clean-up of downloads. */
import { createAppContext } from "../../src/services/appContext.js";
import { downloadFile } from "../../src/services/download.service.js";
import { createTestAdapters, listFilePaths } from "../support/testAdapters.js";
import { createStalledRoute, startTestServer } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

const BODY = new Uint8Array(1000);

async function startDownload(route, { adapters = createTestAdapters(), ...options } = {}) {
  const server = await startTestServer({ "/file": route });
  const fractions = [];
  const request = {
    url: server.getUrl("/file"),
    path: "file",
    maxBytes: 1000,
    onProgress: (fraction) => fractions.push(fraction),
  };
  const result = downloadFile(createAppContext(adapters), { ...request, ...options }).then(
    () => "COMPLETE",
    (error) => error.code,
  );
  return { adapters, server, fractions, result };
}

async function startStalledDownload(options) {
  const { route, resumeResponse } = createStalledRoute(BODY);
  const download = await startDownload(route, options);
  await waitUntil(() => download.fractions.includes(0.5));
  return { ...download, resumeResponse };
}

test("saves the response", async () => {
  const { adapters, result } = await startDownload({ body: BODY });

  expect(await result).toBe("COMPLETE");
  expect(await adapters.fileSystem.getFileSize("file")).toBe(1000);
});

test("a stall of 30 s fails and leaves no file", async () => {
  const { adapters, result } = await startStalledDownload();

  adapters.clock.advanceBy(30_000);

  expect(await result).toBe("TIMEOUT");
  expect(await listFilePaths(adapters.fileSystem)).toEqual([]);
});

test.each([
  ["new bytes restart", 2, "COMPLETE"],
  ["a repeated byte count does not restart", 1, "TIMEOUT"],
])("%s the stall timeout", async (_title, secondByteCount, expectedResult) => {
  const adapters = createTestAdapters();
  adapters.downloader.downloadFile = async ({ onProgress }) => {
    for (const receivedBytes of [1, secondByteCount]) {
      onProgress({ receivedBytes, totalBytes: 2 });
      adapters.clock.advanceBy(20_000);
    }
  };

  const { result } = await startDownload({}, { adapters });

  expect(await result).toBe(expectedResult);
});

test("time in the background is not a stall", async () => {
  const { adapters, result, resumeResponse } = await startStalledDownload();

  adapters.appState.setForeground(false);
  adapters.clock.advanceBy(600_000);
  adapters.appState.setForeground(true);
  adapters.clock.advanceBy(29_999);
  resumeResponse();

  expect(await result).toBe("COMPLETE");
});

test("a cancelled download leaves no file", async () => {
  const controller = new AbortController();
  const { adapters, result } = await startStalledDownload({ signal: controller.signal });

  controller.abort();

  expect(await result).toBe("CANCELLED");
  expect(await listFilePaths(adapters.fileSystem)).toEqual([]);
});

test("cancelling does not wait for a downloader that never settles", async () => {
  const controller = new AbortController();
  const downloader = { downloadFile: () => new Promise(() => controller.abort()) };

  const { result } = await startDownload(
    {},
    { adapters: createTestAdapters({ downloader }), signal: controller.signal },
  );

  expect(await result).toBe("CANCELLED");
});

test("refuses a declared size over maxBytes before the body has arrived", async () => {
  const { result } = await startDownload(createStalledRoute(BODY).route, { maxBytes: 999 });

  expect(await result).toBe("LIMIT_EXCEEDED");
});

test("sends no request when the disk is full", async () => {
  const adapters = createTestAdapters();
  adapters.fileSystem.getFreeBytes = async () => 1000;

  const { result, server } = await startDownload({ body: BODY }, { adapters });

  expect(await result).toBe("DISK_FULL");
  expect(server.requests).toEqual([]);
});
