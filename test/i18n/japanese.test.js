/** Tests the formats in Japanese. Local times are on Monday, 2027-01-11. */
import { listLandmarks } from "../../src/config/landmarks.js";
import { formatCatalogName } from "../../src/i18n/catalogFormats.js";
import { formatEndpointName } from "../../src/i18n/itineraryFormats.js";
import { formatDateTime, formatShortDate, formatTime } from "../../src/i18n/timeFormats.js";
import { getTranslator } from "../../src/i18n/translator.js";
import { searchLandmarks } from "../../src/schedule/landmarkSearch.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { parseLocalTime } from "../support/feedBuilder.js";

const TIMEZONE = "Pacific/Honolulu";
const t = getTranslator("ja");

// 午前12:05 can mean either noon or midnight in Japanese.
test.each([
  ["00:05", "午前0:05"],
  ["11:59", "午前11:59"],
  ["12:05", "午後0:05"],
  ["23:59", "午後11:59"],
])("%s is %s on the 12-hour clock, whose hours start at 0", (time, expectedText) => {
  expect(formatTime(t, TIMEZONE, parseLocalTime(time))).toBe(expectedText);
});

test("a date and time starts with the year", () => {
  expect(formatDateTime(t, TIMEZONE, parseLocalTime("18:05"))).toBe("2027年1月11日 午後6:05");
});

test.each([
  ["2027-01-11", "1月11日(月)"],
  ["2027-12-26", "12月26日(日)"],
])("the short date of %s is %s", (isoDate, expectedText) => {
  expect(formatShortDate(t, parseDay(isoDate))).toBe(expectedText);
});

test.each(["feeds.example.org", "{{name}}.zip", "constructor"])(
  "the name %s, which is not in the catalog, is unchanged",
  (name) => {
    expect(formatCatalogName(t, name)).toBe(name);
  },
);

test("a landmark endpoint has its Japanese name", () => {
  expect(formatEndpointName(t, { name: "Chinatown", stop: null })).toBe("チャイナタウン");
});

test("a stop that shares a landmark's name keeps the feed's name", () => {
  expect(formatEndpointName(t, { name: "Chinatown", stop: { id: "A" } })).toBe("Chinatown");
});

test("every landmark is the first search result for its Japanese name", () => {
  const unmatchedLandmarks = listLandmarks("honolulu").filter(
    (landmark) => searchLandmarks("honolulu", formatCatalogName(t, landmark.name))[0] !== landmark,
  );

  expect(unmatchedLandmarks).toEqual([]);
});
