/** Parses the times that the command line and the scenarios give. */
import { DateTime } from "luxon";

/** `text` is an ISO 8601 date-time or `HH:mm`. The luxon `referenceTime` supplies a missing zone or date. */
export function parseLocalTime(text, referenceTime) {
  const isoText = /^\d\d:\d\d$/.test(text) ? `${referenceTime.toISODate()}T${text}` : text;
  const dateTime = DateTime.fromISO(isoText, { zone: referenceTime.zone });
  if (!dateTime.isValid) throw new Error(`time must be HH:mm or an ISO 8601 date-time, got "${text}"`);
  return dateTime;
}
