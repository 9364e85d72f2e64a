/** Tests Sync Database, the badge, the warnings about a schedule's dates and the recovery of a lost schedule. */
import { act, screen, waitFor } from "@testing-library/react-native";
import { QueryCache } from "@tanstack/react-query";
import { router } from "expo-router";
import { WARNING_CODES } from "../../src/gtfs/warnings.js";
import { TRANSLATIONS } from "../../src/i18n/translator.js";
import { MS_PER_DAY, MS_PER_MINUTE } from "../../src/utils/calendarDays.js";
import { buildFeedZip, parseLocalTime } from "../support/feedBuilder.js";
import { renderApp } from "../support/renderApp.js";
import { advanceClock, pressButton, setForeground, setOnline } from "../support/screenActions.js";
import { findDeparture } from "../support/stopScreen.js";
import { createFeedRoute, describeFeed, listFeedRequestMethods } from "../support/syncFixtures.js";
import { createStalledRoute } from "../support/testServer.js";
import { FEED_PATH } from "../support/testSystem.js";

const feed = describeFeed(["08:00"]);
const NEW_FEED = describeFeed(["09:00"], { version: "v2" });

test("shows the version, the dates and the last check", async () => {
  await renderApp({ url: "/more", feed });

  expect(await screen.findByLabelText("Version, v1")).toBeOnTheScreen();
  expect(screen.getByLabelText("Valid from, Jan 1, 2027")).toBeOnTheScreen();
  expect(screen.getByLabelText("Valid through, Dec 31, 2027")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last checked, Jan 11, 2027, 7:00 AM")).toBeOnTheScreen();
});

test("says in plain words what the import skipped", async () => {
  const trips = [...describeFeed(Array(10).fill("08:00")).trips, { stopTimes: [["A", "08:00"]] }];

  await renderApp({ url: "/more", feed: { trips } });

  expect(await screen.findByText("1 trip with fewer than two stops was left out.")).toBeOnTheScreen();
});

test("every import warning has rider text", () => {
  expect(Object.keys(TRANSLATIONS.en.sync.warnings).sort()).toEqual([...WARNING_CODES].sort());
});

test("two taps start one sync, and an open stop shows the old times and then the new", async () => {
  const { server } = await renderApp({ url: "/more", feed });
  const { route, resumeResponse } = createStalledRoute(buildFeedZip(NEW_FEED));
  server.setRoute(FEED_PATH, route);
  server.requests.length = 0;
  await Promise.all([pressButton("Sync"), pressButton("Sync")]);
  await screen.findByText(/^[1-9]\d?%$/);

  act(() => router.push("/stop/A"));
  await findDeparture("8:00 AM");
  resumeResponse();

  expect(await findDeparture("9:00 AM")).toBeOnTheScreen();
  expect(listFeedRequestMethods(server)).toEqual(["HEAD", "GET"]);
});

test('"Up to date" expires after 10 minutes', async () => {
  const { adapters } = await renderApp({ url: "/more", feed });
  await pressButton("Check");
  await screen.findByText("Up to date");

  await advanceClock(adapters, 10 * MS_PER_MINUTE);

  expect(screen.queryByText("Up to date")).not.toBeOnTheScreen();
});

test("a replaced schedule leaves the query cache", async () => {
  const mockAdd = jest.spyOn(QueryCache.prototype, "add");
  const { server } = await renderApp({ feed });
  await screen.findByText("All stops");
  const [queryCache] = mockAdd.mock.contexts;
  mockAdd.mockRestore();
  server.setRoute(FEED_PATH, createFeedRoute(NEW_FEED));

  act(() => router.navigate("/more"));
  await pressButton("Sync");

  await waitFor(() => {
    const queries = queryCache.findAll({ queryKey: ["schedule"] });
    expect(queries.map(({ state }) => state.data?.schedule.feed.version)).toEqual(["v2"]);
  });
});

test("the daily check puts a badge on More until the rider syncs", async () => {
  const { adapters, server } = await renderApp({ url: "/more", feed });
  await screen.findByRole("tab", { name: "More" });
  server.setRoute(FEED_PATH, createFeedRoute(NEW_FEED, { "Last-Modified": "Tue, 12 Jan 2027 00:00:00 GMT" }));

  await advanceClock(adapters, MS_PER_DAY);
  await screen.findByRole("tab", { name: "More, Schedule update available" });
  await pressButton("Sync");

  expect(await screen.findByText("Schedule updated")).toBeOnTheScreen();
  expect(screen.queryByLabelText("More, Schedule update available")).not.toBeOnTheScreen();
});

describe("a pending schedule is activated offline", () => {
  async function renderPending() {
    const app = await renderApp({ url: "/more", feed, nowAt: parseLocalTime("23:58") });
    app.server.setRoute(
      FEED_PATH,
      createFeedRoute(describeFeed(["09:00"], { version: "v2", startDate: "2027-01-12" })),
    );
    await pressButton("Sync");
    await screen.findByText(/^A new schedule starts on Jan 12, 2027/);
    await setOnline(app.adapters, false);
    return app;
  }

  test("at midnight", async () => {
    const { adapters } = await renderPending();

    await advanceClock(adapters, 2 * MS_PER_MINUTE);

    expect(await screen.findByLabelText("Version, v2")).toBeOnTheScreen();
  });

  test("on return to the foreground", async () => {
    const { adapters } = await renderPending();
    await setForeground(adapters, false);

    adapters.clock.setNow(parseLocalTime("06:00", "2027-01-12"));
    await setForeground(adapters, true);

    expect(await screen.findByLabelText("Version, v2")).toBeOnTheScreen();
  });
});

test("the note of an ended schedule leads to Sync Database", async () => {
  await renderApp({ feed: describeFeed(["08:00"], { endDate: "2027-01-10" }) });
  await screen.findByText("All stops");
  act(() => router.push("/stop/A"));

  await pressButton(/^This schedule ended on Jan 10, 2027/);

  expect(await screen.findByText("Sync Database")).toBeOnTheScreen();
});

describe("with the schedule file missing", () => {
  async function restartWithoutSchedule(url) {
    const { adapters, restartApp } = await renderApp({ feed });
    await screen.findByText("All stops");
    await adapters.fileSystem.deletePath("schedules");
    await restartApp({ url });
  }

  test("a stop offers a download that restores it", async () => {
    await restartWithoutSchedule("/stop/A");

    await pressButton("Download again");

    expect(await findDeparture("8:00 AM")).toBeOnTheScreen();
  });

  test.each([
    ["/more", "Valid through"],
    ["/systems", "In use"],
    ["/settings", "Walking speed"],
    ["/about", "Schedule published by Example Transit"],
  ])("%s still works", async (url, expectedText) => {
    await restartWithoutSchedule(url);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test.each(["/stops", "/lines"])("%s says that the schedule has ended", async (url) => {
  await renderApp({ url, feed: describeFeed(["08:00"], { endDate: "2027-01-04" }) });

  expect(await screen.findByText(/^This schedule ended on Jan 4, 2027/)).toBeOnTheScreen();
});
