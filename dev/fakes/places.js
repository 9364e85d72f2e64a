/** A places adapter that points the real Yelp client at the stand-in server. */
import { PATHS } from "../server/paths.js";

export function createFakePlaces(serverUrl) {
  return { searchUrl: serverUrl + PATHS.placeSearch, apiKey: "fake-api-key" };
}
