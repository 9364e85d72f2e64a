/** A timetable's table: one virtualized row per hour, opened at the hour of the next departure. */
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { ApproximateNote } from "../ApproximateNote.js";
import { LineBadge } from "../LineBadge.js";
import { SectionHeading } from "../SectionHeading.js";
import { HourRow } from "./HourRow.js";
import { TimetableLegend } from "./TimetableLegend.js";

/** `timetable` is the result of `useTimetable`. */
export function HourList({ timetable: { hours, legend, hasOneLine, nextAt } }) {
  const { t } = useLocale();
  const listRef = useRef(null);
  const nextHourIndex = hours.findIndex((hour) =>
    hour.departures.some(({ departureAt }) => departureAt === nextAt),
  );

  // FlashList's `initialScrollIndex` leaves the rows after that index at stale offsets when row heights differ.
  function scrollToNextHour() {
    if (nextHourIndex > 0) listRef.current?.scrollToIndex({ index: nextHourIndex, animated: false });
  }

  return (
    <>
      <SectionHeading
        title={t("common.scheduled")}
        action={hasOneLine && <LineBadge line={legend[0].line} isSmall />}
        style={styles.heading}
      />
      <FlashList
        ref={listRef}
        data={hours}
        renderItem={({ item, index }) => (
          <HourRow
            hourGroup={item}
            nextAt={index === nextHourIndex ? nextAt : null}
            hasLineBadges={!hasOneLine}
          />
        )}
        keyExtractor={(hour) => String(hour.startAt)}
        onLoad={scrollToNextHour}
        ListFooterComponent={
          <View style={styles.footer}>
            <TimetableLegend legend={legend} />
            <ApproximateNote times={hours.flatMap((hour) => hour.departures)} />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
  },
  footer: { gap: SPACING.md, padding: SPACING.lg },
});
