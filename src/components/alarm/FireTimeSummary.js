/** The computed time of the alarm that the rider is setting, and whether that time has passed. */
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatAlarmTime } from "../../i18n/alarmFormats.js";
import { formatCountdown } from "../../i18n/timeFormats.js";
import { TONES } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { TABULAR_FIGURES } from "../../theme/typography.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { WrapRow } from "../WrapRow.js";

export function FireTimeSummary({ fireAt, isTooLate }) {
  const { t } = useLocale();
  const nowAt = useNow();
  const { timezone } = useSchedule().feed;
  const { background, border, text } = isTooLate ? TONES.warning : TONES.info;
  const countdown = isTooLate ? null : formatCountdown(t, fireAt, nowAt);
  return (
    <Card
      accessible
      aria-live="polite"
      style={[styles.card, { backgroundColor: background, borderColor: border }]}
    >
      <AppText variant="captionStrong" color={text}>
        {t(isTooLate ? "alarm.tooLate" : "alarm.fireTime")}
      </AppText>
      <WrapRow style={styles.times}>
        <AppText variant="title" color={text} style={TABULAR_FIGURES}>
          {formatAlarmTime(t, timezone, fireAt, nowAt)}
        </AppText>
        {countdown && (
          <AppText variant="label" color={text}>
            {countdown}
          </AppText>
        )}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md },
  times: { justifyContent: "space-between" },
});
