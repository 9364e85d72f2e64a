/** The planner's choice of Both, and its recent searches, newest first. The rider's position is never stored. */
import * as v from "valibot";
import { STOP_REFERENCE_SCHEMA } from "../schedule/stopReferences.js";

/** The limit applies to each system. */
const MAX_RECENT_SEARCH_COUNT = 6;

export const ENDPOINT_REFERENCE_SCHEMA = v.variant("type", [
  v.object({ type: v.literal("stop"), stop: STOP_REFERENCE_SCHEMA }),
  v.object({ type: v.literal("landmark"), landmarkId: v.string() }),
  v.object({ type: v.literal("currentLocation") }),
]);

export const PLANNER_STORE = {
  name: "planner",
  version: 1,
  schema: v.object({
    usesBothModes: v.boolean(),
    recentSearches: v.array(
      v.object({ systemId: v.string(), from: ENDPOINT_REFERENCE_SCHEMA, to: ENDPOINT_REFERENCE_SCHEMA }),
    ),
  }),
  defaults: { usesBothModes: false, recentSearches: [] },
  allowsUnsavedChanges: true,
};

function isSameReference(left, right) {
  return left.type === right.type && left.stop?.id === right.stop?.id && left.landmarkId === right.landmarkId;
}

/** Returns the changes that remove the recent searches of `systemId`. */
export function clearRecentSearches(state, systemId) {
  return { recentSearches: state.recentSearches.filter((search) => search.systemId !== systemId) };
}

/** Returns the changes that make `search` the newest of its system. */
export function addRecentSearch(state, search) {
  const olderSearches = state.recentSearches
    .filter(({ systemId }) => systemId === search.systemId)
    .filter(({ from, to }) => !isSameReference(from, search.from) || !isSameReference(to, search.to))
    .slice(0, MAX_RECENT_SEARCH_COUNT - 1);
  const otherSearches = clearRecentSearches(state, search.systemId).recentSearches;
  return { recentSearches: [search, ...olderSearches, ...otherSearches] };
}
