/** Converts the text of CSV cells to values. */
import { compareText } from "../utils/textOrder.js";
import { isWebUrl } from "../utils/urls.js";

// Sentinels that fit in an integer column beside times, which are never negative.
export const BLANK_TIME = -1;
export const MALFORMED_TIME = -2;

// V8 copies a shorter substring.
const MIN_SLICED_LENGTH = 13;
const TIME_PATTERN = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;

/** Returns the seconds of `H:MM:SS` or `H:MM`, BLANK_TIME or MALFORMED_TIME. */
export function parseServiceTime(cell) {
  const text = cell.trim();
  if (text === "") return BLANK_TIME;
  const match = TIME_PATTERN.exec(text);
  return match ? Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0) : MALFORMED_TIME;
}

/** Returns the number in `cell`, or NaN. Unlike `Number`, it does not read a blank cell as 0. */
export function parseNumber(cell) {
  const value = +cell;
  return value === 0 && isBlankCell(cell) ? NaN : value;
}

/** Returns degrees in [-maxDegrees, maxDegrees], or NaN. A comma can only be the decimal separator. */
export function parseCoordinate(cell, maxDegrees) {
  const degrees = +cell || parseNumber(cell.replace(",", ".")) + 0; // Adding 0 turns -0 into 0.
  return degrees >= -maxDegrees && degrees <= maxDegrees ? degrees : NaN;
}

/** Returns `#RRGGBB`, or "" when `text` is not a six-digit hexadecimal color. */
export function parseColor(text) {
  return /^#?[0-9a-f]{6}$/i.test(text) ? `#${text.slice(-6).toUpperCase()}` : "";
}

/** Returns `text` if it is an HTTP or HTTPS URL, or "". A feed must not be able to open other apps. */
export function parseWebUrl(text) {
  return isWebUrl(text) ? text : "";
}

/** Returns a copy of `text`. In V8 a substring retains the whole chunk that it was sliced from. */
export function copyText(text) {
  return text.length < MIN_SLICED_LENGTH ? text : ` ${text}`.slice(1);
}

export function compareIds(left, right) {
  return compareText(left.id, right.id);
}

function isBlankCell(cell) {
  return cell.trim() === "";
}

export function isBlankRow(cells) {
  return cells.every(isBlankCell);
}
