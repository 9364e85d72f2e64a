/** Helpers for typed arrays. */

/** Returns the elements of the typed `arrays` in one new array of `ArrayType`. */
export function concatenateTypedArrays(arrays, ArrayType) {
  const values = new ArrayType(arrays.reduce((length, array) => length + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    values.set(array, offset);
    offset += array.length;
  }
  return values;
}
