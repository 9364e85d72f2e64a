/** An itinerary's times, duration, lines and transfers. With `onPress` it is a button. */
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { describeItinerary } from "../../i18n/itineraryFormats.js";
import { joinDetails } from "../../i18n/valueFormats.js";
import { getApproximateFlags, getMissedReason } from "../../schedule/itineraryDetails.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { LineBadge } from "../LineBadge.js";
import { Pill } from "../Pill.js";
import { TimeText } from "../TimeText.js";
import { Touchable } from "../Touchable.js";
import { WrapRow } from "../WrapRow.js";

function WalkBadge({ leg }) {
  return (
    <View style={styles.walkBadge}>
      <Icon name="walk" size={18} color={COLORS.textSecondary} />
      <AppText variant="small" color={COLORS.textSecondary}>
        {Math.ceil((leg.arrivalAt - leg.departureAt) / MS_PER_MINUTE)}
      </AppText>
    </View>
  );
}

function LegBadges({ legs }) {
  return (
    <WrapRow gap={2}>
      {legs.map((leg, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name={leg.isContinuation ? "link" : "chevron-forward"} size={13} />}
          {leg.type === "walk" ? <WalkBadge leg={leg} /> : <LineBadge line={leg.line} />}
        </Fragment>
      ))}
    </WrapRow>
  );
}

export function ItinerarySummary({ itinerary, nowAt, hasStatus = true, onPress }) {
  const schedule = useSchedule();
  const { duration, status, dates, details, label } = describeItinerary(
    useLocale(),
    schedule,
    itinerary,
    nowAt,
  );
  const { isDepartureApproximate, isArrivalApproximate } = getApproximateFlags(schedule, itinerary);
  const isMissed = hasStatus && getMissedReason(itinerary, nowAt) !== null;
  const isDimmed = isMissed && Boolean(onPress);
  const color = isDimmed ? COLORS.textSubtle : COLORS.text;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={label}
      onPress={onPress}
      style={[styles.summary, isDimmed && styles.dimmed]}
    >
      <WrapRow>
        <WrapRow gap={6} style={styles.main}>
          <TimeText at={itinerary.departureAt} isApproximate={isDepartureApproximate} color={color} />
          <Icon name="arrow-forward" size={14} />
          <TimeText at={itinerary.arrivalAt} isApproximate={isArrivalApproximate} color={color} />
        </WrapRow>
        <AppText variant="label" color={color}>
          {duration}
        </AppText>
      </WrapRow>
      <LegBadges legs={itinerary.legs} />
      <WrapRow>
        <AppText variant="caption" color={COLORS.textSecondary} style={styles.main}>
          {joinDetails(details)}
        </AppText>
        {dates.map((date) => (
          <Pill key={date} tone="info" label={date} />
        ))}
        {isMissed && <Pill tone="error" label={status} />}
        {hasStatus && !isMissed && status && (
          <AppText variant="captionStrong" color={COLORS.primaryText}>
            {status}
          </AppText>
        )}
      </WrapRow>
    </Container>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6, padding: SPACING.md },
  dimmed: { backgroundColor: COLORS.page },
  main: { flexGrow: 1, flexShrink: 1 },
  walkBadge: { flexDirection: "row", alignItems: "flex-end" },
});
