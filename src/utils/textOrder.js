/** Comparators for text. They avoid `localeCompare`, which is a slow native call on Hermes. */

const NUMBER_WIDTH = 12;

/** Compares by UTF-16 code units. */
export function compareText(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a key that `compareText` orders naturally: 1, 1L, 2, 10, A LINE, PH1. */
export function getNaturalSortKey(text) {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}
