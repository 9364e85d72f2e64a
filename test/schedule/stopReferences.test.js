/** Tests how a saved stop resolves in a later schedule. */
import { createStopReference, resolveStopReference } from "../../src/schedule/stopReferences.js";
import { METERS_PER_DEGREE } from "../../src/utils/geo.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";

const REFERENCE = { id: "A", code: "983", name: "King St", lat: 21.3, lon: -157.85 };

function describeStop(id, code, offsetM, fields = {}) {
  return { id, code, name: "King St", lat: REFERENCE.lat + offsetM / METERS_PER_DEGREE, ...fields };
}

function buildStopSchedule(stops) {
  return buildSchedule({ stops, trips: [buildLineTrip([...stops.map(({ id }) => id), "Z"])] });
}

test("stores the id, code, name and position, and no index", async () => {
  const schedule = await buildStopSchedule([describeStop("A", "983", 0)]);

  expect(createStopReference(schedule.stops.find(({ id }) => id === "A"))).toEqual(REFERENCE);
});

test.each([
  ["prefers the id to the code", [describeStop("B", "983", 0), describeStop("A", "1", 499)], "A"],
  ["matches the code after an id change", [describeStop("B", "983", 499)], "B"],
  ["skips an id reused beyond 500 m", [describeStop("A", "1", 501), describeStop("B", "983", 9)], "B"],
  ["rejects a code reused beyond 500 m", [describeStop("B", "983", 501)], null],
  [
    "takes the nearest of two code matches",
    [describeStop("B", "983", 300), describeStop("C", "983", 9)],
    "C",
  ],
  ["never matches the name", [describeStop("B", "984", 9)], null],
  [
    "gives the station of a matched platform",
    [describeStop("S", "", 9), describeStop("B", "983", 0, { parentId: "S" })],
    "S",
  ],
])("%s", async (_title, stops, expectedId) => {
  const schedule = await buildStopSchedule(stops);

  expect(resolveStopReference(schedule, REFERENCE)?.id ?? null).toBe(expectedId);
});

test("never matches an empty code", async () => {
  const schedule = await buildStopSchedule([describeStop("B", "", 0)]);

  expect(resolveStopReference(schedule, { ...REFERENCE, code: "" })).toBeNull();
});

test("prefers a served code match to an id match without service", async () => {
  const schedule = await buildStopSchedule([describeStop("A", "983", 0), describeStop("B", "983", 300)]);

  expect(resolveStopReference(schedule, REFERENCE, ({ id }) => id === "B").id).toBe("B");
});
