/** Tests transfers between rides, and the rules of transfers.txt. */
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { parseTrip } from "../support/tripFixtures.js";
import { createStop, findLegs, findTriples } from "./support/itineraryFixtures.js";

const STATION_STOPS = [createStop("S", 0), createStop("B", 0, "S"), createStop("C", 100, "S")];

/** Returns the arrival at Z after a ride to B at 08:10, with a trip from C every minute that takes one hour. */
async function findArrival({ stops = STATION_STOPS, transfers }, queryChanges) {
  const schedule = await buildSchedule({
    stops,
    transfers,
    trips: [parseTrip("A 08:00, B 08:10"), parseTrip("C 00:00, Z 01:00")],
    frequencies: [{ tripId: "T2", startTime: "08:00", endTime: "09:00", headwaySec: 60 }],
  });
  return findTriples(schedule, queryChanges)[0]?.[1] ?? null;
}

describe("transfers", () => {
  test("need 120 s at the same stop, and add no walk leg there", async () => {
    const schedule = await buildSchedule({
      trips: [parseTrip("A 08:00, B 08:10"), parseTrip("B 08:11:59, Z 08:20"), parseTrip("B 08:12, Z 08:30")],
    });

    expect(findLegs(schedule)).toEqual(["T1: A 08:00, B 08:10", "T3: B 08:12, Z 08:30"]);
  });

  test("need the walk time, rounded up, plus 120 s between two stops", async () => {
    const schedule = await buildSchedule({
      stops: [createStop("B", 0), createStop("C", 100)],
      trips: [
        parseTrip("A 08:00, B 08:10"),
        parseTrip("C 08:13:16, Z 08:20"),
        parseTrip("C 08:13:17, Z 08:30"),
      ],
    });

    expect(findLegs(schedule)).toEqual([
      "T1: A 08:00, B 08:10",
      "walk: B 08:10, C 08:11:17",
      "T3: C 08:13:17, Z 08:30",
    ]);
  });

  test("use the query's walking speed", async () => {
    expect(await findArrival({}, { walkingSpeedMps: 0.4 })).toBe("09:17");
  });

  test("reach 200 m and no farther", async () => {
    expect(await findArrival({ stops: [createStop("B", 0), createStop("C", 199.9)] })).toBe("09:15");
    expect(await findArrival({ stops: [createStop("B", 0), createStop("C", 200.1)] })).toBeNull();
  });

  test("join the stops of one station at any distance", async () => {
    const stops = [createStop("S", 0), createStop("B", 0, "S"), createStop("C", 500, "S")];

    expect(await findArrival({ stops })).toBe("09:19");
  });

  test("cross the antimeridian", async () => {
    const stops = [
      { id: "B", lat: -16.8, lon: 179.9995 },
      { id: "C", lat: -16.8, lon: -179.9995 },
    ];

    expect(await findArrival({ stops })).toBe("09:14");
  });

  test("do not chain walks", async () => {
    const schedule = await buildSchedule({
      stops: [createStop("B", 0), createStop("M", 150), createStop("C", 300)],
      trips: [parseTrip("A 08:00, B 08:10"), parseTrip("M 05:00, A 05:10"), parseTrip("C 09:00, Z 09:10")],
    });

    expect(findTriples(schedule)).toEqual([]);
  });
});

describe("a transfers.txt row", () => {
  function createRow(fromStopId, toStopId, transferType, minTransferSec) {
    return { fromStopId, toStopId, transferType, minTransferSec };
  }

  const CASES = [
    ["of type 3 forbids the transfer", [createRow("B", "C", 3)], null],
    ["of type 2 raises the duration", [createRow("B", "C", 2, 600)], "09:20"],
    ["of type 2 does not lower the duration", [createRow("B", "C", 2, 30)], "09:14"],
    ["applies in its own direction only", [createRow("C", "B", 3)], "09:14"],
    ["applies to the children of its stops", [createRow("S", "S", 2, 600)], "09:20"],
    ["yields to a stricter row", [createRow("B", "C", 2, 300), createRow("S", "C", 2, 600)], "09:20"],
    ["with a route id is ignored", [{ ...createRow("B", "C", 3), fromLineId: "L1" }], "09:14"],
  ];

  test.each(CASES)("%s", async (_, transfers, expectedArrival) => {
    expect(await findArrival({ transfers })).toBe(expectedArrival);
  });

  test.each(CASES)("%s, with arriveBy", async (_, transfers, expectedArrival) => {
    const queryChanges = { departAfter: undefined, arriveBy: parseLocalTime("10:00") };

    expect(await findArrival({ transfers }, queryChanges)).toBe(expectedArrival);
  });

  test("does not add a transfer", async () => {
    const stops = [createStop("B", 0), createStop("C", 300)];

    expect(await findArrival({ stops, transfers: [createRow("B", "C", 2, 300)] })).toBeNull();
  });
});
