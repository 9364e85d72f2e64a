/** A timetable with its next departure, kept current. */
import { useMemo } from "react";
import { buildTimetable, findNextTimetableTime } from "../schedule/timetable.js";
import { useNow } from "./useNow.js";
import { useSchedule } from "./useSchedule.js";

/** Returns the result of `buildTimetable` with `nextAt`, the instant to highlight. `scope` must be memoized. */
export function useTimetable(scope, { serviceDay, chosenHeadsign }) {
  const schedule = useSchedule();
  const nowAt = useNow();
  const timetable = useMemo(
    () => buildTimetable(schedule, scope, { serviceDay, chosenHeadsign }),
    [schedule, scope, serviceDay, chosenHeadsign],
  );
  return useMemo(
    () => ({ ...timetable, nextAt: findNextTimetableTime(schedule, scope, { ...timetable, at: nowAt }) }),
    [schedule, scope, timetable, nowAt],
  );
}
