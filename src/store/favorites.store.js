/** The saved stops, lines and routes of every system, in list order. */
import * as v from "valibot";
import { LINE_REFERENCE_SCHEMA } from "../schedule/lineReferences.js";
import { MODES } from "../schedule/listings.js";
import { STOP_REFERENCE_SCHEMA } from "../schedule/stopReferences.js";
import { ENDPOINT_REFERENCE_SCHEMA } from "./planner.store.js";

const COMMON_FIELDS = {
  id: v.pipe(v.string(), v.uuid()),
  systemId: v.string(),
  /** The rider's own name for the favorite, or "" to show the schedule's. */
  label: v.string(),
  createdAt: v.number(),
};

const FAVORITE_SCHEMA = v.variant("kind", [
  v.object({
    ...COMMON_FIELDS,
    kind: v.literal("stop"),
    stop: STOP_REFERENCE_SCHEMA,
    mode: v.picklist(MODES),
    line: v.nullable(LINE_REFERENCE_SCHEMA),
  }),
  v.object({ ...COMMON_FIELDS, kind: v.literal("line"), line: LINE_REFERENCE_SCHEMA }),
  v.object({
    ...COMMON_FIELDS,
    kind: v.literal("route"),
    from: ENDPOINT_REFERENCE_SCHEMA,
    to: ENDPOINT_REFERENCE_SCHEMA,
    modes: v.array(v.picklist(MODES)),
  }),
]);

export const FAVORITES_STORE = {
  name: "favorites",
  version: 1,
  schema: v.object({ favorites: v.array(FAVORITE_SCHEMA) }),
  defaults: { favorites: [] },
};

/** Returns the changes that insert `favorite` at `index`, by default last. It is a no-op if the id is stored. */
export function insertFavorite({ favorites }, { favorite, index = favorites.length }) {
  if (favorites.some(({ id }) => id === favorite.id)) return {};
  return { favorites: [...favorites.slice(0, index), favorite, ...favorites.slice(index)] };
}

export function removeFavorites({ favorites }, favoriteIds) {
  return { favorites: favorites.filter(({ id }) => !favoriteIds.includes(id)) };
}

export function setFavoriteLabel({ favorites }, favoriteId, label) {
  return {
    favorites: favorites.map((favorite) =>
      favorite.id === favoriteId ? { ...favorite, label: label.trim() } : favorite,
    ),
  };
}
