/** The generated sample feed. */
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { SAMPLE_DISRUPTIONS } from "../../../dev/sample/advisories.js";
import { generateSampleFeed } from "../../../dev/sample/feed.js";
import { getDistanceM } from "../../../src/utils/geo.js";

const FEED_OPTIONS = { date: "2027-01-08", serverUrl: "http://127.0.0.1:8790" };
const archiveBytes = generateSampleFeed(FEED_OPTIONS);
const tables = Object.fromEntries(
  Object.entries(unzipSync(archiveBytes)).map(([fileName, bytes]) => [
    fileName.replace(".txt", ""),
    Papa.parse(strFromU8(bytes), { header: true }).data,
  ]),
);

function findStop(stopId) {
  const row = tables.stops.find(({ stop_id }) => stop_id === stopId);
  return { name: row.stop_name, url: row.stop_url, lat: Number(row.stop_lat), lon: Number(row.stop_lon) };
}

function listStopTimes(trip) {
  return tables.stop_times.filter(({ trip_id }) => trip_id === trip.trip_id);
}

function listStopIds(lineId, directionId) {
  const trip = tables.trips.find((row) => row.route_id === lineId && row.direction_id === directionId);
  return listStopTimes(trip).map(({ stop_id }) => stop_id);
}

test("gives equal bytes for the same date", () => {
  expect(Buffer.compare(generateSampleFeed(FEED_OPTIONS), archiveBytes)).toBe(0);
});

test("is labelled as sample data", () => {
  expect(tables.agency[0].agency_name).toBe("Oʻahu Transit (sample data)");
  expect(tables.feed_info[0].feed_version).toBe("Sample data 2027-01-08");
});

test("is in service from 7 days before the date through 90 days after it", () => {
  const dateRanges = tables.calendar.map((row) => `${row.start_date}-${row.end_date}`);

  expect(new Set(dateRanges)).toEqual(new Set(["20270101-20270408"]));
});

test("has ten bus lines and one rail line", () => {
  const countLines = (routeType) => tables.routes.filter(({ route_type }) => route_type === routeType).length;

  expect({ bus: countLines("3"), rail: countLines("1") }).toEqual({ bus: 10, rail: 1 });
});

test.each(["monday", "saturday", "sunday"])("has trips after midnight on a %s service day", (weekday) => {
  const { service_id } = tables.calendar.find((row) => row[weekday] === "1");
  const lastTrip = tables.trips.findLast((row) => row.route_id === "40" && row.service_id === service_id);

  expect(listStopTimes(lastTrip)[0].departure_time).toMatch(/^26:/);
});

test("serves the two directions of a street at opposite curbs", () => {
  expect(listStopIds("8", "0")).toEqual(["760", "880", "148", "151", "154", "156"]);
  expect(listStopIds("8", "1")).toEqual(["156", "5154", "5151", "5148", "5880", "760"]);
  expect(findStop("5151").name).toBe("KŪHIŌ AVE + SEASIDE AVE");
  expect(getDistanceM(findStop("151"), findStop("5151"))).toBeCloseTo(24, 0);
});

test("connects every line to rail by transfers of at most 200 m", () => {
  const lines = tables.routes.map(({ route_id }) => ({
    id: route_id,
    stops: listStopIds(route_id, "0").map(findStop),
  }));
  const hasTransfer = (from, to) => from.stops.some((a) => to.stops.some((b) => getDistanceM(a, b) <= 200));

  // A Set iterator also visits the elements that are added during the loop.
  const connectedLines = new Set(lines.filter(({ id }) => id === "SKY"));
  for (const from of connectedLines) {
    lines.filter((to) => hasTransfer(from, to)).forEach((line) => connectedLines.add(line));
  }

  expect(connectedLines.size).toBe(11);
});

test("continues a trip of line 8 as line 23 from the same stop after 60 s", () => {
  const blockTrips = tables.trips.filter(({ block_id }) => block_id === "8-0-weekday-422");

  expect(blockTrips.map(({ route_id }) => route_id)).toEqual(["8", "23"]);
  expect(listStopTimes(blockTrips[0]).at(-1)).toMatchObject({ stop_id: "156", arrival_time: "07:15:00" });
  expect(listStopTimes(blockTrips[1])[0]).toMatchObject({ stop_id: "156", departure_time: "07:16:00" });
});

test("has a shape for every trip", () => {
  const shapeIds = new Set(tables.shapes.map(({ shape_id }) => shape_id));

  expect(tables.trips.filter(({ shape_id }) => !shapeIds.has(shape_id))).toEqual([]);
});

test("links stops and fares to serverUrl", () => {
  expect(findStop("983").url).toBe("http://127.0.0.1:8790/stops/983");
  expect(tables.agency[0].agency_fare_url).toBe("http://127.0.0.1:8790/fares");
});

test.each(SAMPLE_DISRUPTIONS)(
  "has the lines and stops of the advisory $title",
  ({ lineNames, stopCodes }) => {
    expect(tables.routes.map((row) => row.route_short_name)).toEqual(expect.arrayContaining(lineNames));
    expect(tables.stops.map((row) => row.stop_code)).toEqual(expect.arrayContaining(stopCodes));
  },
);
