/** Tests the star and the Favorites tab. */
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { MS_PER_MINUTE } from "../../src/utils/calendarDays.js";
import { renderFavorites, starScreen, swipeFavorite } from "../support/favoritesScreen.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { openFirstItinerary } from "../support/plannerScreen.js";
import { renderApp } from "../support/renderApp.js";
import { advanceClock, getLabels, pressButton, pressControl } from "../support/screenActions.js";
import { getDepartureLabels } from "../support/stopScreen.js";
import { createFeedRoute } from "../support/syncFixtures.js";
import { FEED_PATH } from "../support/testSystem.js";

const STORAGE_KEY = "alanui.favorites";

function describeFeed({ version = "v1", firstStopId = "A", firstStopCode = "983" } = {}) {
  return {
    version,
    stops: [
      { id: firstStopId, code: firstStopCode, name: "Alapai" },
      { id: "B", name: "Bishop" },
      { id: "C", name: "Capitol" },
    ],
    lines: [{ id: "R", routeType: 1 }],
    trips: [
      buildLineTrip(`${firstStopId}BC`, "07:10", { lineId: "1", headsign: "Kahala", directionId: 0 }),
      buildLineTrip(`${firstStopId}BC`, "07:20", { lineId: "2", headsign: "Waikiki", directionId: 0 }),
      buildLineTrip("CB", "07:45", { lineId: "2", headsign: "Kalihi", directionId: 1 }),
      buildLineTrip("BD", "07:50", { lineId: "R", headsign: "Kapolei" }),
    ],
  };
}

const feed = describeFeed();

function getRowNames() {
  return getLabels(/\d AM/).map((label) => label.split(",")[0]);
}

function readStoredFavorites({ storage }) {
  return JSON.parse(storage.items.get(STORAGE_KEY)).state.favorites;
}

async function fireRowAction(label, actionName) {
  fireEvent(await screen.findByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } });
}

async function saveLabel(label) {
  fireEvent.changeText(await screen.findByLabelText("Name"), label);
  await pressButton("Save");
}

async function syncFeed(server, fields) {
  server.setRoute(FEED_PATH, createFeedRoute(describeFeed(fields)));
  await pressControl("tab", "More");
  await pressButton("Sync");
  await screen.findByLabelText(`Version, ${fields.version}`);
  await pressControl("tab", "Favorites");
}

test("a double tap on the star adds one favorite, and a later tap removes it", async () => {
  const { adapters } = await renderApp({ feed, url: "/stop/A" });

  await pressButton("Add to Favorites");
  await pressButton("Remove from Favorites");
  await advanceClock(adapters, 1000);
  expect(readStoredFavorites(adapters)).toMatchObject([
    { systemId: "honolulu", stop: { id: "A", code: "983" } },
  ]);

  await pressButton("Remove from Favorites");
  await screen.findByLabelText("Add to Favorites");
  expect(readStoredFavorites(adapters)).toEqual([]);
});

test("the next departure follows the clock", async () => {
  const { adapters } = await renderFavorites({ feed, paths: ["/stop/A"] });

  await advanceClock(adapters, 10 * MS_PER_MINUTE);
  expect(screen.getByLabelText(/Line 1 to Kahala, 7:10 AM, now/)).toBeOnTheScreen();
  await advanceClock(adapters, MS_PER_MINUTE);
  expect(screen.getByLabelText(/Line 2 to Waikiki, 7:20 AM, in 9 min/)).toBeOnTheScreen();
});

test.each([
  ["line filter", "/stop/B?lineId=2", /^Bishop.*Line 2 only, Line 2 to Waikiki/, /^Line 2 to Waikiki/],
  ["mode", "/stop/B?mode=rail", /^Bishop.*Line R to Kapolei/, /^Line R to Kapolei/],
])(
  "a stop keeps its %s, beside a plain favorite of the same stop",
  async (_field, path, rowLabel, expectedLabel) => {
    await renderFavorites({ feed, paths: ["/stop/B", path] });

    await pressButton(rowLabel);

    await screen.findByLabelText("Remove from Favorites");
    expect(getDepartureLabels()).toEqual([expect.stringMatching(expectedLabel)]);
  },
);

test("a line shows the next trip of each direction and its first stop", async () => {
  await renderFavorites({ feed, paths: ["/line/2"] });

  expect(
    await screen.findByLabelText(/to Waikiki, 7:20 AM.*From Alapai.*to Kalihi, 7:45 AM.*From Capitol$/),
  ).toBeOnTheScreen();
});

test("a route is searched after the first render and opens the Route tab filled in", async () => {
  const { adapters, restartApp } = await renderApp({ feed, url: "/route?from=stop-A&to=stop-C&modes=bus" });
  await openFirstItinerary();
  await starScreen();
  await restartApp({ url: "/favorites" });

  await screen.findByText("Finding the next trip…");
  await advanceClock(adapters, 0);
  await pressButton(/^Alapai to Capitol, Bus, Line 1 to Kahala, 7:10 AM, in 10 min, Arrives 7:30 AM$/);

  expect(await screen.findByLabelText(/^From.*Alapai/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^To.*Capitol/)).toBeOnTheScreen();
});

test("Undo restores the index and label of each deletion, without a timeout", async () => {
  const { adapters } = await renderFavorites({ feed, paths: ["/stop/A", "/stop/B", "/stop/C"] });
  fireEvent(await screen.findByLabelText(/^Bishop/), "longPress");
  await saveLabel(" Home ");
  await swipeFavorite(/^Home, Bishop/);
  await screen.findByText("Deleted “Home”");
  await fireRowAction(/^Alapai/, "delete");
  await advanceClock(adapters, 5 * MS_PER_MINUTE);
  expect(getRowNames()).toEqual(["Capitol"]);

  await pressButton("Undo");
  await screen.findByText("Deleted “Home”");
  await pressButton("Undo");

  await waitFor(() => expect(getRowNames()).toEqual(["Alapai", "Home", "Capitol"]));
});

test("Edit shows Rename and Delete buttons, and a blank label restores the stop's name", async () => {
  await renderFavorites({ feed, paths: ["/stop/A"] });

  await pressButton("Edit");
  await pressButton("Rename Alapai");
  await saveLabel("{{name}}");
  await pressButton("Rename {{name}}");
  await saveLabel("  ");
  await pressButton("Delete Alapai");

  expect(await screen.findByText("Tap the star on a stop or route")).toBeOnTheScreen();
});

test("a failed rename keeps the typed text", async () => {
  const { adapters } = await renderFavorites({ feed, paths: ["/stop/A"] });
  adapters.storage.setItem = () => Promise.reject(new Error("ENOSPC"));

  await fireRowAction(/^Alapai/, "rename");
  await saveLabel("Home");

  await screen.findAllByText(/^Couldn't save that change/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Home");
});

test("another system's favorites are not listed", async () => {
  const { adapters, restartApp } = await renderFavorites({ feed, paths: ["/stop/A"] });
  const { items } = adapters.storage;
  items.set(STORAGE_KEY, items.get(STORAGE_KEY).replace("honolulu", "hilo"));

  await restartApp({ url: "/favorites" });

  expect(await screen.findByText("Tap the star on a stop or route")).toBeOnTheScreen();
});

test("a stop that a sync removes is kept, and recovers with its star under a new id", async () => {
  const { server } = await renderFavorites({ feed, paths: ["/stop/A"] });

  await syncFeed(server, { version: "v2", firstStopId: "X", firstStopCode: "984" });
  await screen.findByLabelText("Alapai, Stop 983, Stop no longer served");
  await syncFeed(server, { version: "v3", firstStopId: "Y" });
  await pressButton(/^Alapai, Stop 983.*7:10 AM/);

  expect(await screen.findByLabelText("Remove from Favorites")).toBeOnTheScreen();
});

test("removing a system and installing it again keeps its favorites", async () => {
  await renderFavorites({ feed, paths: ["/stop/A"] });
  act(() => router.push("/systems"));
  await pressButton("Remove TheBus and Skyline");
  await pressButton("Remove");
  await screen.findByText("Welcome to Alanui");

  await pressButton(/^TheBus and Skyline/);
  await pressControl("tab", "Favorites");

  expect(await screen.findByLabelText(/^Alapai.*7:10 AM/)).toBeOnTheScreen();
});

test("a hidden tab recomputes a departed row only when it is shown again", async () => {
  const { adapters } = await renderFavorites({ feed, paths: ["/stop/A"] });
  await pressControl("tab", "Stops");

  await advanceClock(adapters, 15 * MS_PER_MINUTE);
  expect(screen.getByLabelText(/^Alapai.*7:10 AM/, { includeHiddenElements: true })).toBeOnTheScreen();

  await pressControl("tab", "Favorites");
  expect(screen.getByLabelText(/^Alapai.*7:20 AM, in 5 min/)).toBeOnTheScreen();
});

test("starring again after a removal restores the index and label", async () => {
  const { adapters } = await renderFavorites({ feed, paths: ["/stop/A", "/stop/B"] });
  await fireRowAction(/^Alapai/, "rename");
  await saveLabel("Home");
  await pressButton(/^Home/);
  await pressButton("Remove from Favorites");
  await advanceClock(adapters, 1000);

  await starScreen();

  expect(getRowNames()).toEqual(["Home", "Bishop"]);
});

test("routes starred while the tab is hidden are searched one per task once it is shown", async () => {
  const { adapters } = await renderFavorites({ feed, paths: ["/stop/A"] });
  for (const query of ["from=stop-A&to=stop-C&modes=bus", "from=stop-B&to=stop-D&modes=rail"]) {
    await act(async () => router.navigate(`/route?${query}`));
    await openFirstItinerary();
    await starScreen();
  }

  await pressControl("tab", "Favorites");
  expect(getLabels(/Finding the next trip/)).toHaveLength(2);
  await advanceClock(adapters, 0);
  expect(getLabels(/Finding the next trip/)).toHaveLength(1);
  await advanceClock(adapters, 0);
  expect(getLabels(/Finding the next trip/)).toHaveLength(0);
});
