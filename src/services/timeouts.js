/** Timeouts that do not count time in the background, where the system suspends the app. */
import { AppError } from "../utils/AppError.js";
import { createCancelledError, throwIfCancelled } from "../utils/cancellation.js";

/**
 * Calls `onTimeout` after `timeoutMs` of uninterrupted foreground time. Returns `{ restartTimer, stopTimer }`. A
 * return to the foreground restarts the count.
 */
export function startForegroundTimer({ adapters: { appState, clock } }, timeoutMs, onTimeout) {
  let cancelTimer = null;
  let isStopped = false;

  function restartTimer() {
    cancelTimer?.();
    cancelTimer = !isStopped && appState.isForeground() ? clock.setTimer(onTimeout, timeoutMs) : null;
  }

  function stopTimer() {
    isStopped = true;
    cancelTimer?.();
    unsubscribe();
  }

  const unsubscribe = appState.subscribe(restartTimer);
  restartTimer();
  return { restartTimer, stopTimer };
}

/**
 * Returns the result of `runTask({ signal, abortTask, restartTimer })`. It rejects with TIMEOUT, with CANCELLED or
 * with the argument of `abortTask`, and then aborts the task's signal without waiting for the task to settle.
 */
export async function runWithTimeout(context, { taskName, timeoutMs, signal }, runTask) {
  throwIfCancelled(signal);
  const controller = new AbortController();
  let rejectTask;
  const failure = new Promise((_resolve, reject) => (rejectTask = reject));

  function abortTask(error) {
    rejectTask(error);
    controller.abort();
  }

  const handleCancel = () => abortTask(createCancelledError());
  const { restartTimer, stopTimer } = startForegroundTimer(context, timeoutMs, () =>
    abortTask(new AppError("TIMEOUT", `${taskName} timed out; timeoutMs is ${timeoutMs}`)),
  );
  signal?.addEventListener("abort", handleCancel);
  try {
    return await Promise.race([failure, runTask({ signal: controller.signal, abortTask, restartTimer })]);
  } finally {
    stopTimer();
    signal?.removeEventListener("abort", handleCancel);
  }
}
