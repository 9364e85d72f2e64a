/** Conversions between instants and local time in an IANA time zone. The device's zone is never read. */
import { DateTime, IANAZone } from "luxon";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "./calendarDays.js";
import { getOrCreate } from "./collections.js";

const dayOffsetsByTimezone = new Map();

function readOffsetMs(timezone, at) {
  return IANAZone.create(timezone).offset(at) * MS_PER_MINUTE;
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
  return DateTime.fromMillis(localMs, { zone: "utc" }).setZone(timezone, { keepLocalTime: true }).toMillis();
}
