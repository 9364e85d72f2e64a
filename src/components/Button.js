/** A labelled button. A screen has at most one of the `primary` variant. */
import { StyleSheet } from "react-native";
import { COLORS, TONES } from "../theme/colors.js";
import { RADIUS, SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

const VARIANTS = {
  primary: { background: COLORS.primary, border: COLORS.primary, text: COLORS.onPrimary },
  tinted: TONES.info,
  outlined: { background: COLORS.surface, border: COLORS.border, text: COLORS.text },
  danger: TONES.error,
};

export function Button({ label, icon, variant = "tinted", style, ...touchableProps }) {
  const { background, border, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: background, borderColor: border }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <AppText variant="label" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
