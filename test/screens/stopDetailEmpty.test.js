/** Tests the reasons that Stop detail gives for an empty list. The clock starts on Monday, 2027-01-11. */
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

describe("after the schedule's end", () => {
  const endedFeed = { services: [{ id: "ALL", endDate: "2027-01-09" }], trips };

  test("names the end date once", async () => {
    await renderApp({ feed: endedFeed, url: "/stop/A" });
    await screen.findByText("No times for this date");

    expect(screen.getAllByText(/Jan 9, 2027/)).toHaveLength(1);
  });

  test("does not claim that there is no service", async () => {
    await renderApp({ feed: endedFeed, url: "/stop/A" });
    await screen.findByText("No times for this date");

    expect(screen.queryByText("No service")).not.toBeOnTheScreen();
  });

  test("leads to Sync", async () => {
    await renderApp({ feed: endedFeed, url: "/stop/A" });

    await pressButton("Get the latest schedule");

    expect(await screen.findByRole("button", { name: "Sync" })).toBeOnTheScreen();
  });
});

test("leads from an unknown stop to the Stops tab", async () => {
  await renderApp({ feed: { trips }, url: "/stop/unknown" });
  await screen.findByText(/^This stop isn't in the current schedule/);

  await pressButton("Find a stop");

  expect(await screen.findByRole("tab", { name: "Stops" })).toBeSelected();
});
