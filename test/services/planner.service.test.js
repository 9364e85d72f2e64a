/** Tests how the planner combines the standard search, the extended search and the direct walk. */
import { findNextItinerary, findPlan, searchPlan } from "../../src/services/planner.service.js";
import { resolveEndpoint } from "../../src/services/plannerEndpoints.js";
import { findEmptyPlanReason, findRequestProblem } from "../../src/services/plannerProblems.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { formatLocalTime } from "../support/localTimes.js";
import { buildPosition, buildStopEndpoint, buildStops, buildTrip } from "../support/plannerFixtures.js";

const CURRENT_LOCATION = { type: "currentLocation" };
/** OPPOSITE is across the street from A. */
const stops = buildStops({ A: 0, OPPOSITE: 25, SOUTH: -1000, Z: 5000 });

function buildRequest(schedule, { time = "08:00", currentPosition, toStopId = "Z", ...fields } = {}) {
  const from = currentPosition ? CURRENT_LOCATION : buildStopEndpoint("A");
  return {
    origin: resolveEndpoint(schedule, "honolulu", from, currentPosition),
    destination: resolveEndpoint(schedule, "honolulu", buildStopEndpoint(toStopId)),
    modes: ["bus"],
    timing: "departAfter",
    at: parseLocalTime(time),
    walkingSpeedMps: 1.3,
    ...fields,
  };
}

function formatItinerary({ legs, arrivalAt }) {
  return `${legs.map((leg) => leg.line?.id ?? "walk").join(" ")} arrives ${formatLocalTime(arrivalAt)}`;
}

/** Returns the plan's non-empty fields as text. */
function formatPlan(plan) {
  const entries = Object.entries(plan).map(([name, value]) => [
    name,
    [value ?? []].flat().map(formatItinerary),
  ]);
  return Object.fromEntries(entries.filter(([, texts]) => texts.length > 0));
}

async function planFeed(feed, requestFields) {
  const schedule = await buildSchedule({ stops, ...feed });
  return formatPlan(findPlan(schedule, buildRequest(schedule, requestFields)));
}

function buildSixTrips(fromStopId) {
  return [10, 11, 12, 13, 14, 15].map((minute) =>
    buildTrip("1", `${fromStopId} 08:${minute}, Z 09:${minute}`),
  );
}

describe("main list and more ways to go", () => {
  test("limits the main list to 5", async () => {
    expect((await planFeed({ trips: buildSixTrips("A") })).mainItineraries).toHaveLength(5);
  });

  test("gives 3 extended results when the main list is empty", async () => {
    const plan = await planFeed({
      trips: [buildTrip("2", "A 08:00, SOUTH 08:05"), ...buildSixTrips("OPPOSITE")],
    });

    expect(plan).toEqual({
      moreItineraries: [
        "walk 1 arrives 01-11 09:10",
        "walk 1 arrives 01-11 09:11",
        "walk 1 arrives 01-11 09:12",
      ],
    });
  });

  test.each([
    ["08:55", ["walk 2 arrives 01-11 08:55"]],
    ["08:56", undefined],
  ])(
    "requires an extended result to arrive 5 minutes before 09:00: %s",
    async (arrival, expectedItineraries) => {
      const trips = [buildTrip("1", "A 08:10, Z 09:00"), buildTrip("2", `OPPOSITE 08:10, Z ${arrival}`)];

      expect((await planFeed({ trips })).moreItineraries).toEqual(expectedItineraries);
    },
  );

  test("offers the opposite curb when the main list rides away to catch the same trip", async () => {
    const trips = [
      buildTrip("1", "A 08:05, SOUTH 08:10"),
      buildTrip("2", "SOUTH 08:20, OPPOSITE 08:25, Z 09:00"),
    ];

    expect(await planFeed({ trips })).toEqual({
      mainItineraries: ["1 2 arrives 01-11 09:00"],
      moreItineraries: ["walk 2 arrives 01-11 09:00"],
    });
  });

  test("offers a saved transfer that ranks after 3 results with too small a time saving", async () => {
    const trips = [
      buildTrip("1", "A 08:01, SOUTH 08:02"),
      buildTrip("2", "SOUTH 08:20, OPPOSITE 08:25, Z 09:00"),
      buildTrip("3", "OPPOSITE 08:06, NORTH 08:14"),
      buildTrip("4", "NORTH 08:16, Z 08:56"),
      buildTrip("3", "OPPOSITE 08:07, NORTH 08:15"),
      buildTrip("4", "NORTH 08:17, Z 08:57"),
      buildTrip("3", "OPPOSITE 08:08, NORTH 08:16"),
      buildTrip("4", "NORTH 08:18, Z 08:58"),
    ];

    const plan = await planFeed({ stops: [...stops, ...buildStops({ NORTH: 2000 })], trips });

    expect(plan.moreItineraries).toEqual(["walk 2 arrives 01-11 09:00"]);
  });

  test("excludes an arrival within the minute after the arriveBy deadline", async () => {
    const trips = [buildTrip("1", "A 07:00, Z 08:00:00"), buildTrip("2", "A 07:30, Z 08:00:01")];

    expect(await planFeed({ trips }, { timing: "arriveBy" })).toEqual({
      mainItineraries: ["1 arrives 01-11 08:00"],
    });
  });

  test("compares departures for arriveBy", async () => {
    const trips = [buildTrip("1", "A 07:00, Z 07:30"), buildTrip("2", "OPPOSITE 07:20, Z 07:50")];

    expect((await planFeed({ trips }, { timing: "arriveBy" })).moreItineraries).toEqual([
      "walk 2 arrives 01-11 07:50",
    ]);
  });

  test("yields the standard results before the extended search", async () => {
    const trips = [buildTrip("1", "A 08:10, Z 09:00"), buildTrip("2", "OPPOSITE 08:10, Z 08:30")];
    const schedule = await buildSchedule({ stops, trips });

    const { value, done } = searchPlan(schedule, buildRequest(schedule)).next();

    expect([formatPlan(value), done]).toEqual([{ mainItineraries: ["1 arrives 01-11 09:00"] }, false]);
  });

  test.each([
    [-790, { mainItineraries: ["walk 1 arrives 01-11 09:00"] }],
    [-810, {}],
  ])("walks at most 800 m from a position: %d m", async (northM, expectedPlan) => {
    const trips = [buildTrip("1", "A 08:30, Z 09:00")];

    expect(await planFeed({ trips }, { currentPosition: buildPosition(northM) })).toEqual(expectedPlan);
  });
});

describe("direct walk", () => {
  test.each([
    [1490, "08:30", ["walk arrives 01-11 08:20"]],
    [1490, "08:15", undefined],
    [1510, "08:30", undefined],
  ])(
    "must be at most 1.5 km and arrive sooner: %d m, ride arriving %s",
    async (northM, arrival, expectedWalk) => {
      const feed = {
        stops: buildStops({ A: 0, Z: northM }),
        trips: [buildTrip("1", `A 08:10, Z ${arrival}`)],
      };

      expect((await planFeed(feed)).walkItinerary).toEqual(expectedWalk);
    },
  );

  test("ends at the deadline for arriveBy", async () => {
    const feed = { stops: buildStops({ A: 0, Z: 600 }), trips: [buildTrip("1", "A 07:10, Z 07:12")] };

    expect((await planFeed(feed, { timing: "arriveBy" })).walkItinerary).toEqual([
      "walk arrives 01-11 08:00",
    ]);
  });

  test("excludes a ride that walks farther", async () => {
    const feed = {
      stops: buildStops({ SOUTH: -300, A: 0, Z: 500, NORTH: 800 }),
      trips: [buildTrip("1", "SOUTH 08:10, NORTH 08:12"), buildTrip("2", "Z 05:00, A 05:05")],
    };

    expect(await planFeed(feed)).toEqual({ walkItinerary: ["walk arrives 01-11 08:07"] });
  });

  test("keeps a ride that only one which walks farther dominates", async () => {
    const feed = {
      stops: buildStops({ SOUTH: -790, A: 0, Z: 1550, NORTH: 2340 }),
      trips: [
        buildTrip("1", "SOUTH 08:25, NORTH 08:30"),
        buildTrip("2", "A 08:10, Z 08:50"),
        buildTrip("3", "A 09:10, Z 09:50"),
      ],
    };

    expect(await planFeed(feed, { currentPosition: buildPosition(0) })).toEqual({
      mainItineraries: ["2 arrives 01-11 08:50", "3 arrives 01-11 09:50"],
    });
  });
});

describe("other windows of the day", () => {
  test("offers only the first later trip", async () => {
    const trips = [buildTrip("1", "A 19:00, Z 19:30"), buildTrip("1", "A 19:20, Z 19:50")];

    expect(await planFeed({ trips })).toEqual({ fallbackItinerary: ["1 arrives 01-11 19:30"] });
  });

  test("finds a transfer that spans the end of the first window", async () => {
    const trips = [buildTrip("1", "A 13:50, SOUTH 14:00"), buildTrip("2", "SOUTH 14:10, Z 14:40")];

    expect(await planFeed({ trips })).toEqual({ fallbackItinerary: ["1 2 arrives 01-11 14:40"] });
  });

  test("includes the service day's trips after midnight", async () => {
    const trips = [buildTrip("1", "A 25:00, Z 25:30")];

    expect(await planFeed({ trips })).toEqual({ fallbackItinerary: ["1 arrives 01-12 01:30"] });
  });

  test("excludes the next service day's trips", async () => {
    const trips = [buildTrip("1", "A 04:00, Z 04:30"), buildTrip("2", "Z 23:30, A 23:50")];

    expect(await planFeed({ trips })).toEqual({});
  });

  test("searches earlier windows for arriveBy", async () => {
    const trips = [buildTrip("1", "A 06:00, Z 06:30"), buildTrip("1", "A 07:00, Z 07:30")];

    expect(await planFeed({ trips }, { timing: "arriveBy", time: "20:00" })).toEqual({
      fallbackItinerary: ["1 arrives 01-11 07:30"],
    });
  });

  test("starts the main list at the first trip for firstTrips", async () => {
    const trips = [buildTrip("1", "A 09:00, Z 09:30"), buildTrip("1", "A 10:00, Z 10:30")];

    expect(await planFeed({ trips }, { timing: "firstTrips", time: "00:00" })).toEqual({
      mainItineraries: ["1 arrives 01-11 09:30", "1 arrives 01-11 10:30"],
    });
  });
});

describe("reasons for no itineraries", () => {
  const trips = [buildTrip("1", "A 06:00, Z 06:30")];

  test("treats a stop and its parent as the same endpoint", async () => {
    const schedule = await buildSchedule({ stops: [{ id: "P" }, { id: "A", parentId: "P" }], trips });

    expect(findRequestProblem(schedule, buildRequest(schedule, { toStopId: "P" }))).toBe("sameEndpoint");
  });

  test("reports a position without a stop in walking distance", async () => {
    const schedule = await buildSchedule({ stops, trips });
    const request = buildRequest(schedule, { currentPosition: buildPosition(2500) });

    expect(findEmptyPlanReason(schedule, request)).toBe("noStopNearOrigin");
  });

  test("reports a date after the end of the schedule", async () => {
    const schedule = await buildSchedule({ stops, trips, services: [{ id: "ALL", endDate: "2027-01-10" }] });

    expect(findEmptyPlanReason(schedule, buildRequest(schedule))).toBe("scheduleEnded");
  });
});

describe("findNextItinerary", () => {
  const feed = {
    stops,
    trips: [buildTrip("1", "A 08:10, Z 09:00"), buildTrip("2", "OPPOSITE 08:10, Z 08:30")],
  };
  const query = {
    systemId: "honolulu",
    to: buildStopEndpoint("Z"),
    modes: ["bus"],
    departAfter: parseLocalTime("08:00"),
  };

  test("returns the first of the main list", async () => {
    const itinerary = findNextItinerary(await buildSchedule(feed), {
      ...query,
      from: buildStopEndpoint("A"),
    });

    expect(formatItinerary(itinerary)).toBe("1 arrives 01-11 09:00");
  });

  test.each([buildStopEndpoint("Z"), buildStopEndpoint("UNKNOWN"), CURRENT_LOCATION])(
    "returns null from %j",
    async (from) => {
      expect(findNextItinerary(await buildSchedule(feed), { ...query, from })).toBeNull();
    },
  );
});
