/** The progress of a long task, as a label, a percentage and a bar. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../hooks/useLocale.js";
import { COLORS } from "../theme/colors.js";
import { RADIUS, SPACING } from "../theme/layout.js";
import { AppText } from "./AppText.js";

export function ProgressBar({ label, percent }) {
  const { t } = useLocale();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="time" color={COLORS.primaryText}>
          {t("formats.percent", { value: percent })}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  labels: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: COLORS.border, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.pill, backgroundColor: COLORS.primary },
});
