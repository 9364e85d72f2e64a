/** Which screens an advisory appears on. */
import { listAdvisorySubjects, matchAdvisories } from "../../src/advisories/advisoryMatching.js";
import { parseRealtimeAlerts } from "../../src/advisories/realtimeAlerts.js";
import { findLine, findRootStop } from "../../src/schedule/lookup.js";
import { encodeAlerts, REQUEST } from "../support/advisoryFixtures.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";

let schedule;

beforeAll(async () => {
  schedule = await buildSchedule({
    stops: [{ id: "A", code: "437" }, { id: "STATION" }, { id: "PLATFORM", parentId: "STATION" }],
    lines: [
      { id: "189", shortName: "A LINE" },
      { id: "RAIL", shortName: "", longName: "SKYLINE", routeType: 1 },
    ],
    trips: [
      buildLineTrip(["A", "B"], "08:00", { id: "OUTBOUND", lineId: "1", directionId: 0 }),
      buildLineTrip(["C", "437"], "08:00", { id: "INBOUND", lineId: "1", directionId: 1 }),
      buildLineTrip(["A", "B"], "08:00", { id: "LIMITED", lineId: "1L", directionId: 0 }),
      buildLineTrip(["A", "B"], "08:00", { id: "RAPID", lineId: "189", directionId: 0 }),
      buildLineTrip(["PLATFORM", "B"], "08:00", { id: "TRAIN", lineId: "RAIL", directionId: 0 }),
    ],
  });
});

test.each([
  ["1", ["1"]],
  ["1l", ["1L"]],
  ["A", ["189"]],
  ["A Line", ["189"]],
  ["Skyline", ["RAIL"]],
  ["189", []],
  ["L", []],
])("the line name %s names the lines %j", (lineName, expectedIds) => {
  const { lines } = listAdvisorySubjects(schedule, { selectors: [{ lineName }] });

  expect(lines.map(({ id }) => id)).toEqual(expectedIds);
});

test("a stop number is a stop code, not a stop id", () => {
  const { stops } = listAdvisorySubjects(schedule, { selectors: [{ stopCode: "437" }, { stopCode: "9" }] });

  expect(stops.map(({ id }) => id)).toEqual(["A"]);
});

test.each([
  [{ lineId: "1" }, ["A"], ["1", "1L"], true],
  [{ lineId: "1" }, [], ["1L"], false],
  [{ lineId: "1", stopId: "A" }, ["A"], ["1"], true],
  [{ lineId: "1", stopId: "A" }, [], ["1"], true],
  [{ lineId: "1", stopId: "A" }, ["B"], ["1"], false],
  [{ lineId: "1", stopId: "A" }, ["A"], ["1L"], false],
  [{ lineId: "1", stopId: "UNKNOWN" }, ["A"], ["1"], false],
  [{ lineId: "1", stopId: "UNKNOWN" }, [], ["1"], true],
  [{ lineId: "UNKNOWN", stopId: "A" }, ["A"], ["1"], false],
  [{ lineId: "1", directionId: 1 }, ["C"], ["1"], true],
  [{ lineId: "1", directionId: 1 }, ["A"], ["1"], false],
  [{ tripId: "INBOUND" }, [], ["1"], true],
  [{ tripId: "INBOUND" }, ["A"], ["1"], false],
  [{ tripId: "UNKNOWN" }, [], ["1"], false],
  [{ stopId: "PLATFORM" }, ["STATION"], ["RAIL"], true],
  [{ stopId: "A" }, [], ["1"], false],
  [{ stopId: "B", routeType: 1 }, ["B"], ["RAIL"], true],
  [{ stopId: "B", routeType: 1 }, ["B"], ["1"], false],
  [{ agencyId: "X" }, ["A"], ["1"], false],
])(
  "the selector %j on a screen with stops %j and lines %j matches: %s",
  (selector, stopIds, lineIds, isExpected) => {
    const advisories = parseRealtimeAlerts(encodeAlerts([{ selectors: [selector] }]), REQUEST);

    const match = matchAdvisories(schedule, advisories, {
      stops: stopIds.map((stopId) => findRootStop(schedule, stopId)),
      lines: lineIds.map((lineId) => findLine(schedule, lineId)),
    });

    expect(match.advisories.length > 0).toBe(isExpected);
  },
);
