/**
 * A zustand store that is saved under one AsyncStorage key. zustand's `persist` middleware does not fit: it
 * publishes a change before it is saved, and it overwrites the stored value after a failed read.
 */
import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { AppError } from "../utils/AppError.js";
import { createTaskQueue } from "../utils/taskQueue.js";
import { readStoredValue, saveBackup } from "./storedValues.js";

/**
 * Returns a read-only zustand store with the methods below. `schema` is the valibot schema of the state in format
 * `version`. With `isCache`, an unreadable value counts as absent. With `allowsUnsavedChanges`, a change that cannot
 * be saved still applies until the process ends.
 */
export function createPersistedStore(storage, definition) {
  const { name, version, schema, defaults, isCache = false, allowsUnsavedChanges = false } = definition;
  const key = `alanui.${name}`;
  const { getState, getInitialState, setState, subscribe } = createStore(() => defaults);
  const statusStore = createStore(() => ({ status: "loading" }));
  const queue = createTaskQueue();
  let hasUnconfirmedWrite = false;

  function isLoaded() {
    return statusStore.getState().status === "loaded";
  }

  function assertLoaded() {
    const { status } = statusStore.getState();
    if (!isLoaded()) throw new AppError("STORE_UNREADABLE", `cannot write ${key}: status is ${status}`);
  }

  async function loadState() {
    const value = await readStoredValue(storage, key, definition);
    if (value.status === "loaded") setState(value.state, true);
    const isReplaceable = isCache && value.status !== "newerVersion";
    statusStore.setState({ status: isReplaceable ? "loaded" : value.status });
    return value;
  }

  /** A write can report failure and yet take effect. Reading `text` back is no proof of success: iOS caches it. */
  async function revertWrite(text) {
    try {
      if ((await storage.getItem(key)) !== text) return;
      await storage.setItem(key, JSON.stringify({ version, state: getState() }));
    } catch {
      hasUnconfirmedWrite = true;
    }
  }

  async function saveState(state) {
    const text = JSON.stringify({ version, state });
    // A value that the next start would refuse must never be written.
    v.parse(schema, JSON.parse(text).state);
    try {
      await storage.setItem(key, text);
      hasUnconfirmedWrite = false;
    } catch (error) {
      if (allowsUnsavedChanges) setState(state, true);
      else await revertWrite(text);
      throw error;
    }
  }

  async function updateState(getChanges) {
    if (!allowsUnsavedChanges && !isCache) assertLoaded();
    const state = { ...getState(), ...getChanges(getState()) };
    if (isLoaded()) await saveState(state);
    setState(state, true);
  }

  async function resetState() {
    if (isLoaded()) return;
    const { text } = await loadState();
    if (isLoaded()) return;
    if (text === undefined) throw new AppError("BACKUP_FAILED", `cannot back up ${key}: getItem failed`);
    await saveBackup(storage, key, text);
    await saveState(getState());
    statusStore.setState({ status: "loaded" });
  }

  return {
    getState,
    getInitialState,
    subscribe,
    /** A zustand store of `{ status }`: "loading" or a status of `readStoredValue`. */
    statusStore,
    isLoaded,
    assertLoaded,
    /** Whether storage is known to hold `getState()`. Only then may anything that the state omits be deleted. */
    isAuthoritative: () => isLoaded() && !hasUnconfirmedWrite,
    /** Reads the stored state and sets the status. It never rejects. */
    load: () => queue.runTask(loadState),
    /** Merges `getChanges(state)` into the state. The change is published only once it is saved. */
    update: (getChanges) => queue.runTask(() => updateState(getChanges)),
    /** Backs up a value that is still unreadable, and then replaces it with `getState()`. */
    reset: () => queue.runTask(resetState),
    /** Publishes `state` without saving it, unless the store has loaded. */
    setFallbackState(state) {
      if (!isLoaded()) setState(state, true);
    },
  };
}
