/** One stop of a route strip: a marker on a vertical track in the line's color, beside the stop's text. */
import { StyleSheet, View } from "react-native";
import { useHasLargeText, useTextColumnStyle } from "../hooks/useFontScale.js";
import { COLORS } from "../theme/colors.js";
import { RADIUS, SPACING } from "../theme/layout.js";
import { getPathColor } from "../theme/mapColors.js";
import { AppText } from "./AppText.js";
import { Touchable } from "./Touchable.js";

/** `marker` is "regular", "major" (large and filled), "minor" (small, on a thin track) or "none". */
function StripTrack({ line, marker = "regular", isFirst = false, isLast = false, isDimmed = false }) {
  const color = getPathColor(line);
  const segmentStyle = [styles.segment, marker === "minor" && styles.thinSegment];
  return (
    <View style={[styles.track, isDimmed && styles.dimmedTrack]}>
      <View style={[segmentStyle, !isFirst && { backgroundColor: color }]} />
      {marker !== "none" && (
        <View
          style={[
            styles.marker,
            styles[marker],
            { borderColor: color, backgroundColor: marker === "major" ? color : COLORS.surface },
          ]}
        />
      )}
      <View style={[segmentStyle, !isLast && { backgroundColor: color }]} />
    </View>
  );
}

/**
 * Stack rows without a gap, so that their tracks join. `isFirst` and `isLast` end the track at the marker.
 * `children` go below the subtitle and `trailing` at the right. With `onPress` the row is a button.
 */
export function StopStripRow({
  line,
  marker,
  isFirst,
  isLast,
  isDimmed = false,
  isHighlighted = false,
  title,
  subtitle,
  trailing,
  children,
  style,
  ...containerProps
}) {
  const columnStyle = useTextColumnStyle(110);
  const isStacked = useHasLargeText();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      accessible
      style={[styles.row, isHighlighted && styles.highlightedRow, style]}
      {...containerProps}
    >
      <StripTrack line={line} marker={marker} isFirst={isFirst} isLast={isLast} isDimmed={isDimmed} />
      <View style={[styles.content, isStacked && styles.stackedContent]}>
        <View style={[styles.text, columnStyle]}>
          <AppText
            variant={marker === "major" ? "label" : "body"}
            color={isDimmed ? COLORS.textSubtle : COLORS.text}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={COLORS.textSecondary}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingHorizontal: SPACING.md },
  highlightedRow: { backgroundColor: COLORS.primaryTint },
  track: { width: 20, alignItems: "center" },
  dimmedTrack: { opacity: 0.4 },
  // The negative margin closes the gap at a marker's curve and between rows.
  segment: { flex: 1, width: 6, marginVertical: -1 },
  thinSegment: { width: 2 },
  marker: { borderRadius: RADIUS.pill },
  regular: { width: 16, height: 16, borderWidth: 3 },
  major: { width: 20, height: 20 },
  minor: { width: 11, height: 11, borderWidth: 2 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  // A time below its stop must not pass for that of the next stop.
  stackedContent: { justifyContent: "flex-start", paddingVertical: SPACING.lg },
  text: { alignItems: "flex-start" },
});
