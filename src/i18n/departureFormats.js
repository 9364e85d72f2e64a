/** A departure as riders read and hear it. `t` is the translator of their language. */
import { getLocalDay } from "../utils/timeZones.js";
import { describeTime, formatTripName } from "./lineFormats.js";
import { formatCountdown, formatRelativeDate, formatShortDate } from "./timeFormats.js";
import { formatList } from "./valueFormats.js";

/**
 * Returns the text beside a departure's time, or null: its date unless that is `viewedDay` (today by default),
 * and its countdown within the hour.
 */
export function formatDepartureStatus(t, timezone, departureAt, { nowAt, viewedDay }) {
  const currentDay = getLocalDay(timezone, nowAt);
  const listDay = viewedDay ?? currentDay;
  const day = getLocalDay(timezone, departureAt);
  const countdown = formatCountdown(t, departureAt, nowAt);
  if (day === listDay) return countdown;
  // In a list for another date, "Tomorrow" could mean the day after that date.
  const date = listDay === currentDay ? formatRelativeDate(t, day, currentDay) : formatShortDate(t, day);
  return formatList(t, [date, countdown]);
}

/** Returns one sentence for a screen reader: "Line 2 to Waikiki, 6:05 AM, in 7 min, last of the day". */
export function describeDeparture(t, timezone, departure, status) {
  return formatList(t, [
    formatTripName(t, departure),
    describeTime(t, timezone, { at: departure.departureAt, isApproximate: departure.isApproximate }),
    status,
    departure.isFirst && t("stopDetail.firstOfDay"),
    departure.isLast && t("stopDetail.lastOfDay"),
  ]);
}

/** Returns "first 4:45 AM, last 11:58 PM", or "No service" for a null `span`. */
export function describeSpan(t, timezone, span) {
  if (!span) return t("stopDetail.noService");
  return t("stopDetail.span", {
    first: describeTime(t, timezone, { at: span.firstAt, isApproximate: span.isFirstApproximate }),
    last: describeTime(t, timezone, { at: span.lastAt, isApproximate: span.isLastApproximate }),
  });
}
