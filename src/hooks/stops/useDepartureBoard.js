/** A stop's departures, kept current. */
import { useMemo } from "react";
import { buildDepartureBoard } from "../../schedule/departureBoard.js";
import { useSchedule } from "../useSchedule.js";

/** Returns the result of `buildDepartureBoard` for the instant `at`. */
export function useDepartureBoard({ stopId, mode, lineId, at }) {
  const schedule = useSchedule();
  return useMemo(
    () => buildDepartureBoard(schedule, { stopId, mode, lineId, at }),
    [schedule, stopId, mode, lineId, at],
  );
}
