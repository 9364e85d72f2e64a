/** The Yelp client over loopback HTTP. */
import { createFakePlaces } from "../../dev/fakes/places.js";
import { startStandInServer } from "../../dev/server/index.js";
import { fetchNearbyPlaces } from "../../src/services/places.service.js";
import { registerCleanup } from "../support/cleanups.js";
import { buildSearchRoute, KOPE_SHOP, servePlaces } from "../support/placesServer.js";
import { createTestAdapters } from "../support/testAdapters.js";
import { waitUntil } from "../support/waitUntil.js";

const STOP = { id: "A", name: "Ala Moana Center", lat: 21.29, lon: -157.84 };

async function startSearch(route) {
  const { server, places } = await servePlaces(route);
  const adapters = createTestAdapters({ places });
  return { server, adapters, result: fetchNearbyPlaces({ adapters }, STOP) };
}

async function searchPlaces(businesses) {
  return (await startSearch(buildSearchRoute(businesses))).result;
}

function buildErrorRoute(status, code) {
  return { status, body: JSON.stringify({ error: { code, description: "Refused" } }) };
}

test("returns a place's name, category, distance and link, and no rating", async () => {
  expect(await searchPlaces([KOPE_SHOP])).toEqual([
    {
      id: "kope",
      name: "Kope Shop",
      category: "Cafe",
      distanceM: 240,
      url: "https://places.example/biz/kope",
    },
  ]);
});

test("sends the key, the stop's position and constants only", async () => {
  const { server, result } = await startSearch(buildSearchRoute([]));
  await result;

  const [{ url, headers }] = server.requests;
  expect(headers.authorization).toBe("Bearer test-key");
  expect(Object.fromEntries(new URL(url, server.origin).searchParams)).toEqual({
    latitude: "21.29",
    longitude: "-157.84",
    radius: "800",
    categories: "restaurants,food,arts,landmarks,parks,beaches",
    sort_by: "distance",
    limit: "20",
  });
});

test("returns no places for an empty result", async () => {
  expect(await searchPlaces([])).toEqual([]);
});

test("keeps a business without optional fields", async () => {
  expect(await searchPlaces([{ id: "a", name: "Ahi", categories: null }])).toEqual([
    { id: "a", name: "Ahi", category: "", distanceM: null, url: "" },
  ]);
});

test("omits a business that is closed or has no name", async () => {
  const places = await searchPlaces([null, { id: "a" }, { id: "b", name: "B", is_closed: true }, KOPE_SHOP]);

  expect(places.map(({ id }) => id)).toEqual(["kope"]);
});

test("removes a link that is not a web URL", async () => {
  expect(await searchPlaces([{ ...KOPE_SHOP, url: "sms:5550100" }])).toMatchObject([{ url: "" }]);
});

test("returns the nearest 10 places in order", async () => {
  const businesses = Array.from({ length: 12 }, (_value, index) => ({ ...KOPE_SHOP, distance: 12 - index }));

  const places = await searchPlaces([{ id: "a", name: "Unknown distance" }, ...businesses]);

  expect(places.map(({ distanceM }) => distanceM)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test.each([
  ["status 401", buildErrorRoute(401, "TOKEN_INVALID"), { code: "REQUEST_FAILED", details: { status: 401 } }],
  [
    "status 429",
    buildErrorRoute(429, "ACCESS_LIMIT_REACHED"),
    { code: "REQUEST_FAILED", details: { status: 429 } },
  ],
  ["a sign-in page", { body: "<h1>Sign in</h1>" }, { code: "UNRECOGNIZED_RESPONSE" }],
  ["JSON without businesses", { body: "{}" }, { code: "UNRECOGNIZED_RESPONSE" }],
])("rejects %s", async (_description, route, expectedError) => {
  await expect((await startSearch(route)).result).rejects.toMatchObject(expectedError);
});

test("times out after 8 seconds", async () => {
  const { server, adapters, result } = await startSearch(() => {});
  await waitUntil(() => server.requests.length > 0);

  adapters.clock.advanceBy(7999);
  expect(adapters.clock.getTimerCount()).toBe(1);
  adapters.clock.advanceBy(1);

  await expect(result).rejects.toMatchObject({ code: "TIMEOUT" });
});

test("the stand-in server's places are labelled as sample data", async () => {
  const { url, close } = await startStandInServer();
  registerCleanup(close);

  const places = await fetchNearbyPlaces(
    { adapters: createTestAdapters({ places: createFakePlaces(url) }) },
    STOP,
  );

  expect(places[0]).toMatchObject({ name: "Kope Shop (sample data)", category: "Cafe" });
});
