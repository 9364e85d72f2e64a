/** A clock adapter that runs at real speed from a time that can be set. The page's own timers stay real. */

export function createAdjustableClock(startAt = Date.now()) {
  let offsetMs = startAt - Date.now();
  const timers = new Set();
  const getNow = () => Date.now() + offsetMs;

  function startTimer(timer, delayMs) {
    clearTimeout(timer.id);
    timer.id = setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.max(delayMs, 0),
    );
  }

  return {
    getNow,

    setTimer(callback, delayMs) {
      const timer = { callback, dueAt: getNow() + delayMs };
      timers.add(timer);
      startTimer(timer, delayMs);
      return () => {
        timers.delete(timer);
        clearTimeout(timer.id);
      };
    },

    /** Jumps to `at`. A jump forward fires the timers that it passes, and a jump back delays none. */
    setNow(at) {
      const jumpMs = at - getNow();
      offsetMs += jumpMs;
      for (const timer of timers) {
        timer.dueAt += Math.min(jumpMs, 0);
        startTimer(timer, timer.dueAt - at);
      }
    },
  };
}
