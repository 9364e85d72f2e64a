/** A mini map over the platform's street map, which needs a connection. */
import { useAdapters } from "../../hooks/useAppContext.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { getVisibleBounds } from "../../maps/camera.js";
import { frameMiniMap } from "../../maps/miniMapScene.js";
import { getProjection } from "../../maps/projection.js";
import { getPathColor, MAP_COLORS, PIN_COLORS } from "../../theme/mapColors.js";

/** A native pin extends above its position, so the frame is this many points taller at the top. */
const PIN_CLEARANCE = 24;

export function StreetMiniMap({ content, viewport }) {
  const { StreetMap } = useAdapters().views;
  const schedule = useSchedule();
  const { unprojectPoint } = getProjection(schedule);
  const camera = frameMiniMap(schedule, content, viewport);
  const { left, top, right, bottom } = getVisibleBounds(camera, viewport);
  return (
    <StreetMap
      southWest={unprojectPoint({ x: left, y: bottom })}
      northEast={unprojectPoint({ x: right, y: top - PIN_CLEARANCE / camera.scale })}
      pins={content.pins.map(({ position, kind, label }) => ({ position, label, color: PIN_COLORS[kind] }))}
      paths={[
        ...content.ridePaths.map(({ line, points }) => ({
          positions: points.map(unprojectPoint),
          color: getPathColor(line),
          isDashed: false,
        })),
        ...content.walks.map(({ from, to }) => ({
          positions: [from, to],
          color: MAP_COLORS.walk,
          isDashed: true,
        })),
      ]}
    />
  );
}
