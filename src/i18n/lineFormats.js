/** Lines, directions and trips as riders read them. `t` is the translator of their language. */
import { formatLineName, formatName } from "../utils/displayNames.js";
import { formatTime } from "./timeFormats.js";

/** "To Ashmont / Braintree", for an entry of `listDirectionNames`. */
export function formatDirection(t, { headsigns, viaStop }) {
  const headsign = headsigns.map(formatName).join(" / ");
  if (!viaStop) return t("lines.destination", { headsign });
  return t("lines.destinationVia", { headsign, stop: formatName(viaStop.name) });
}

/** "Line 2 to Waikiki" or "W Line to Waikiki" */
export function formatTripName(t, { line, headsign }) {
  return t("stopDetail.departure", { line: formatLineTitle(t, line), headsign: formatName(headsign) });
}

/** Returns the line's long name, or "" if its badge already shows that. */
export function formatLongName(line) {
  const longName = formatName(line.longName);
  return longName === formatLineName(line) ? "" : longName;
}

/** "6:05 AM" or "about 6:05 AM", for a screen reader. */
export function describeTime(t, timezone, { at, isApproximate }) {
  const time = formatTime(t, timezone, at);
  return isApproximate ? t("formats.approximateTime", { time }) : time;
}

/** Returns those of "Stop 983" and "Some trips only" that apply to a row of a stop list. */
export function listStopDetails(t, { stop, coverage = "all" }) {
  return [
    stop.code && t("stops.code", { code: stop.code }),
    coverage !== "all" && t(`lines.coverage.${coverage}`),
  ].filter(Boolean);
}

/** "Line 40". A name that has a word, such as "Skyline" or "A Line", stands alone. */
export function formatLineTitle(t, line) {
  const name = formatLineName(line);
  return /\p{L}{4}/u.test(name) ? name : t("common.line", { name });
}
