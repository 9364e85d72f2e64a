/** The departures of the last minutes at a busy stop, as a compact grid of lines and times. Each opens Trip detail. */
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { describeDeparture, formatDepartureStatus } from "../../i18n/departureFormats.js";
import { getTimeParts, markApproximateTime } from "../../i18n/timeFormats.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { TABULAR_FIGURES } from "../../theme/typography.js";
import { getTripPath } from "../../utils/routerPaths.js";
import { AppText } from "../AppText.js";
import { LineBadge } from "../LineBadge.js";
import { Touchable } from "../Touchable.js";
import { WrapRow } from "../WrapRow.js";

function RecentDeparture({ departure, nowAt, viewedDay }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const { timezone } = schedule.feed;
  const { clock } = getTimeParts(t, timezone, departure.departureAt);
  const status = formatDepartureStatus(t, timezone, departure.departureAt, { nowAt, viewedDay });
  return (
    <Touchable
      aria-label={describeDeparture(t, timezone, departure, status)}
      onPress={() => router.push(getTripPath(schedule, departure))}
      style={styles.departure}
    >
      <LineBadge line={departure.line} isSmall isDimmed />
      <AppText variant="caption" color={COLORS.textSubtle} style={TABULAR_FIGURES}>
        {markApproximateTime(t, clock, departure.isApproximate)}
      </AppText>
    </Touchable>
  );
}

export function RecentDepartures({ departures, nowAt, viewedDay }) {
  const { t } = useLocale();
  return (
    <View style={styles.container}>
      <AppText variant="small" color={COLORS.textSubtle} style={styles.caption}>
        {t("stopDetail.recent")}
      </AppText>
      <WrapRow gap={0}>
        {departures.map((departure, index) => (
          <RecentDeparture key={index} departure={departure} nowAt={nowAt} viewedDay={viewedDay} />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.xs, backgroundColor: COLORS.page },
  caption: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: 2 },
  departure: { alignItems: "center", justifyContent: "center", paddingHorizontal: SPACING.xs },
});
