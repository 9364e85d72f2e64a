// Tests the reasons that Stop detail gives for an empty list. The clock starts on Monday, 2027-01-11.
import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import { pressButton } from "../support/screenActions.js";
import { buildTrips, getDepartureLabels, renderStop } from "../support/stopScreen.js";

const trips = buildTrips(["09:00", "17:00"]);
const saturdayFeed = { services: [{ id: "ALL", weekdays: "0000010" }], trips };

test("names the next service date", async () => {
  await renderStop({ feed: saturdayFeed });

  expect(screen.getByText("The next service here is on Sat, Jan 16.")).toBeOnTheScreen();
});

test("shows the next service date's departures on request", async () => {
  await renderStop({ feed: saturdayFeed });

  await pressButton("Show that day");

  expect(getDepartureLabels()).toEqual([
    "Line 2 to Waikiki, 9:00 AM, first of the day",
    "Line 2 to Waikiki, 5:00 PM, last of the day",
  ]);
});

test("says that the last stop of every trip has arrivals only", async () => {
  await renderStop({ feed: { trips }, url: "/stop/B" });

  expect(screen.getByText("Arrivals only")).toBeOnTheScreen();
});

test("names the date on which the schedule ended", async () => {
  await renderStop({ feed: { services: [{ id: "ALL", endDate: "2027-01-09" }], trips } });

  expect(
    screen.getByText("This schedule ended on Jan 9, 2027. Sync to get the latest one."),
  ).toBeOnTheScreen();
});

test("leads from an unknown stop to the Stops tab", async () => {
  await renderApp({ feed: { trips }, url: "/stop/unknown" });
  await screen.findByText(/^This stop isn't in the current schedule/);

  await pressButton("Find a stop");

  expect(await screen.findByRole("tab", { name: "Stops" })).toBeSelected();
});
