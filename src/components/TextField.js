/** A labelled text input with its error below it. */
import { StyleSheet, TextInput, View } from "react-native";
import { COLORS } from "../theme/colors.js";
import { RADIUS, SPACING, TOUCH_TARGET } from "../theme/layout.js";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../theme/typography.js";
import { AppText } from "./AppText.js";

/** `error` is text for the rider. */
export function TextField({ label, error, ...inputProps }) {
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color={COLORS.textSecondary} aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={COLORS.textSubtle}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, Boolean(error) && styles.invalidInput]}
        {...inputProps}
      />
      {error ? (
        <AppText variant="caption" color={COLORS.danger} accessibilityLiveRegion="polite">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    ...TYPOGRAPHY.input,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.textSubtle,
    backgroundColor: COLORS.surface,
    color: COLORS.text,
  },
  invalidInput: { borderColor: COLORS.danger },
});
