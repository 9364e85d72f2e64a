/** Tests how a store loads, saves and recovers its state. */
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

  await store.load();

  await expect(store.update(incrementCount)).rejects.toMatchObject({ code: "STORE_UNREADABLE" });
  expect(storage.items.get("alanui.counter")).toBe(storedText);
});

test("nothing is written before the store has loaded", async () => {
  const storage = createFakeStorage();

  await expect(createPersistedStore(storage, DEFINITION).update(incrementCount)).rejects.toThrow("loading");
  expect(storage.items.size).toBe(0);
});

test("a write that takes effect but reports failure is reverted", async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, text) => {
    storage.items.set(key, text);
    throw new Error("I/O error");
  });

  await expect((await loadStore(storage)).update(incrementCount)).rejects.toThrow("I/O error");
  expect((await loadStore(storage)).getState()).toEqual({ count: 0 });
});

describe("with an unreadable value", () => {
  async function loadText(text, options) {
    const storage = createFakeStorage();
    storage.items.set("alanui.counter", text);
    const store = createPersistedStore(storage, { ...DEFINITION, ...options });
    await store.load();
    return { storage, store };
  }

  test("each reset keeps its own backup", async () => {
    const { storage, store } = await loadText("{first");
    await store.reset();
    storage.items.set("alanui.counter", "{second");

    await (await loadStore(storage)).reset();

    expect(Object.fromEntries(storage.items)).toEqual({
      "alanui.counter": '{"version":1,"state":{"count":0}}',
      "alanui.counter.backup.1": "{first",
      "alanui.counter.backup.2": "{second",
    });
  });

  test.each(["getItem", "setItem"])("a reset changes nothing when its first %s fails", async (methodName) => {
    const { storage, store } = await loadText("{");
    jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error("I/O error"));

    await expect(store.reset()).rejects.toThrow();
    expect(Object.fromEntries(storage.items)).toEqual({ "alanui.counter": "{" });
  });

  test("a reset loads a value that has become readable", async () => {
    const { storage, store } = await loadText("{");
    storage.items.set("alanui.counter", '{"version":1,"state":{"count":5}}');

    await store.reset();

    expect(store.getState()).toEqual({ count: 5 });
  });

  test("a cache replaces it", async () => {
    const { storage, store } = await loadText("{", { isCache: true });

    await store.update(incrementCount);

    expect(Object.fromEntries(storage.items)).toEqual({
      "alanui.counter": '{"version":1,"state":{"count":1}}',
    });
  });

  test.each([
    [{ isCache: true }, '{"version":2}'],
    [{ allowsUnsavedChanges: true }, "{"],
  ])("a store with %j keeps %s and applies changes in memory", async (options, text) => {
    const { storage, store } = await loadText(text, options);

    await store.update(incrementCount);

    expect(store.getState()).toEqual({ count: 1 });
    expect(storage.items.get("alanui.counter")).toBe(text);
  });
});
