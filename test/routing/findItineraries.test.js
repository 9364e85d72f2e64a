/** Tests the itinerary search: rides, service days, the window, the Pareto set and arriveBy. */
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { parseTrip } from "../support/tripFixtures.js";
import { findLegs, findTriples, runQuery } from "./support/itineraryFixtures.js";

function buildTripSchedule(...tripTexts) {
  return buildSchedule({ trips: tripTexts.map((text) => parseTrip(text)) });
}

describe("rides", () => {
  test("describes a ride by its stops, times, line, trip and stop positions", async () => {
    const schedule = await buildTripSchedule("X 07:50, A 08:00, B 08:10, Z 08:20");
    const times = { departureAt: parseLocalTime("08:00"), arrivalAt: parseLocalTime("08:20") };

    expect(runQuery(schedule)).toEqual([
      {
        ...times,
        transferCount: 0,
        walkDistanceM: 0,
        legs: [
          {
            ...times,
            type: "transit",
            fromStop: expect.objectContaining({ id: "A" }),
            toStop: expect.objectContaining({ id: "Z" }),
            line: expect.objectContaining({ id: "L1" }),
            tripIndex: 0,
            serviceDay: 20_829,
            fromStopPosition: 1,
            toStopPosition: 3,
            isContinuation: false,
          },
        ],
      },
    ]);
  });

  test("does not ride against the stop order", async () => {
    expect(findTriples(await buildTripSchedule("Z 08:00, A 08:10"))).toEqual([]);
  });

  test.each([
    ["board without pickup", { A: { pickupType: 1 } }],
    ["alight without drop-off", { Z: { dropOffType: 1 } }],
  ])("does not %s", async (_, stopOptions) => {
    const schedule = await buildSchedule({ trips: [parseTrip("A 08:00, Z 08:10", { stopOptions })] });

    expect(findTriples(schedule)).toEqual([]);
  });

  test("uses only the lines of the query's modes", async () => {
    const schedule = await buildSchedule({
      lines: [{ id: "RAIL", routeType: 1 }],
      trips: [parseTrip("A 08:00, B 08:10"), parseTrip("B 08:20, Z 08:30", { lineId: "RAIL" })],
    });

    expect(findTriples(schedule, { modes: ["bus"] })).toEqual([]);
    expect(findTriples(schedule, { modes: ["bus", "rail"] })).toEqual([["08:00", "08:30", 1]]);
  });

  test("boards a loop at its last pass of the origin", async () => {
    const schedule = await buildTripSchedule("A 08:00, B 08:10, A 08:20, Z 08:30");

    expect(findTriples(schedule)).toEqual([["08:20", "08:30", 0]]);
  });

  test("takes a trip that overtakes an earlier one", async () => {
    const schedule = await buildTripSchedule("A 07:30, B 07:40", "B 08:00, Z 09:00", "B 08:10, Z 08:40");

    expect(findLegs(schedule)).toEqual(["T1: A 07:30, B 07:40", "T3: B 08:10, Z 08:40"]);
  });

  test("rides each run of a frequency trip", async () => {
    const schedule = await buildSchedule({
      trips: [parseTrip("A 00:00, Z 00:10")],
      frequencies: [{ startTime: "08:00", endTime: "08:30", headwaySec: 900 }],
    });

    expect(findTriples(schedule)).toEqual([
      ["08:00", "08:10", 0],
      ["08:15", "08:25", 0],
    ]);
  });
});

describe("service days", () => {
  test("ignores a trip whose service does not run", async () => {
    const schedule = await buildSchedule({
      services: [{ id: "ALL", removedDates: ["2027-01-11"] }],
      trips: [parseTrip("A 08:00, Z 08:10")],
    });

    expect(findTriples(schedule)).toEqual([]);
  });

  test("connects a trip of the previous service day to one of the current day", async () => {
    const schedule = await buildTripSchedule("A 24:30, B 24:40", "B 00:50, Z 01:00");

    const [{ legs }] = runQuery(schedule, { departAfter: parseLocalTime("00:15") });

    expect(legs.map((leg) => leg.serviceDay)).toEqual([20_828, 20_829]);
  });

  test("counts times from noon minus 12 hours when the clocks change", async () => {
    const timezone = "America/New_York";
    const schedule = await buildSchedule({ timezone, trips: [parseTrip("A 01:30, Z 03:30")] });

    const departAfter = parseLocalTime("00:00", "2027-03-14", timezone);

    expect(findTriples(schedule, { departAfter })).toEqual([["00:30", "03:30", 0]]);
  });
});

describe("the window", () => {
  test("includes both of its ends, and does not limit the arrival", async () => {
    const schedule = await buildTripSchedule(
      "A 06:59:59, Z 07:05",
      "A 07:00, Z 07:10",
      "A 10:00, Z 15:00",
      "A 10:00:01, Z 10:10",
    );

    expect(findTriples(schedule)).toEqual([
      ["07:00", "07:10", 0],
      ["10:00", "15:00", 0],
    ]);
  });

  test("excludes a departure a fraction of a second before departAfter", async () => {
    const schedule = await buildTripSchedule("A 07:00, Z 07:10");

    expect(findTriples(schedule, { departAfter: parseLocalTime("07:00") + 1 })).toEqual([]);
  });

  test("limits the boarding after a transfer", async () => {
    const schedule = await buildTripSchedule("A 09:00, B 09:30", "B 10:01, Z 10:30");

    expect(findTriples(schedule)).toEqual([]);
    expect(findTriples(schedule, { windowSec: 10_860 })).toEqual([["09:00", "10:30", 1]]);
  });

  test("does not delay the departure by means of a boarding after its end", async () => {
    const schedule = await buildTripSchedule(
      "A 09:00, B 09:10",
      "A 09:50, B 10:00",
      "B 09:55, Z 10:30",
      "B 10:05, Z 10:30",
    );

    expect(findTriples(schedule)).toEqual([["09:00", "10:30", 1]]);
  });
});

describe("the Pareto set", () => {
  test("drops an itinerary that departs earlier and arrives no sooner", async () => {
    const schedule = await buildTripSchedule("A 08:00, B 08:10", "A 08:15, B 08:25", "B 08:30, Z 08:40");

    expect(findTriples(schedule)).toEqual([["08:15", "08:40", 1]]);
  });

  test("drops a transfer that gains no time", async () => {
    const schedule = await buildTripSchedule("A 08:00, B 08:10, Z 08:40", "B 08:20, Z 08:40");

    expect(findTriples(schedule)).toEqual([["08:00", "08:40", 0]]);
  });

  test("keeps a slower itinerary with fewer transfers, sorted by arrival and then by transfers", async () => {
    const schedule = await buildTripSchedule(
      "A 07:50, Z 09:00",
      "A 08:00, B 08:10",
      "B 08:20, Z 08:30",
      "A 08:30, B 08:40",
      "B 08:50, Z 09:00",
    );

    expect(findTriples(schedule)).toEqual([
      ["08:00", "08:30", 1],
      ["07:50", "09:00", 0],
      ["08:30", "09:00", 1],
    ]);
  });

  test("keeps a transfer that precedes a later direct trip", async () => {
    const schedule = await buildTripSchedule("A 08:00, B 08:10", "B 08:20, Z 08:30", "A 09:00, Z 09:10");

    expect(findTriples(schedule)).toEqual([
      ["08:00", "08:30", 1],
      ["09:00", "09:10", 0],
    ]);
  });

  test("returns one itinerary for equal triples", async () => {
    const schedule = await buildTripSchedule("A 08:00, Z 08:30", "A 08:00, B 08:10, Z 08:30");

    expect(findTriples(schedule)).toEqual([["08:00", "08:30", 0]]);
  });

  test("returns five itineraries unless the query has a limit", async () => {
    const schedule = await buildSchedule({
      trips: [parseTrip("A 00:00, Z 00:10")],
      frequencies: [{ startTime: "08:00", endTime: "10:00", headwaySec: 600 }],
    });

    expect(runQuery(schedule)).toHaveLength(5);
    expect(runQuery(schedule, { limit: 8 })).toHaveLength(8);
  });

  test("allows one transfer unless the query has maxTransfers", async () => {
    const schedule = await buildTripSchedule("A 08:00, B 08:10", "B 08:20, C 08:30", "C 08:40, Z 08:50");

    expect(findTriples(schedule)).toEqual([]);
    expect(findTriples(schedule, { maxTransfers: 2 })).toEqual([["08:00", "08:50", 2]]);
  });
});

describe("arriveBy", () => {
  const ARRIVE_BY_TEN = { departAfter: undefined, arriveBy: parseLocalTime("10:00") };

  test("departs within the window and arrives at arriveBy or earlier", async () => {
    const schedule = await buildTripSchedule(
      "A 06:59, Z 07:05",
      "A 07:00, Z 07:10",
      "A 09:40, Z 10:00",
      "A 09:50, Z 10:00:01",
    );

    expect(findTriples(schedule, ARRIVE_BY_TEN)).toEqual([
      ["09:40", "10:00", 0],
      ["07:00", "07:10", 0],
    ]);
  });

  test("sorts equal departures by transfers", async () => {
    const schedule = await buildTripSchedule("A 09:00, B 09:10, Z 09:50", "B 09:20, Z 09:30");

    expect(findTriples(schedule, ARRIVE_BY_TEN)).toEqual([
      ["09:00", "09:50", 0],
      ["09:00", "09:30", 1],
    ]);
  });

  test("takes the earliest connection after the latest departure", async () => {
    const schedule = await buildTripSchedule("A 08:00, B 08:10", "B 08:20, Z 08:30", "B 09:40, Z 09:50");

    expect(findTriples(schedule, ARRIVE_BY_TEN)).toEqual([["08:00", "08:30", 1]]);
  });
});
