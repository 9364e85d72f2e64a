/** Tests the summary of a stop's lines and direction of travel. */
import { getStopSummary } from "../../src/schedule/stopSummary.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { createTrip } from "../support/tripFixtures.js";

const QUERY = { stopId: "A", mode: "bus", day: parseDay("2027-01-11") };

test("lists lines in natural order", async () => {
  const lineIds = ["PH1", "10", "A LINE", "2", "1L", "1"];
  const schedule = await buildSchedule({ trips: lineIds.map((lineId) => createTrip("08:00", { lineId })) });

  expect(getStopSummary(schedule, QUERY).lines.map(({ id }) => id)).toEqual([
    "1",
    "1L",
    "2",
    "10",
    "A LINE",
    "PH1",
  ]);
});

test("gives the direction toward the next stop", async () => {
  const stops = [
    { id: "A", lat: 21.3, lon: -157.85 },
    { id: "B", lat: 21.3, lon: -157.86 },
  ];
  const schedule = await buildSchedule({ stops, trips: [createTrip("08:00")] });

  expect(getStopSummary(schedule, QUERY).compassPoint).toBe("west");
});

test("gives no direction for a stop that is served both ways", async () => {
  const schedule = await buildSchedule({
    trips: [
      {
        stopTimes: [
          ["S", "08:00"],
          ["A", "08:05"],
          ["N", "08:10"],
        ],
      },
      {
        stopTimes: [
          ["N", "09:00"],
          ["A", "09:05"],
          ["S", "09:10"],
        ],
      },
    ],
  });

  expect(getStopSummary(schedule, QUERY).compassPoint).toBeNull();
});

test.each([
  ["first", "AAB", "west"],
  ["last", "BAA", "east"],
])(
  "gives the direction of a %s stop that has two stop times in a row",
  async (_end, stopIds, expectedPoint) => {
    const stops = [
      { id: "A", lat: 21.3, lon: -157.85 },
      { id: "B", lat: 21.3, lon: -157.86 },
    ];
    const schedule = await buildSchedule({ stops, trips: [buildLineTrip(stopIds)] });

    expect(getStopSummary(schedule, QUERY).compassPoint).toBe(expectedPoint);
  },
);
