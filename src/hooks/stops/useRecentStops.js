/** The active system's recently opened stops. */
import { useEffect, useMemo } from "react";
import { getListedStopMask } from "../../schedule/listings.js";
import { findRootStop } from "../../schedule/lookup.js";
import { addRecentStop } from "../../store/recentStops.store.js";
import { useStoredState } from "../useAppContext.js";
import { useOpenSchedule } from "../useSchedule.js";
import { useStoreUpdate } from "../useStoreUpdate.js";

/** Returns the recent root stops that are listed for `mode` on `day`, newest first. */
export function useRecentStops({ mode, day }) {
  const { systemId, schedule } = useOpenSchedule();
  const entries = useStoredState("recentStops", (state) => state.entries);
  return useMemo(() => {
    const listedMask = getListedStopMask(schedule, { mode, day });
    const stops = entries
      .filter((entry) => entry.systemId === systemId && entry.mode === mode)
      .map((entry) => findRootStop(schedule, entry.stopId))
      .filter((stop) => stop && listedMask[stop.index]);
    return [...new Set(stops)];
  }, [entries, schedule, systemId, mode, day]);
}

/** Records the stop as the most recent one. */
export function useRecordRecentStop({ stopId, mode }) {
  const { systemId } = useOpenSchedule();
  const updateRecentStops = useStoreUpdate("recentStops");
  useEffect(() => {
    updateRecentStops((state) => addRecentStop(state, { systemId, mode, stopId }));
  }, [updateRecentStops, systemId, mode, stopId]);
}
