/** The transit systems and which of them is active. */
import { useMemo } from "react";
import { findActiveInstalledSystem, findInstalledSystem } from "../store/systems.store.js";
import { useAdapters, useStoredState } from "./useAppContext.js";

/** Returns the catalog, followed by the systems that the rider added. */
export function useSystems() {
  const { catalog } = useAdapters();
  const addedSystems = useStoredState("systems", (state) => state.addedSystems);
  return useMemo(() => [...catalog, ...addedSystems], [catalog, addedSystems]);
}

/** Returns the installation record of `systemId`, or null. */
export function useInstalledSystem(systemId) {
  return useStoredState("systems", (state) => findInstalledSystem(state, systemId));
}

/** Returns the active system's installation record, or null when no system is installed. */
export function useActiveInstalledSystem() {
  return useStoredState("systems", findActiveInstalledSystem);
}

/** Returns the active system's catalog entry, or null when no system is installed. */
export function useActiveSystem() {
  const activeSystemId = useStoredState("systems", (state) => state.activeSystemId);
  return useSystems().find((system) => system.id === activeSystemId) ?? null;
}

/** Returns whether a check found an update for the active system. */
export function useHasUpdate() {
  return useStoredState("systems", (state) => findActiveInstalledSystem(state)?.hasUpdate ?? false);
}
