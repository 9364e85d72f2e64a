/** Wraps the file, database, download and storage adapters, and injects a fault at one of their operations. */
import { cpSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { createTestAdapters } from "../../support/testAdapters.js";

const WRAPPED_ADAPTER_NAMES = ["database", "downloader", "fileSystem", "storage"];

/** `hasEffect`: the operation completes before the fault. `isPermanent`: its adapter never recovers. */
export const FAULT_KINDS = [
  { name: "an error before its effect" },
  { name: "an error after its effect", hasEffect: true },
  {
    name: "an error after its effect and in all later operations of its adapter",
    hasEffect: true,
    isPermanent: true,
  },
  { name: "a kill before its effect", isKill: true, isPermanent: true },
  { name: "a kill after its effect", isKill: true, hasEffect: true, isPermanent: true },
];

/** Returns new adapters over a copy of the files, the storage and the time. No older process can reach the copy. */
export function cloneAdapters({ catalog, clock, fileSystem, storage }) {
  const clone = createTestAdapters({ catalog });
  clone.clock.setNow(clock.getNow());
  storage.items.forEach((text, key) => clone.storage.items.set(key, text));
  const [sourcePath, targetPath] = [fileSystem, clone.fileSystem].map(({ getUri }) =>
    fileURLToPath(getUri("")),
  );
  cpSync(sourcePath, targetPath, { recursive: true });
  return clone;
}

/**
 * Returns `{ adapters, operationNames, openHandles, killed }`. The operation at `faultIndex` gets a fault of `kind`.
 * After a kill no operation has an effect: an asynchronous one never settles, and a synchronous one throws. `killed`
 * resolves once the operations that started before the kill have ended.
 */
export function injectFault(adapters, { faultIndex = Infinity, kind = {} } = {}) {
  const operationNames = [];
  const openHandles = new Set();
  const startedEffects = [];
  let isKilled = false;
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = resolve)).then(() =>
    Promise.allSettled(startedEffects),
  );

  /** Returns `{ hasEffect, error }` for the next operation. */
  function startOperation(name) {
    const index = operationNames.push(name) - 1;
    const isAdapterFailing =
      kind.isPermanent && operationNames[faultIndex]?.split(".")[0] === name.split(".")[0];
    if (index !== faultIndex && !isKilled && !isAdapterFailing) return { hasEffect: true };
    if (kind.isKill) {
      isKilled = true;
      reportKill();
    }
    return {
      hasEffect: index === faultIndex && kind.hasEffect,
      error: new Error(`injected fault in ${name}`),
    };
  }

  function runSyncOperation(name, applyEffect) {
    const { hasEffect, error } = startOperation(name);
    const result = hasEffect && applyEffect();
    if (error) throw error;
    return result;
  }

  async function runAsyncOperation(name, applyEffect) {
    const { hasEffect, error } = startOperation(name);
    const effect = hasEffect && applyEffect().then((result) => wrapHandle(name, result));
    startedEffects.push(effect);
    const result = await effect;
    if (isKilled) return new Promise(() => {});
    if (error) throw error;
    return result;
  }

  function wrapMethods(targetName, target, runOperation) {
    const entries = Object.entries(target).map(([key, value]) => {
      if (typeof value !== "function" || key === "getUri") return [key, value];
      function applyEffect(parameters) {
        if (key === "close") openHandles.delete(target);
        return value(...parameters);
      }
      return [key, (...parameters) => runOperation(`${targetName}.${key}`, () => applyEffect(parameters))];
    });
    return Object.fromEntries(entries);
  }

  function wrapHandle(name, result) {
    if (!result?.close) return result;
    openHandles.add(result);
    return name === "fileSystem.openFile"
      ? wrapMethods("file", result, runSyncOperation)
      : wrapMethods("connection", result, runAsyncOperation);
  }

  const wrappedAdapters = Object.fromEntries(
    WRAPPED_ADAPTER_NAMES.map((name) => [name, wrapMethods(name, adapters[name], runAsyncOperation)]),
  );
  return { adapters: { ...adapters, ...wrappedAdapters }, operationNames, openHandles, killed };
}
