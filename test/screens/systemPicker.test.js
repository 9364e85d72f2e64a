/** Tests the system picker: its list, the progress of an install, and every way in which an install ends. */
import { screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { buildFeedFiles, buildFeedZip, zipFeedFiles } from "../support/feedBuilder.js";
import { renderApp } from "../support/renderApp.js";
import { advanceClock, pressButton, setForeground, setOnline } from "../support/screenActions.js";
import { buildTrips } from "../support/stopScreen.js";
import { listFilePaths } from "../support/testAdapters.js";
import { createStalledRoute } from "../support/testServer.js";
import { FEED_PATH } from "../support/testSystem.js";

const feed = { stops: [{ id: "A", name: "Ala Moana Center" }], trips: buildTrips(["08:00"]) };
const SYSTEM_NAME = /^TheBus and Skyline/;
const OFFLINE_TEXT = "Connect once to download the schedule";

async function renderPicker() {
  const app = await renderApp({ feed, isInstalled: false });
  await screen.findByRole("button", { name: SYSTEM_NAME });
  return app;
}

/** Starts an install and waits until the download has stalled halfway. */
async function startStalledInstall() {
  const app = await renderPicker();
  const { route, resumeResponse } = createStalledRoute(buildFeedZip(feed));
  app.server.setRoute(FEED_PATH, route);
  await pressButton(SYSTEM_NAME);
  await screen.findByText(/^[1-9]\d?%$/);
  return { ...app, resumeResponse };
}

async function cancelInstall() {
  await pressButton("Cancel");
  await waitFor(() => expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen());
}

async function expectNoFiles({ fileSystem }) {
  await waitFor(async () => expect(await listFilePaths(fileSystem)).toEqual([]));
}

async function expectFailure(adapters, expectedMessage) {
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  await expectNoFiles(adapters);
  await waitFor(() => expect(adapters.keepAwake.isActive()).toBe(false));
}

async function expectStopsTab() {
  expect(await screen.findByText("Ala Moana Center")).toBeOnTheScreen();
}

test("lists a system with its name, region, modes and database size", async () => {
  await renderPicker();

  expect(
    screen.getByLabelText(/^TheBus and Skyline, Honolulu, Bus, Rail, About 4(\.0)? MB$/),
  ).toBeOnTheScreen();
});

test("asks for a connection only while offline", async () => {
  const { adapters } = await renderPicker();

  await setOnline(adapters, false);
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

  await setOnline(adapters, true);
  expect(screen.queryByText(OFFLINE_TEXT)).not.toBeOnTheScreen();
});

test("keeps the screen awake only during an install", async () => {
  const { adapters, resumeResponse } = await startStalledInstall();
  await waitFor(() => expect(adapters.keepAwake.isActive()).toBe(true));

  resumeResponse();
  await expectStopsTab();

  expect(adapters.keepAwake.isActive()).toBe(false);
});

test("downloads once when the rider taps the system again during an install", async () => {
  const { server, resumeResponse } = await startStalledInstall();

  await pressButton(SYSTEM_NAME);
  resumeResponse();
  await expectStopsTab();

  expect(server.requests.filter(({ method, path }) => method === "GET" && path === FEED_PATH)).toHaveLength(
    1,
  );
});

test("leaves no picker to go back to after the first install", async () => {
  await renderPicker();

  await pressButton(SYSTEM_NAME);
  await expectStopsTab();

  expect(router.canGoBack()).toBe(false);
});

describe("Cancel", () => {
  test("ends the install with no error and no file", async () => {
    const { adapters } = await startStalledInstall();

    await cancelInstall();

    await expectNoFiles(adapters);
    await waitFor(() => expect(adapters.keepAwake.isActive()).toBe(false));
    expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
  });

  test("allows a new install", async () => {
    const { server } = await startStalledInstall();
    server.setRoute(FEED_PATH, { body: buildFeedZip(feed) });

    await cancelInstall();
    await pressButton(SYSTEM_NAME);

    await expectStopsTab();
  });
});

describe("a stall", () => {
  test("fails the install after 30 s", async () => {
    const { adapters } = await startStalledInstall();

    await advanceClock(adapters, 30_000);

    await expectFailure(adapters, /^The connection stopped responding/);
  });

  test("shorter than 30 s does not fail the install", async () => {
    const { adapters, resumeResponse } = await startStalledInstall();

    await advanceClock(adapters, 29_999);
    resumeResponse();

    await expectStopsTab();
  });

  test("does not include time in the background", async () => {
    const { adapters, resumeResponse } = await startStalledInstall();

    await setForeground(adapters, false);
    await advanceClock(adapters, 300_000);
    await setForeground(adapters, true);
    await advanceClock(adapters, 1000);
    resumeResponse();

    await expectStopsTab();
  });
});

describe("a failure shows a plain message and Retry, and leaves no file", () => {
  const zipWithoutStops = zipFeedFiles({ ...buildFeedFiles(feed), "stops.txt": undefined });

  test.each([
    ["a refusal", { status: 403 }, /^Couldn't reach the agency's server/],
    [
      "a sign-in page in place of the feed",
      { body: "<html>Sign in</html>" },
      /^That file isn't a complete schedule/,
    ],
    ["a feed without stops.txt", { body: zipWithoutStops }, /^Part of the agency's schedule is missing/],
  ])("%s", async (title, route, expectedMessage) => {
    const { adapters, server } = await renderPicker();
    server.setRoute(FEED_PATH, route);

    await pressButton(SYSTEM_NAME);

    await expectFailure(adapters, expectedMessage);
  });

  test("no connection", async () => {
    const { adapters, server } = await renderPicker();
    await setOnline(adapters, false);

    await pressButton(SYSTEM_NAME);

    await expectFailure(adapters, /^You're offline/);
    expect(server.requests).toEqual([]);
  });

  test("a disk that is full before the download", async () => {
    const { adapters } = await renderPicker();
    jest.spyOn(adapters.fileSystem, "getFreeBytes").mockResolvedValue(1000);

    await pressButton(SYSTEM_NAME);

    await expectFailure(adapters, /^There isn't enough free space/);
  });

  test("a disk that fills while the database is written", async () => {
    const { adapters } = await renderPicker();
    const { openDatabase } = adapters.database;
    jest.spyOn(adapters.database, "openDatabase").mockImplementation(async (path) => {
      const connection = await openDatabase(path);
      await connection.execute("PRAGMA max_page_count = 1");
      return connection;
    });

    await pressButton(SYSTEM_NAME);

    await expectFailure(adapters, /^There isn't enough free space/);
  });
});

test("Retry installs the system once the server has recovered", async () => {
  const { server } = await renderPicker();
  server.setRoute(FEED_PATH, { status: 503 });
  await pressButton(SYSTEM_NAME);
  await screen.findByRole("button", { name: "Retry" });
  server.setRoute(FEED_PATH, { body: buildFeedZip(feed) });

  await pressButton("Retry");

  await expectStopsTab();
});
