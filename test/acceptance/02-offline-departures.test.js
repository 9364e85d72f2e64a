/** Acceptance check 2: departures for another date without a connection. */
import { screen } from "@testing-library/react-native";
import { parseLocalTime } from "../support/feedBuilder.js";
import { renderApp } from "../support/renderApp.js";
import { chooseDateTime, getLabels, pressButton, setOnline } from "../support/screenActions.js";
import { buildTrips, getDepartureLabels } from "../support/stopScreen.js";

test("offline, a stop shows tomorrow's departures from 06:00 with the first and last marked", async () => {
  const feed = {
    stops: [{ id: "A", name: "Ala Moana Center" }],
    services: [
      { id: "MONDAY", weekdays: "1000000" },
      { id: "TUESDAY", weekdays: "0100000" },
    ],
    trips: [
      ...buildTrips(["09:00"], { serviceId: "MONDAY" }),
      ...buildTrips(["06:15", "12:00", "22:45"], { serviceId: "TUESDAY" }),
    ],
  };
  const { adapters, server, restartApp } = await renderApp({
    feed,
    nowAt: parseLocalTime("07:00", "2027-01-11"),
  });
  await setOnline(adapters, false);
  await server.close();
  await restartApp();

  await pressButton(/^Ala Moana Center/);
  await chooseDateTime(parseLocalTime("06:00", "2027-01-12"));

  expect(getLabels(/^Change /)).toEqual(["Change date, Tomorrow", "Change time, 6:00 AM"]);
  expect(getDepartureLabels()).toEqual([
    "Line 2 to Waikiki, 6:15 AM, first of the day",
    "Line 2 to Waikiki, 12:00 PM",
    "Line 2 to Waikiki, 10:45 PM, last of the day",
  ]);
  expect(screen.getByLabelText(/Waikiki, 6:15 AM/)).toHaveTextContent(/First/);
  expect(screen.getByLabelText(/Waikiki, 10:45 PM/)).toHaveTextContent(/Last/);
});
