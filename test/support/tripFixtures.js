/** Short forms for the trips of a feed description. */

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

/** Parses `"A 08:00, B, C 08:10"`, where B has no time. `stopOptions` holds the stop time options by stop id. */
export function parseTrip(stopTimesText, { stopOptions = {}, ...fields } = {}) {
  const stopTimes = stopTimesText.split(", ").map((text) => {
    const [stopId, time = ""] = text.split(" ");
    return [stopId, time, stopOptions[stopId]];
  });
  return { stopTimes, ...fields };
}
