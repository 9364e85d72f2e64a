/** Tests screens that are open while a sync replaces the schedule. It is Monday at 07:00. */
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import "../support/bottomSheetMock.js";
import { buildFeedZip } from "../support/feedBuilder.js";
import { buildTrip } from "../support/plannerFixtures.js";
import { renderApp } from "../support/renderApp.js";
import { pressButton } from "../support/screenActions.js";
import { createStalledRoute } from "../support/testServer.js";
import { FEED_PATH } from "../support/testSystem.js";

const OLD_TRIPS = [
  buildTrip("1", "X 07:05, Y 07:15"),
  buildTrip("2", "A 07:10, B 07:20, C 07:30", { id: "T" }),
];
const TRIP_PATH = "/trip/T?date=2027-01-11&startSec=25800";

/** Opens `path` during a stalled sync to `newTrips`, and resolves to the function that resumes the sync. */
async function openDuringSync(path, newTrips) {
  const { server } = await renderApp({ url: "/more", feed: { trips: OLD_TRIPS } });
  const { route, resumeResponse } = createStalledRoute(buildFeedZip({ trips: newTrips }));
  server.setRoute(FEED_PATH, route);
  await pressButton("Sync");
  await screen.findByText(/^[1-9]\d?%$/);
  await act(async () => router.push(path));
  await screen.findByText("Scheduled");
  return resumeResponse;
}

test.each([
  ["/line/2", "B, Drop-off only, 7:40 AM, in 40 min"],
  [TRIP_PATH, "B, 7:40 AM"],
])("%s follows a schedule in which every index differs", async (path, expectedLabel) => {
  const resumeSync = await openDuringSync(path, [buildTrip("2", "A 07:10, B 07:40", { id: "T" })]);

  resumeSync();

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("a line's timetable moves to the new main stop when its stop is removed", async () => {
  const resumeSync = await openDuringSync("/timetable/line/2?directionId=0&date=2027-01-11", [
    buildTrip("2", "N 07:12, C 07:30"),
  ]);

  resumeSync();

  expect(await screen.findByLabelText("Change stop, N")).toBeOnTheScreen();
});

test("a trip's alarm sheet does not keep an arrival time of the replaced schedule", async () => {
  const resumeSync = await openDuringSync(TRIP_PATH, [buildTrip("2", "A 07:10, C 07:22", { id: "T" })]);
  await pressButton("Set arrival alarm");
  await screen.findByText("7:25 AM");

  resumeSync();
  await waitFor(() => expect(screen.queryAllByText("7:25 AM").length).toBe(0));
  await pressButton("Set arrival alarm");

  expect(await screen.findByText("7:17 AM")).toBeOnTheScreen();
});
