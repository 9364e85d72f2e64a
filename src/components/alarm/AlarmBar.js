/** The bar at the bottom of an itinerary or a trip, with the button that opens the alarm sheet. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";

export function AlarmBar({ onPress }) {
  const { t } = useLocale();
  return (
    <View style={styles.bar}>
      <Button variant="primary" icon="alarm" label={t("planner.setAlarm")} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: COLORS.border,
  },
});
