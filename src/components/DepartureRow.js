/** One departure: its line, headsign, time and countdown. It opens Trip detail. */
import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useHasLargeText, useTextColumnStyle } from "../hooks/useFontScale.js";
import { useLocale } from "../hooks/useLocale.js";
import { useSchedule } from "../hooks/useSchedule.js";
import { describeDeparture, formatDepartureStatus } from "../i18n/departureFormats.js";
import { COLORS } from "../theme/colors.js";
import { SPACING } from "../theme/layout.js";
import { formatName } from "../utils/displayNames.js";
import { getTripPath } from "../utils/routerPaths.js";
import { AppText } from "./AppText.js";
import { hasLongName, LineBadge } from "./LineBadge.js";
import { Pill } from "./Pill.js";
import { TimeText } from "./TimeText.js";
import { Touchable } from "./Touchable.js";
import { WrapRow } from "./WrapRow.js";

/** The departure's fields are separate props, because each tick builds new departures with the same values. */
const DepartureButton = memo(function DepartureButton({ status, isPast, isNext, ...departure }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const columnStyle = useTextColumnStyle(140);
  const isStacked = useHasLargeText() || hasLongName(departure.line);
  const { timezone } = schedule.feed;
  const { departureAt, line, headsign, isApproximate, isFirst, isLast } = departure;
  const color = isPast ? COLORS.textSubtle : COLORS.text;
  return (
    <Touchable
      aria-label={describeDeparture(t, timezone, departure, status)}
      onPress={() => router.push(getTripPath(schedule, departure))}
      style={[styles.row, isPast && styles.pastRow, isNext && styles.nextRow]}
    >
      <View style={[isStacked ? styles.stackedService : styles.service, columnStyle]}>
        <LineBadge line={line} isSmall={isPast} isDimmed={isPast} />
        <WrapRow style={!isStacked && styles.headsign}>
          <AppText variant={isPast ? "caption" : "body"} color={color} style={styles.headsignText}>
            {formatName(headsign)}
          </AppText>
          {isFirst && <Pill tone="success" label={t("common.first")} />}
          {isLast && <Pill tone="warning" label={t("common.last")} />}
        </WrapRow>
      </View>
      <View style={styles.times}>
        <TimeText
          at={departureAt}
          isApproximate={isApproximate}
          variant={isPast ? "label" : "time"}
          color={color}
        />
        {status && (
          <AppText variant={isPast ? "small" : "captionStrong"} color={isPast ? color : COLORS.primaryText}>
            {status}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

/** `viewedDay` is the date that the list is for. `isPast` dims a departure before the list's time, and `isNext` tints one. */
export function DepartureRow({ departure, nowAt, viewedDay, isPast = false, isNext = false }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const status = formatDepartureStatus(t, timezone, departure.departureAt, { nowAt, viewedDay });
  return <DepartureButton {...departure} status={status} isPast={isPast} isNext={isNext} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  pastRow: { minHeight: 44, paddingVertical: SPACING.xs, backgroundColor: COLORS.page },
  nextRow: { backgroundColor: COLORS.primaryTint },
  service: { flexDirection: "row", alignItems: "center", gap: 10 },
  stackedService: { alignItems: "flex-start", gap: 2, paddingTop: 6 },
  headsign: { flex: 1 },
  headsignText: { flexShrink: 1 },
  times: { alignItems: "flex-end" },
});
