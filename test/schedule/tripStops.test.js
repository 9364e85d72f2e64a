/** Tests the lookup of a trip and the list of its stops. */
import { findTripIndex, listTripStops, selectAlightingStops } from "../../src/schedule/tripStops.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";

const query = {
  tripId: "T1",
  startSec: 28_800,
  serviceDay: parseDay("2027-01-11"),
  stopPosition: 1,
  stopId: "B",
};

test.each([
  ["a matching query", {}, 0],
  ["a query without a stop", { stopPosition: null, stopId: null }, 0],
  ["an unknown id", { tripId: "T2" }, -1],
  ["another start time", { startSec: 28_860 }, -1],
  ["a date without service", { serviceDay: parseDay("2027-01-10") }, -1],
  ["an invalid date", { serviceDay: null }, -1],
  ["another stop at the position", { stopId: "C" }, -1],
  ["a position past the last stop", { stopPosition: 3, stopId: null }, -1],
])("findTripIndex resolves %s", async (_title, overrides, expectedIndex) => {
  const schedule = await buildSchedule({
    services: [{ id: "ALL", weekdays: "1111100" }],
    trips: [buildLineTrip("ABC", "08:00")],
  });

  expect(findTripIndex(schedule, { ...query, ...overrides })).toBe(expectedIndex);
});

test("tells the trips of a frequency template apart by start time", async () => {
  const frequencies = [{ startTime: "07:00", endTime: "09:00", headwaySec: 1800 }];

  expect(findTripIndex(await buildSchedule({ frequencies, trips: [buildLineTrip("ABC")] }), query)).toBe(2);
});

test.each([
  ["07:00", ["C", "E"]],
  ["08:20", ["E"]],
])("at %s, a rider who boards at B can get off at %j", async (time, expectedStopIds) => {
  const schedule = await buildSchedule({
    trips: [
      {
        stopTimes: [
          ["A", "08:00"],
          ["B", "08:10"],
          ["C", "08:20"],
          ["D", "08:30", { dropOffType: 1 }],
          ["E", "08:40"],
        ],
      },
    ],
  });
  const stopTimes = listTripStops(schedule, { tripIndex: 0, serviceDay: query.serviceDay });

  const alightingStops = selectAlightingStops(stopTimes, { boardingIndex: 1, at: parseLocalTime(time) });

  expect(alightingStops.map(({ stop }) => stop.id)).toEqual(expectedStopIds);
});
