/** Tests the directions of a line and their names. */
import { formatDirection } from "../../src/i18n/lineFormats.js";
import { getTranslator } from "../../src/i18n/translator.js";
import { listDirectionNames } from "../../src/schedule/lineDirections.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";

async function listMondayNames(feed) {
  const schedule = await buildSchedule(feed);
  const names = listDirectionNames(schedule, schedule.lines[0], parseDay("2027-01-11"));
  return names.map((name) => formatDirection(getTranslator("en"), name));
}

test("names a direction by its most frequent headsign", async () => {
  const trips = ["Depot", "Makaha", "Makaha"].map((headsign) => buildLineTrip("AB", "08:00", { headsign }));

  expect(await listMondayNames({ trips })).toEqual(["To Makaha"]);
});

test("names both of two equal branches", async () => {
  const trips = [
    buildLineTrip("ABC", "08:00", { headsign: "Ashmont" }),
    buildLineTrip("ABD", "08:10", { headsign: "Braintree" }),
  ];

  expect(await listMondayNames({ trips })).toEqual(["To Ashmont / Braintree"]);
});

test("ignores the headsigns of other days", async () => {
  const services = [{ id: "SUNDAY", weekdays: "0000001" }];
  const trips = [
    buildLineTrip("AB", "08:00", { headsign: "Campus" }),
    buildLineTrip("AB", "08:00", { headsign: "Beach", serviceId: "SUNDAY" }),
  ];

  expect(await listMondayNames({ services, trips })).toEqual(["To Campus"]);
});

test("derives directions from the stop order, and names them by last stop without headsigns", async () => {
  expect(await listMondayNames({ trips: [buildLineTrip("ABC"), buildLineTrip("CBA")] })).toEqual([
    "To C",
    "To A",
  ]);
});

test("derives directions that stop at opposite curbs", async () => {
  const stops = [
    { id: "A", lat: 21.3 },
    { id: "B", lat: 21.31 },
    { id: "Y", lat: 21.3101 },
    { id: "Z", lat: 21.3001 },
  ];

  expect(await listMondayNames({ stops, trips: [buildLineTrip("AB"), buildLineTrip("YZ")] })).toEqual([
    "To B",
    "To Z",
  ]);
});

test("tells the two directions of a loop apart by a stop on the way", async () => {
  expect(await listMondayNames({ trips: [buildLineTrip("ABCDA"), buildLineTrip("ADCBA")] })).toEqual([
    "To A via B",
    "To A via D",
  ]);
});
