/** Launches the app with links that name nothing or are malformed. A render error would fail a test through the console. */
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler } from "react-native";
import { TWO_MODE_FEED as feed } from "../support/favoritesApp.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { renderApp } from "../support/renderApp.js";
import { pressButton } from "../support/screenActions.js";
import { routeContext } from "../support/setup/routeContext.js";
import { findDeparture } from "../support/stopScreen.js";

const UNKNOWN_IDS = ["index", "__proto__", "%E0%A4%A", "~d800", "..%2F.."];
const NOT_FOUND_TITLES = {
  "/advisory": "Advisory not found",
  "/line": "Line not found",
  "/maps": "Map not found",
  "/stop": "Stop not found",
  "/timetable/line": "Timetable not found",
  "/timetable/stop": "Timetable not found",
  "/trip": "Trip not found",
};

const MALFORMED_VALUES = ["__proto__", "%E0%A4%A", "253402300799999", "9999-12-31", "landmark-__proto__"];
const PARAMETER_CASES = [
  ["/stop/A", "mode lineId at", "Alapai"],
  ["/timetable/stop/A", "mode lineId date", /Timetable/],
  ["/timetable/line/2", "directionId date", /Timetable/],
  ["/trip/T1", "date startSec stopPosition stopId", "Trip not found"],
  ["/route", "from to modes", "From"],
  ["/endpoint", "field modes", "My location"],
  ["/itinerary", "id", "From"],
  ["/advisories", "ids", "Service Advisories"],
  ["/website", "page fareIndex source advisoryId url", /Website/i],
  ["/stops", "screen params state initial __proto__", "All stops"],
  ["/about", "screen params state initial __proto__", "About"],
];

/** Launches the app once for each of `urls`, and resolves to the first that does not show `text`, or null. */
async function findUrlWithoutText(urls, text) {
  const { restartApp } = await renderApp({ feed });
  await screen.findByText("All stops");
  for (const url of urls) {
    await restartApp({ url });
    if (!(await screen.findAllByText(text).catch(() => null))) return url;
  }
  return null;
}

test("every route with an id has a case here", () => {
  const routeKeys = routeContext.keys().filter((key) => key.includes("["));

  expect(routeKeys.map((key) => key.slice(1, key.indexOf("/[")))).toEqual(Object.keys(NOT_FOUND_TITLES));
});

test.each(Object.entries(NOT_FOUND_TITLES))(
  "an unknown id under %s gives %s and a way back",
  async (path, title) => {
    const urls = UNKNOWN_IDS.map((id) => `${path}/${id}`);

    expect(await findUrlWithoutText(urls, title)).toBeNull();
    await pressButton("Back");
    expect(await screen.findByText("All stops")).toBeOnTheScreen();
  },
);

test.each(PARAMETER_CASES)("%s opens with malformed or repeated %s", async (path, names, text) => {
  const buildQuery = (value) => names.replace(/\S+ ?/g, (name) => `${name.trim()}=${value}&`);
  const queries = [...MALFORMED_VALUES.map(buildQuery), buildQuery("1") + buildQuery("2")];

  const urls = queries.map((query) => `${path}?${query}`);

  expect(await findUrlWithoutText(urls, text)).toBeNull();
});

test("a link that matches no route leads to Stops", async () => {
  const urls = ["/unknown", "/stop", "/stop/A/B", "/%E0%A4%A", "/__proto__", "/stop/../../etc/passwd"];

  expect(await findUrlWithoutText(urls, "Page not found")).toBeNull();
  await pressButton("Go to Stops");
  expect(await screen.findByText("All stops")).toBeOnTheScreen();
});

test("the id .. resolves to the start screen", async () => {
  expect(await findUrlWithoutText(["/stop/..", "/maps/%2e%2e"], "All stops")).toBeNull();
});

test.each(["/stop/A", "/favorites", "/more", "/website", "/itinerary"])(
  "%s leads to the system picker before any install",
  async (url) => {
    await renderApp({ url });

    expect(await screen.findByText("TheBus and Skyline")).toBeOnTheScreen();
  },
);

test.each(["/unknown", "/maps", "/maps/unknown", "/settings", "/about"])(
  "Back from %s leads to the system picker before any install",
  async (url) => {
    await renderApp({ url });

    await pressButton("Back");

    expect(await screen.findByText("TheBus and Skyline")).toBeOnTheScreen();
  },
);

test("Android's Back button leads from a cold link to the tabs, and then leaves the app", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_name, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressHardwareBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));
  await renderApp({ feed, url: "/stop/A", adapters: { application: { platform: "android" } } });
  await findDeparture("8:00 AM");

  await pressHardwareBack();

  expect(await screen.findByText("All stops")).toBeOnTheScreen();
  expect(await pressHardwareBack()).toBe(false);
});

test("a link to the open stop applies its own time", async () => {
  await renderApp({ feed, url: `/stop/A?at=${parseLocalTime("06:00")}` });
  await screen.findByLabelText("Change time, 6:00 AM");

  await act(async () => router.navigate(`/stop/A?at=${parseLocalTime("09:00")}`));

  expect(await screen.findByLabelText("Change time, 9:00 AM")).toBeOnTheScreen();
});

test.each(["/timetable/stop/A?", "/timetable/line/2?directionId=0&"])(
  "a link to the open %s applies its own date",
  async (pathPrefix) => {
    await renderApp({ feed, url: `${pathPrefix}date=2027-01-13` });
    await screen.findByLabelText("Change date, Wed, Jan 13");

    await act(async () => router.navigate(`${pathPrefix}date=2027-01-16`));

    expect(await screen.findByLabelText("Change date, Sat, Jan 16")).toBeOnTheScreen();
  },
);
