/** Tests Trip detail, opened from the departures of stop A. */
import { screen } from "@testing-library/react-native";
import "../support/bottomSheetMock.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { renderApp } from "../support/renderApp.js";
import { getListLabels, pressButton, pressControl } from "../support/screenActions.js";
import { renderStop } from "../support/stopScreen.js";

async function openTrip(trips) {
  await renderStop({ feed: { trips }, nowAt: parseLocalTime("07:00") });
  await pressButton(/^Line L1 to /);
  await screen.findByLabelText(/Your stop/);
}

function getRowLabels() {
  return getListLabels(/^([A-Z], |Continues)/);
}

test("starts at the boarding stop and shows the earlier stops on request", async () => {
  await openTrip([buildLineTrip("XAB", "07:20")]);
  expect(getRowLabels()).toEqual(["A, 7:30 AM, in 30 min, Your stop", "B, 7:40 AM"]);

  await pressButton("Show 1 earlier stop");

  expect(getRowLabels()).toEqual(["X, 7:20 AM", "A, 7:30 AM, in 30 min, Your stop", "B, 7:40 AM"]);
});

test("goes on through a stay-on-board join", async () => {
  await openTrip([
    buildLineTrip("AB", "08:00", { blockId: "1" }),
    buildLineTrip("BC", "08:11", { blockId: "1", lineId: "66", headsign: "Kailua" }),
  ]);

  expect(getRowLabels()).toEqual([
    "A, 8:00 AM, Your stop",
    "B, 8:10 AM, Leaves 8:11 AM",
    "Continues as Line 66, Stay on board for Kailua",
    "C, 8:21 AM",
  ]);
});

test("shows a chain's fourth trip on request", async () => {
  await openTrip(
    ["AB", "BC", "CD", "DE"].map((stopIds, index) =>
      buildLineTrip(stopIds, `08:${index}0`, { blockId: "1" }),
    ),
  );
  expect(screen.queryByLabelText("E, 8:40 AM")).not.toBeOnTheScreen();

  await pressButton("Show later stops");

  expect(screen.getByLabelText("E, 8:40 AM")).toBeOnTheScreen();
});

test("marks approximate times and stops without pickup or drop-off", async () => {
  const stopTimes = [
    ["A", "08:00"],
    ["B", ""],
    ["C", "08:20", { pickupType: 1 }],
    ["D", "08:30", { dropOffType: 1 }],
    ["E", "08:40", { pickupType: 1, dropOffType: 1 }],
    ["F", "08:50", { pickupType: 1 }],
  ];

  await openTrip([{ stopTimes }]);

  expect(getRowLabels()).toEqual([
    "A, 8:00 AM, Your stop",
    "B, about 8:10 AM",
    "C, 8:20 AM, Drop-off only",
    "D, 8:30 AM, Pickup only",
    "E, 8:40 AM, No pickup or drop-off",
    "F, 8:50 AM",
  ]);
});

test("offers an alarm for a later stop", async () => {
  await openTrip([buildLineTrip("XABC", "08:00")]);

  await pressButton("Set arrival alarm");
  await pressControl("radio", /^B/);

  expect(screen.getByText(/8:15 AM/)).toBeOnTheScreen();
});

test("says that a trip is not found on a date when it does not run", async () => {
  await renderApp({
    feed: { trips: [buildLineTrip("AB", "08:00")] },
    url: "/trip/T1?date=2028-01-11&startSec=28800",
  });

  expect(await screen.findByText("Trip not found")).toBeOnTheScreen();
});
