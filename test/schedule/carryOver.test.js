import { findItineraries } from "../../src/routing/findItineraries.js";
import { carryOverServiceDays } from "../../src/schedule/carryOver.js";
import { findDepartures } from "../../src/schedule/departures.js";
import { findRootStop } from "../../src/schedule/lookup.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { formatLocalTime } from "../support/localTimes.js";
import { createTrip } from "./tripFixtures.js";

const AFTER_MIDNIGHT_AT = parseLocalTime("00:30", "2027-01-15");

/** Carries January 14 of `oldFeed` into a feed that starts on January 15. */
async function mergeFeeds(oldFeed, newFeed = { trips: [createTrip("06:00")] }) {
  const schedule = await buildSchedule({ services: [{ id: "ALL", startDate: "2027-01-15" }], ...newFeed });
  const oldSchedule = await buildSchedule(oldFeed);
  return carryOverServiceDays(schedule, { oldSchedule, serviceDays: [parseDay("2027-01-14")], shapeCount: 0 })
    .schedule;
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
