/** Instants as readable text, for literal expected values. */
import { DateTime } from "luxon";

/** Returns `MM-DD HH:mm` in `timezone`. */
export function formatLocalTime(at, timezone = "Pacific/Honolulu") {
  return DateTime.fromMillis(at, { zone: timezone }).toFormat("MM-dd HH:mm");
}
