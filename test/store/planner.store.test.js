/** Tests the list of recent searches. */
import { addRecentSearch } from "../../src/store/planner.store.js";

/** Adds one search for each `[systemId, landmarkId]` and returns the landmark ids, newest first. */
function addSearches(entries) {
  const searches = entries.map(([systemId, landmarkId]) => ({
    systemId,
    from: { type: "currentLocation" },
    to: { type: "landmark", landmarkId },
  }));
  return searches
    .reduce(addRecentSearch, { recentSearches: [] })
    .recentSearches.map(({ to }) => to.landmarkId);
}

test("moves a repeated search to the front", () => {
  expect(addSearches([..."aba"].map((id) => ["honolulu", id]))).toEqual(["a", "b"]);
});

test("keeps 6 searches of each system", () => {
  const entries = [["maui", "m"], ...[..."abcdefg"].map((id) => ["honolulu", id])];

  expect(addSearches(entries)).toEqual(["g", "f", "e", "d", "c", "b", "m"]);
});
