/** The times of an alarm as riders read them. */
import { getLocalDay } from "../utils/timeZones.js";
import { formatRelativeDate, formatTime } from "./timeFormats.js";

/** "7:15 AM" on the date of `nowAt`, and otherwise with the date, such as "Tomorrow, 7:15 AM". */
export function formatAlarmTime(t, timezone, at, nowAt) {
  const time = formatTime(t, timezone, at);
  const day = getLocalDay(timezone, at);
  const currentDay = getLocalDay(timezone, nowAt);
  return day === currentDay
    ? time
    : t("formats.dateTime", { date: formatRelativeDate(t, day, currentDay), time });
}
