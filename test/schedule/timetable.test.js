/** Tests the timetable of a stop for one service day. */
import { buildTimetable, findNextTimetableTime, listTimetableStops } from "../../src/schedule/timetable.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { createTrip } from "../support/tripFixtures.js";

const scope = { stopId: "A", mode: "bus" };

async function buildHours(times, date, timezone) {
  const schedule = await buildSchedule({ timezone, trips: times.map((time) => createTrip(time)) });
  return buildTimetable(schedule, scope, { serviceDay: parseDay(date) }).hours;
}

test("keeps the hours after midnight at the end, apart from the same hours of the morning", async () => {
  expect(await buildHours(["28:10", "04:05", "04:59", "24:00"], "2027-01-11")).toMatchObject([
    { hour: 4, isNewDate: false, departures: [{ tripId: "T2" }, { tripId: "T3" }] },
    { hour: 0, isNewDate: true, departures: [{ tripId: "T4" }] },
    { hour: 4, isNewDate: false, departures: [{ tripId: "T1" }] },
  ]);
});

test("lists the repeated hour twice when the clocks go back", async () => {
  expect(await buildHours(["25:30", "26:15"], "2027-11-06", "America/Los_Angeles")).toMatchObject([
    { hour: 1, clockChangeMs: 0 },
    { hour: 1, clockChangeMs: -3_600_000 },
  ]);
});

test("omits the skipped hour when the clocks go forward", async () => {
  expect(await buildHours(["25:30", "26:15"], "2027-03-13", "America/Los_Angeles")).toMatchObject([
    { hour: 1, clockChangeMs: 0 },
    { hour: 3, clockChangeMs: 3_600_000 },
  ]);
});

test("marks every headsign of a line but its most frequent one", async () => {
  const schedule = await buildSchedule({
    trips: [
      createTrip("07:00", { lineId: "13", headsign: "Campus" }),
      createTrip("08:00", { lineId: "2", headsign: "Depot" }),
      createTrip("09:00", { lineId: "2", headsign: "Waikiki" }),
      createTrip("10:00", { lineId: "2", headsign: "Waikiki" }),
    ],
  });

  const { legend } = buildTimetable(schedule, scope, { serviceDay: parseDay("2027-01-11") });

  expect(legend.map(({ line, mark, headsign }) => `${line.id}${mark} ${headsign}`)).toEqual([
    "2 Waikiki",
    "2b Depot",
    "13 Campus",
  ]);
});

test("gives each of 30 headsigns its own mark", async () => {
  const trips = Array.from({ length: 30 }, (_value, index) =>
    createTrip("08:00", { headsign: `Gate ${index}` }),
  );

  const { legend } = buildTimetable(await buildSchedule({ trips }), scope, {
    serviceDay: parseDay("2027-01-11"),
  });

  expect(new Set(legend.map((entry) => entry.mark)).size).toBe(30);
});

test("has no next departure while one of the previous service day comes sooner", async () => {
  const schedule = await buildSchedule({ trips: [createTrip("05:00"), createTrip("25:00")] });
  const { hours } = buildTimetable(schedule, scope, { serviceDay: parseDay("2027-01-11") });

  expect(findNextTimetableTime(schedule, scope, { hours, at: parseLocalTime("00:30") })).toBeNull();
  expect(findNextTimetableTime(schedule, scope, { hours, at: parseLocalTime("01:01") })).toBe(
    parseLocalTime("05:00"),
  );
});

test("a line's timetable offers its boarding stops and starts at the first that most trips serve", async () => {
  const schedule = await buildSchedule({
    trips: ["XABC", "ABC", "ABC", "BC"].map((stopIds) => buildLineTrip(stopIds)),
  });
  const direction = { patterns: schedule.patterns };

  const { rows, mainStop } = listTimetableStops(schedule, { direction, serviceDay: parseDay("2027-01-11") });

  expect(rows.map(({ stop }) => stop.id)).toEqual(["X", "A", "B"]);
  expect(mainStop.id).toBe("A");
});
