/** Tests the query for the stops nearest to a position. */
import { findNearestStops } from "../../src/schedule/nearestStops.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { buildSchedule } from "../support/feedBuilder.js";

const QUERY = { position: { lat: 21.3, lon: -157.85 }, mode: "bus", day: parseDay("2027-01-11") };

test("returns the five closest stops, nearest first", async () => {
  const schedule = await buildSchedule({
    trips: [{ stopTimes: [..."FEDCBA"].map((stopId) => [stopId, "08:00"]) }],
  });

  const results = findNearestStops(schedule, QUERY).map(
    ({ stop, distanceM }) => `${stop.id} ${Math.round(distanceM)}`,
  );

  expect(results).toEqual(["F 0", "E 1000", "D 2000", "C 3000", "B 4000"]);
});

test("omits closer stops of the other mode", async () => {
  const schedule = await buildSchedule({
    lines: [{ id: "RAIL", routeType: 1 }],
    trips: [
      {
        lineId: "RAIL",
        stopTimes: [
          ["A", "08:00"],
          ["B", "08:10"],
        ],
      },
      {
        stopTimes: [
          ["C", "08:00"],
          ["D", "08:10"],
        ],
      },
    ],
  });

  expect(findNearestStops(schedule, QUERY).map(({ stop }) => stop.id)).toEqual(["C", "D"]);
});
