/** Tests the validation of an itinerary query. */
import { buildSchedule } from "../support/feedBuilder.js";
import { parseTrip } from "../support/tripFixtures.js";
import { createStop, findTriples, runQuery } from "./support/itineraryFixtures.js";

const FEED = { stops: [createStop("S", 0), createStop("A", 0, "S")], trips: [parseTrip("A 08:00, Z 08:10")] };

describe("an itinerary query", () => {
  test.each([
    [{ fromStopId: "UNKNOWN" }, '"UNKNOWN" is not in the schedule'],
    [{ toStopId: "A" }, 'the same root stop "S"'],
    [{ toStopId: "S" }, 'the same root stop "S"'],
    [{ toStopId: 7 }, "toStopId"],
    [{ fromStopId: undefined }, "fromStopId and fromPosition, got neither"],
    [{ toPosition: { lat: 21, lon: -157 } }, "toStopId and toPosition, got both"],
    [{ toStopId: undefined, toPosition: { lat: 91, lon: 0 } }, "toPosition.lat"],
    [{ departAfter: undefined }, "departAfter and arriveBy, got neither"],
    [{ arriveBy: 0 }, "departAfter and arriveBy, got both"],
    [{ departAfter: NaN }, "departAfter"],
    [{ departAfter: Infinity }, "departAfter"],
    [{ modes: [] }, "modes"],
    [{ modes: ["ferry"] }, "modes.0"],
    [{ maxTransfers: -1 }, "maxTransfers"],
    [{ maxTransfers: 1.5 }, "maxTransfers"],
    [{ maxTransfers: 11 }, "maxTransfers"],
    [{ endpointWalkM: -1 }, "endpointWalkM"],
    [{ endpointWalkM: 10_001 }, "endpointWalkM"],
    [{ windowSec: -1 }, "windowSec"],
    [{ windowSec: 172_801 }, "windowSec"],
    [{ walkingSpeedMps: 0 }, "walkingSpeedMps"],
    [{ limit: 0 }, "limit"],
  ])("with %p throws INVALID_QUERY", async (queryChanges, expectedText) => {
    const schedule = await buildSchedule(FEED);

    expect(() => runQuery(schedule, queryChanges)).toThrow(
      expect.objectContaining({ code: "INVALID_QUERY", message: expect.stringContaining(expectedText) }),
    );
  });

  test("treats null as an absent field", async () => {
    const queryChanges = { fromPosition: null, arriveBy: null, windowSec: null };

    expect(findTriples(await buildSchedule(FEED), queryChanges)).toEqual([["08:00", "08:10", 0]]);
  });

  test("outside the feed's dates has no itineraries", async () => {
    expect(findTriples(await buildSchedule(FEED), { departAfter: 0 })).toEqual([]);
  });
});
