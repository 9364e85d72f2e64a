/** A choice of one among a few `{ value, label, icon }` options. */
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme/colors.js";
import { RADIUS, SPACING } from "../theme/layout.js";
import { MAX_BAR_FONT_SCALE } from "../theme/typography.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

export function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? COLORS.onPrimary : COLORS.textSecondary;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: COLORS.surface,
  },
  selectedSegment: { backgroundColor: COLORS.primary },
  label: { flexShrink: 1, textAlign: "center" },
});
