/**
 * A zustand store that is saved under one AsyncStorage key. zustand's `persist` middleware does not fit: it
 * publishes a change before it is saved, and it overwrites the stored value after a failed read.
 */
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { AppError } from "../utils/AppError.js";
import { createTaskQueue } from "../utils/taskQueue.js";

/**
 * Returns a read-only zustand store with `load` and `update`. `schema` is the valibot schema of the state in
 * format `version`.
 */
export function createPersistedStore(storage, { name, version, schema, defaults }) {
  const key = `alanui.${name}`;
  const storedSchema = v.object({ version: v.literal(version), state: schema });
  const { getState, getInitialState, setState, subscribe } = createStore(() => defaults);
  const queue = createTaskQueue();
  let isLoaded = false;

  async function loadState() {
    try {
      const text = await storage.getItem(key);
      if (text !== null) setState(v.parse(storedSchema, JSON.parse(text)).state, true);
      isLoaded = true;
    } catch (error) {
      throw new AppError("STORE_UNREADABLE", `cannot read ${key}: ${error.message}`, {
        cause: error,
        details: { name },
      });
    }
  }

  async function updateState(getChanges) {
    if (!isLoaded) throw new AppError("STORAGE_FAILED", `cannot write ${key} before it has loaded`);
    const state = { ...getState(), ...getChanges(getState()) };
    const text = JSON.stringify({ version, state });
    // A value that the next start would refuse must never be written.
    v.parse(storedSchema, JSON.parse(text));
    await storage.setItem(key, text);
    setState(state, true);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    /** Reads the stored state. Throws STORE_UNREADABLE, and then the store refuses every update. */
    load: () => queue.runTask(loadState),
    /** Merges `getChanges(state)` into the state. The change is published only once it is saved. */
    update: (getChanges) => queue.runTask(() => updateState(getChanges)),
  };
}
