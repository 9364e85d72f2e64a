/** Tests the English formats of times, departures, distances and errors. */
import { describeDeparture, formatDepartureStatus } from "../../src/i18n/departureFormats.js";
import {
  formatCountdown,
  formatDuration,
  formatServiceDay,
  formatServiceTime,
  formatTime,
} from "../../src/i18n/timeFormats.js";
import { getTranslator } from "../../src/i18n/translator.js";
import { formatDistance, formatError } from "../../src/i18n/valueFormats.js";
import { AppError } from "../../src/utils/AppError.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { parseLocalTime } from "../support/feedBuilder.js";

const TIMEZONE = "Pacific/Honolulu";
const t = getTranslator("en");

test.each([
  ["00:05", "12:05 AM"],
  ["06:05:59", "6:05 AM"],
  ["12:00", "12:00 PM"],
  ["23:59", "11:59 PM"],
])("formatTime shows %s as %s", (time, expectedText) => {
  expect(formatTime(t, TIMEZONE, parseLocalTime(time))).toBe(expectedText);
});

test.each([
  ["06:57", "3 min ago"],
  ["07:00:40", "now"],
  ["07:07", "in 7 min"],
  ["07:59", "in 59 min"],
  ["08:00", null],
])("at 07:00 the countdown to %s is %s", (time, expectedText) => {
  expect(formatCountdown(t, parseLocalTime(time), parseLocalTime("07:00"))).toBe(expectedText);
});

test.each([
  [61, "2 min"],
  [3600, "1 hr"],
  [3900, "1 hr 5 min"],
])("formatDuration shows %d s as %s", (durationSec, expectedText) => {
  expect(formatDuration(t, durationSec)).toBe(expectedText);
});

test.each([
  [107, false, "350 ft"],
  [644, false, "0.4 mi"],
  [107, true, "110 m"],
  [998, true, "1.0 km"],
  [25_400, true, "25 km"],
])("formatDistance shows %d m with isMetric %s as %s", (distanceM, isMetric, expectedText) => {
  expect(formatDistance(t, distanceM, isMetric)).toBe(expectedText);
});

test("a service day that is still running after midnight is named as a night", () => {
  const saturday = parseDay("2027-01-16");

  expect(formatServiceDay(t, saturday - 1, { localDay: saturday, currentDay: saturday })).toBe(
    "Friday night",
  );
});

test("a departure after midnight has its date and its countdown", () => {
  const status = formatDepartureStatus(t, TIMEZONE, parseLocalTime("00:10", "2027-01-12"), {
    nowAt: parseLocalTime("23:50"),
  });

  expect(status).toBe("Tomorrow, in 20 min");
});

test("a list for another date names a later date in full", () => {
  const view = { nowAt: parseLocalTime("07:00"), viewedDay: parseDay("2027-01-12") };

  expect(formatDepartureStatus(t, TIMEZONE, parseLocalTime("00:10", "2027-01-13"), view)).toBe("Wed, Jan 13");
});

test("a departure reads as one sentence", () => {
  const departure = {
    departureAt: parseLocalTime("07:07"),
    line: { shortName: "2" },
    headsign: "WAIKIKI",
    isApproximate: true,
    isLast: true,
  };

  expect(describeDeparture(t, TIMEZONE, departure, "in 7 min")).toBe(
    "Line 2 to Waikiki, about 7:07 AM, in 7 min, last of the day",
  );
});

test("a placeholder inside a value stays literal", () => {
  expect(t("stopDetail.departure", { line: "{{headsign}} $&", headsign: "Kalihi" })).toBe(
    "{{headsign}} $& to Kalihi",
  );
});

test.each([new TypeError("x is undefined"), new AppError("UNKNOWN_CODE", "technical text")])(
  "formatError hides %s",
  (error) => {
    expect(formatError(t, error)).toBe("Something went wrong. Try again.");
  },
);

test("a service day's time after midnight has its weekday", () => {
  expect(formatServiceTime(t, TIMEZONE, parseLocalTime("00:42"), parseDay("2027-01-10"))).toBe(
    "12:42 AM Mon",
  );
});
