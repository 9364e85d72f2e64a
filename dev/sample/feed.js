/** Generates the sample GTFS archive. Equal arguments give equal bytes. */
import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";
import { formatIsoDate, parseDay } from "../../src/utils/calendarDays.js";
import { SAMPLE_LINES } from "./lines.js";
import { SAMPLE_PATTERNS } from "./patterns.js";

export const SAMPLE_TIMEZONE = "Pacific/Honolulu";

const AGENCY_NAME = "Oʻahu Transit (sample data)";
const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 90;
const CONTINUATION_DWELL_MIN = 1;
const ROUTE_TYPES = { bus: 3, rail: 1 };
const WEEKDAY_COLUMNS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];
const SERVICES = [
  { id: "weekday", weekdays: WEEKDAY_COLUMNS.slice(0, 5), startDelayMin: 0, headwayFactor: 1 },
  { id: "saturday", weekdays: ["saturday"], startDelayMin: 30, headwayFactor: 1.5 },
  { id: "sunday", weekdays: ["sunday"], startDelayMin: 60, headwayFactor: 2 },
];

function formatGtfsDate(day) {
  return formatIsoDate(day).replaceAll("-", "");
}

function formatGtfsTime(timeMin) {
  return [Math.floor(timeMin / 60), timeMin % 60, 0].map((part) => String(part).padStart(2, "0")).join(":");
}

/** Returns `[{ startMin, blockId }]` for the trips of `pattern` on `service`. */
function listTripStarts({ id, line, directionId }, service) {
  if (line.isWeekdayOnly && service.id !== "weekday") return [];

  if (line.previousLineId && directionId === 0) {
    const previousPattern = SAMPLE_PATTERNS.find((pattern) => pattern.id === `${line.previousLineId}-0`);
    const delayMin = previousPattern.stops.at(-1).offsetMin + CONTINUATION_DWELL_MIN;
    return listTripStarts(previousPattern, service).map(({ startMin, blockId }) => ({
      startMin: startMin + delayMin,
      blockId,
    }));
  }

  // The line's index staggers the lines that share a terminal.
  const firstStartMin = line.serviceHours[0] * 60 + service.startDelayMin + SAMPLE_LINES.indexOf(line);
  const headwayMin = Math.round(line.headwayMin * service.headwayFactor);
  const tripStarts = [];
  for (let startMin = firstStartMin; startMin <= line.serviceHours[1] * 60; startMin += headwayMin) {
    tripStarts.push({ startMin, blockId: `${id}-${service.id}-${startMin}` });
  }
  return tripStarts;
}

function buildTripTables() {
  const trips = SAMPLE_PATTERNS.flatMap((pattern) =>
    SERVICES.flatMap((service) =>
      listTripStarts(pattern, service).map((tripStart) => ({
        ...tripStart,
        id: `${pattern.id}-${service.id}-${tripStart.startMin}`,
        pattern,
        service,
      })),
    ),
  );
  return {
    "trips.txt": trips.map(({ id, pattern, service, blockId }) => ({
      route_id: pattern.line.id,
      service_id: service.id,
      trip_id: id,
      trip_headsign: pattern.stops.at(-1).name,
      direction_id: pattern.directionId,
      block_id: blockId,
      shape_id: pattern.id,
    })),
    "stop_times.txt": trips.flatMap(({ id, pattern, startMin }) =>
      pattern.stops.map((stop, stopPosition) => ({
        trip_id: id,
        arrival_time: formatGtfsTime(startMin + stop.offsetMin),
        departure_time: formatGtfsTime(startMin + stop.offsetMin),
        stop_id: stop.code,
        stop_sequence: stopPosition + 1,
      })),
    ),
  };
}

function buildNetworkTables(serverUrl) {
  const stopsByCode = new Map(SAMPLE_PATTERNS.flatMap(({ stops }) => stops.map((stop) => [stop.code, stop])));
  return {
    "stops.txt": [...stopsByCode.values()].map(({ code, name, lat, lon }) => ({
      stop_id: code,
      stop_code: code,
      stop_name: name,
      stop_lat: lat.toFixed(6),
      stop_lon: lon.toFixed(6),
      stop_url: `${serverUrl}/stops/${code}`,
    })),
    "routes.txt": SAMPLE_LINES.map((line) => ({
      route_id: line.id,
      agency_id: "sample",
      route_short_name: line.shortName,
      route_long_name: line.longName,
      route_type: ROUTE_TYPES[line.mode],
      route_color: line.color,
      route_text_color: line.color && "FFFFFF",
    })),
    "shapes.txt": SAMPLE_PATTERNS.flatMap(({ id, shapePoints }) =>
      shapePoints.map(({ lat, lon }, pointIndex) => ({
        shape_id: id,
        shape_pt_lat: lat,
        shape_pt_lon: lon,
        shape_pt_sequence: pointIndex + 1,
      })),
    ),
  };
}

function buildMetadataTables(date, serverUrl) {
  const startDate = formatGtfsDate(parseDay(date) - PAST_DAY_COUNT);
  const endDate = formatGtfsDate(parseDay(date) + FUTURE_DAY_COUNT);
  return {
    "agency.txt": [
      {
        agency_id: "sample",
        agency_name: AGENCY_NAME,
        agency_url: serverUrl,
        agency_timezone: SAMPLE_TIMEZONE,
        agency_fare_url: `${serverUrl}/fares`,
      },
    ],
    "feed_info.txt": [
      {
        feed_publisher_name: AGENCY_NAME,
        feed_publisher_url: serverUrl,
        feed_lang: "en",
        feed_start_date: startDate,
        feed_end_date: endDate,
        feed_version: `Sample data ${date}`,
      },
    ],
    "calendar.txt": SERVICES.map(({ id, weekdays }) => ({
      service_id: id,
      ...Object.fromEntries(WEEKDAY_COLUMNS.map((column) => [column, Number(weekdays.includes(column))])),
      start_date: startDate,
      end_date: endDate,
    })),
  };
}

/** Returns the zip bytes of a feed in service around `date` (`YYYY-MM-DD`), with links to `serverUrl`. */
export function generateSampleFeed({ date, serverUrl }) {
  const tables = {
    ...buildMetadataTables(date, serverUrl),
    ...buildNetworkTables(serverUrl),
    ...buildTripTables(),
  };
  const entries = Object.entries(tables).map(([fileName, rows]) => [fileName, strToU8(Papa.unparse(rows))]);
  // A zip stores local time, so an mtime without an offset gives equal bytes in every time zone.
  return zipSync(Object.fromEntries(entries), { mtime: `${date}T12:00:00` });
}
