/** Conversions between instants and local time in an IANA time zone. The device's zone is never read. */
import { DateTime, IANAZone } from "luxon";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "./calendarDays.js";
import { getOrCreate } from "./collections.js";

const FORMAT_OPTIONS = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
  hour12: false,
};

const formattersByTimezone = new Map();
const dayOffsetsByTimezone = new Map();
const zonesByTimezone = new Map();

/**
 * Reads only the digits of a formatted date. luxon's own reading needs `formatToParts`, which on iOS is unreliable
 * or absent depending on the Hermes version, or else an era and separators that vary with the system's locale data.
 */
function readOffsetMs(timezone, at) {
  const formatter = getOrCreate(
    formattersByTimezone,
    timezone,
    () => new Intl.DateTimeFormat("en-US", { ...FORMAT_OPTIONS, timeZone: timezone }),
  );
  const [month, dayOfMonth, year, hour, minute] = formatter.format(at).match(/\d+/g).map(Number);
  // Some engines format midnight as hour 24.
  const localMs = Date.UTC(year, month - 1, dayOfMonth, hour % 24, minute);
  return localMs - Math.floor(at / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/** Intl is slow on Hermes, so it is read once per UTC day, except on a day when the clocks change. */
function getOffsetMs(timezone, at) {
  const dayOffsets = getOrCreate(dayOffsetsByTimezone, timezone, () => new Map());
  const constantOffsetMs = getOrCreate(dayOffsets, Math.floor(at / MS_PER_DAY), (utcDay) => {
    const startOffsetMs = readOffsetMs(timezone, utcDay * MS_PER_DAY);
    return startOffsetMs === readOffsetMs(timezone, (utcDay + 1) * MS_PER_DAY) ? startOffsetMs : null;
  });
  return constantOffsetMs ?? readOffsetMs(timezone, at);
}

class CachedZone extends IANAZone {
  offset(at) {
    return getOffsetMs(this.name, at) / MS_PER_MINUTE;
  }
}

/** Returns the local `{ day, hour, minute }` of the instant `at`. Seconds are truncated. */
export function getLocalTime(timezone, at) {
  const localMs = at + getOffsetMs(timezone, at);
  const day = Math.floor(localMs / MS_PER_DAY);
  const minuteOfDay = Math.floor((localMs - day * MS_PER_DAY) / MS_PER_MINUTE);
  return { day, hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

export function getLocalDay(timezone, at) {
  return getLocalTime(timezone, at).day;
}

/** Returns the instant of a local time. A time that a clock change skips moves forward. */
export function getInstant(timezone, { day, hour, minute = 0 }) {
  const localMs = day * MS_PER_DAY + hour * MS_PER_HOUR + minute * MS_PER_MINUTE;
  const zone = getOrCreate(zonesByTimezone, timezone, () => new CachedZone(timezone));
  return DateTime.fromMillis(localMs, { zone: "utc" }).setZone(zone, { keepLocalTime: true }).toMillis();
}
