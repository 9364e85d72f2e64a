/** Jest setup of the screens project: rendering on real timers, with real asynchronous input and output. */
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

// An upper bound for a loaded machine. A passing query returns as soon as its element appears.
configure({ asyncUtilTimeout: Number(process.env.QUERY_TIMEOUT_MS ?? 20_000) });

// react-query starts a five-minute cache timer on unmount. Until it is cleared, it retains all modules of the test file.
const queryTimers = [];
afterAll(() => queryTimers.forEach(clearTimeout));
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    // A request can still settle after the last hook, and its timer must not keep the process alive.
    const timer = setTimeout(callback, delayMs).unref();
    queryTimers.push(timer);
    return timer;
  },
  clearTimeout,
  setInterval,
  clearInterval,
});

// Files, SQLite and sockets settle between a test's statements, where no act() scope can enclose them. React then
// schedules their updates as it does on a phone. `render`, `fireEvent` and `act` still flush synchronously.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
