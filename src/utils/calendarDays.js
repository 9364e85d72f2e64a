/** Calendar dates as integer days since 1970-01-01. They have no time zone. */

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const SECONDS_PER_DAY = 86_400;

const DATE_PATTERN = /^(\d{4})(-?)(\d{2})\2(\d{2})$/;

/** Returns the day of `YYYY-MM-DD` or `YYYYMMDD`, or null when `text` is not a valid date. */
export function parseDay(text) {
  const match = DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, year, , month, dayOfMonth] = match;
  const day = Date.UTC(Number(year), Number(month) - 1, Number(dayOfMonth)) / MS_PER_DAY;
  // Date.UTC carries an out-of-range month or day into the next one.
  return formatIsoDate(day) === `${year}-${month}-${dayOfMonth}` ? day : null;
}

/** Returns `day` as `YYYY-MM-DD`. */
export function formatIsoDate(day) {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(day) {
  // Day 0 is a Thursday.
  return (((day + 3) % 7) + 7) % 7;
}
