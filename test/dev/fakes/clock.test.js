/** Tests the timers of the fake clock. */
import { createFakeClock } from "../../../dev/fakes/clock.js";

test("fires due timers in time order, including one that a callback sets", () => {
  const clock = createFakeClock(0);
  const fireTimes = [];
  const recordTime = () => fireTimes.push(clock.getNow());
  clock.setTimer(recordTime, 30);
  clock.setTimer(recordTime, 31);
  clock.setTimer(() => clock.setTimer(recordTime, 5), 10);

  clock.advanceBy(30);

  expect(fireTimes).toEqual([15, 30]);
});

test("does not fire a cancelled timer", () => {
  const clock = createFakeClock(0);
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(callback, 10);

  cancelTimer();
  clock.advanceBy(10);

  expect(callback).not.toHaveBeenCalled();
});
