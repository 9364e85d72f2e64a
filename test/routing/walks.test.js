/** Tests the walks at an itinerary's endpoints. */
import { EXTENDED_SEARCH, POSITION_WALK_M } from "../../src/routing/searchPresets.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { parseTrip } from "../support/tripFixtures.js";
import { createPosition, createStop, findLegs, findTriples, runQuery } from "./support/itineraryFixtures.js";

/** A and Z are served in the wrong direction. B and Y, each `distanceM` away, are served in the right one. */
function buildTwoWaySchedule(distanceM) {
  return buildSchedule({
    stops: [
      createStop("A", 0),
      createStop("B", distanceM),
      createStop("Z", 5000),
      createStop("Y", 5000 + distanceM),
    ],
    trips: [parseTrip("B 08:00, Y 08:30"), parseTrip("Z 08:00, A 08:30")],
  });
}

describe("endpoint walks", () => {
  test("lead to the other side of the street, with no slack", async () => {
    expect(findLegs(await buildTwoWaySchedule(25), EXTENDED_SEARCH)).toEqual([
      "walk: A 07:59:40, B 08:00",
      "T1: B 08:00, Y 08:30",
      "walk: Y 08:30, Z 08:30:20",
    ]);
  });

  test("count in the itinerary's times and walk distance", async () => {
    expect(runQuery(await buildTwoWaySchedule(25), EXTENDED_SEARCH)).toMatchObject([
      {
        departureAt: parseLocalTime("07:59:40"),
        arrivalAt: parseLocalTime("08:30:20"),
        walkDistanceM: expect.closeTo(50),
      },
    ]);
  });

  test("are absent from the standard search, even between stops at one position", async () => {
    expect(findTriples(await buildTwoWaySchedule(0))).toEqual([]);
  });

  test("reach endpointWalkM and no farther", async () => {
    expect(findTriples(await buildTwoWaySchedule(399.9), EXTENDED_SEARCH)).toEqual([
      ["07:54:52", "08:35:08", 0],
    ]);
    expect(findTriples(await buildTwoWaySchedule(400.1), EXTENDED_SEARCH)).toEqual([]);
  });

  test("do not start before departAfter", async () => {
    const query = { ...EXTENDED_SEARCH, departAfter: parseLocalTime("07:59:41") };

    expect(findTriples(await buildTwoWaySchedule(25), query)).toEqual([]);
  });

  test("do not end after arriveBy", async () => {
    const query = { ...EXTENDED_SEARCH, departAfter: undefined, arriveBy: parseLocalTime("08:30:19") };

    expect(findTriples(await buildTwoWaySchedule(25), query)).toEqual([]);
  });

  test("never form an itinerary without a ride", async () => {
    expect(findTriples(await buildTwoWaySchedule(25), { ...EXTENDED_SEARCH, toStopId: "B" })).toEqual([]);
  });

  test("start and end at positions, whose stop is null", async () => {
    const query = {
      fromStopId: undefined,
      toStopId: undefined,
      fromPosition: createPosition(-700),
      toPosition: createPosition(5125),
      endpointWalkM: POSITION_WALK_M,
    };

    expect(findLegs(await buildTwoWaySchedule(25), query)).toEqual([
      "walk: position 07:50:42, B 08:00",
      "T1: B 08:00, Y 08:30",
      "walk: Y 08:30, position 08:31:17",
    ]);
  });

  test("cost nothing within the endpoint's own station", async () => {
    const schedule = await buildSchedule({
      stops: [createStop("S", 0), createStop("A", 50, "S"), createStop("B", 300, "S")],
      trips: [parseTrip("B 08:00, Z 08:30"), parseTrip("Z 08:00, A 08:30")],
    });

    expect(findLegs(schedule)).toEqual(["T1: B 08:00, Z 08:30"]);
    expect(findLegs(schedule, EXTENDED_SEARCH)).toEqual(["T1: B 08:00, Z 08:30"]);
  });

  test("start at the root stop of the origin", async () => {
    const schedule = await buildSchedule({
      stops: [createStop("S", 0), createStop("A", -350, "S"), createStop("B", 100)],
      trips: [parseTrip("B 08:00, Z 08:30"), parseTrip("Z 08:00, A 08:30")],
    });

    expect(findLegs(schedule, EXTENDED_SEARCH)).toEqual([
      "walk: S 07:58:43, B 08:00",
      "T1: B 08:00, Z 08:30",
    ]);
  });
});
