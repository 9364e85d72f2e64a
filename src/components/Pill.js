/** A small tinted label. */
import { StyleSheet, View } from "react-native";
import { TONES } from "../theme/colors.js";
import { RADIUS, SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";

export function Pill({ label, tone = "neutral" }) {
  const { background, border, text } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background, borderColor: border }]}>
      <AppText variant="small" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: SPACING.sm, paddingVertical: 1, borderRadius: RADIUS.pill, borderWidth: 1 },
});
