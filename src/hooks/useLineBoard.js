/** One direction of a line at an instant. */
import { useMemo } from "react";
import { buildLineBoard } from "../schedule/lineBoard.js";
import { listDirectionNames, listLineDirections } from "../schedule/lineDirections.js";
import { getLocalDay } from "../utils/timeZones.js";
import { useSchedule } from "./useSchedule.js";

/** Returns `{ board, direction, directionNames, viewedDay }`. An unknown `directionId` selects the first direction. */
export function useLineBoard({ line, directionId, at }) {
  const schedule = useSchedule();
  return useMemo(() => {
    const directions = listLineDirections(schedule, line);
    const direction = directions.find(({ id }) => id === directionId) ?? directions[0];
    const viewedDay = getLocalDay(schedule.feed.timezone, at);
    return {
      board: buildLineBoard(schedule, { direction, at }),
      direction,
      directionNames: listDirectionNames(schedule, line, viewedDay),
      viewedDay,
    };
  }, [schedule, line, directionId, at]);
}
