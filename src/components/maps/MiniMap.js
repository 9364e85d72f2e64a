/** The map of a stop, a line or an itinerary. It takes no touches, so the page scrolls over it. */
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useRidePaths } from "../../hooks/maps/useMapGeometry.js";
import { useViewport } from "../../hooks/maps/useViewport.js";
import { useAdapters } from "../../hooks/useAppContext.js";
import { useIsConnected } from "../../hooks/useIsConnected.js";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { MAP_COLORS } from "../../theme/mapColors.js";
import { DrawnMiniMap } from "./DrawnMiniMap.js";
import { StreetMiniMap } from "./StreetMiniMap.js";

const BORDER_WIDTH = 1;

/** Callers build the small prop arrays on each render, and a redraw costs far more than this comparison. */
function arePropsEqual(previousProps, nextProps) {
  return JSON.stringify(previousProps) === JSON.stringify(nextProps);
}

/**
 * `pins` are `{ position, kind, label }`, with a `kind` of PIN_COLORS. `rides` are `{ tripIndex, fromStopPosition,
 * toStopPosition }`, by default the whole trip. `walks` are `{ from, to }` positions. `mode` selects the background.
 */
export const MiniMap = memo(function MiniMap({ mode, pins = [], rides = [], walks = [], height = 200 }) {
  const { t } = useLocale();
  const { StreetMap } = useAdapters().views;
  const isConnected = useIsConnected();
  const [viewport, handleLayout] = useViewport({
    width: useWindowDimensions().width - 2 * (SPACING.lg + BORDER_WIDTH),
    height: height - 2 * BORDER_WIDTH,
  });
  const content = { pins, walks, ridePaths: useRidePaths(rides) };
  if (pins.length + rides.length + walks.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(rides.length + walks.length > 0 ? "maps.pathMap" : "maps.stopMap")}
      style={[styles.frame, { height }]}
    >
      <View style={styles.content} onLayout={handleLayout}>
        {StreetMap && isConnected ? (
          <StreetMiniMap content={content} viewport={viewport} />
        ) : (
          <DrawnMiniMap mode={mode} content={content} viewport={viewport} />
        )}
      </View>
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderWidth: BORDER_WIDTH,
    borderColor: COLORS.border,
    borderRadius: RADIUS.card,
    backgroundColor: MAP_COLORS.background,
  },
  content: { flex: 1, pointerEvents: "none" },
});
