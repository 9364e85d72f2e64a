/** The touch surface of an interactive map, with a button or an accessibility action for every gesture. */
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING, TOUCH_TARGET } from "../../theme/layout.js";
import { IconButton } from "../IconButton.js";

/** How far each accessibility action moves the content, as a fraction of the viewport. */
const PAN_FRACTIONS = {
  up: { x: 0, y: 0.5 },
  down: { x: 0, y: -0.5 },
  left: { x: 0.5, y: 0 },
  right: { x: -0.5, y: 0 },
};

/** Returns the bounds that the zoom buttons and one `extraControl` cover. */
export function getControlBounds({ width, height }) {
  const margin = SPACING.md + SPACING.xs;
  return {
    left: width - TOUCH_TARGET - margin,
    top: height - 3 * TOUCH_TARGET - SPACING.md - margin,
    right: width,
    bottom: height,
  };
}

/** `mapCamera` is the result of `useMapCamera`. `label` and `valueText` describe the map to screen readers. */
export function MapSurface({ mapCamera, label, valueText, extraControl, onTap, children }) {
  const { t } = useLocale();

  function handleAccessibilityAction({ nativeEvent }) {
    const fraction = PAN_FRACTIONS[nativeEvent.actionName];
    const { width, height } = mapCamera.viewport;
    mapCamera.panByOffset({ x: fraction.x * width, y: fraction.y * height });
  }

  return (
    <>
      <GestureDetector gesture={mapCamera.createGesture(onTap)}>
        <View collapsable={false} style={styles.surface}>
          <View
            accessible
            role="img"
            aria-label={label}
            aria-valuetext={valueText}
            accessibilityActions={Object.keys(PAN_FRACTIONS).map((name) => ({
              name,
              label: t(`maps.pan.${name}`),
            }))}
            onAccessibilityAction={handleAccessibilityAction}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        {extraControl && <View style={styles.group}>{extraControl}</View>}
        <View style={styles.group}>
          <IconButton
            icon="add"
            label={t("maps.zoomIn")}
            disabled={!mapCamera.canZoomIn}
            onPress={mapCamera.increaseZoom}
          />
          <View style={styles.divider} />
          <IconButton
            icon="remove"
            label={t("maps.zoomOut")}
            disabled={!mapCamera.canZoomOut}
            onPress={mapCamera.decreaseZoom}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: "hidden" },
  controls: { position: "absolute", right: SPACING.md, bottom: SPACING.md, gap: SPACING.sm },
  group: {
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.surface,
  },
  divider: { height: 1, backgroundColor: COLORS.border },
});
