/** Chooses the narrowest typed array for a column, which keeps the database small and fast to open. */

/** Returns a zero-filled typed array whose elements can hold every integer from -1 to `maxValue`. */
export function createIntegerArray(length, maxValue) {
  if (maxValue < 2 ** 7) return new Int8Array(length);
  return maxValue < 2 ** 15 ? new Int16Array(length) : new Int32Array(length);
}
