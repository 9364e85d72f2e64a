/** A short form for trips whose stop order matters. */

const STOP_INTERVAL_MIN = 10;

/** Returns a trip that leaves at `startTime` and calls at one stop per letter of `stopIds`, 10 minutes apart. */
export function buildLineTrip(stopIds, startTime = "08:00", tripFields = {}) {
  const [hour, minute] = startTime.split(":").map(Number);
  const stopTimes = [...stopIds].map((stopId, stopPosition) => {
    const timeMin = hour * 60 + minute + stopPosition * STOP_INTERVAL_MIN;
    return [stopId, `${Math.floor(timeMin / 60)}:${String(timeMin % 60).padStart(2, "0")}`];
  });
  return { stopTimes, ...tripFields };
}
