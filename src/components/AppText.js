/** Text in one of the theme's styles. */
import { Text } from "react-native";
import { COLORS } from "../theme/colors.js";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../theme/typography.js";

export function AppText({ variant = "body", color = COLORS.text, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color }, style]}
      {...textProps}
    />
  );
}
