/** iOS's calendar or time wheels in a sheet with Cancel and Done, open while this component is mounted. */
import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/Button.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";

// iOS ignores is24Hour and takes the clock and the calendar from the locale identifier.
const LOCALE_KEYWORDS = "@calendar=gregorian;hours=h12";

export function IosDateTimePicker({ mode, valueAt, timezone, labels, locale, onConfirm, onCancel }) {
  const insets = useSafeAreaInsets();
  const [selectedAt, setSelectedAt] = useState(valueAt);

  return (
    <Modal transparent animationType="fade" onRequestClose={() => onCancel()}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={() => onCancel()} />
        <View
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }]}
          onAccessibilityEscape={() => onCancel()}
        >
          <View style={styles.actions}>
            <Button
              variant="outlined"
              label={labels.cancel}
              style={styles.action}
              onPress={() => onCancel()}
            />
            <Button
              variant="primary"
              label={labels.confirm}
              style={styles.action}
              onPress={() => onConfirm(selectedAt)}
            />
          </View>
          <DateTimePicker
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            value={new Date(selectedAt)}
            timeZoneName={timezone}
            locale={`${locale}${LOCALE_KEYWORDS}`}
            themeVariant="light"
            accentColor={COLORS.primary}
            style={styles.picker}
            onValueChange={(event, date) => setSelectedAt(date.getTime())}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  dismissArea: { flex: 1 },
  // The calendar needs the full width of a 320 pt screen, so the sheet has no horizontal padding.
  sheet: {
    backgroundColor: COLORS.surface,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  actions: { flexDirection: "row", gap: SPACING.md, padding: SPACING.lg },
  action: { flex: 1 },
  picker: { alignSelf: "center" },
});
