/** Reaches and uses the alarm sheet in screen tests. The clock starts on Monday at 07:00. */
import "./bottomSheetMock.js";
import { screen, waitFor } from "@testing-library/react-native";
import { buildStops, buildTrip } from "./plannerFixtures.js";
import { openFirstItinerary, renderSearch } from "./plannerScreen.js";
import { pressButton } from "./screenActions.js";

const DEFAULT_TRIPS = [buildTrip("2", "A 07:02, Z 07:20", { headsign: "Waikiki" })];

export async function openAlarmSheet() {
  await pressButton("Set arrival alarm");
  await screen.findByRole("heading", { name: "Arrival alarm" });
}

/** Takes `trips` and the options of `renderApp`, and opens the sheet for the first itinerary from A to Z. */
export async function renderAlarmSheet({ trips = DEFAULT_TRIPS, ...options } = {}) {
  const feed = { stops: buildStops({ A: 0, B: 4000, Z: 8000 }), trips };
  const app = await renderSearch({ feed, ...options });
  await openFirstItinerary();
  await openAlarmSheet();
  return app;
}

export function waitForSheetToClose() {
  return waitFor(() => expect(screen.queryAllByText("Arrival alarm").length).toBe(0));
}

/** Like `renderAlarmSheet`, and sets the alarm with the default lead time. */
export async function renderWithAlarm(options) {
  const app = await renderAlarmSheet(options);
  await pressButton("Set");
  await waitForSheetToClose();
  return app;
}
