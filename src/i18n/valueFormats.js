/** Distances, sizes, lists and errors as riders read them. `t` is the translator of their language. */
import { AppError } from "../utils/AppError.js";

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const BYTES_PER_MEGABYTE = 1_000_000;
/** Feet and meters give way to miles and kilometers at this value. */
const SMALL_UNIT_LIMIT = 1000;

/** One decimal below 10, and none from there. */
function formatDecimal(value) {
  return value < 9.95 ? value.toFixed(1) : String(Math.round(value));
}

/** "350 ft" and "0.4 mi", or "110 m" and "1.2 km". */
export function formatDistance(t, distanceM, isMetric) {
  const smallUnitValue = Math.round((isMetric ? distanceM : distanceM / METERS_PER_FOOT) / 10) * 10;
  if (smallUnitValue < SMALL_UNIT_LIMIT) {
    return t(isMetric ? "formats.meters" : "formats.feet", { value: smallUnitValue });
  }
  const value = formatDecimal(distanceM / (isMetric ? 1000 : METERS_PER_MILE));
  return t(isMetric ? "formats.kilometers" : "formats.miles", { value });
}

/** "3.4 MB". Anything smaller than 0.1 MB reads as 0.1 MB. */
export function formatByteCount(t, byteCount) {
  return t("formats.megabytes", { value: formatDecimal(Math.max(0.1, byteCount / BYTES_PER_MEGABYTE)) });
}

/** Joins the non-empty `items` as a spoken list. */
export function formatList(t, items) {
  return items.filter(Boolean).join(t("formats.listSeparator"));
}

/** Joins the non-empty `items` as one line of details: "Stop 983 · Eastbound". */
export function joinDetails(items) {
  return items.filter(Boolean).join(" · ");
}

/** Returns the rider's text for any error. It never contains a code or the technical message. */
export function formatError(t, error) {
  const defaultValue = t("errors.UNEXPECTED");
  return error instanceof AppError ? t(`errors.${error.code}`, { defaultValue }) : defaultValue;
}
