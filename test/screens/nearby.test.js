/** Nearby and the directions buttons of Stop detail. */
import { screen } from "@testing-library/react-native";
import { buildSearchRoute, KOPE_SHOP, SEARCH_PATH, servePlaces } from "../support/placesServer.js";
import { advanceClock, pressButton, pressControl } from "../support/screenActions.js";
import { buildTrips, getDepartureLabels, renderStop } from "../support/stopScreen.js";
import { createStalledRoute } from "../support/testServer.js";
import { waitUntil } from "../support/waitUntil.js";

const FEED = { stops: [{ id: "A", lat: 21.29, lon: -157.84 }], trips: buildTrips(["08:00"]) };

async function renderNearby(route) {
  const { server, places } = await servePlaces(route);
  const { adapters } = await renderStop({ feed: FEED, adapters: { places } });
  await waitUntil(() => server.requests.length > 0);
  return { adapters, server };
}

test("lists a place with its category, distance, link and Yelp's credit", async () => {
  const { adapters } = await renderNearby(buildSearchRoute([KOPE_SHOP]));

  await pressControl("link", /Kope Shop/);

  expect(screen.getByText("Cafe · 790 ft")).toBeOnTheScreen();
  expect(screen.getByText("Places from Yelp")).toBeOnTheScreen();
  expect(adapters.linking.openedUrls).toEqual(["https://places.example/biz/kope"]);
});

test("a reply neither delays the departures nor renders them again", async () => {
  const { route, resumeResponse } = createStalledRoute(Buffer.from(buildSearchRoute([KOPE_SHOP]).body));
  await renderNearby(route);
  const initialProps = screen.getByLabelText(/^Line 2 to/).props;

  resumeResponse();
  await screen.findByText("Kope Shop");

  expect(screen.getByLabelText(/^Line 2 to/).props).toBe(initialProps);
});

test("a slow reply gives Needs connection beside the departures", async () => {
  const { adapters } = await renderNearby(() => {});

  await advanceClock(adapters, 8000);

  expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  expect(getDepartureLabels()).toHaveLength(1);
});

test("Retry loads the places after a refusal", async () => {
  const { server } = await renderNearby({ status: 429 });
  await screen.findByText("Needs connection");
  server.setRoute(SEARCH_PATH, buildSearchRoute([KOPE_SHOP]));

  await pressButton("Retry");

  expect(await screen.findByText("Kope Shop")).toBeOnTheScreen();
});

test("an empty result offers Yelp's own search", async () => {
  await renderNearby(buildSearchRoute([]));

  expect(await screen.findByRole("button", { name: "Attractions" })).toBeOnTheScreen();
});

test("without a key, the buttons open Yelp's search at the stop", async () => {
  const { adapters } = await renderStop({ feed: FEED });

  await pressButton("Restaurants");
  await pressButton("Attractions");

  expect(adapters.linking.openedUrls).toEqual([
    "https://www.yelp.com/search?find_desc=restaurants&find_loc=21.29,-157.84",
    "https://www.yelp.com/search?find_desc=attractions&find_loc=21.29,-157.84",
  ]);
});

test.each([
  ["ios", "Walk here", "https://maps.apple.com/?daddr=21.29,-157.84&dirflg=w"],
  ["ios", "Drive here", "https://maps.apple.com/?daddr=21.29,-157.84&dirflg=d"],
  [
    "android",
    "Walk here",
    "https://www.google.com/maps/dir/?api=1&destination=21.29%2C-157.84&travelmode=walking",
  ],
  [
    "android",
    "Drive here",
    "https://www.google.com/maps/dir/?api=1&destination=21.29%2C-157.84&travelmode=driving",
  ],
])("on %s, %s opens the map app", async (platform, label, expectedUrl) => {
  const { adapters } = await renderStop({ feed: FEED, adapters: { application: { platform } } });

  await pressButton(label);

  expect(adapters.linking.openedUrls).toEqual([expectedUrl]);
});
