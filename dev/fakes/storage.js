/** A storage adapter that keeps its items in memory, in the Map `items`. */

export function createFakeStorage() {
  const items = new Map();

  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== "string") {
        throw new TypeError(`value of key "${key}" must be a string, got ${typeof value}`);
      }
      items.set(key, value);
    },
  };
}
