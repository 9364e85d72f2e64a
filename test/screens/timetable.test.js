/** Tests a stop's timetable. 2027-01-08 is a Friday. */
import { screen } from "@testing-library/react-native";
import { parseLocalTime } from "../support/feedBuilder.js";
import { renderApp } from "../support/renderApp.js";
import {
  advanceClock,
  getLabels,
  getListLabels,
  pressButton,
  pressControl,
} from "../support/screenActions.js";
import { buildTrips, getDepartureLabels, renderStop } from "../support/stopScreen.js";

const feed = {
  services: [{ id: "ALL", weekdays: "1111100" }],
  trips: [
    ...buildTrips(["06:05", "24:45"]),
    ...buildTrips(["06:35"], { headsign: "Depot" }),
    ...buildTrips(["18:20"], { lineId: "13", headsign: "Campus" }),
  ],
};

async function openTimetable(time, date) {
  const app = await renderStop({ feed, nowAt: parseLocalTime(time, date) });
  await pressButton("Timetable");
  await screen.findByText(/^Timetable · /);
  return app;
}

test("after midnight, opens on the service day that is still running, with its late hours last", async () => {
  await openTimetable("00:30", "2027-01-09");

  expect(screen.getByText("Friday night")).toBeOnTheScreen();
  expect(getListLabels(/^\d+ [AP]M$/)).toEqual(["6 AM", "6 PM", "12 AM"]);
  expect(screen.getByText("After midnight · Sat, Jan 9")).toBeOnTheScreen();
});

test("moves the highlight to the next departure as time passes", async () => {
  const { adapters } = await openTimetable("06:05", "2027-01-08");
  expect(getLabels(/next departure/)).toEqual([
    "Line 2 to Waikiki, 6:05 AM, next departure, first of the day",
  ]);

  await advanceClock(adapters, 60_000);

  expect(getLabels(/next departure/)).toEqual(["Line 2 to Depot, 6:35 AM, next departure"]);
});

test("shows a minute with its headsign's mark and its line", async () => {
  await openTimetable("05:00", "2027-01-08");

  expect(screen.getByLabelText("Line 2 to Depot, 6:35 AM")).toHaveTextContent("35b2");
});

test("filters by line and then by headsign", async () => {
  await openTimetable("05:00", "2027-01-08");

  await pressControl("radio", /^Line 2,/);
  await pressControl("checkbox", "Only trips to Depot");

  expect(getDepartureLabels()).toEqual(["Line 2 to Depot, 6:35 AM, next departure"]);
});

test("opens the trip of an entry", async () => {
  await openTimetable("05:00", "2027-01-08");

  await pressButton("Line 13 to Campus, 6:20 PM");

  expect(await screen.findByLabelText("A, 6:20 PM, Your stop")).toBeOnTheScreen();
});

test("offers the next day with service on a day without any", async () => {
  await openTimetable("12:00", "2027-01-09");
  expect(screen.getByText("The next service here is on Mon, Jan 11.")).toBeOnTheScreen();

  await pressButton("Show that day");

  expect(getDepartureLabels()).toHaveLength(4);
});

test.each([
  "/timetable/stop/Z?date=2027-01-08",
  "/timetable/stop/A?date=2027-02-30",
  "/timetable/stop/A?date=2027-01-08&lineId=99",
  "/timetable/line/99?date=2027-01-08&directionId=0",
  "/timetable/line/2?date=2027-01-08&directionId=1",
])("says that %s is not found", async (url) => {
  await renderApp({ feed, url });

  expect(await screen.findByText("Timetable not found")).toBeOnTheScreen();
});
