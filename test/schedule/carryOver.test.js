/** Tests the copying of a replaced schedule's last service day into its successor. */
import { findItineraries } from "../../src/routing/findItineraries.js";
import { carryOverServiceDays } from "../../src/schedule/carryOver.js";
import { findDepartures } from "../../src/schedule/departures.js";
import { resolveLineReference } from "../../src/schedule/lineReferences.js";
import { findRootStop } from "../../src/schedule/lookup.js";
import { findTripIndex } from "../../src/schedule/tripStops.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { createStop, findTriples } from "../routing/support/itineraryFixtures.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { formatLocalTime } from "../support/localTimes.js";
import { createTrip, parseTrip } from "../support/tripFixtures.js";

const CARRIED_DAY = parseDay("2027-01-14");
const AFTER_MIDNIGHT_AT = parseLocalTime("00:30", "2027-01-15");

/** Carries January 14 of `oldSchedule` into a feed that starts on January 15. */
async function replaceSchedule(oldSchedule, newFeed = { trips: [createTrip("06:00")] }) {
  const schedule = await buildSchedule({ services: [{ id: "ALL", startDate: "2027-01-15" }], ...newFeed });
  return carryOverServiceDays(schedule, { oldSchedule, serviceDays: [CARRIED_DAY], shapeCount: 0 }).schedule;
}

async function mergeFeeds(oldFeed, newFeed) {
  return replaceSchedule(await buildSchedule(oldFeed), newFeed);
}

function findFirstDeparture(schedule, stopId = "A") {
  return findDepartures(schedule, { stopId, mode: "bus", departAfter: AFTER_MIDNIGHT_AT })[0];
}

test("the trip after midnight is its day's last and not its first", async () => {
  const schedule = await mergeFeeds({
    trips: [createTrip("08:00"), createTrip("24:45", { headsign: "Kalihi" })],
  });

  expect(findFirstDeparture(schedule)).toMatchObject({ headsign: "Kalihi", isFirst: false, isLast: true });
});

test("a stop whose id changed is matched by its code", async () => {
  const schedule = await mergeFeeds(
    { stops: [{ id: "A", code: "54" }], trips: [createTrip("24:45")] },
    {
      stops: [{ id: "A2", code: "54" }],
      trips: [
        {
          stopTimes: [
            ["A2", "06:00"],
            ["B", "06:10"],
          ],
        },
      ],
    },
  );

  expect(formatLocalTime(findFirstDeparture(schedule, "A2").departureAt)).toBe("01-15 00:45");
});

test("a line keeps its name when the new feed reuses its id", async () => {
  const schedule = await mergeFeeds({ lines: [{ id: "L1", shortName: "40" }], trips: [createTrip("24:45")] });

  expect(findFirstDeparture(schedule).line.shortName).toBe("40");
});

test("riders stay on board through a stop that the new feed lacks, whose id stays unknown", async () => {
  const schedule = await mergeFeeds({
    stops: [{ id: "A" }, { id: "B" }],
    trips: [
      {
        blockId: "1",
        stopTimes: [
          ["A", "24:45"],
          ["X", "24:50"],
        ],
      },
      {
        blockId: "1",
        stopTimes: [
          ["X", "24:50"],
          ["B", "25:05"],
        ],
      },
    ],
  });

  const [itinerary] = findItineraries(schedule, {
    fromStopId: "A",
    toStopId: "B",
    modes: ["bus"],
    departAfter: AFTER_MIDNIGHT_AT,
  });

  expect([formatLocalTime(itinerary.arrivalAt), itinerary.transferCount]).toEqual(["01-15 01:05", 0]);
  expect(findRootStop(schedule, "X")).toBeNull();
});

test("columns widen when the carried indexes exceed 8 bits", async () => {
  const stopTimes = Array.from({ length: 200 }, (_, index) => [`S${index}`, "24:50"]);

  const { patterns, stops } = await mergeFeeds({ trips: [{ stopTimes: [["A", "24:45"], ...stopTimes] }] });

  expect(stops[patterns.at(-1).stopIndexes.at(-1)].name).toBe("S199");
});

test("a stop is matched by its code when the opposite curb takes its id", async () => {
  const schedule = await mergeFeeds(
    { stops: [{ ...createStop("A", 0), code: "54" }], trips: [createTrip("24:45")] },
    {
      stops: [
        { ...createStop("A2", 0), code: "54" },
        { ...createStop("A", 20), code: "55" },
      ],
      trips: [parseTrip("A2 06:00, B 06:10, A 06:20")],
    },
  );

  expect(formatLocalTime(findFirstDeparture(schedule, "A2").departureAt)).toBe("01-15 00:45");
});

test("a stop that one sync removes and the next restores has the carried trips", async () => {
  const intermediateSchedule = await mergeFeeds(
    { trips: [createTrip("24:45")] },
    { trips: [parseTrip("C 06:00, B 06:10")] },
  );

  const schedule = await replaceSchedule(intermediateSchedule);

  expect(formatLocalTime(findFirstDeparture(schedule).departureAt)).toBe("01-15 00:45");
});

test("a carried trip is found by its id when the new feed has the same trip", async () => {
  const schedule = await mergeFeeds({ trips: [createTrip("24:45")] }, { trips: [createTrip("24:45")] });

  expect(findTripIndex(schedule, { tripId: "T1", startSec: 89_100, serviceDay: CARRIED_DAY })).toBe(1);
});

describe("a renumbered line", () => {
  const oldLine = { id: "L1", shortName: "2", longName: "Waikiki" };

  function mergeRenumberedFeeds() {
    return mergeFeeds(
      { lines: [oldLine], trips: [createTrip("24:45")] },
      { lines: [{ ...oldLine, shortName: "200" }], trips: [createTrip("06:00")] },
    );
  }

  test("keeps its old number on the carried trips", async () => {
    expect(findFirstDeparture(await mergeRenumberedFeeds()).line.shortName).toBe("2");
  });

  test("resolves from a saved reference to its new number", async () => {
    const schedule = await mergeRenumberedFeeds();

    expect(resolveLineReference(schedule, { ...oldLine, mode: "bus" }).shortName).toBe("200");
  });
});

test("a line whose id changed is matched by its long name among lines of one number", async () => {
  const schedule = await mergeFeeds(
    { lines: [{ id: "L1", shortName: "1", longName: "Kona" }], trips: [createTrip("24:45")] },
    {
      lines: ["Hilo", "Kona"].map((longName) => ({ id: longName, shortName: "1", longName })),
      trips: ["Hilo", "Kona"].map((lineId) => createTrip("06:00", { lineId })),
    },
  );

  expect(findFirstDeparture(schedule).line.id).toBe("Kona");
});

describe.each([
  ["keeps", [parseTrip("A 06:00, P 06:10, Q 06:20, Z 06:30")]],
  ["lacks", [parseTrip("A 06:00, Z 06:30")]],
])("a carried transfer between platforms that the new feed %s", (_change, newTrips) => {
  const stops = [
    ...[createStop("A", -3000), createStop("Z", 3000)],
    ...[createStop("S", 0), createStop("P", 0, "S"), createStop("Q", 300, "S")],
  ];
  const tripTexts = ["A 24:40, P 24:50", "Q 24:53, Z 25:03", "Q 24:56, Z 25:06", "Q 25:00, Z 25:10"];

  test.each([
    ["the walk", [], "01:06"],
    ["its minimum time", [{ fromStopId: "P", toStopId: "S", transferType: 2, minTransferSec: 600 }], "01:10"],
  ])("includes %s", async (_duration, transfers, expectedArrival) => {
    const schedule = await mergeFeeds(
      { stops, transfers, trips: tripTexts.map((text) => parseTrip(text)) },
      { stops, transfers, trips: newTrips },
    );

    expect(findTriples(schedule, { departAfter: AFTER_MIDNIGHT_AT })).toEqual([
      ["00:40", expectedArrival, 1],
    ]);
  });
});
