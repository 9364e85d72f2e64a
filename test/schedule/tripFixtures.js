/** A short form for tests in which only the departure from stop A matters. */

/** Returns a trip that leaves stop A at `time` and is at stop B at the same time. */
export function createTrip(time, fields = {}) {
  return {
    stopTimes: [
      ["A", time],
      ["B", time],
    ],
    ...fields,
  };
}
