/** Opens and reads Stop detail in screen tests. */
import { screen } from "@testing-library/react-native";
import { renderApp } from "./renderApp.js";
import { getLabels } from "./screenActions.js";

/** Returns one trip from stop A to stop B for each of `times`, by default of line 2 to Waikiki. */
export function buildTrips(times, tripFields = {}) {
  return times.map((time) => ({
    lineId: "2",
    headsign: "Waikiki",
    stopTimes: [
      ["A", time],
      ["B", `${time}:50`],
    ],
    ...tripFields,
  }));
}

/** Takes the options of `renderApp`, launches the app at stop A and waits for its departures. */
export async function renderStop(options) {
  const app = await renderApp({ url: "/stop/A", ...options });
  await screen.findByText("Scheduled");
  return app;
}

export function getDepartureLabels() {
  return getLabels(/^Line \S+ to /);
}

export function findDeparture(time) {
  return screen.findByLabelText(new RegExp(`^Line 2 to Waikiki.*${time}`));
}
