/** A clock adapter whose time moves only on request. */

export function createFakeClock(initialNowAt) {
  let nowAt = initialNowAt;
  const timers = new Set();

  /** Returns the earliest timer that is due by `endAt`; of two with the same time, the one that was set first. */
  function findNextTimer(endAt) {
    return [...timers].filter(({ dueAt }) => dueAt <= endAt).sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  return {
    getNow: () => nowAt,

    setTimer(callback, delayMs) {
      const timer = { callback, dueAt: nowAt + Math.max(delayMs, 0) };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },

    /** Lets `durationMs` pass. Each due timer fires at its own time, including those that a callback sets. */
    advanceBy(durationMs) {
      const endAt = nowAt + durationMs;
      for (let timer = findNextTimer(endAt); timer; timer = findNextTimer(endAt)) {
        timers.delete(timer);
        nowAt = Math.max(nowAt, timer.dueAt);
        timer.callback();
      }
      nowAt = endAt;
    },

    /** Jumps to `at` and fires no timer, as in a suspended app. Overdue timers fire on the next `advanceBy`. */
    setNow(at) {
      nowAt = at;
    },

    getTimerCount: () => timers.size,
  };
}
