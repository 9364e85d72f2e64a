/** Tests systems that are added from a URL or a file. */
import { parseFeedUrl } from "../../src/services/addedSystems.js";
import { installFromFile, installFromUrl } from "../../src/services/install.service.js";
import { removeSystem } from "../../src/services/systemRemoval.service.js";
import { buildFeedZip } from "../support/feedBuilder.js";
import { createPickedFile } from "../support/pickedFile.js";
import { createFeedRoute, describeFeed, getActiveRecord, installRoute } from "../support/syncFixtures.js";
import { startContext } from "../support/testSystem.js";
import { createTestAdapters, listFilePaths } from "../support/testAdapters.js";

const ROUTE = createFeedRoute(describeFeed(["08:00"]));

async function addAgencyFile(context, name, fileName) {
  await installFromFile(
    context,
    createPickedFile(buildFeedZip(describeFeed(["08:00"], { agency: { name } })), fileName),
  );
}

function listAddedNames(context) {
  return context.stores.systems.getState().addedSystems.map(({ name }) => name);
}

test.each([
  [" HTTPS://Transit.Example/GTFS.zip?key=1#top ", "https://transit.example/GTFS.zip?key=1"],
  ["http://transit.example/gtfs.zip", null],
  ["file:///gtfs.zip", null],
  ["transit.example/gtfs.zip", null],
  ["https://", null],
])("parses the feed URL %j as %j", (text, expectedUrl) => {
  expect(parseFeedUrl(text)).toBe(expectedUrl);
});

test("a URL that is removed and added again gets the same id", async () => {
  const { context, server } = await installRoute(ROUTE);
  server.setRoute("/other.zip", ROUTE);
  await installFromUrl(context, server.getUrl("/other.zip"));
  const { systemId } = getActiveRecord(context);
  await removeSystem(context, systemId);

  await installFromUrl(context, server.getUrl("/other.zip"));

  expect(getActiveRecord(context).systemId).toBe(systemId);
});

test("the URL of a catalog system adds no second system", async () => {
  const { context, system } = await installRoute(ROUTE);

  await installFromUrl(context, system.feedUrl);

  expect(listAddedNames(context)).toEqual([]);
});

test("the agency identifies a file's system, not the file name", async () => {
  const context = await startContext(createTestAdapters());

  await addAgencyFile(context, "Caltrain", "gtfs.zip");
  await addAgencyFile(context, "Caltrain", "gtfs (1).zip");
  await addAgencyFile(context, "BART", "gtfs.zip");

  expect(listAddedNames(await startContext(context.adapters))).toEqual(["Caltrain", "BART"]);
});

test("no name from the file or the feed becomes a path", async () => {
  const context = await startContext(createTestAdapters());

  await addAgencyFile(context, "../A/B #1", "../x.zip");

  expect(await listFilePaths(context.adapters.fileSystem)).toEqual([
    expect.stringMatching(/^schedules\/added-[\da-f_-]+\.db$/),
  ]);
});

test.each([
  ["imported", ROUTE.body, "updated"],
  ["refused", new Uint8Array(30), "INVALID_ARCHIVE"],
])("the picker's copy of a file that is %s is deleted", async (_title, bytes, expectedOutcome) => {
  const context = await startContext(createTestAdapters());
  const pickedFile = createPickedFile(bytes);

  expect(await installFromFile(context, pickedFile).catch((error) => error.code)).toBe(expectedOutcome);
  expect(context.adapters.documentPicker.deletedUris).toEqual([pickedFile.uri]);
});
