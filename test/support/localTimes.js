/** Instants and service times as text, for fixtures and literal expected values. */
import { DateTime } from "luxon";

/** Returns `MM-DD HH:mm` in `timezone`. */
export function formatLocalTime(at, timezone = "Pacific/Honolulu") {
  return DateTime.fromMillis(at, { zone: timezone }).toFormat("MM-dd HH:mm");
}

/** Returns `timeSec` as the `HH:MM:SS` of GTFS, whose hour may exceed 23. */
export function formatServiceTime(timeSec) {
  const fields = [Math.floor(timeSec / 3600), Math.floor(timeSec / 60) % 60, timeSec % 60];
  return fields.map((value) => String(value).padStart(2, "0")).join(":");
}
