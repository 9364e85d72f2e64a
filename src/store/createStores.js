/** Creates the persisted stores of one running app. */
import { ADVISORIES_STORE } from "./advisories.store.js";
import { ALARM_STORE } from "./alarm.store.js";
import { FAVORITES_STORE } from "./favorites.store.js";
import { MAPS_STORE } from "./maps.store.js";
import { PLANNER_STORE } from "./planner.store.js";
import { createPersistedStore } from "./persistedStore.js";
import { RECENT_STOPS_STORE } from "./recentStops.store.js";
import { SETTINGS_STORE } from "./settings.store.js";
import { SYSTEMS_STORE } from "./systems.store.js";

export const STORE_DEFINITIONS = [
  ADVISORIES_STORE,
  ALARM_STORE,
  FAVORITES_STORE,
  MAPS_STORE,
  PLANNER_STORE,
  RECENT_STOPS_STORE,
  SETTINGS_STORE,
  SYSTEMS_STORE,
];

export const RIDER_STORE_NAMES = STORE_DEFINITIONS.filter(({ isCache }) => !isCache).map(({ name }) => name);

/** Returns the stores by name. */
export function createStores(storage) {
  return Object.fromEntries(
    STORE_DEFINITIONS.map((definition) => [definition.name, createPersistedStore(storage, definition)]),
  );
}
