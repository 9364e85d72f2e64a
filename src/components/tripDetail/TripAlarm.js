/** The button at the bottom of Trip detail that sets an alarm for a later stop, and its sheet. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { formatTripName } from "../../i18n/lineFormats.js";
import { selectAlightingStops } from "../../schedule/tripStops.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { AlarmSheet } from "../alarm/AlarmSheet.js";
import { Button } from "../Button.js";

export function TripAlarm({ stopTimes, boardingIndex, nowAt }) {
  const { t } = useLocale();
  // The open sheet's props. They are fixed, so that a clock tick does not shift the rider's choice to another stop.
  const [sheetProps, setSheetProps] = useState(null);
  const alightingStops = selectAlightingStops(stopTimes, { boardingIndex, at: nowAt });

  function openSheet() {
    const targets = alightingStops.map(({ arrivalAt, stop, trip }) => ({
      arrivalAt,
      stopName: formatName(stop.name),
      summary: formatTripName(t, trip),
    }));
    const currentTripStops = alightingStops.filter(({ trip }) => trip === alightingStops[0].trip);
    setSheetProps({ targets, initialIndex: currentTripStops.length - 1 });
  }

  return (
    <>
      {alightingStops.length > 0 && (
        <View style={styles.bar}>
          <Button variant="primary" icon="alarm" label={t("trip.setAlarm")} onPress={openSheet} />
        </View>
      )}
      {sheetProps && <AlarmSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </>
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
