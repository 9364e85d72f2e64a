/** Map and cache helpers that Hermes does not have built in. */

/** Returns the value of `key`, after storing `createValue(key)` if `map` has none. */
export function getOrCreate(map, key, createValue) {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue(key);
    map.set(key, value);
  }
  return value;
}

/** Like `getOrCreate`, but evicts the oldest entry when `map` exceeds `maxSize` entries. */
export function getOrCreateBounded(map, key, createValue, maxSize) {
  const value = getOrCreate(map, key, createValue);
  if (map.size > maxSize) map.delete(map.keys().next().value);
  return value;
}

/** Returns a function that computes `createValue(object)` once per object and frees the value with it. */
export function memoizeByObject(createValue) {
  const values = new WeakMap();
  return (object) => getOrCreate(values, object, createValue);
}

/** Returns a Map from each key to its items, in their original order. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
