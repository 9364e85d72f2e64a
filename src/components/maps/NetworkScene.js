/** One drawing of the network map, at viewport size. */
import { memo } from "react";
import { RIDER_RADIUS } from "../../maps/networkScene.js";
import { COLORS } from "../../theme/colors.js";
import { getPathColor, MAP_COLORS } from "../../theme/mapColors.js";
import { openStop } from "../navigation.js";
import { MapCanvas, MapMarkers, MapPath } from "./MapCanvas.js";
import { MapLabel } from "./MapLabel.js";

const ACTIVATE_ACTIONS = [{ name: "activate" }];

/** Screen readers activate a stop's label, which opens the stop. Touches go to the map's tap gesture. */
export const NetworkScene = memo(function NetworkScene({ scene, viewport, mode }) {
  const riderPoints = scene.riderPoint ? [scene.riderPoint] : [];
  return (
    <>
      <MapCanvas viewport={viewport}>
        {scene.paths.map(({ line, parts }) => (
          <MapPath
            key={line.index}
            parts={parts}
            color={getPathColor(line)}
            width={scene.lineWidth}
            testID="map-line"
          />
        ))}
        <MapMarkers
          points={scene.stops}
          radius={scene.stopRadius}
          color={COLORS.surface}
          borderColor={COLORS.text}
          borderWidth={scene.stopRadius / 3}
        />
        <MapMarkers points={riderPoints} radius={20} color={MAP_COLORS.positionHalo} />
        <MapMarkers
          points={riderPoints}
          radius={RIDER_RADIUS}
          color={COLORS.primary}
          borderColor={COLORS.surface}
          borderWidth={3}
          testID="map-rider"
        />
      </MapCanvas>
      {scene.labels.map((label, index) =>
        label.stop ? (
          <MapLabel
            key={index}
            label={label}
            accessible
            role="button"
            aria-label={label.text}
            accessibilityActions={ACTIVATE_ACTIONS}
            onAccessibilityAction={() => openStop(label.stop, mode)}
          />
        ) : (
          <MapLabel key={index} label={label} aria-hidden />
        ),
      )}
    </>
  );
});
