/** The lines that serve a stop, each with its first and last time. Selecting one filters the departures. */
import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { describeSpan } from "../../i18n/departureFormats.js";
import { formatLineTitle } from "../../i18n/lineFormats.js";
import { formatServiceDay, formatServiceTime, markApproximateTime } from "../../i18n/timeFormats.js";
import { formatList } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";
import { HorizontalScroll } from "../HorizontalScroll.js";
import { LineBadge } from "../LineBadge.js";
import { Touchable } from "../Touchable.js";

/** Part of the previous option stays visible, as a sign that the row scrolls. */
const SELECTED_OPTION_OFFSET = 56;

function FilterOption({ isSelected, ...touchableProps }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      {...touchableProps}
    />
  );
}

function LineOption({ line, span, viewedDay, ...optionProps }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const formatSpanTime = (at, isApproximate) =>
    markApproximateTime(t, formatServiceTime(t, timezone, at, span.serviceDay), isApproximate);
  const serviceDayName =
    span && span.serviceDay < viewedDay && formatServiceDay(t, span.serviceDay, { localDay: viewedDay });
  const textRows = span
    ? [
        serviceDayName,
        t("stopDetail.firstTime", { time: formatSpanTime(span.firstAt, span.isFirstApproximate) }),
        t("stopDetail.lastTime", { time: formatSpanTime(span.lastAt, span.isLastApproximate) }),
      ]
    : [t("stopDetail.noService")];
  const label = formatList(t, [formatLineTitle(t, line), serviceDayName, describeSpan(t, timezone, span)]);
  return (
    <FilterOption aria-label={label} {...optionProps}>
      <LineBadge line={line} />
      <View>
        {textRows.filter(Boolean).map((text) => (
          <AppText key={text} variant="small" color={COLORS.textSecondary}>
            {text}
          </AppText>
        ))}
      </View>
    </FilterOption>
  );
}

/** Each tick builds new `lineSpans`, nearly always with the same values. */
function arePropsEqual({ lineSpans: previousSpans, ...previousProps }, { lineSpans, ...nextProps }) {
  const listValues = (entries) => entries.flatMap(({ line, span }) => [line, span?.firstAt, span?.lastAt]);
  return shallow(previousProps, nextProps) && shallow(listValues(previousSpans), listValues(lineSpans));
}

/** `lineId` is the selected line, or null for all lines. */
export const LineFilter = memo(function LineFilter({ lineSpans, lineId, viewedDay, onChange }) {
  const { t } = useLocale();
  const scrollRef = useRef(null);
  // The line that was selected when the screen opened, until it has been scrolled into view.
  const pendingLineIdRef = useRef(lineId);

  function handleOptionLayout(line, { layout }) {
    if (line.id !== pendingLineIdRef.current) return;
    pendingLineIdRef.current = null;
    scrollRef.current?.scrollTo({ x: layout.x - SELECTED_OPTION_OFFSET, animated: false });
  }

  return (
    <HorizontalScroll ref={scrollRef} role="radiogroup">
      <FilterOption
        isSelected={lineId === null}
        aria-label={t("stopDetail.allLines")}
        onPress={() => onChange(null)}
      >
        <AppText variant="captionStrong">{t("stopDetail.allLines")}</AppText>
      </FilterOption>
      {lineSpans.map(({ line, span }) => (
        <LineOption
          key={line.id}
          line={line}
          span={span}
          viewedDay={viewedDay}
          isSelected={line.id === lineId}
          onLayout={({ nativeEvent }) => handleOptionLayout(line, nativeEvent)}
          onPress={() => onChange(line.id === lineId ? null : line.id)}
        />
      ))}
    </HorizontalScroll>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm + 1,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  selectedOption: {
    padding: SPACING.sm,
    borderWidth: 2,
    borderColor: COLORS.primary,
    backgroundColor: COLORS.primaryTint,
  },
});
