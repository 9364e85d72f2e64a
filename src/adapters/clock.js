/** The clock adapter over the system time and timers. */

export function createDeviceClock() {
  return {
    getNow: () => Date.now(),
    setTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
