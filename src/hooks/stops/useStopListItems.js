/** The rows of the Stops tab and of the planner's endpoint picker. */
import { useMemo } from "react";
import { createMatchItems, createSectionItems } from "../../services/stopListItems.js";
import { useOpenSchedule } from "../useSchedule.js";
import { useRecentStops } from "./useRecentStops.js";

/**
 * Returns the landmarks and stops that match `searchText` or, when it is blank, the recent stops, the landmarks if
 * `hasLandmarkSection`, and all stops. `modes` must be memoized.
 */
export function useStopListItems({ searchText, modes, day, hasLandmarkSection }) {
  const openSchedule = useOpenSchedule();
  const recentBusStops = useRecentStops({ mode: "bus", day });
  const recentRailStops = useRecentStops({ mode: "rail", day });
  return useMemo(() => {
    if (searchText.trim() !== "") return createMatchItems(openSchedule, { searchText, modes, day });
    const recentStopsByMode = { bus: recentBusStops, rail: recentRailStops };
    return createSectionItems(openSchedule, { recentStopsByMode, modes, day, hasLandmarkSection });
  }, [openSchedule, recentBusStops, recentRailStops, searchText, modes, day, hasLandmarkSection]);
}
