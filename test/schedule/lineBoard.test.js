/** Tests a line's stop list with its next times. */
import { buildLineBoard } from "../../src/schedule/lineBoard.js";
import { listLineDirections } from "../../src/schedule/lineDirections.js";
import { formatIsoDate } from "../../src/utils/calendarDays.js";
import { buildSchedule, parseLocalTime } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { formatLocalTime } from "../support/localTimes.js";

const services = [{ id: "TUESDAY", weekdays: "0100000" }];

/** The default `date`, 2027-01-11, is a Monday. */
async function buildBoard(trips, time, date) {
  const schedule = await buildSchedule({ services, trips });
  const [direction] = listLineDirections(schedule, schedule.lines[0]);
  return buildLineBoard(schedule, { direction, at: parseLocalTime(time, date) });
}

function formatRows({ rows }) {
  return rows.map(({ stop, nextTime }) => `${stop.id} ${nextTime && formatLocalTime(nextTime.at)}`);
}

test("lists only the stops that are served on the date", async () => {
  const board = await buildBoard(
    [buildLineTrip("AC"), buildLineTrip("ABC", "09:00", { serviceId: "TUESDAY" })],
    "07:00",
  );

  expect(formatRows(board)).toEqual(["A 01-11 08:00", "C 01-11 08:10"]);
});

test("marks the stops that only some trips serve", async () => {
  const board = await buildBoard([buildLineTrip("AC"), buildLineTrip("ACD"), buildLineTrip("ABCD")], "07:00");

  expect(board.rows.map((row) => row.coverage)).toEqual(["all", "some", "all", "most"]);
});

test("gives each stop the time of whichever trip reaches it next", async () => {
  const board = await buildBoard([buildLineTrip("ABC", "08:00"), buildLineTrip("ABC", "09:00")], "08:10");

  expect(formatRows(board)).toEqual(["A 01-11 09:00", "B 01-11 08:10", "C 01-11 08:20"]);
});

test("takes the time of a trip that overtakes an earlier one", async () => {
  const slowTrip = {
    stopTimes: [
      ["A", "07:50"],
      ["B", "08:30"],
    ],
  };

  expect(formatRows(await buildBoard([slowTrip, buildLineTrip("AB", "08:00")], "07:00"))).toEqual([
    "A 01-11 07:50",
    "B 01-11 08:10",
  ]);
});

test("takes the next time from a pattern that runs only on the next day", async () => {
  const board = await buildBoard(
    [buildLineTrip("AC"), buildLineTrip("ABC", "05:00", { serviceId: "TUESDAY" })],
    "22:00",
  );

  expect(formatRows(board)).toEqual(["A 01-12 05:00", "C 01-12 05:20"]);
});

test("prefers a departure to the earlier arrival of a trip that ends at the stop", async () => {
  const board = await buildBoard([buildLineTrip("AB", "08:00"), buildLineTrip("ABC", "09:00")], "07:00");

  expect(formatRows(board)[1]).toBe("B 01-11 09:10");
});

test("lists a loop's terminus twice, with its departure and its arrival", async () => {
  const board = await buildBoard([buildLineTrip("ABA")], "07:00");

  expect(formatRows(board)).toEqual(["A 01-11 08:00", "B 01-11 08:10", "A 01-11 08:20"]);
  expect(board.rows.map((row) => row.nextTime.isArrival)).toEqual([false, false, true]);
});

test.each([
  ["00:30", "2027-01-11"],
  ["00:31", "2027-01-12"],
])("at %s, with the last boarding at 00:30, the service day is %s", async (time, expectedDate) => {
  const board = await buildBoard([buildLineTrip("ABC", "24:20")], time, "2027-01-12");

  expect(formatIsoDate(board.serviceDay)).toBe(expectedDate);
});

test("gives the first and the last trip their own origins", async () => {
  const { firstTrip, lastTrip } = await buildBoard(
    [buildLineTrip("BC", "05:00"), buildLineTrip("ABC", "23:00")],
    "12:00",
  );

  expect([firstTrip.stop.id, formatLocalTime(firstTrip.departureAt)]).toEqual(["B", "01-11 05:00"]);
  expect([lastTrip.stop.id, formatLocalTime(lastTrip.departureAt)]).toEqual(["A", "01-11 23:00"]);
});

test("on a day without service, keeps the stops and gives the next day with service", async () => {
  const board = await buildBoard(
    [buildLineTrip("AB", "08:00", { serviceId: "TUESDAY" })],
    "12:00",
    "2027-01-09",
  );

  expect(formatRows(board)).toEqual(["A null", "B null"]);
  expect(formatLocalTime(board.nextSpan.firstAt)).toBe("01-12 08:00");
});
