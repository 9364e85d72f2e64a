/** A timeout that does not count time in the background, where the system suspends the app. */

/**
 * Calls `onTimeout` after `timeoutMs` of uninterrupted foreground time. Returns `{ restart, stop }`. A return to
 * the foreground restarts the count.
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
  return { restart: restartTimer, stop: stopTimer };
}
