/** Creates the persisted stores of one running app. */
import { createPersistedStore } from "./persistedStore.js";
import { RECENT_STOPS_STORE } from "./recentStops.store.js";
import { SETTINGS_STORE } from "./settings.store.js";
import { SYSTEMS_STORE } from "./systems.store.js";

const STORE_DEFINITIONS = [RECENT_STOPS_STORE, SETTINGS_STORE, SYSTEMS_STORE];

/** Returns the stores by name. */
export function createStores(storage) {
  return Object.fromEntries(
    STORE_DEFINITIONS.map((definition) => [definition.name, createPersistedStore(storage, definition)]),
  );
}
