/** A line's name on its color. */
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme/colors.js";
import { RADIUS } from "../theme/layout.js";
import { getLineColors } from "../theme/lineColors.js";
import { formatLineName } from "../utils/displayNames.js";
import { AppText } from "./AppText.js";

const DIMMED_COLORS = { color: COLORS.border, textColor: COLORS.textSecondary };
const MAX_SHORT_NAME_LENGTH = 8;

/** Some feeds name a line by its whole route, and only the end of that name tells two lines apart. */
export function hasLongName(line) {
  return formatLineName(line).length > MAX_SHORT_NAME_LENGTH;
}

export function LineBadge({ line, isSmall = false, isDimmed = false }) {
  const { color, textColor } = isDimmed ? DIMMED_COLORS : getLineColors(line);
  const variant = isSmall || hasLongName(line) ? "small" : "label";
  return (
    <View style={[styles.badge, isSmall ? styles.small : styles.regular, { backgroundColor: color }]}>
      <AppText variant={variant} color={textColor}>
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
