/** Advisories as riders read them. `t` is the translator of their language. */
import { findNextStart } from "../advisories/advisoryPeriods.js";
import { LINE_ROW } from "../advisories/theBusText.js";
import { getLocalDay } from "../utils/timeZones.js";
import { formatDateTime, formatFullDate } from "./timeFormats.js";

/** Longer than two rendered lines. A screen reader reads all of it. */
const MAX_SUMMARY_LENGTH = 240;

/** Returns the text in the first available of `languageCodes`, else in English, else untagged, else the first. */
export function selectTranslation(translations, languageCodes) {
  const candidates = [...languageCodes, "en", ""].map((languageCode) =>
    translations.find(({ language }) => language === languageCode),
  );
  return (candidates.find(Boolean) ?? translations[0])?.text ?? "";
}

/** Returns the start of the first paragraph of `body`, without the list of lines that the badges repeat. */
export function formatSummary(body) {
  const rows = body.split("\n\n")[0].split("\n");
  const hasLineRow = rows.length > 1 && LINE_ROW.test(rows[0]);
  return rows
    .slice(hasLineRow ? 1 : 0)
    .join(" ")
    .slice(0, MAX_SUMMARY_LENGTH);
}

/** "Starts Jan 18, 2027, 8:00 AM", or "" for an advisory that is in effect. */
export function formatAdvisoryStart(t, timezone, advisory, nowAt) {
  const startAt = findNextStart(advisory, nowAt);
  return startAt === null ? "" : t("advisories.starts", { time: formatDateTime(t, timezone, startAt) });
}

/** "Jan 6, 2027", with the time where the source gives one, or "" without a date. */
export function formatAdvisoryDate(t, timezone, { publishedAt, hasPublishedTime }) {
  if (publishedAt === null) return "";
  if (hasPublishedTime) return formatDateTime(t, timezone, publishedAt);
  return formatFullDate(t, getLocalDay(timezone, publishedAt));
}

/** "As of Jan 11, 2027, 7:00 AM" */
export function formatFetchTime(t, timezone, fetchedAt) {
  return t("advisories.asOf", { time: formatDateTime(t, timezone, fetchedAt) });
}
