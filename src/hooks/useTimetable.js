/** A timetable with its next departure, kept current. */
import { useMemo } from "react";
import { buildTimetable, findNextTimetableTime } from "../schedule/timetable.js";
import { getMinuteStart, useClockValue } from "./useNow.js";
import { useSchedule } from "./useSchedule.js";

/** Returns the result of `buildTimetable` with `nextAt`, the instant to highlight. `scope` must be memoized. */
export function useTimetable(scope, { serviceDay, chosenHeadsign }) {
  const schedule = useSchedule();
  const timetable = useMemo(
    () => buildTimetable(schedule, scope, { serviceDay, chosenHeadsign }),
    [schedule, scope, serviceDay, chosenHeadsign],
  );
  const nextAt = useClockValue((nowAt) =>
    findNextTimetableTime(schedule, scope, { ...timetable, at: getMinuteStart(nowAt) }),
  );
  return { ...timetable, nextAt };
}
