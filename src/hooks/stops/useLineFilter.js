/** The line to which a stop's departures are restricted. */
import { useState } from "react";
import { listDepartureVisits } from "../../schedule/departures.js";
import { findLine } from "../../schedule/lookup.js";
import { useSchedule } from "../useSchedule.js";

/** Returns `[line, setLineId]`. `line` is null for all lines, and for a line that does not depart from the stop. */
export function useLineFilter({ stopId, mode, initialLineId }) {
  const schedule = useSchedule();
  const [lineId, setLineId] = useState(initialLineId);
  const hasDepartures = lineId !== null && listDepartureVisits(schedule, { stopId, mode, lineId }).length > 0;
  return [hasDepartures ? findLine(schedule, lineId) : null, setLineId];
}
