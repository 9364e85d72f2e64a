/** The map of a direction: the paths of its patterns and the ends of the longest one. */
import { useMemo } from "react";
import { useSchedule } from "../../hooks/useSchedule.js";
import { listPatternStops, selectCoveringPatterns } from "../../schedule/lineStops.js";
import { formatName } from "../../utils/displayNames.js";
import { MiniMap } from "../maps/MiniMap.js";

const MAP_HEIGHT = 140;

function createPin(stop, kind) {
  return { position: stop, kind, label: formatName(stop.name) };
}

export function LineMap({ line, patterns }) {
  const schedule = useSchedule();
  const { pins, rides } = useMemo(() => {
    const drawnPatterns = selectCoveringPatterns(patterns);
    const stops = listPatternStops(schedule, drawnPatterns[0]);
    return {
      pins: [createPin(stops[0], "origin"), createPin(stops[stops.length - 1], "destination")],
      rides: drawnPatterns.map((pattern) => ({ tripIndex: pattern.firstTripIndex })),
    };
  }, [schedule, patterns]);
  return <MiniMap mode={line.mode} pins={pins} rides={rides} height={MAP_HEIGHT} />;
}
