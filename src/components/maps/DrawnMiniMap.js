/** A mini map that needs no tiles: the pins and paths over a faint drawing of the network. */
import { useBackgroundNetwork } from "../../hooks/maps/useMapGeometry.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { useTranslatedNetwork } from "../../hooks/useTranslatedNetwork.js";
import { buildMiniMapScene, MINOR_STOP_RADIUS, PIN_RADIUS } from "../../maps/miniMapScene.js";
import { COLORS } from "../../theme/colors.js";
import { getPathColor, MAP_COLORS, PIN_COLORS } from "../../theme/mapColors.js";
import { MapCanvas, MapMarkers, MapPath } from "./MapCanvas.js";
import { MapLabel, useLabelTextScale } from "./MapLabel.js";

export function DrawnMiniMap({ mode, content, viewport }) {
  const schedule = useSchedule();
  const textScale = useLabelTextScale();
  const network = useTranslatedNetwork(useBackgroundNetwork(mode));
  const scene = buildMiniMapScene(schedule, content, { network, viewport, textScale });
  return (
    <>
      <MapCanvas viewport={viewport}>
        <MapPath
          parts={scene.backgroundParts}
          color={MAP_COLORS.backgroundLine}
          width={scene.paths.length > 0 ? 1.5 : 5}
          testID="map-background"
        />
        <MapMarkers
          points={scene.nearbyStops}
          radius={MINOR_STOP_RADIUS}
          color={COLORS.surface}
          borderColor={COLORS.textSubtle}
          borderWidth={1.5}
        />
        {scene.paths.map(({ line, parts }, index) => (
          <MapPath
            key={index}
            parts={parts}
            color={getPathColor(line)}
            width={4.5}
            casingWidth={1.5}
            testID="map-ride"
          />
        ))}
        <MapMarkers
          points={scene.rideStops}
          radius={3}
          color={COLORS.surface}
          borderColor={COLORS.textSecondary}
          borderWidth={1}
        />
        <MapPath parts={scene.walkParts} color={MAP_COLORS.walk} width={2.5} isDashed testID="map-walk" />
        {scene.pins.map((pin, index) => (
          <MapMarkers
            key={index}
            points={[pin]}
            radius={PIN_RADIUS}
            color={PIN_COLORS[pin.kind]}
            borderColor={COLORS.surface}
            borderWidth={2.5}
            testID="map-pin"
          />
        ))}
      </MapCanvas>
      {scene.labels.map((label, index) => (
        <MapLabel key={index} label={label} aria-hidden />
      ))}
    </>
  );
}
