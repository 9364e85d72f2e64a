/** Tests the queries for a stop's departures. */
import { findDepartures, findNextDeparture } from "../../src/schedule/departures.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { formatLocalTime } from "../support/localTimes.js";
import { createTrip } from "../support/tripFixtures.js";

/** Monday, 2027-01-11, at 07:00. */
const QUERY = { stopId: "A", mode: "bus", departAfter: parseLocalTime("07:00") };

function findTimes(schedule, queryChanges = {}) {
  return findDepartures(schedule, { ...QUERY, ...queryChanges }).map(({ departureAt }) =>
    formatLocalTime(departureAt, schedule.feed.timezone),
  );
}

describe("findDepartures", () => {
  test("includes the start of the 24-hour window and excludes its end", async () => {
    const schedule = await buildSchedule({ trips: [createTrip("06:59"), createTrip("07:00")] });

    expect(findTimes(schedule)).toEqual(["01-11 07:00", "01-12 06:59"]);
  });

  test("excludes the last stop of a trip", async () => {
    const schedule = await buildSchedule({ trips: [createTrip("08:00")] });

    expect(findTimes(schedule, { stopId: "B" })).toEqual([]);
  });

  test("excludes a stop time without pickup", async () => {
    const schedule = await buildSchedule({
      trips: [
        {
          stopTimes: [
            ["A", "08:00", { pickupType: 1 }],
            ["B", "08:10"],
          ],
        },
      ],
    });

    expect(findTimes(schedule)).toEqual([]);
  });

  test("lists each pass of a loop", async () => {
    const schedule = await buildSchedule({
      trips: [
        {
          stopTimes: [
            ["A", "08:00"],
            ["B", "08:10"],
            ["A", "08:20"],
            ["C", "08:30"],
          ],
        },
      ],
    });

    expect(findTimes(schedule)).toEqual(["01-11 08:00", "01-11 08:20"]);
  });

  test("returns at most 20 departures", async () => {
    const frequencies = [{ startTime: "08:00", endTime: "12:00", headwaySec: 60 }];
    const schedule = await buildSchedule({ trips: [createTrip("08:00")], frequencies });

    expect(findTimes(schedule)).toHaveLength(20);
  });

  test("applies the limit after the line filter", async () => {
    const frequencies = [{ startTime: "08:00", endTime: "12:00", headwaySec: 60 }];
    const schedule = await buildSchedule({
      trips: [createTrip("08:00"), createTrip("11:00", { lineId: "L2" })],
      frequencies,
    });

    expect(findTimes(schedule, { lineId: "L2" })).toEqual(["01-11 11:00"]);
  });

  test("omits the lines of the other mode", async () => {
    const schedule = await buildSchedule({
      lines: [{ id: "RAIL", routeType: 1 }],
      trips: [createTrip("08:00"), createTrip("09:00", { lineId: "RAIL" })],
    });

    expect(findTimes(schedule, { mode: "rail" })).toEqual(["01-11 09:00"]);
  });

  test("covers the other children of the stop's station", async () => {
    const schedule = await buildSchedule({
      stops: [{ id: "STATION" }, { id: "A", parentId: "STATION" }, { id: "A2", parentId: "STATION" }],
      trips: [
        createTrip("08:00"),
        {
          stopTimes: [
            ["A2", "09:00"],
            ["B", "09:10"],
          ],
        },
      ],
    });

    expect(findTimes(schedule)).toEqual(["01-11 08:00", "01-11 09:00"]);
  });

  test("reads a time past 48:00 from the service day two days earlier", async () => {
    const schedule = await buildSchedule({
      services: [{ id: "ALL", weekdays: "0000010" }],
      trips: [createTrip("56:00")],
    });

    expect(findTimes(schedule)).toEqual(["01-11 08:00"]);
  });

  test("interleaves the after-midnight trips of one service day with the next day's", async () => {
    const schedule = await buildSchedule({ trips: [createTrip("04:00"), createTrip("28:25")] });

    expect(findTimes(schedule)).toEqual(["01-12 04:00", "01-12 04:25"]);
  });

  test("counts from noon minus 12 hours on the day that the clocks go forward", async () => {
    const timezone = "America/Los_Angeles";
    const services = [{ id: "ALL", startDate: "2027-03-14", endDate: "2027-03-14" }];
    const schedule = await buildSchedule({
      timezone,
      services,
      trips: [createTrip("00:30"), createTrip("08:00")],
    });

    const times = findTimes(schedule, { departAfter: parseLocalTime("22:00", "2027-03-13", timezone) });

    expect(times).toEqual(["03-13 23:30", "03-14 08:00"]);
  });

  test("finds the feed's latest time on the day that the clocks go back", async () => {
    const timezone = "America/Los_Angeles";
    const schedule = await buildSchedule({ timezone, trips: [createTrip("25:30")] });

    const [departure] = findDepartures(schedule, {
      ...QUERY,
      departAfter: Date.parse("2027-11-07T01:30:00-07:00"),
    });

    expect(departure.departureAt).toBe(Date.parse("2027-11-07T01:30:00-07:00"));
  });

  test("marks the first and last departure of the service day over all lines", async () => {
    const schedule = await buildSchedule({
      trips: [createTrip("05:00"), createTrip("12:00"), createTrip("24:30", { lineId: "L2" })],
    });

    expect(findDepartures(schedule, { ...QUERY, lineId: "L1" })).toMatchObject([
      { tripId: "T2", isFirst: false, isLast: false },
      { tripId: "T1", isFirst: true, isLast: false },
    ]);
  });

  test.each([
    [
      "the stop time's headsign",
      {
        headsign: "Trip",
        stopTimes: [
          ["A", "08:00", { headsign: "Stop" }],
          ["B", "08:10"],
        ],
      },
      "Stop",
    ],
    ["the trip's headsign", createTrip("08:00", { headsign: "Trip" }), "Trip"],
    ["the last stop's name", createTrip("08:00"), "B"],
  ])("names the destination by %s", async (_source, trip, expectedHeadsign) => {
    const schedule = await buildSchedule({ trips: [trip] });

    expect(findDepartures(schedule, QUERY)[0].headsign).toBe(expectedHeadsign);
  });

  test("marks an interpolated time as approximate", async () => {
    const schedule = await buildSchedule({
      trips: [
        {
          stopTimes: [
            ["C", "08:00"],
            ["A", ""],
            ["B", "08:10"],
          ],
        },
      ],
    });

    expect(findDepartures(schedule, QUERY)[0].isApproximate).toBe(true);
  });

  test("rejects an unknown stop", async () => {
    const schedule = await buildSchedule({ trips: [createTrip("08:00")] });

    expect(() => findTimes(schedule, { stopId: "Z" })).toThrow('stopId "Z" is not in the schedule');
  });
});

describe("findNextDeparture", () => {
  test("skips months without service", async () => {
    const schedule = await buildSchedule({
      services: [{ id: "ALL", startDate: "2027-06-01" }],
      trips: [createTrip("08:00")],
    });

    expect(formatLocalTime(findNextDeparture(schedule, QUERY).departureAt)).toBe("06-01 08:00");
  });

  test("finds a departure after the midnight of a later service day", async () => {
    const schedule = await buildSchedule({
      services: [{ id: "ALL", weekdays: "0000100" }],
      trips: [createTrip("25:00")],
    });

    expect(formatLocalTime(findNextDeparture(schedule, QUERY).departureAt)).toBe("01-16 01:00");
  });

  test("reaches the last day of a calendar that ends in 9999", async () => {
    const schedule = await buildSchedule({
      services: [{ id: "ALL", startDate: "9999-12-31", endDate: "9999-12-31" }],
      trips: [createTrip("25:00")],
    });

    expect(findNextDeparture(schedule, QUERY).departureAt).toBe(Date.parse("+010000-01-01T01:00:00-10:00"));
  });

  test("returns null once the service has ended", async () => {
    const schedule = await buildSchedule({
      services: [{ id: "ALL", endDate: "2027-01-11" }],
      trips: [createTrip("06:00")],
    });

    expect(findNextDeparture(schedule, QUERY)).toBeNull();
  });
});
