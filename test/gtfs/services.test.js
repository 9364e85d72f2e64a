/** Calendars, the feed's date range and its time zone. */
import { formatIsoDate } from "../../src/utils/calendarDays.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { STOP_TIMES, importFiles, listWarnings } from "./importHelpers.js";

const trips = [{ stopTimes: STOP_TIMES }];
const EXCEPTIONS_HEADER = "service_id,date,exception_type\n";

function importService(service, description) {
  return buildSchedule({ services: [{ id: "ALL", ...service }], trips, ...description });
}

function listFeedDates({ feed }) {
  return [feed.firstServiceDay, feed.lastServiceDay].map(formatIsoDate);
}

test("bounds the feed by the first and last dates on which a trip runs", async () => {
  const schedule = await importService({ weekdays: "1000000", removedDates: ["2027-01-04"] });

  expect(listFeedDates(schedule)).toEqual(["2027-01-11", "2027-12-27"]);
});

test.each([
  ["2027-06-30", "2027-06-30"],
  ["2028-06-30", "2027-12-31"],
  ["June 30", "2027-12-31"],
])("with the feed_end_date %s, is valid through %s", async (feedEndDate, expectedDate) => {
  const { feed } = await importService({}, { feedEndDate });

  expect(formatIsoDate(feed.validThroughDay)).toBe(expectedDate);
});

test("reports a feed_info.txt whose header is not recognized", async () => {
  const schedule = await importFiles({ "feed_info.txt": "Feed Version,Feed End Date\n1,20270630\n" });

  expect(listWarnings(schedule)).toEqual([["INVALID_ROW", "feed_info.txt", 1]]);
});

test("reads a feed that has only calendar_dates.txt", async () => {
  const schedule = await importFiles({
    "calendar.txt": undefined,
    "calendar_dates.txt": `${EXCEPTIONS_HEADER}ALL,20270305,1\nALL,20270301,1\n`,
  });

  expect(listFeedDates(schedule)).toEqual(["2027-03-01", "2027-03-05"]);
});

test("keeps the first of two exceptions for one service and date", async () => {
  const schedule = await importFiles({
    "calendar_dates.txt": `${EXCEPTIONS_HEADER}ALL,20270118,2\nALL,2027-01-18,1\n`,
  });

  expect(schedule.services).toMatchObject([{ addedDays: [], removedDays: [20836] }]);
});

test("stores a calendar that ends in the year 9999 as one rule", async () => {
  const schedule = await importService({ weekdays: "1111100", endDate: "9999-12-31" });

  expect(schedule.services).toEqual([
    { weekdayMask: 31, startDay: 20819, endDay: 2932896, addedDays: [], removedDays: [] },
  ]);
});

test("drops a trip that never runs, and its stops, without a warning", async () => {
  const schedule = await buildSchedule({
    services: [{ id: "NEVER", weekdays: "0000000" }],
    trips: [
      ...trips,
      {
        serviceId: "NEVER",
        stopTimes: [
          ["A", "09:00"],
          ["C", "09:10"],
        ],
      },
    ],
  });

  expect(schedule).toMatchObject({
    trips: { ids: ["T1"] },
    stops: [{ id: "A" }, { id: "B" }],
    feed: { warnings: [] },
  });
});

test("rejects a feed in which no trip runs", async () => {
  await expect(importService({ endDate: "2026-12-31" })).rejects.toMatchObject({ code: "EMPTY_FEED" });
});

test.each([
  ["start_date", "1/2/2027", { startDate: "1/2/2027" }],
  ["end_date", "20270230", { endDate: "2027-02-30" }],
  ["monday", "Y", { weekdays: "Y111100" }],
])("rejects the %s %s and names the cell", async (column, value, service) => {
  await expect(importService(service)).rejects.toMatchObject({
    code: "INVALID_VALUE",
    details: { fileName: "calendar.txt", row: 2, column, value },
  });
});

test("takes the time zone of the first agency", async () => {
  const schedule = await importFiles({
    "agency.txt": "agency_id,agency_timezone\nZ,Asia/Tokyo\nA,Europe/Riga\n",
  });

  expect(schedule.feed.timezone).toBe("Asia/Tokyo");
});

test.each(["Hawaii Time", ""])("rejects the time zone %p", async (timezone) => {
  await expect(buildSchedule({ timezone, trips })).rejects.toMatchObject({
    code: "INVALID_VALUE",
    message: `agency.txt, row 2: agency_timezone must be an IANA time zone, got "${timezone}"`,
  });
});

test("reports a trip whose service_id is in neither calendar file", async () => {
  const schedule = await importFiles({ "trips.txt": "route_id,service_id,trip_id\nL1,ALL,T1\nL1,all,T2" });

  expect(listWarnings(schedule)).toEqual([["UNKNOWN_SERVICE", "trips.txt", 1]]);
});
