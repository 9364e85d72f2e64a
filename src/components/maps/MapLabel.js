/** The name of a stop or a line on a drawn map. It never exceeds the bounds that the label layout gave it. */
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { LABEL_PADDING } from "../../maps/labelLayout.js";
import { COLORS } from "../../theme/colors.js";
import { getLineColors } from "../../theme/lineColors.js";
import { MAP_COLORS } from "../../theme/mapColors.js";
import { MAX_BAR_FONT_SCALE } from "../../theme/typography.js";
import { AppText } from "../AppText.js";

const FLEX_ALIGNMENTS = { left: "flex-start", center: "center", right: "flex-end" };

export function useLabelTextScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
}

function getLabelColors({ line, isMuted }) {
  if (line) return getLineColors(line);
  if (isMuted) return { color: MAP_COLORS.background, textColor: COLORS.textSecondary };
  return { color: MAP_COLORS.labelBackground, textColor: COLORS.text };
}

export function MapLabel({ label, ...viewProps }) {
  const { left, top, right } = label.bounds;
  const { color, textColor } = getLabelColors(label);
  return (
    <View
      style={[
        styles.bounds,
        { left, top, width: right - left, alignItems: FLEX_ALIGNMENTS[label.alignment] },
      ]}
      {...viewProps}
    >
      <AppText
        variant="small"
        color={textColor}
        numberOfLines={label.rows.length}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.text, { backgroundColor: color, textAlign: label.alignment }]}
      >
        {label.rows.join("\n")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: "absolute" },
  text: {
    maxWidth: "100%",
    paddingHorizontal: LABEL_PADDING.x,
    paddingVertical: LABEL_PADDING.y,
    borderRadius: 5,
    overflow: "hidden",
  },
});
