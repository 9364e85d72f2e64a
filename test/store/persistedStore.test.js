import * as v from "valibot";
import { createFakeStorage } from "../../dev/fakes/storage.js";
import { createPersistedStore } from "../../src/store/persistedStore.js";

const DEFINITION = {
  name: "counter",
  version: 1,
  schema: v.object({ count: v.number() }),
  defaults: { count: 0 },
};

function incrementCount({ count }) {
  return { count: count + 1 };
}

async function loadStore(storage) {
  const store = createPersistedStore(storage, DEFINITION);
  await store.load();
  return store;
}

test("a saved change is there after a restart", async () => {
  const storage = createFakeStorage();
  await (await loadStore(storage)).update(incrementCount);

  expect((await loadStore(storage)).getState()).toEqual({ count: 1 });
});

test("concurrent updates all apply", async () => {
  const store = await loadStore(createFakeStorage());

  await Promise.all([store.update(incrementCount), store.update(incrementCount)]);

  expect(store.getState()).toEqual({ count: 2 });
});

test("a change that cannot be saved is not published", async () => {
  const store = await loadStore({
    ...createFakeStorage(),
    setItem: () => Promise.reject(new Error("disk is full")),
  });

  await expect(store.update(incrementCount)).rejects.toThrow("disk is full");
  expect(store.getState()).toEqual({ count: 0 });
});

test("a state that the next start would refuse is not written", async () => {
  const storage = createFakeStorage();
  const store = await loadStore(storage);

  await expect(store.update(() => ({ count: NaN }))).rejects.toThrow("Expected number");
  expect(storage.items.size).toBe(0);
});

test.each([
  ["truncated JSON", '{"version":1,"sta'],
  ["a newer version", '{"version":2,"state":{"count":5}}'],
  ["a wrong shape", '{"version":1,"state":{"count":"5"}}'],
])("a stored value with %s is never overwritten", async (_fault, storedText) => {
  const storage = createFakeStorage();
  storage.items.set("alanui.counter", storedText);
  const store = createPersistedStore(storage, DEFINITION);

  await expect(store.load()).rejects.toMatchObject({ code: "STORE_UNREADABLE" });
  await expect(store.update(incrementCount)).rejects.toMatchObject({ code: "STORAGE_FAILED" });
  expect(storage.items.get("alanui.counter")).toBe(storedText);
});
