/** Binary search over ascending arrays of numbers. */

/** Returns the index of the first element that is `value` or greater, or `values.length`. */
export function findLowerBound(values, value) {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function hasSortedValue(values, value) {
  return values[findLowerBound(values, value)] === value;
}
