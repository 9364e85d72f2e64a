/** Tests the tie-breaking among paths with the same departure, arrival and transfer count. */
import { buildSchedule } from "../support/feedBuilder.js";
import { parseTrip } from "../support/tripFixtures.js";
import { createStop, findLegs } from "./support/itineraryFixtures.js";

describe("among paths with the same departure, arrival and transfer count", () => {
  test("the transfer with the shortest walk wins", async () => {
    const schedule = await buildSchedule({
      stops: [
        ...[createStop("B1", 0), createStop("C1", 1000), createStop("D1", 2000)],
        ...[createStop("B2", 150), createStop("C2", 1025), createStop("D2", 2100)],
      ],
      trips: [
        parseTrip("A 08:00, B1 08:10, C1 08:15, D1 08:20"),
        parseTrip("B2 08:30, C2 08:35, D2 08:40, Z 08:50"),
      ],
    });

    expect(findLegs(schedule)).toEqual([
      "T1: A 08:00, C1 08:15",
      "walk: C1 08:15, C2 08:15:20",
      "T2: C2 08:35, Z 08:50",
    ]);
  });

  test("the trip that needs no walk wins", async () => {
    const schedule = await buildSchedule({
      stops: [createStop("B", 0), createStop("C", 150)],
      trips: [parseTrip("A 08:00, B 08:10"), parseTrip("C 08:30, Z 08:50"), parseTrip("B 08:20, Z 08:50")],
    });

    expect(findLegs(schedule)).toEqual(["T1: A 08:00, B 08:10", "T3: B 08:20, Z 08:50"]);
  });

  test("the path that does not ride out and back wins", async () => {
    const schedule = await buildSchedule({
      trips: [
        parseTrip("A 08:00, B 08:10, C 08:15, D 08:20"),
        parseTrip("D 08:30, C 08:35, B 08:40, Z 08:50"),
      ],
    });

    expect(findLegs(schedule)).toEqual(["T1: A 08:00, B 08:10", "T2: B 08:40, Z 08:50"]);
  });

  test("the boarding after a loop wins over the one before it", async () => {
    const schedule = await buildSchedule({
      trips: [parseTrip("A 08:00, B 08:10"), parseTrip("B 08:20, C 08:30, B 08:40, Z 08:50")],
    });

    expect(findLegs(schedule)).toEqual(["T1: A 08:00, B 08:10", "T2: B 08:40, Z 08:50"]);
  });

  test("the earlier of two equal middle trips wins", async () => {
    const schedule = await buildSchedule({
      trips: [
        parseTrip("A 08:00, B 08:10"),
        parseTrip("B 08:40, C 08:50", { lineId: "L1" }),
        parseTrip("B 08:20, C 08:30", { lineId: "L2" }),
        parseTrip("C 09:00, Z 09:10"),
      ],
    });

    expect(findLegs(schedule, { maxTransfers: 2 })[1]).toBe("T3: B 08:20, C 08:30");
  });
});
