/** Resolves the stop that a router path names. */
import { findRootStop } from "../../schedule/lookup.js";
import { listStopModes } from "../../schedule/stopSummary.js";
import { useMode } from "../useMode.js";
import { useSchedule } from "../useSchedule.js";

/**
 * Returns `{ stop, mode }`, or null for an unknown `stopId`. `mode` is the first that serves the stop of
 * `requestedMode`, the current mode and the other one.
 */
export function useStop(stopId, requestedMode) {
  const schedule = useSchedule();
  const currentMode = useMode();
  const stop = findRootStop(schedule, stopId);
  if (!stop) return null;
  const stopModes = listStopModes(schedule, stop.id);
  return {
    stop,
    mode: [requestedMode, currentMode].find((mode) => stopModes.includes(mode)) ?? stopModes[0],
  };
}
