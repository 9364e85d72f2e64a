/** A line's name on its color. */
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme/colors.js";
import { RADIUS } from "../theme/layout.js";
import { getLineColors } from "../theme/lineColors.js";
import { formatLineName } from "../utils/displayNames.js";
import { AppText } from "./AppText.js";

const DIMMED_COLORS = { color: COLORS.border, textColor: COLORS.textSecondary };

export function LineBadge({ line, isSmall = false, isDimmed = false }) {
  const { color, textColor } = isDimmed ? DIMMED_COLORS : getLineColors(line);
  return (
    <View style={[styles.badge, isSmall ? styles.small : styles.regular, { backgroundColor: color }]}>
      <AppText variant={isSmall ? "small" : "label"} color={textColor} numberOfLines={1}>
        {formatLineName(line)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", maxWidth: 132 },
  regular: { minWidth: 42, paddingHorizontal: 7, paddingVertical: 5, borderRadius: RADIUS.badge },
  small: { minWidth: 24, paddingHorizontal: 5, paddingVertical: 2, borderRadius: 6 },
});
