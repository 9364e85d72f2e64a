/** Deduplicates pairs of integer columns, so that equal stop sequences and profiles are stored once. */

// A prime small enough that its product with a 32-bit hash is an exact double.
const HASH_MULTIPLIER = 1_000_003;
const COLUMN_MULTIPLIER = 16_381;
const MIN_BUFFER_LENGTH = 16_384;

function hashColumns(firstColumn, secondColumn, length) {
  let hash = length;
  for (let index = 0; index < length; index++) {
    hash = (hash * HASH_MULTIPLIER + firstColumn[index] + secondColumn[index] * COLUMN_MULTIPLIER) | 0;
  }
  return hash;
}

function hasEqualColumns(values, firstColumn, secondColumn, length) {
  if (values.length !== 2 * length) return false;
  for (let index = 0; index < length; index++) {
    if (values[index] !== firstColumn[index] || values[length + index] !== secondColumn[index]) return false;
  }
  return true;
}

/** Returns `allocateArray(length)`. Its arrays share buffers, since a buffer's overhead exceeds a typical entry. */
function createArrayAllocator() {
  let buffer = new Int32Array(0);
  let freeOffset = 0;
  return function allocateArray(length) {
    if (freeOffset + length > buffer.length) {
      buffer = new Int32Array(Math.max(length, MIN_BUFFER_LENGTH));
      freeOffset = 0;
    }
    freeOffset += length;
    return buffer.subarray(freeOffset - length, freeOffset);
  };
}

/**
 * Returns `internColumns(firstColumn, secondColumn, length)`, which returns the same entry whenever the first
 * `length` values of both Int32Arrays are the same. `createEntry(values)` makes each entry from an Int32Array that
 * holds the first column followed by the second.
 */
export function createColumnPool(createEntry) {
  const buckets = new Map();
  const allocateArray = createArrayAllocator();
  let lastNode = null;

  function internNode(firstColumn, secondColumn, length) {
    const hash = hashColumns(firstColumn, secondColumn, length);
    const firstNode = buckets.get(hash);
    for (let node = firstNode; node; node = node.nextNode) {
      if (hasEqualColumns(node.values, firstColumn, secondColumn, length)) return node;
    }
    const values = allocateArray(2 * length);
    values.set(firstColumn.subarray(0, length));
    values.set(secondColumn.subarray(0, length), length);
    const node = { values, entry: createEntry(values), nextNode: firstNode };
    buckets.set(hash, node);
    return node;
  }

  return function internColumns(firstColumn, secondColumn, length) {
    // Consecutive trips are often alike, and a comparison that fails usually fails early.
    if (!lastNode || !hasEqualColumns(lastNode.values, firstColumn, secondColumn, length)) {
      lastNode = internNode(firstColumn, secondColumn, length);
    }
    return lastNode.entry;
  };
}
