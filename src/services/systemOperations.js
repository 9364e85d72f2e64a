/** Runs the installs, checks and syncs of one system in sequence, and lets its removal cancel them. */
import { throwIfCancelled } from "../utils/cancellation.js";
import { getOrCreate } from "../utils/collections.js";
import { createTaskQueue } from "../utils/taskQueue.js";
import { convertToStorageError } from "./storageErrors.js";

function getOperations(context, systemId) {
  return getOrCreate(context.systemOperations, systemId, () => ({
    queue: createTaskQueue(),
    controllers: new Set(),
  }));
}

/** Returns a function that passes each new highest whole percentage to `onProgress`. */
function createPercentReporter(onProgress) {
  let highestPercent = -1;
  return (percent) => {
    if (Math.floor(percent) <= highestPercent) return;
    highestPercent = Math.floor(percent);
    onProgress?.(highestPercent);
  };
}

/**
 * Calls `runOperation({ signal, reportPercent })` once the system's earlier operations have settled. `onProgress`
 * receives whole percentages that only rise, and 100 on success. Every failure is an AppError.
 */
export async function runSystemOperation(context, systemId, { signal, onProgress }, runOperation) {
  const { queue, controllers } = getOperations(context, systemId);
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  const reportPercent = createPercentReporter(onProgress);
  throwIfCancelled(signal);
  context.stores.systems.assertLoaded();
  signal?.addEventListener("abort", abortOperation);
  controllers.add(controller);
  try {
    const result = await queue.runTask(() => {
      throwIfCancelled(controller.signal);
      return runOperation({ signal: controller.signal, reportPercent });
    });
    reportPercent(100);
    return result;
  } catch (error) {
    throw convertToStorageError(error);
  } finally {
    controllers.delete(controller);
    signal?.removeEventListener("abort", abortOperation);
  }
}

export function cancelSystemOperations(context, systemId) {
  getOperations(context, systemId).controllers.forEach((controller) => controller.abort());
}
