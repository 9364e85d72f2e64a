/** How stop times become patterns and profiles, and which rows and trips are skipped. */
import { buildSchedule } from "../support/feedBuilder.js";
import { STOP_TIMES, addValidTrips, importFiles, listStopTimes, listWarnings } from "./importHelpers.js";

const HEADER = "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n";

function importRows(...rows) {
  return importFiles({ "stop_times.txt": HEADER + rows.join("\n") });
}

async function importStopTimes(stopTimes, stops) {
  return listStopTimes(await buildSchedule({ stops, trips: [{ stopTimes }] }));
}

test.each([
  ["adjacent", [0, 1, 2]],
  ["two-digit", [2, 10, 11]],
  ["sparse", [5, 70_000, 4_000_000_000]],
])(
  "orders %s stop_sequence values numerically and keeps the first of equal ones",
  async (_, [first, second, third]) => {
    const schedule = await importRows(
      `T1,8:20,,A,${third}`,
      `T1,8:10,,B,${second}`,
      `T1,8:00,,A,${first}`,
      `T1,soon,,A,${second}`,
    );

    expect(listStopTimes(schedule)).toEqual(["A 08:00:00", "B 08:10:00", "A 08:20:00"]);
  },
);

test("gives a missing time the value of the other time", async () => {
  const stopTimes = await importStopTimes([
    ["A", "", { departure: "08:00" }],
    ["B", "08:10", { departure: "" }],
  ]);

  expect(stopTimes).toEqual(["A 08:00:00", "B 08:10:00"]);
});

test("starts a trip at its first departure and keeps later dwell times", async () => {
  const stopTimes = await importStopTimes([
    ["A", "07:55", { departure: "08:00" }],
    ["B", "08:10", { departure: "08:12" }],
    ["C", "49:00"],
  ]);

  expect(stopTimes).toEqual(["A 08:00:00", "B 08:10:00-08:12:00", "C 49:00:00"]);
});

test("adds 24 hours to a departure after a dwell time that spans midnight", async () => {
  const schedule = await importRows("T1,23:40,,A,1", "T1,23:58,00:03,B,2");

  expect(listStopTimes(schedule)).toEqual(["A 23:40:00", "B 23:58:00-24:03:00"]);
  expect(schedule.patterns[0].maxDurationSec).toBe(1380);
});

test("adds 24 hours to a time more than 12 hours before the previous one", async () => {
  const stopTimes = await importStopTimes([
    ["A", "23:50"],
    ["B", "23:59", { departure: "00:01" }],
    ["C", "00:05"],
  ]);

  expect(stopTimes).toEqual(["A 23:50:00", "B 23:59:00-24:01:00", "C 24:05:00"]);
});

test("interpolates blank times by distance, from the previous departure to the next arrival", async () => {
  const stops = [
    { id: "A", lat: 21.3 },
    { id: "B", lat: 21.301 },
    { id: "C", lat: 21.303 },
  ];

  const stopTimes = await importStopTimes(
    [
      ["A", "07:00", { departure: "08:00" }],
      ["B", ""],
      ["C", "08:01:41", { departure: "08:30" }],
    ],
    stops,
  );

  expect(stopTimes[1]).toBe("B 08:00:34");
});

test("interpolates the earlier time when the distance is 0", async () => {
  const stops = ["A", "B", "C"].map((id) => ({ id, lat: 21.3 }));

  const stopTimes = await importStopTimes(
    [
      ["A", "08:00"],
      ["B", ""],
      ["C", "08:10"],
    ],
    stops,
  );

  expect(stopTimes[1]).toBe("B 08:00:00");
});

test("flags pickup type 1, drop-off type 1 and interpolated times", async () => {
  const stopTimes = [
    ["A", "08:00", { dropOffType: 1 }],
    ["B", ""],
    ["C", "08:10", { pickupType: 2, dropOffType: 3 }],
    ["D", "08:20", { pickupType: 1 }],
  ];

  const { patterns } = await buildSchedule({ trips: [{ stopTimes }] });

  expect([...patterns[0].stopFlags]).toEqual([2, 4, 0, 1]);
});

test("stores stop_headsign per stop, beside the trip's headsign", async () => {
  const schedule = await buildSchedule({
    trips: [
      {
        headsign: "Town",
        stopTimes: [
          ["A", "08:00", { headsign: "Via King" }],
          ["B", "08:10"],
        ],
      },
    ],
  });

  expect(schedule.headsigns).toEqual(["", "Town", "Via King"]);
  expect([...schedule.trips.headsignIndexes]).toEqual([1]);
  expect([...schedule.patterns[0].stopHeadsignIndexes]).toEqual([2, 0]);
});

test("skips and counts stop times of an unknown trip or stop", async () => {
  const schedule = await importRows(
    "T1,8:00,,A,1",
    "T1,8:05,,X,2",
    "T1,8:10,,B,3",
    "T9,8:00,,A,1",
    "T9,8:10,,B,2",
  );

  expect(listStopTimes(schedule)).toEqual(["A 08:00:00", "B 08:10:00"]);
  expect(listWarnings(schedule)).toEqual([
    ["UNKNOWN_STOP", "stop_times.txt", 1],
    ["UNKNOWN_TRIP", "stop_times.txt", 2],
  ]);
});

test.each(["", "north", 91])("skips a stop time at a stop whose latitude is %p", async (lat) => {
  const stopTimes = await importStopTimes(
    [
      ["A", "08:00"],
      ["X", "08:05"],
      ["B", "08:10"],
    ],
    [{ id: "X", lat }],
  );

  expect(stopTimes).toEqual(["A 08:00:00", "B 08:10:00"]);
});

test.each([
  ["no stop time", [], "TOO_FEW_STOP_TIMES"],
  ["one stop time", ["08:00"], "TOO_FEW_STOP_TIMES"],
  ["an untimed first stop", ["", "08:10"], "INVALID_TIMES"],
  ["an untimed last stop", ["08:00", ""], "INVALID_TIMES"],
  ["a decreasing time", ["08:00", "", "07:59"], "INVALID_TIMES"],
  ["a time exactly 12 hours before the previous one", ["20:00", "08:00"], "INVALID_TIMES"],
])("skips and reports a trip with %s", async (_, times, expectedCode) => {
  const schedule = await buildSchedule({
    trips: addValidTrips([{ stopTimes: times.map((time) => ["A", time]) }]),
  });

  expect(schedule.trips.ids).not.toContain("T1");
  expect(listWarnings(schedule)).toEqual([[expectedCode, "trips.txt", 1]]);
});

test.each([
  ["8:05 PM", "8:05 PM", "8:05 PM"],
  ["08:05", "08:60:00", "08:60:00"],
  ["", "8.05", "8.05"],
])(
  "invalidates a trip with the arrival %p and the departure %p, and quotes the value",
  async (arrival, departure, expectedValue) => {
    const stopTimes = [
      ["A", "08:00"],
      ["B", arrival, { departure }],
      ["C", "21:00"],
    ];

    await expect(importStopTimes(stopTimes)).rejects.toMatchObject({
      code: "TOO_MANY_INVALID_TRIPS",
      message: expect.stringContaining(`"${expectedValue}"`),
    });
  },
);

test("skips and reports a trip of an unknown line", async () => {
  const trips = addValidTrips([{ lineId: "L2", stopTimes: STOP_TIMES }]);

  const schedule = await importFiles({ "routes.txt": "route_id,route_type\nL1,3\n" }, { trips });

  expect(schedule.trips.ids).toHaveLength(9);
  expect(listWarnings(schedule)).toEqual([["UNKNOWN_LINE", "trips.txt", 1]]);
});

test.each(["", "second", "-1"])("invalidates a trip with the stop_sequence %p", async (sequence) => {
  const result = importRows("T1,8:00,,A,1", `T1,8:05,,B,${sequence}`, "T1,8:10,,A,3");

  await expect(result).rejects.toMatchObject({ code: "TOO_MANY_INVALID_TRIPS" });
});

test("rejects a feed when more than 10% of the trips with stop times are skipped", async () => {
  const trips = addValidTrips([{ stopTimes: [["A", "08:00"]] }, { stopTimes: [] }]).slice(0, -1);

  await expect(buildSchedule({ trips })).rejects.toMatchObject({
    code: "TOO_MANY_INVALID_TRIPS",
    message: expect.stringContaining("1 of 9 trips"),
  });
});

test("groups trips by line, direction and stops, and sorts each group by start time", async () => {
  const { patterns, trips } = await buildSchedule({
    trips: [
      { id: "other-line", lineId: "L2", stopTimes: STOP_TIMES },
      {
        id: "late",
        stopTimes: [
          ["A", "09:00"],
          ["B", "09:30"],
        ],
      },
      { id: "inbound", directionId: 1, stopTimes: STOP_TIMES },
      { id: "early", stopTimes: STOP_TIMES },
    ],
  });

  expect(trips.ids).toEqual(["early", "late", "inbound", "other-line"]);
  expect([...trips.patternIndexes]).toEqual([0, 0, 1, 2]);
  expect(patterns).toMatchObject([
    { index: 0, lineIndex: 0, directionId: null, firstTripIndex: 0, tripCount: 2, maxDurationSec: 1800 },
    { index: 1, lineIndex: 0, directionId: 1, firstTripIndex: 2, tripCount: 1, maxDurationSec: 600 },
    { index: 2, lineIndex: 1, directionId: null, firstTripIndex: 3, tripCount: 1, maxDurationSec: 600 },
  ]);
});

test("stores one profile for trips with equal run times", async () => {
  const { profiles } = await buildSchedule({
    trips: [
      { stopTimes: STOP_TIMES },
      {
        stopTimes: [
          ["B", "09:00"],
          ["C", "09:10"],
        ],
      },
    ],
  });

  expect([...profiles.arrivalOffsets]).toEqual([0, 600]);
});
