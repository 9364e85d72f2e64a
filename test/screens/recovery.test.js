/** Tests what a rider sees and can do when stored data is unreadable or cannot be saved. */
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { STORE_DEFINITIONS } from "../../src/store/createStores.js";
import { renderWithFavorite } from "../support/favoritesApp.js";
import { pressButton, pressControl, setOnline } from "../support/screenActions.js";
import { findDeparture } from "../support/stopScreen.js";
import { listFilePaths } from "../support/testAdapters.js";

const FAVORITES_KEY = "alanui.favorites";
const EMPTY_FAVORITES_TEXT = "Tap the star on a stop or route";

async function restartWithText(storeName, url, text = "{") {
  const app = await renderWithFavorite();
  app.adapters.storage.items.set(`alanui.${storeName}`, text);
  await app.restartApp({ url });
  return { ...app, items: app.adapters.storage.items };
}

function rejectCall() {
  return Promise.reject(new Error("I/O error"));
}

test("departures show offline when every store is unreadable, and no value is overwritten", async () => {
  const { adapters, restartApp } = await renderWithFavorite();
  const { items } = adapters.storage;
  STORE_DEFINITIONS.forEach(({ name }) => items.set(`alanui.${name}`, "{"));
  await setOnline(adapters, false);

  await restartApp({ url: "/stop/A" });

  expect(await findDeparture("8:00 AM")).toBeOnTheScreen();
  expect(new Set(items.values())).toEqual(new Set(["{"]));
});

test.each([
  ["favorites", "/favorites", /^Can't read your favorites/],
  ["favorites", "/more", /^Can't read your favorites/],
  ["maps", "/map", /^Can't read your list of maps/],
  ["maps", "/maps", /^Can't read your list of maps/],
  ["settings", "/settings", /^Can't read your settings/],
  ["systems", "/systems", /^Can't read your list of transit systems/],
  ["alarm", "/route", /^Can't read your alarm/],
  ["planner", "/route", /^Can't read your recent searches/],
  ["recentStops", "/stops", /^Can't read your recent stops/],
])("unreadable %s are reported at %s until a reset, which keeps a backup", async (storeName, url, title) => {
  const { items } = await restartWithText(storeName, url);
  await screen.findByText(title);

  await pressButton("Start fresh");
  await pressButton("Yes, start fresh");

  await waitFor(() => expect(screen.queryAllByText(title).length).toBe(0));
  expect(items.get(`alanui.${storeName}.backup.1`)).toBe("{");
});

test("favorites from a newer version ask for an update and do not pass for an empty list", async () => {
  await restartWithText("favorites", "/favorites", '{"version":2}');

  expect(await screen.findByText(/^A newer version of Alanui saved this/)).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_FAVORITES_TEXT)).toBeNull();
});

test("a cancelled reset changes nothing", async () => {
  const { items } = await restartWithText("favorites", "/favorites");

  await pressButton("Start fresh");
  await pressButton("Cancel");
  await pressButton("Retry");

  await screen.findByText(/^Alanui still can't read it/);
  expect(items.get(FAVORITES_KEY)).toBe("{");
});

test("Retry shows the favorites once storage answers again", async () => {
  const { adapters, restartApp } = await renderWithFavorite();
  const mockGetItem = jest.spyOn(adapters.storage, "getItem").mockImplementation(rejectCall);
  await restartApp({ url: "/favorites" });
  await screen.findByText("Can't read your favorites");
  mockGetItem.mockRestore();

  await pressButton("Retry");

  expect(await screen.findByLabelText(/^Alapai/)).toBeOnTheScreen();
});

test("the star explains that unreadable favorites cannot change", async () => {
  const { items } = await restartWithText("favorites", "/stop/A");

  await pressButton("Add to Favorites");

  await screen.findByText(/^Alanui can't save this/);
  expect(items.get(FAVORITES_KEY)).toBe("{");
});

test("the mode switches although its save fails, and the failure is shown", async () => {
  const { adapters } = await renderWithFavorite();
  adapters.storage.setItem = rejectCall;
  await pressControl("tab", "Stops");

  await pressControl("radio", "Rail");

  await screen.findByText(/^Couldn't save that change/);
  expect(await screen.findByLabelText(/^Halawa/)).toBeOnTheScreen();
});

test.each([
  ["a star", "/line/2", ["Add to Favorites"], /^Couldn't save that change/],
  ["a recent stop", "/stop/A", [], /^Couldn't save that change/],
  ["a check", "/more", [/^Check/], /^Couldn't save to this phone's storage/],
  ["a removal", "/systems", [/^Remove/, "Remove"], /^Couldn't save to this phone's storage/],
])("the failed save of %s is shown", async (_change, path, buttonNames, expectedText) => {
  const { adapters } = await renderWithFavorite();
  adapters.storage.setItem = rejectCall;

  act(() => router.navigate(path));
  for (const name of buttonNames) await pressButton(name);

  expect(await screen.findByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ["missing", (fileSystem, path) => fileSystem.deletePath(path)],
  ["empty", (fileSystem, path) => fileSystem.writeFile(path, new Uint8Array())],
  [
    "corrupt",
    async (fileSystem, path) => fileSystem.writeFile(path, (await fileSystem.readFile(path)).fill(7, -99)),
  ],
])("a schedule that is %s leads to a download that keeps the favorites", async (_fault, injectFault) => {
  const { adapters, restartApp } = await renderWithFavorite();
  const [path] = await listFilePaths(adapters.fileSystem);
  await injectFault(adapters.fileSystem, path);
  await restartApp({ url: "/favorites" });

  await pressButton("Download again");

  expect(await screen.findByLabelText(/^Alapai.*8:00 AM/)).toBeOnTheScreen();
});
