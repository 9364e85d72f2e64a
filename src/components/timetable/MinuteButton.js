/** One departure of a timetable: its minute, headsign mark and line. It opens Trip detail. */
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { describeDeparture } from "../../i18n/departureFormats.js";
import { markApproximateTime } from "../../i18n/timeFormats.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { TABULAR_FIGURES, TYPOGRAPHY } from "../../theme/typography.js";
import { getTripPath } from "../../utils/routerPaths.js";
import { AppText } from "../AppText.js";
import { LineBadge } from "../LineBadge.js";
import { Touchable } from "../Touchable.js";

export function MinuteButton({ departure, minute, isNext, hasLineBadge }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  return (
    <Touchable
      aria-label={describeDeparture(
        t,
        schedule.feed.timezone,
        departure,
        isNext && t("timetable.nextDeparture"),
      )}
      onPress={() => router.push(getTripPath(schedule, departure))}
      style={[styles.button, isNext && styles.nextButton]}
    >
      <AppText variant="heading" style={TABULAR_FIGURES}>
        {markApproximateTime(t, String(minute).padStart(2, "0"), departure.isApproximate)}
        {departure.mark ? (
          <AppText variant="captionStrong" color={COLORS.primaryText} style={styles.mark}>
            {departure.mark}
          </AppText>
        ) : null}
      </AppText>
      {hasLineBadge && <LineBadge line={departure.line} isSmall />}
      {isNext && (
        <AppText variant="small" color={COLORS.primaryText}>
          {t("timetable.next")}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    minWidth: 52,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: RADIUS.badge,
    borderWidth: 2,
    borderColor: COLORS.surface,
  },
  nextButton: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
  mark: { lineHeight: TYPOGRAPHY.heading.lineHeight },
});
