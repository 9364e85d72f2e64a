/** The rows of the Stops tab. */
import { useMemo } from "react";
import { listStops, searchStops } from "../schedule/stopSearch.js";
import { useRecentStops } from "./useRecentStops.js";
import { useSchedule } from "./useSchedule.js";

function createStopItems(section, stops) {
  return stops.map((stop) => ({ type: "stop", key: `${section} ${stop.index}`, stop }));
}

function createSection(section, stops) {
  if (stops.length === 0) return [];
  return [{ type: "heading", key: section, section }].concat(createStopItems(section, stops));
}

/** Returns the matches of `searchText` or, when it is blank, the recent stops and then all stops. */
export function useStopListItems({ searchText, mode, day }) {
  const schedule = useSchedule();
  const recentStops = useRecentStops({ mode, day });
  return useMemo(() => {
    if (searchText.trim() !== "")
      return createStopItems("match", searchStops(schedule, { searchText, mode, day }));
    return createSection("recent", recentStops).concat(
      createSection("all", listStops(schedule, { mode, day })),
    );
  }, [schedule, recentStops, searchText, mode, day]);
}
