/** A loopback server that answers in the format of Yelp's business search. */
import { startTestServer } from "./testServer.js";

export const SEARCH_PATH = "/v3/businesses/search";
export const KOPE_SHOP = {
  id: "kope",
  name: "Kope Shop",
  url: "https://places.example/biz/kope",
  categories: [{ title: "Cafe" }],
  distance: 240,
  rating: 4.5,
};

export function buildSearchRoute(businesses) {
  return { body: JSON.stringify({ businesses }) };
}

/** Resolves to `{ server, places }`, where `places` is the adapter. */
export async function servePlaces(route, apiKey = "test-key") {
  const server = await startTestServer({ [SEARCH_PATH]: route });
  return { server, places: { searchUrl: server.getUrl(SEARCH_PATH), apiKey } };
}
