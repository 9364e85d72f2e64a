/** One transit leg: its line and headsign, its two ends, and its intermediate stops on request. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatClockDuration } from "../../i18n/itineraryFormats.js";
import { formatTripName } from "../../i18n/lineFormats.js";
import { formatShortDate } from "../../i18n/timeFormats.js";
import { joinDetails } from "../../i18n/valueFormats.js";
import { SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { getLocalDay } from "../../utils/timeZones.js";
import { Icon } from "../Icon.js";
import { LineBadge } from "../LineBadge.js";
import { ListRow } from "../ListRow.js";
import { StopStripRow } from "../StopStripRow.js";
import { TimeText } from "../TimeText.js";

function StopTimeRow({ stopTime: { stop, at, isApproximate }, line, departureDay, isFirst, isLast }) {
  const { t } = useLocale();
  const day = getLocalDay(useSchedule().feed.timezone, at);
  const isEnd = isFirst || isLast;
  return (
    <StopStripRow
      line={line}
      marker={isEnd ? "major" : "regular"}
      isFirst={isFirst}
      isLast={isLast}
      title={formatName(stop.name)}
      subtitle={joinDetails([
        stop.code && t("stops.code", { code: stop.code }),
        day !== departureDay && formatShortDate(t, day),
      ])}
      trailing={<TimeText at={at} isApproximate={isApproximate} variant={isEnd ? "heading" : "body"} />}
    />
  );
}

/** A time that is not on `departureDay`, the itinerary's date, carries its own date. */
export function RideStep({ step, departureDay }) {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const { line, headsign, stopTimes } = step;
  const intermediateStopTimes = stopTimes.slice(1, -1);
  const rowProps = { line, departureDay };
  const toggleProps = intermediateStopTimes.length > 0 && {
    "aria-expanded": isExpanded,
    trailing: <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={styles.ride}>
      <ListRow
        accessible
        aria-label={formatTripName(t, step)}
        badge={<LineBadge line={line} />}
        title={t("lines.destination", { headsign: formatName(headsign) })}
        style={styles.header}
      />
      <StopTimeRow stopTime={stopTimes[0]} isFirst {...rowProps} />
      <StopStripRow
        line={line}
        marker="none"
        title={t("planner.rideStops", {
          count: stopTimes.length - 1,
          duration: formatClockDuration(t, step),
        })}
        {...toggleProps}
      />
      {isExpanded &&
        intermediateStopTimes.map((stopTime, index) => (
          <StopTimeRow key={index} stopTime={stopTime} {...rowProps} />
        ))}
      <StopTimeRow stopTime={stopTimes[stopTimes.length - 1]} isLast {...rowProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  ride: { paddingBottom: SPACING.xs },
  header: { paddingBottom: SPACING.xs },
});
