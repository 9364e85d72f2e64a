/** Times, dates and durations as riders read them. `t` is the translator of their language. */
import { getWeekdayIndex, MS_PER_DAY, MS_PER_MINUTE } from "../utils/calendarDays.js";
import { getLocalDay, getLocalTime } from "../utils/timeZones.js";

const COUNTDOWN_LIMIT_MIN = 60;

/** Returns `{ hourText, period }` on the 12-hour clock for `hour`, 0 to 23. */
export function getHourParts(t, hour) {
  return {
    hourText: hour % 12 === 0 ? t("formats.zeroHour") : String(hour % 12),
    period: t(hour < 12 ? "formats.am" : "formats.pm"),
  };
}

/** Returns `{ clock, period }`, such as "6:05" and "AM". Seconds are truncated, so no departure reads late. */
export function getTimeParts(t, timezone, at) {
  const { hour, minute } = getLocalTime(timezone, at);
  const { hourText, period } = getHourParts(t, hour);
  return { clock: `${hourText}:${String(minute).padStart(2, "0")}`, period };
}

/** "6:05 AM" */
export function formatTime(t, timezone, at) {
  return t("formats.time", getTimeParts(t, timezone, at));
}

/** Returns `time` with the mark of an estimate, such as "~6:05", if `isApproximate`. */
export function markApproximateTime(t, time, isApproximate) {
  return isApproximate ? t("formats.approximateMark", { time }) : time;
}

/** "Mon" */
export function formatShortWeekday(t, day) {
  return t(`formats.shortWeekdays.${getWeekdayIndex(day)}`);
}

/** A time of `serviceDay`. After midnight it has its weekday, "12:42 AM Mon", so it cannot pass for another night's. */
export function formatServiceTime(t, timezone, at, serviceDay) {
  const time = formatTime(t, timezone, at);
  const day = getLocalDay(timezone, at);
  return day === serviceDay
    ? time
    : t("formats.timeWithWeekday", { time, weekday: formatShortWeekday(t, day) });
}

function getDateParts(t, day) {
  const date = new Date(day * MS_PER_DAY);
  return {
    weekday: formatShortWeekday(t, day),
    month: t(`formats.shortMonths.${date.getUTCMonth()}`),
    dayOfMonth: date.getUTCDate(),
    year: date.getUTCFullYear(),
  };
}

/** "Mon, Jan 11" */
export function formatShortDate(t, day) {
  return t("formats.shortDate", getDateParts(t, day));
}

/** "Jan 11, 2027" */
export function formatFullDate(t, day) {
  return t("formats.fullDate", getDateParts(t, day));
}

/** "Jan 11, 2027, 6:05 AM" */
export function formatDateTime(t, timezone, at) {
  const date = formatFullDate(t, getLocalDay(timezone, at));
  return t("formats.dateTime", { date, time: formatTime(t, timezone, at) });
}

/** "Today", "Tomorrow", "Yesterday" or "Mon, Jan 11" */
export function formatRelativeDate(t, day, currentDay) {
  if (day === currentDay) return t("formats.today");
  if (day === currentDay + 1) return t("formats.tomorrow");
  if (day === currentDay - 1) return t("formats.yesterday");
  return formatShortDate(t, day);
}

/** Names a service day. One that is still running on the later `localDay` is "Friday night". */
export function formatServiceDay(t, serviceDay, { localDay, currentDay }) {
  if (serviceDay >= localDay) return formatRelativeDate(t, serviceDay, currentDay);
  return t("formats.night", { weekday: t(`formats.weekdays.${getWeekdayIndex(serviceDay)}`) });
}

/** "in 7 min", "now" or "3 min ago", by the minutes that the clock shows. Null from an hour away. */
export function formatCountdown(t, at, nowAt) {
  const count = Math.floor(at / MS_PER_MINUTE) - Math.floor(nowAt / MS_PER_MINUTE);
  if (Math.abs(count) >= COUNTDOWN_LIMIT_MIN) return null;
  return count < 0 ? t("formats.elapsed", { count: -count }) : t("formats.countdown", { count });
}

/** "45 min", "2 hr" or "1 hr 5 min", rounded up to a whole minute. */
export function formatDuration(t, durationSec) {
  const totalMinutes = Math.ceil(durationSec / 60);
  const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  if (values.hours === 0) return t("formats.minutes", values);
  return t(values.minutes === 0 ? "formats.hours" : "formats.hoursAndMinutes", values);
}
