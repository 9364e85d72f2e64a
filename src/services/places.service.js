/** The Yelp client: restaurants and attractions near a stop. */
import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import * as v from "valibot";
import { AppError } from "../utils/AppError.js";
import { isWebUrl } from "../utils/urls.js";
import { sendRequest } from "./http.service.js";

const SEARCH_TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 500_000;
const MAX_PLACE_COUNT = 10;
const SEARCH_PARAMETERS = {
  radius: 800,
  categories: "restaurants,food,arts,landmarks,parks,beaches",
  sort_by: "distance",
  // More than are shown, because closed businesses are removed from the response.
  limit: 2 * MAX_PLACE_COUNT,
};

const RESPONSE_SCHEMA = v.object({ businesses: v.array(v.unknown()) });
const BUSINESS_SCHEMA = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.trim(), v.nonEmpty()),
  url: v.fallback(v.pipe(v.string(), v.check(isWebUrl)), ""),
  categories: v.fallback(v.array(v.object({ title: v.string() })), []),
  distance: v.fallback(v.nullable(v.pipe(v.number(), v.minValue(0))), null),
  is_closed: v.fallback(v.boolean(), false),
});

function parseBusinesses(bytes, url) {
  try {
    const { businesses } = v.parse(RESPONSE_SCHEMA, JSON.parse(utf8toStringLoose(bytes)));
    const results = businesses.map((business) => v.safeParse(BUSINESS_SCHEMA, business));
    return results.filter(({ success }) => success).map(({ output }) => output);
  } catch (error) {
    throw new AppError("UNRECOGNIZED_RESPONSE", `${url} sent no search result: ${error.message}`, {
      cause: error,
    });
  }
}

/**
 * Resolves to at most 10 `{ id, name, category, distanceM, url }` near the stop at `lat` and `lon`, nearest first.
 * An unknown `distanceM` is null. Throws UNRECOGNIZED_RESPONSE or an error of `sendRequest`.
 */
export async function fetchNearbyPlaces(context, { lat, lon }, signal) {
  const { searchUrl, apiKey } = context.adapters.places;
  const { bytes } = await sendRequest(context, {
    url: searchUrl,
    params: { latitude: lat, longitude: lon, ...SEARCH_PARAMETERS },
    headers: { Authorization: `Bearer ${apiKey}` },
    timeoutMs: SEARCH_TIMEOUT_MS,
    maxBytes: MAX_RESPONSE_BYTES,
    signal,
  });
  return parseBusinesses(bytes, searchUrl)
    .filter((business) => !business.is_closed)
    .sort((left, right) => (left.distance ?? Number.MAX_VALUE) - (right.distance ?? Number.MAX_VALUE))
    .slice(0, MAX_PLACE_COUNT)
    .map(({ id, name, categories, distance, url }) => ({
      id,
      name,
      category: categories[0]?.title ?? "",
      distanceM: distance,
      url,
    }));
}

/** Returns the URL of Yelp's own search for `term` at a stop. It needs no key. */
export function getYelpSearchUrl(term, { lat, lon }) {
  return `https://www.yelp.com/search?find_desc=${encodeURIComponent(term)}&find_loc=${lat},${lon}`;
}
