/** Tests the install of a system and the clean-up at start-up. */
import { installSystem } from "../../src/services/install.service.js";
import { describeFeed, getCurrentPath } from "../support/syncFixtures.js";
import { listFilePaths } from "../support/testAdapters.js";
import { createInstalledContext, FEED_PATH, serveTestSystem, startContext } from "../support/testSystem.js";

const FEED = describeFeed(["08:00"], { version: "v1" });

async function createEmptyContext() {
  const testSystem = await serveTestSystem({ feed: FEED });
  return { ...testSystem, context: await startContext(testSystem.adapters) };
}

test("an installed system becomes active", async () => {
  const { context } = await createInstalledContext({ feed: FEED });

  expect(context.stores.systems.getState()).toMatchObject({
    activeSystemId: "honolulu",
    installedSystems: [{ systemId: "honolulu", current: { feedVersion: "v1" } }],
  });
});

test("progress rises strictly to 100", async () => {
  const { context, system } = await createEmptyContext();
  const percents = [];

  await installSystem(context, system, { onProgress: (percent) => percents.push(percent) });

  expect(percents.filter((percent, index) => percent <= percents[index - 1])).toEqual([]);
  expect(percents.at(-1)).toBe(100);
});

test("a second install leaves only its own schedule file", async () => {
  const { context, adapters, system } = await createInstalledContext({ feed: FEED });

  await installSystem(context, system);

  expect(await listFilePaths(adapters.fileSystem)).toEqual([getCurrentPath(context)]);
});

test.each([
  ["a refusal", { status: 403 }, "REQUEST_FAILED"],
  ["a sign-in page", { body: "<html>Sign in</html>" }, "INVALID_ARCHIVE"],
])("%s fails and leaves no file", async (_fault, route, expectedCode) => {
  const { context, adapters, server, system } = await createEmptyContext();
  server.setRoute(FEED_PATH, route);

  await expect(installSystem(context, system)).rejects.toMatchObject({ code: expectedCode });
  expect(await listFilePaths(adapters.fileSystem)).toEqual([]);
});

test("a failed commit leaves no file", async () => {
  const { context, adapters, system } = await createEmptyContext();
  adapters.storage.setItem = () => Promise.reject(new Error("database or disk is full"));

  await expect(installSystem(context, system)).rejects.toMatchObject({ code: "DISK_FULL" });
  expect(await listFilePaths(adapters.fileSystem)).toEqual([]);
});

test("start-up deletes the files that no record names", async () => {
  const { context, adapters } = await createInstalledContext({ feed: FEED });
  await adapters.fileSystem.writeFile("schedules/orphan.db", new Uint8Array(1));
  await adapters.fileSystem.writeFile("downloads/partial.zip", new Uint8Array(1));

  await startContext(adapters);

  expect(await listFilePaths(adapters.fileSystem)).toEqual([getCurrentPath(context)]);
});

test("start-up deletes nothing when the records are unreadable", async () => {
  const { context, adapters } = await createInstalledContext({ feed: FEED });
  adapters.storage.items.set("alanui.systems", "{");

  await startContext(adapters);

  expect(await listFilePaths(adapters.fileSystem)).toEqual([getCurrentPath(context)]);
});
