/** The first and the last trip of a direction's service day. Each opens Trip detail. */
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTextColumnStyle } from "../../hooks/useFontScale.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useCurrentDay } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { describeTime } from "../../i18n/lineFormats.js";
import { formatServiceDay } from "../../i18n/timeFormats.js";
import { formatList } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { getTripPath } from "../../utils/routerPaths.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { SpanTime } from "../ServiceSpanCard.js";
import { Touchable } from "../Touchable.js";

const MIN_TRIP_WIDTH = 120;

/** These trips often cover only part of the line, so the origin shows, and a headsign other than `mainHeadsign`. */
const TripButton = memo(function TripButton({ label, dayName, viewedDay, mainHeadsign, ...departure }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const columnStyle = useTextColumnStyle(MIN_TRIP_WIDTH);
  const { tripIndex, departureAt, serviceDay, isApproximate, stop, headsign } = departure;
  const details = [t("lines.origin", { stop: formatName(stop.name) })];
  if (headsign !== mainHeadsign) details.push(t("lines.destination", { headsign: formatName(headsign) }));
  const time = describeTime(t, schedule.feed.timezone, { at: departureAt, isApproximate });
  return (
    <Touchable
      aria-label={formatList(t, [label, dayName, time, ...details])}
      onPress={() => router.push(getTripPath(schedule, { tripIndex, serviceDay }))}
      style={columnStyle}
    >
      <View style={styles.time}>
        <SpanTime
          label={label}
          at={departureAt}
          serviceDay={serviceDay}
          viewedDay={viewedDay}
          isApproximate={isApproximate}
          variant="time"
        />
        <Icon name="chevron-forward" size={18} />
      </View>
      {details.map((text) => (
        <AppText key={text} variant="caption" color={COLORS.textSecondary}>
          {text}
        </AppText>
      ))}
    </Touchable>
  );
});

/** `headsigns` are those that name the direction. */
export function FirstLastTrips({ board, headsigns, viewedDay }) {
  const { t } = useLocale();
  const currentDay = useCurrentDay();
  const dayName = formatServiceDay(t, board.serviceDay, { localDay: viewedDay, currentDay });
  const sharedProps = { dayName, viewedDay, mainHeadsign: headsigns.length === 1 ? headsigns[0] : null };
  return (
    <Card style={styles.card}>
      <AppText variant="label">{dayName}</AppText>
      <View style={styles.trips}>
        <TripButton label={t("lines.firstTrip")} {...board.firstTrip} {...sharedProps} />
        <TripButton label={t("lines.lastTrip")} {...board.lastTrip} {...sharedProps} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md },
  trips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  time: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
