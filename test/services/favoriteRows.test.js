/** Tests the rows of the Favorites tab. */
import { findLine, findRootStop } from "../../src/schedule/lookup.js";
import { buildFavoriteRows, completeRouteRow } from "../../src/services/favoriteRows.js";
import { createTargetReference } from "../../src/services/favoriteTargets.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { formatLocalTime } from "../support/localTimes.js";

const FEED = {
  stops: [..."ABCD"].map((id) => ({ id })),
  services: [{ id: "ALL" }, { id: "ENDED", endDate: "2027-01-10" }, { id: "SATURDAY", weekdays: "0000010" }],
  trips: [buildLineTrip("ABC", "08:00"), buildLineTrip("ABC", "09:00", { lineId: "L2" })],
};
const ENDED_TRIPS = [
  buildLineTrip("ABC", "24:30", { serviceId: "ENDED" }),
  buildLineTrip("CD", "09:00", { lineId: "L2" }),
];

function createRouteTarget(from, toStopId) {
  return { kind: "route", from, to: { type: "stop", stopId: toStopId }, modes: ["bus"] };
}

/** Returns the favorite `name`, saved from the schedule of FEED. */
async function createFavorite(name) {
  const schedule = await buildSchedule(FEED);
  const stop = { kind: "stop", stop: findRootStop(schedule, "A"), mode: "bus", line: null };
  const targets = {
    stop,
    filteredStop: { ...stop, line: findLine(schedule, "L2") },
    lastStop: { ...stop, stop: findRootStop(schedule, "C") },
    line: { kind: "line", line: findLine(schedule, "L1") },
    route: createRouteTarget({ type: "stop", stopId: "A" }, "C"),
    shortRoute: createRouteTarget({ type: "stop", stopId: "A" }, "B"),
    locationRoute: createRouteTarget({ type: "currentLocation" }, "C"),
  };
  return { ...createTargetReference(schedule, "test", targets[name]), id: name, label: "" };
}

async function buildRows(name, { feed, at = parseLocalTime("07:00") } = {}) {
  const schedule = await buildSchedule({ ...FEED, ...feed });
  const query = { favorites: [await createFavorite(name)], at, walkingSpeedMps: 1.3 };
  const rows = buildFavoriteRows(schedule, query).map((row) =>
    row.emptyReason === "pending" ? completeRouteRow(schedule, row, at) : row,
  );
  return { schedule, query, rows };
}

/** Returns the row's `emptyReason` or, if it has none, its departure times. */
async function summarizeFavorite(name, options) {
  const [row] = (await buildRows(name, options)).rows;
  return row.emptyReason ?? row.departures.map(({ departureAt }) => formatLocalTime(departureAt)).join();
}

test.each([
  ["stop", "07:00", "01-11 08:00"],
  ["stop", "10:00", "01-12 08:00"],
  ["filteredStop", "07:00", "01-11 09:00"],
  ["lastStop", "07:00", "arrivalsOnly"],
  ["line", "08:01", "01-12 08:00"],
  ["route", "08:01", "01-11 09:00"],
  ["route", "10:00", "01-12 08:00"],
  ["locationRoute", "07:00", "needsLocation"],
])("%s at %s gives %s", async (name, time, expected) => {
  expect(await summarizeFavorite(name, { at: parseLocalTime(time) })).toBe(expected);
});

test.each([
  ["stop", "00:15", "01-11 00:30"],
  ["line", "00:15", "01-11 00:30"],
  ["route", "00:15", "01-11 00:30"],
  ["stop", "07:00", "stopNotServed"],
  ["filteredStop", "07:00", "stopNotServed"],
  ["line", "07:00", "lineNotRunning"],
  ["route", "07:00", "stopNotServed"],
])("%s at %s on the day after its last service day gives %s", async (name, time, expected) => {
  expect(await summarizeFavorite(name, { feed: { trips: ENDED_TRIPS }, at: parseLocalTime(time) })).toBe(
    expected,
  );
});

test.each(["stop", "line", "route"])(
  "%s is not reported as unserved when the schedule has ended",
  async (name) => {
    expect(await summarizeFavorite(name, { at: parseLocalTime("07:00", "2028-01-05") })).toBe(
      "scheduleEnded",
    );
  },
);

test.each(["stop", "line"])("%s finds a departure several days ahead", async (name) => {
  const trips = [buildLineTrip("ABC", "08:00", { serviceId: "SATURDAY" })];

  expect(await summarizeFavorite(name, { feed: { trips } })).toBe("01-16 08:00");
});

test.each([
  ["is removed", [], "lineNotAtStop"],
  ["skips the stop", [buildLineTrip("BC", "09:00", { lineId: "NEW" })], "lineNotAtStop"],
  ["changes its id", [buildLineTrip("ABC", "09:30", { lineId: "NEW" })], "01-11 09:30"],
])("a filtered stop shows no other line when its line %s", async (_change, lineTrips, expected) => {
  const feed = { lines: [{ id: "NEW", shortName: "L2" }], trips: [buildLineTrip("ABC"), ...lineTrips] };

  expect(await summarizeFavorite("filteredStop", { feed })).toBe(expected);
});

test("a route that is faster on foot has a walk and no departure", async () => {
  const { rows } = await buildRows("shortRoute");

  expect(rows).toMatchObject([
    { departures: [], emptyReason: null, itinerary: { legs: [{ type: "walk" }] } },
  ]);
});

test.each([
  ["keeps a route through its departure minute", { at: parseLocalTime("08:00") }, true],
  ["recomputes a route after its departure", { at: parseLocalTime("08:01") }, false],
  ["recomputes a route when the clock jumps back", { at: parseLocalTime("06:59") }, false],
  ["recomputes a route for another walking speed", { walkingSpeedMps: 0.6 }, false],
])("%s", async (_title, changes, isReused) => {
  const { schedule, query, rows } = await buildRows("route");

  expect(buildFavoriteRows(schedule, { ...query, ...changes }, rows) === rows).toBe(isReused);
});

test("a rename keeps the itinerary", async () => {
  const { schedule, query, rows } = await buildRows("route");
  const favorites = [{ ...query.favorites[0], label: "Work" }];

  expect(buildFavoriteRows(schedule, { ...query, favorites }, rows)).toMatchObject([
    { favorite: { label: "Work" }, emptyReason: null },
  ]);
});
