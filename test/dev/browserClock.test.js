/** Tests the browser preview's clock. */
import { createAdjustableClock } from "../../dev/browser/clock.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("runs from its start time", () => {
  const clock = createAdjustableClock(5000);

  jest.advanceTimersByTime(250);

  expect(clock.getNow()).toBe(5250);
});

test("a jump forward fires only the timers that it passes", () => {
  const clock = createAdjustableClock(0);
  const firedDelays = [];
  for (const delayMs of [1000, 9000]) clock.setTimer(() => firedDelays.push(delayMs), delayMs);

  clock.setNow(5000);
  jest.advanceTimersByTime(1);

  expect(firedDelays).toEqual([1000]);
});

test("a jump back does not delay a timer", () => {
  const clock = createAdjustableClock(60_000);
  const callback = jest.fn();
  clock.setTimer(callback, 1000);

  clock.setNow(0);
  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});
