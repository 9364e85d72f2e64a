/** Tests that text from feeds, advisories and riders stays text from the zip to the screen. */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getPlannerPath } from "../../src/utils/plannerPaths.js";
import { encodeAlerts, serveAdvisorySources } from "../support/advisoryFixtures.js";
import { findWebView } from "../support/fakeViews.js";
import { renderWithFavorite } from "../support/favoritesApp.js";
import { renderApp } from "../support/renderApp.js";
import { pressButton, pressControl, typeSearchText } from "../support/screenActions.js";
import { listFilePaths } from "../support/testAdapters.js";

const SPECIAL_TEXT = `a'); drop table parts;-- "b" 100% %2F ../c/d #e?f=g&h <img src=x> {{name}} $& ~0041`;

/** Every id of the feed is `id`, except that of the last stop. */
function describeFeed(id, { name = "Alapai", url } = {}) {
  const stopTimes = [
    [id, "08:00"],
    ["Z", "08:10"],
  ];
  return {
    stops: [
      { id, name, code: "983", url },
      { id: "Z", name: "Zoo", lat: 21.4 },
    ],
    lines: [{ id, shortName: "2" }],
    trips: [{ id, lineId: id, serviceId: id, shapeId: id, blockId: id, headsign: "Waikiki", stopTimes }],
    shapes: [{ id, points: [21.3, 21.4].map((lat) => [lat, -157.85]) }],
  };
}

describe.each([SPECIAL_TEXT, "..", "index", "__proto__", "(tabs)", "%"])("the id %s", (id) => {
  test("opens its stop, its timetable and its trip, and is in no file name", async () => {
    const { adapters } = await renderApp({ feed: describeFeed(id) });

    await pressButton(/^Alapai/);
    await pressButton("Timetable");
    await pressButton(/^Line 2 to Waikiki, 8:00 AM, next departure/);

    expect(await screen.findByLabelText(/^Zoo.*8:10 AM/)).toBeOnTheScreen();
    expect((await listFilePaths(adapters.fileSystem)).join()).toMatch(/^schedules\/honolulu[\da-f_-]+\.db$/);
  });

  test("opens its line from a favorite after a restart", async () => {
    const { restartApp } = await renderApp({ feed: describeFeed(id), url: "/lines" });
    await pressButton(/^Line 2/);
    await pressButton("Add to Favorites");
    await screen.findByLabelText("Remove from Favorites");
    await restartApp({ url: "/favorites" });

    await pressButton(/^Line 2/);

    expect(await screen.findByLabelText(/^Alapai.*8:00 AM/)).toBeOnTheScreen();
  });

  test("is a planner endpoint", async () => {
    await renderApp({ feed: describeFeed(id) });
    await screen.findByText("All stops");
    const [from, to] = [id, "Z"].map((stopId) => ({ type: "stop", stopId }));

    await act(async () => router.navigate(getPlannerPath({ from, to })));

    expect(await screen.findByLabelText(/^From.*Alapai/)).toBeOnTheScreen();
  });
});

test("a stop's name is shown and searched literally, and is in no URL", async () => {
  const { adapters } = await renderApp({ feed: describeFeed("A", { name: SPECIAL_TEXT }) });

  await typeSearchText(SPECIAL_TEXT);
  fireEvent.press(await screen.findByText(SPECIAL_TEXT));
  await pressButton("Walk here");

  expect(adapters.linking.openedUrls).toEqual(["https://maps.apple.com/?daddr=21.3,-157.85&dirflg=w"]);
});

test.each(["x' or '1'='1", "x%", "(x|.*", "{{searchText}} $& <b>"])(
  "the search %s is no pattern",
  async (text) => {
    await renderApp({ feed: describeFeed("A") });

    await typeSearchText(text);

    expect(await screen.findByText(`No bus stop matches “${text}”`, { exact: false })).toBeOnTheScreen();
  },
);

test("a favorite's label is unchanged after a restart", async () => {
  const { restartApp } = await renderWithFavorite();
  await pressButton("Edit");
  await pressButton("Rename Alapai");
  fireEvent.changeText(await screen.findByLabelText("Name"), SPECIAL_TEXT);
  await pressButton("Save");
  await screen.findByText(SPECIAL_TEXT);

  await restartApp({ url: "/favorites" });

  expect(await screen.findByText(SPECIAL_TEXT)).toBeOnTheScreen();
});

test("a stop's URL opens unchanged", async () => {
  const url = "https://transit.example/a%2F../b?c='d'&e=%25#f";
  const { adapters } = await renderApp({ feed: describeFeed("A", { url }), url: "/stop/A" });

  await pressControl("link", /./);

  expect(adapters.linking.openedUrls).toEqual([url]);
});

test("an advisory's markup is text, and its URL reaches the web view only as an address", async () => {
  const url = "https://transit.example/?q='\"><script>x</script>#%";
  const alerts = encodeAlerts([{ title: "Detour", body: SPECIAL_TEXT, url }]);
  const { advisorySources } = await serveAdvisorySources({ "gtfs-realtime": alerts });
  await renderApp({ feed: describeFeed("A"), system: { advisorySources }, url: "/advisories" });

  await pressButton(/Detour/);
  await screen.findByText(SPECIAL_TEXT);
  await pressButton("Open the agency's page");

  const { props } = await findWebView();
  expect(props.source).toEqual({ uri: url });
  expect(props.mockMethods.injectJavaScript).not.toHaveBeenCalled();
});
