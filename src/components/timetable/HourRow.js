/** One hour of a timetable: the hour at the left and the minutes of its departures beside it. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "../../hooks/useFontScale.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatShortDate, getHourParts } from "../../i18n/timeFormats.js";
import { joinDetails } from "../../i18n/valueFormats.js";
import { COLORS, TONES } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { TABULAR_FIGURES } from "../../theme/typography.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { AppText } from "../AppText.js";
import { MinuteButton } from "./MinuteButton.js";

const HOUR_COLUMN_WIDTH = 52;

function formatDivider(t, { day, isNewDate, clockChangeMs, departures }) {
  const date = isNewDate && formatShortDate(t, day);
  return joinDetails([
    date && (day > departures[0].serviceDay ? t("timetable.afterMidnight", { date }) : date),
    clockChangeMs > 0 && t("timetable.clocksForward"),
    clockChangeMs < 0 && t("timetable.clocksBack"),
  ]);
}

/** `nextAt` is the instant of the departures to highlight, or null. */
export const HourRow = memo(function HourRow({ hourGroup, nextAt, hasLineBadges }) {
  const { t } = useLocale();
  const fontScale = useFontScale();
  const { hourText, period } = getHourParts(t, hourGroup.hour);
  const divider = formatDivider(t, hourGroup);
  return (
    <View>
      {divider ? (
        <AppText variant="captionStrong" color={TONES.info.text} style={styles.divider}>
          {divider}
        </AppText>
      ) : null}
      <View style={styles.row}>
        <View
          accessible
          role="heading"
          aria-label={t("timetable.hour", { hour: hourText, period })}
          style={[styles.hour, { width: HOUR_COLUMN_WIDTH * fontScale }]}
        >
          <AppText variant="heading" style={TABULAR_FIGURES}>
            {hourText}
          </AppText>
          <AppText variant="small" color={COLORS.textSecondary}>
            {period}
          </AppText>
        </View>
        <View style={styles.minutes}>
          {hourGroup.departures.map((departure, index) => (
            // Index keys let a recycled row reuse its buttons.
            <MinuteButton
              key={index}
              departure={departure}
              minute={Math.floor((departure.departureAt - hourGroup.startAt) / MS_PER_MINUTE)}
              isNext={departure.departureAt === nextAt}
              hasLineBadge={hasLineBadges}
            />
          ))}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  divider: { paddingHorizontal: SPACING.lg, paddingVertical: 6, backgroundColor: TONES.info.background },
  row: {
    flexDirection: "row",
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  hour: { alignItems: "center", paddingVertical: SPACING.sm, backgroundColor: COLORS.surfaceMuted },
  minutes: { flex: 1, flexDirection: "row", flexWrap: "wrap", padding: SPACING.xs },
});
