/** Frequencies, stay-on-board links, lines, ids and shapes. */
import polyline from "@mapbox/polyline";
import { buildFeed, buildSchedule } from "../support/feedBuilder.js";
import { formatServiceTime } from "../support/localTimes.js";
import { STOP_TIMES, addValidTrips, importFiles, listStopTimes, listWarnings } from "./importHelpers.js";

describe("frequencies", () => {
  const trips = [{ stopTimes: STOP_TIMES }];
  const frequency = { startTime: "06:00", endTime: "07:00", headwaySec: 1800 };

  test("starts a trip at start_time and at every headway before end_time", async () => {
    const schedule = await buildSchedule({ trips, frequencies: [frequency] });

    expect(schedule.trips.ids).toEqual(["T1", "T1"]);
    expect(listStopTimes(schedule, 0)).toEqual(["A 06:00:00", "B 06:10:00"]);
    expect(listStopTimes(schedule, 1)).toEqual(["A 06:30:00", "B 06:40:00"]);
  });

  test("flags the trips of a row without exact_times 1 as headway-based", async () => {
    const exactFrequency = { startTime: "07:00", endTime: "07:01", headwaySec: 600, exactTimes: 1 };

    const schedule = await buildSchedule({ trips, frequencies: [exactFrequency, frequency] });

    expect([...schedule.trips.flags]).toEqual([1, 1, 0]);
  });

  test.each([{ headwaySec: 60 }, { headwaySec: "often" }, { endTime: "7 AM" }])(
    "keeps the first of two rows with one trip and start_time when the second has %j",
    async (changes) => {
      const schedule = await buildSchedule({ trips, frequencies: [frequency, { ...frequency, ...changes }] });

      expect(Array.from(schedule.trips.startSecs, formatServiceTime)).toEqual(["06:00:00", "06:30:00"]);
    },
  );

  test.each([0, -600])("skips and reports a row whose headway is %i", async (headwaySec) => {
    const schedule = await buildSchedule({ trips, frequencies: [{ ...frequency, headwaySec }, frequency] });

    expect(schedule.trips.ids).toHaveLength(2);
    expect(listWarnings(schedule)).toEqual([["INVALID_FREQUENCY", "frequencies.txt", 1]]);
  });

  test("runs a trip at its own times when its only frequency has a headway of 0", async () => {
    const schedule = await buildSchedule({ trips, frequencies: [{ ...frequency, headwaySec: 0 }] });

    expect(Array.from(schedule.trips.startSecs, formatServiceTime)).toEqual(["08:00:00"]);
  });

  test("skips a template whose frequency has a malformed time", async () => {
    const schedule = await buildSchedule({
      trips: addValidTrips(trips),
      frequencies: [{ ...frequency, startTime: "6 AM" }],
    });

    expect(schedule.trips.ids).not.toContain("T1");
    expect(listWarnings(schedule)).toEqual([
      ["INVALID_ROW", "frequencies.txt", 1],
      ["INVALID_TIMES", "trips.txt", 1],
    ]);
  });
});

describe("staying on board", () => {
  /** The first trip of block b arrives at stop B at 08:10. Returns the id of the trip that it continues as. */
  async function importNextTripId({
    stopId = "B",
    time = "08:10",
    blockId = "b",
    frequencies,
    ...secondTrip
  }) {
    const { trips } = await buildSchedule({
      lines: [{ id: "R1", routeType: 1 }],
      trips: [
        {
          id: "second",
          lineId: "L2",
          blockId,
          stopTimes: [
            [stopId, time],
            ["C", "08:30"],
          ],
          ...secondTrip,
        },
        { id: "first", blockId, stopTimes: STOP_TIMES },
      ],
      frequencies,
    });
    return trips.ids[trips.nextTripIndexes[trips.ids.indexOf("first")]] ?? null;
  }

  test.each(["08:10:00", "08:11:59"])("links a trip of the block that departs at %s", async (time) => {
    expect(await importNextTripId({ time })).toBe("second");
  });

  test.each([
    ["departs 120 s after the arrival", { time: "08:12" }],
    ["departs before the arrival", { time: "08:09:59" }],
    ["departs from another stop", { stopId: "D" }],
    ["has another mode", { lineId: "R1" }],
    ["has another service", { serviceId: "OTHER" }],
    ["has no block", { blockId: "" }],
    [
      "is a frequency trip",
      { frequencies: [{ tripId: "second", startTime: "08:10", endTime: "08:11", headwaySec: 60 }] },
    ],
  ])("does not link a trip that %s", async (_, options) => {
    expect(await importNextTripId(options)).toBeNull();
  });
});

describe("lines", () => {
  async function importLine(line) {
    const schedule = await buildSchedule({
      lines: [{ id: "L1", ...line }, { id: "L0" }],
      trips: [{ stopTimes: STOP_TIMES }],
    });
    return schedule.lines[0];
  }

  test.each([0, 2, 5, 7, 12, 100, 199, 300, 699, 900, 999, 1300, 1499])(
    "maps route_type %p to rail",
    async (routeType) => {
      expect((await importLine({ routeType })).mode).toBe("rail");
    },
  );

  test.each([3, 4, 11, 200, 299, 700, 899, 1000, 1299, 1500, "", "tram"])(
    "maps route_type %p to bus",
    async (routeType) => {
      expect((await importLine({ routeType })).mode).toBe("bus");
    },
  );

  test("normalizes a valid color and drops a malformed one", async () => {
    expect(await importLine({ color: "00aa55", textColor: "white" })).toMatchObject({
      color: "#00AA55",
      textColor: "",
    });
  });
});

describe("ids", () => {
  test.each(["__proto__", "constructor", "007", "1e3", "a'b\"c;--", "../%2F#?", "<b>"])(
    "keeps the id %s as text",
    async (id) => {
      const schedule = await buildSchedule({
        trips: [
          {
            id,
            lineId: id,
            serviceId: id,
            blockId: id,
            headsign: id,
            stopTimes: [
              [id, "08:00"],
              ["ā", "08:10"],
            ],
          },
        ],
      });

      expect([
        schedule.trips.ids[0],
        schedule.lines[0].id,
        schedule.stops[0].id,
        schedule.headsigns[1],
      ]).toEqual([id, id, id, id]);
    },
  );

  test("keeps the first of two rows with one trip_id", async () => {
    const schedule = await buildSchedule({
      trips: ["First", "Second"].map((headsign) => ({ id: "T1", headsign, stopTimes: STOP_TIMES })),
    });

    expect(schedule.headsigns).toEqual(["", "First"]);
  });
});

describe("shapes", () => {
  const points = [
    [21.3, -157.85],
    [21.305004, -157.851006],
  ];

  test("stores the shapes that trips use, rounded to five decimals", async () => {
    const { schedule, shapes } = await buildFeed({
      trips: ["used", "unknown", "one-point"].map((shapeId) => ({ shapeId, stopTimes: STOP_TIMES })),
      shapes: [
        { id: "unused", points },
        { id: "used", points },
        { id: "one-point", points: points.slice(1) },
      ],
    });

    expect([...schedule.trips.shapeIndexes]).toEqual([0, -1, -1]);
    expect(shapes.map((shape) => polyline.decode(shape))).toEqual([
      [
        [21.3, -157.85],
        [21.305, -157.85101],
      ],
    ]);
  });

  test.each([
    ["a blank coordinate", "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\ns,,-157.85,1\n"],
    ["an absent column", "shape_id,shape_pt_lat,shape_pt_lon\ns,21.3,-157.85\n"],
  ])("skips and reports a point with %s", async (_, text) => {
    const schedule = await importFiles(
      { "shapes.txt": text },
      { trips: [{ shapeId: "s", stopTimes: STOP_TIMES }] },
    );

    expect(listWarnings(schedule)).toEqual([["INVALID_ROW", "shapes.txt", 1]]);
  });
});
