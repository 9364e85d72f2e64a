/** The lead time of an alarm: a stepper for every value, and the common values one tap away. */
import { StyleSheet, View } from "react-native";
import { MAX_LEAD_MIN, MIN_LEAD_MIN } from "../../config/alarm.js";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { IconButton } from "../IconButton.js";
import { SegmentedControl } from "../SegmentedControl.js";

const PRESET_OPTIONS = [2, 5, 10, 15, 30].map((leadMin) => ({ value: leadMin, label: String(leadMin) }));

export function LeadTimePicker({ leadMin, onChange }) {
  const { t } = useLocale();
  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t("alarm.decreaseLeadTime")}
          color={COLORS.primaryText}
          disabled={leadMin === MIN_LEAD_MIN}
          onPress={() => onChange(leadMin - 1)}
          style={styles.stepButton}
        />
        <View
          accessible
          aria-label={t("alarm.leadTimeLabel", { minutes: leadMin })}
          aria-live="polite"
          style={styles.value}
        >
          <AppText variant="time">{t("formats.minutes", { minutes: leadMin })}</AppText>
          <AppText variant="caption" color={COLORS.textSecondary} style={styles.caption}>
            {t("alarm.beforeArrival")}
          </AppText>
        </View>
        <IconButton
          icon="add"
          label={t("alarm.increaseLeadTime")}
          color={COLORS.primaryText}
          disabled={leadMin === MAX_LEAD_MIN}
          onPress={() => onChange(leadMin + 1)}
          style={styles.stepButton}
        />
      </View>
      <SegmentedControl options={PRESET_OPTIONS} value={leadMin} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  stepper: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  stepButton: { width: 52, height: 48, borderRadius: RADIUS.control, backgroundColor: COLORS.primaryTint },
  value: { flex: 1, alignItems: "center" },
  caption: { textAlign: "center" },
});
