/** Tests Line detail and the timetable that it opens. 2027-01-08 is a Friday. */
import { screen } from "@testing-library/react-native";
import { confirmPicker } from "../support/fakeViews.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { renderApp } from "../support/renderApp.js";
import {
  chooseDateTime,
  getLabels,
  getListLabels,
  pressButton,
  pressControl,
} from "../support/screenActions.js";
import { getDepartureLabels } from "../support/stopScreen.js";

const outbound = { lineId: "40", directionId: 0, headsign: "Makaha" };
const feed = {
  services: [{ id: "ALL", weekdays: "1111100" }],
  trips: [
    buildLineTrip("AC", "05:00", outbound),
    buildLineTrip("ABC", "24:25", outbound),
    buildLineTrip("CA", "06:00", { lineId: "40", directionId: 1, headsign: "Ala Moana" }),
    buildLineTrip("AB", "05:30", { lineId: "2" }),
  ],
};

async function renderLine(time, date) {
  await renderApp({ feed, url: "/line/40", nowAt: parseLocalTime(time, date) });
  await screen.findByText("Scheduled");
}

function getStopLabels() {
  return getListLabels(/^[A-C], /);
}

test("at 00:30 on Saturday, shows Friday night's last trip and its remaining stops", async () => {
  await renderLine("00:30", "2027-01-09");

  expect(getLabels(/^(First|Last) trip/)).toEqual([
    "First trip, Friday night, 5:00 AM, From A",
    "Last trip, Friday night, 12:25 AM, From A",
  ]);
  expect(getStopLabels()).toEqual([
    "A, Nothing in the next 24 hours",
    "B, Some trips only, 12:35 AM, in 5 min",
    "C, Drop-off only, 12:45 AM, in 15 min",
  ]);
});

test("opens the last trip", async () => {
  await renderLine("00:30", "2027-01-09");

  await pressButton(/^Last trip/);

  expect(await screen.findByText("Friday night · Sat, Jan 9")).toBeOnTheScreen();
});

test("switches to the other direction by its headsign", async () => {
  await renderLine("04:00", "2027-01-08");

  await pressControl("radio", "To Ala Moana");

  expect(getStopLabels()).toEqual(["C, 6:00 AM", "A, Drop-off only, 6:10 AM"]);
});

test("offers the next date with service", async () => {
  await renderLine("12:00", "2027-01-09");
  expect(screen.getByText(/The next service is on Mon, Jan 11\./)).toBeOnTheScreen();

  await pressButton("Show that day");

  expect(getStopLabels()[0]).toBe("A, 5:00 AM");
});

test("opens a stop with the line's filter and the chosen time", async () => {
  await renderLine("12:00", "2027-01-08");
  await chooseDateTime(parseLocalTime("04:00", "2027-01-12"));

  await pressButton(/^A, /);

  await screen.findByRole("radio", { name: /^Line 40/, checked: true });
  expect(getDepartureLabels()).toEqual([
    "Line 40 to Makaha, 5:00 AM, first of the day",
    "Line 40 to Makaha, 12:25 AM, Wed, Jan 13, last of the day",
  ]);
});

test("opens the direction's timetable on the running service day, at a stop that the rider can change", async () => {
  await renderLine("00:30", "2027-01-09");
  await pressButton("Timetable");

  await pressButton("Change stop, A");
  await pressControl("radio", "B, Some trips only");

  expect(screen.getByText("Friday night")).toBeOnTheScreen();
  expect(getDepartureLabels()).toEqual([
    "Line 40 to Makaha, 12:35 AM, next departure, first of the day, last of the day",
  ]);
});

test("says that an unknown line is not found", async () => {
  await renderApp({ feed, url: "/line/41" });

  expect(await screen.findByText("Line not found")).toBeOnTheScreen();
});

test("a line's timetable shows another date from the stop at which that date's trips start", async () => {
  const services = [...feed.services, { id: "SATURDAY", weekdays: "0000010" }];
  const trips = [...feed.trips, buildLineTrip("BC", "09:00", { ...outbound, serviceId: "SATURDAY" })];
  await renderApp({ feed: { services, trips }, url: "/timetable/line/40?directionId=0&date=2027-01-11" });

  await pressButton(/^Change date/);
  await confirmPicker(parseLocalTime("12:00", "2027-01-16"));

  expect(screen.getByLabelText("Change stop, B")).toBeOnTheScreen();
  expect(getDepartureLabels()).toEqual(["Line 40 to Makaha, 9:00 AM, first of the day, last of the day"]);
});
