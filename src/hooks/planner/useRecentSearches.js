/** The active system's recent planner searches. */
import { useEffect, useMemo } from "react";
import { createEndpointReference, resolveEndpointReference } from "../../services/plannerEndpoints.js";
import { addRecentSearch, clearRecentSearches } from "../../store/planner.store.js";
import { getPlannerPath } from "../../utils/plannerPaths.js";
import { useStoredState } from "../useAppContext.js";
import { useOpenSchedule } from "../useSchedule.js";
import { useStoreUpdate } from "../useStoreUpdate.js";

/** Returns `{ searches, clearSearches }`. A search is `{ key, from, to }`; one whose stop has vanished is omitted. */
export function useRecentSearches() {
  const { systemId, schedule } = useOpenSchedule();
  const storedSearches = useStoredState("planner", (state) => state.recentSearches);
  const updatePlanner = useStoreUpdate("planner");
  const searches = useMemo(() => {
    const resolveReference = (reference) => resolveEndpointReference(schedule, systemId, reference);
    const entries = storedSearches
      .filter((search) => search.systemId === systemId)
      .map(({ from, to }) => ({ from: resolveReference(from), to: resolveReference(to) }))
      .filter(({ from, to }) => from && to)
      .map((search) => [getPlannerPath(search), search]);
    // After a sync, two references may resolve to one stop.
    return [...new Map(entries)].map(([key, search]) => ({ key, ...search }));
  }, [storedSearches, schedule, systemId]);
  return { searches, clearSearches: () => updatePlanner((state) => clearRecentSearches(state, systemId)) };
}

/** Records the endpoints as the most recent search. */
export function useRecordRecentSearch({ from, to }) {
  const { systemId, schedule } = useOpenSchedule();
  const updatePlanner = useStoreUpdate("planner");
  useEffect(() => {
    const search = {
      systemId,
      from: createEndpointReference(schedule, from),
      to: createEndpointReference(schedule, to),
    };
    updatePlanner((state) => addRecentSearch(state, search));
  }, [updatePlanner, systemId, schedule, from, to]);
}
