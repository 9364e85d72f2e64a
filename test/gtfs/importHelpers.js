/** Shared fixtures and readers of the importer's tests. */
import { readFeed } from "../../src/gtfs/readFeed.js";
import { buildFeedFiles, createMemoryFile, zipFeedFiles } from "../support/feedBuilder.js";
import { formatServiceTime } from "../support/localTimes.js";

export const STOP_TIMES = [
  ["A", "08:00"],
  ["B", "08:10"],
];

/** A feed that uses every GTFS file and column that the importer reads. */
export const FULL_FEED = {
  version: "2027.1",
  feedEndDate: "2027-06-30",
  stops: [
    { id: "A", code: "101", name: "Kapiʻolani Park", url: "https://transit.example/101" },
    { id: "B", name: 'King St, "Mauka"\nSide', parentId: "S" },
    { id: "C", name: "佐賀駅 🚌" },
    { id: "S", name: "King Station" },
  ],
  lines: [{ id: "R1", longName: "Skyline", routeType: 1, color: "#00AA55", textColor: "#FFFFFF" }],
  services: [
    {
      id: "WEEK",
      weekdays: "1111100",
      addedDates: ["2027-01-23", "2027-01-16"],
      removedDates: ["2027-01-18"],
    },
  ],
  trips: [
    {
      headsign: "Waikīkī",
      blockId: "b",
      shapeId: "s1",
      stopTimes: [
        ["A", "08:00"],
        ["B", ""],
        ["C", "08:20"],
      ],
    },
    {
      headsign: "Town",
      blockId: "b",
      directionId: 1,
      stopTimes: [
        ["C", "08:21"],
        ["A", "08:40"],
      ],
    },
    {
      serviceId: "WEEK",
      directionId: 1,
      stopTimes: [
        ["C", "08:21"],
        ["A", "08:45"],
      ],
    },
    {
      lineId: "R1",
      shapeId: "s2",
      stopTimes: [
        ["A", "00:00", { headsign: "Via King" }],
        ["B", "00:05", { departure: "00:06", pickupType: 1 }],
        ["C", "00:09"],
      ],
    },
  ],
  frequencies: [
    { tripId: "T4", startTime: "06:00", endTime: "07:00", headwaySec: 1800 },
    { tripId: "T4", startTime: "07:00", endTime: "08:00", headwaySec: 1200, exactTimes: 1 },
  ],
  transfers: [
    { fromStopId: "S", toStopId: "S", transferType: 2, minTransferSec: 300 },
    { fromStopId: "A", toStopId: "A", transferType: 3 },
  ],
  shapes: [
    {
      id: "s1",
      points: [
        [21.3, -157.85],
        [21.31, -157.851],
        [21.318, -157.85],
      ],
    },
    {
      id: "s2",
      points: [
        [21.3, -157.85],
        [21.318, -157.85],
      ],
    },
  ],
};

export function importZip(bytes, options) {
  return readFeed(createMemoryFile(bytes), options);
}

/** Imports one trip, T1 with STOP_TIMES, after `replacedFiles` have replaced or removed files of its feed. */
export async function importFiles(replacedFiles, description = { trips: [{ stopTimes: STOP_TIMES }] }) {
  return (await importZip(zipFeedFiles({ ...buildFeedFiles(description), ...replacedFiles }))).schedule;
}

/** Returns readFeed's result without `contentHash`, the only value that depends on the files' exact bytes. */
export async function importContent(files, options) {
  const { schedule, shapes } = await importZip(zipFeedFiles(files), options);
  return { ...schedule, feed: { ...schedule.feed, contentHash: null }, shapes };
}

/** Returns `trips` followed by enough valid trips to keep one skipped trip under the 10% limit. */
export function addValidTrips(trips) {
  return [...trips, ...Array.from({ length: 9 }, (_, index) => ({ id: `V${index}`, stopTimes: STOP_TIMES }))];
}

export function mapFiles(files, transformText) {
  return Object.fromEntries(Object.entries(files).map(([name, text]) => [name, transformText(text, name)]));
}

/** Returns "stop arrival" for each stop time of a trip, or "stop arrival-departure" where the two differ. */
export function listStopTimes({ patterns, trips, stops, profiles }, tripIndex = 0) {
  return Array.from(patterns[trips.patternIndexes[tripIndex]].stopIndexes, (stopIndex, stopPosition) => {
    const times = [profiles.arrivalOffsets, profiles.departureOffsets].map((offsets) =>
      formatServiceTime(trips.startSecs[tripIndex] + offsets[trips.profileStarts[tripIndex] + stopPosition]),
    );
    return `${stops[stopIndex].id} ${[...new Set(times)].join("-")}`;
  });
}

export function listWarnings(schedule) {
  return schedule.feed.warnings.map(({ code, fileName, count }) => [code, fileName, count]);
}
