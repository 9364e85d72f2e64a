/** The transit systems and which of them is active. */
import { findInstalledSystem } from "../store/systems.store.js";
import { useAdapters, useStoredState } from "./useAppContext.js";

export function useSystems() {
  return useAdapters().catalog;
}

/** Returns the active system's installation record, or null before the first install. */
export function useActiveInstalledSystem() {
  return useStoredState("systems", (state) => findInstalledSystem(state, state.activeSystemId));
}

/** Returns the active system's catalog entry, or null before the first install. */
export function useActiveSystem() {
  const activeSystemId = useStoredState("systems", (state) => state.activeSystemId);
  return useSystems().find((system) => system.id === activeSystemId) ?? null;
}
