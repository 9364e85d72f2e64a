/** Tests the date-time field of Stop detail. At 20:00 on Monday in Honolulu, the device's date is already Tuesday. */
import { screen } from "@testing-library/react-native";
import { cancelPicker, confirmPicker, queryPicker } from "../support/fakeViews.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { advanceClock, chooseDateTime, getLabels, pressButton } from "../support/screenActions.js";
import { buildTrips, getDepartureLabels, renderStop } from "../support/stopScreen.js";

const feed = { trips: buildTrips(["05:00", "12:00", "20:30", "23:00"]) };
const nowAt = parseLocalTime("20:00", "2027-01-11");

const getFieldLabels = () => getLabels(/^Change (date|time)/);

test("shows the current date and time in the agency's time zone, not the device's", async () => {
  await renderStop({ feed, nowAt });

  expect(new Date(nowAt).getDate()).toBe(12);
  expect(getFieldLabels()).toEqual(["Change date, Today", "Change time, 8:00 PM"]);
});

test("opens the picker in the agency's time zone", async () => {
  await renderStop({ feed, nowAt });

  await pressButton(/^Change date/);

  expect(queryPicker().props).toMatchObject({ mode: "date", valueAt: nowAt, timezone: "Pacific/Honolulu" });
});

test("keeps the time when the date changes", async () => {
  await renderStop({ feed, nowAt });

  await pressButton(/^Change date/);
  await confirmPicker(parseLocalTime("00:00", "2027-01-20"));

  expect(getFieldLabels()).toEqual(["Change date, Wed, Jan 20", "Change time, 8:00 PM"]);
});

test("keeps the date when the time changes", async () => {
  await renderStop({ feed, nowAt });

  await pressButton(/^Change time/);
  await confirmPicker(parseLocalTime("06:00", "2027-01-11"));

  expect(getFieldLabels()).toEqual(["Change date, Today", "Change time, 6:00 AM"]);
  expect(getDepartureLabels()[0]).toBe("Line 2 to Waikiki, 12:00 PM");
});

test("keeps following the clock when the picker is cancelled", async () => {
  await renderStop({ feed, nowAt });

  await pressButton(/^Change time/);
  await cancelPicker();

  expect(queryPicker()).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Now" })).toBeDisabled();
});

test("keeps a chosen time as the clock advances", async () => {
  const { adapters } = await renderStop({ feed, nowAt });
  await chooseDateTime(parseLocalTime("06:00", "2027-01-12"));

  await advanceClock(adapters, 300_000);

  expect(getFieldLabels()).toEqual(["Change date, Tomorrow", "Change time, 6:00 AM"]);
});

test("returns to the current departures on Now", async () => {
  await renderStop({ feed, nowAt });
  await chooseDateTime(parseLocalTime("06:00", "2027-01-12"));

  await pressButton("Now");

  expect(getDepartureLabels()[0]).toBe("Line 2 to Waikiki, 8:30 PM, in 30 min");
});
