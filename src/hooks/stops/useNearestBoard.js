/** The stops nearest to a position, at the rider's walking speed. */
import { useMemo } from "react";
import { buildNearestBoard } from "../../schedule/nearestBoard.js";
import { useStoredState } from "../useAppContext.js";
import { useSchedule } from "../useSchedule.js";

/** Returns the result of `buildNearestBoard` for the instant `at`. */
export function useNearestBoard({ position, mode, at }) {
  const schedule = useSchedule();
  const walkingSpeedMps = useStoredState("settings", (state) => state.walkingSpeedMps);
  return useMemo(
    () => buildNearestBoard(schedule, { position, mode, at, walkingSpeedMps }),
    [schedule, position, mode, at, walkingSpeedMps],
  );
}
