/** The first and the last departure of a service day. */
import { StyleSheet, View } from "react-native";
import { useTextColumnStyle } from "../hooks/useFontScale.js";
import { useLocale } from "../hooks/useLocale.js";
import { useCurrentDay } from "../hooks/useNow.js";
import { useSchedule } from "../hooks/useSchedule.js";
import { describeSpan } from "../i18n/departureFormats.js";
import { formatServiceDay, formatShortWeekday } from "../i18n/timeFormats.js";
import { formatList, joinDetails } from "../i18n/valueFormats.js";
import { COLORS } from "../theme/colors.js";
import { SPACING } from "../theme/layout.js";
import { getLocalDay } from "../utils/timeZones.js";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";
import { TimeText } from "./TimeText.js";
import { WrapRow } from "./WrapRow.js";

/** A time carries its weekday unless its date is both `serviceDay` and `viewedDay`. */
export function SpanTime({ label, at, serviceDay, viewedDay, ...timeProps }) {
  const { t } = useLocale();
  const day = getLocalDay(useSchedule().feed.timezone, at);
  return (
    <View>
      <AppText variant="caption" color={COLORS.textSecondary}>
        {joinDetails([label, (day !== serviceDay || day !== viewedDay) && formatShortWeekday(t, day)])}
      </AppText>
      <TimeText at={at} variant="heading" {...timeProps} />
    </View>
  );
}

/** `span` is a result of `findSpan`, or null when nothing runs on `viewedDay`. `scope` says what it covers. */
export function ServiceSpanCard({ span, viewedDay, scope }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const columnStyle = useTextColumnStyle(80);
  const currentDay = useCurrentDay();
  const dayName = formatServiceDay(t, span?.serviceDay ?? viewedDay, { localDay: viewedDay, currentDay });
  return (
    <Card
      accessible
      aria-label={formatList(t, [dayName, scope, describeSpan(t, timezone, span)])}
      style={styles.card}
    >
      <View style={columnStyle}>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {scope}
        </AppText>
        <AppText variant="label">{dayName}</AppText>
      </View>
      {span ? (
        <WrapRow gap={SPACING.lg}>
          <SpanTime
            label={t("common.first")}
            at={span.firstAt}
            isApproximate={span.isFirstApproximate}
            serviceDay={span.serviceDay}
            viewedDay={viewedDay}
          />
          <SpanTime
            label={t("common.last")}
            at={span.lastAt}
            isApproximate={span.isLastApproximate}
            serviceDay={span.serviceDay}
            viewedDay={viewedDay}
          />
        </WrapRow>
      ) : (
        <AppText color={COLORS.textSecondary}>{t("stopDetail.noService")}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
