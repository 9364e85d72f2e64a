/** One direction of a line at an instant. */
import { useMemo } from "react";
import { buildLineBoard } from "../schedule/lineBoard.js";
import { listDirectionNames, listLineDirections } from "../schedule/lineDirections.js";
import { getLocalDay } from "../utils/timeZones.js";
import { useSchedule } from "./useSchedule.js";

/** Returns `{ board, direction, directionNames, viewedDay }`. An unknown `directionId` selects the first direction. */
export function useLineBoard({ line, directionId, at }) {
  const schedule = useSchedule();
  const directions = useMemo(() => listLineDirections(schedule, line), [schedule, line]);
  const direction = directions.find(({ id }) => id === directionId) ?? directions[0];
  const viewedDay = getLocalDay(schedule.feed.timezone, at);
  const board = useMemo(() => buildLineBoard(schedule, { direction, at }), [schedule, direction, at]);
  const directionNames = useMemo(
    () => listDirectionNames(schedule, line, viewedDay),
    [schedule, line, viewedDay],
  );
  return { board, direction, directionNames, viewedDay };
}
