/**
 * Builds GTFS feeds, and schedules through the real importer, from a short description. Only `trips` is required.
 *
 *   timezone, version, feedEndDate
 *   agency:      { name, url, fareUrl }
 *   stops:       [{ id, code, name, lat, lon, parentId, url }]
 *   lines:       [{ id, shortName, longName, routeType, color, textColor }]
 *   services:    [{ id, weekdays: "1111100", startDate, endDate, addedDates, removedDates }]
 *   trips:       [{ id, lineId, serviceId, headsign, directionId, blockId, shapeId, stopTimes }]
 *   stopTimes:   [["A", "08:00", { departure, pickupType, dropOffType, headsign }]]
 *   frequencies: [{ tripId, startTime, endTime, headwaySec, exactTimes }]
 *   transfers:   [{ fromStopId, toStopId, transferType, minTransferSec, fromLineId, toLineId, fromTripId, toTripId }]
 *   shapes:      [{ id, points: [[lat, lon]] }]
 *
 * Stops, lines and services that a trip names need no entry. A name defaults to the id, a line is a bus, and a
 * service runs every day of 2027. Stops without coordinates lie 1 km apart going north from 21.3, -157.85: first
 * the described stops, then the others in order of use. Trips default to the ids T1, T2 and so on, line L1 and
 * service ALL. A value of "" or null gives a blank cell.
 */
import { strToU8, zipSync } from "fflate";
import { DateTime } from "luxon";
import Papa from "papaparse";
import { readFeed } from "../../src/gtfs/readFeed.js";
import { METERS_PER_DEGREE } from "../../src/utils/geo.js";

const FIRST_STOP_POSITION = { lat: 21.3, lon: -157.85 };
const STOP_SPACING_M = 1000;
const WEEKDAY_COLUMNS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

function formatDate(date) {
  return date?.replaceAll("-", "");
}

function formatTime(time) {
  return /^\d+:\d\d$/.test(time) ? `${time}:00` : time;
}

function rejectUnknownFields(listName, unknownFields) {
  const [name] = Object.keys(unknownFields);
  if (name) throw new TypeError(`An entry of ${listName} has the unknown field ${name}; see feedBuilder.js`);
}

/** Returns `entities` followed by an `{ id }` for each of `referencedIds` that they lack. */
function addDefaultEntities(entities = [], referencedIds) {
  const missingIds = new Set(referencedIds);
  entities.forEach(({ id }) => missingIds.delete(id));
  return [...entities, ...[...missingIds].map((id) => ({ id }))];
}

function buildAgencyRow({ timezone = "Pacific/Honolulu", agency = {} }) {
  const { name = "Example Transit", url = "https://transit.example", fareUrl } = agency;
  return {
    agency_id: "X",
    agency_name: name,
    agency_url: url,
    agency_timezone: timezone,
    agency_fare_url: fareUrl,
  };
}

function buildStopRow(stop, stopIndex) {
  const defaultLat = FIRST_STOP_POSITION.lat + (stopIndex * STOP_SPACING_M) / METERS_PER_DEGREE;
  const { id, code, name = id, lat = defaultLat, lon = FIRST_STOP_POSITION.lon, parentId, url } = stop;
  return {
    stop_id: id,
    stop_code: code,
    stop_name: name,
    stop_lat: lat,
    stop_lon: lon,
    parent_station: parentId,
    stop_url: url,
  };
}

function buildLineRow({ id, shortName = id, longName, routeType = 3, color, textColor }) {
  return {
    route_id: id,
    route_short_name: shortName,
    route_long_name: longName,
    route_type: routeType,
    route_color: color?.replace("#", ""),
    route_text_color: textColor?.replace("#", ""),
  };
}

function buildCalendarRow({ id, weekdays = "1111111", startDate = "2027-01-01", endDate = "2027-12-31" }) {
  const weekdayCells = Object.fromEntries(WEEKDAY_COLUMNS.map((column, index) => [column, weekdays[index]]));
  return {
    service_id: id,
    ...weekdayCells,
    start_date: formatDate(startDate),
    end_date: formatDate(endDate),
  };
}

function buildExceptionRows({ id, addedDates = [], removedDates = [] }) {
  const buildRow = (date, type) => ({ service_id: id, date: formatDate(date), exception_type: type });
  return [...addedDates.map((date) => buildRow(date, 1)), ...removedDates.map((date) => buildRow(date, 2))];
}

function buildTripRow(trip) {
  return {
    route_id: trip.lineId,
    service_id: trip.serviceId,
    trip_id: trip.id,
    trip_headsign: trip.headsign,
    direction_id: trip.directionId,
    block_id: trip.blockId,
    shape_id: trip.shapeId,
  };
}

function buildStopTimeRows(trip) {
  return trip.stopTimes.map(([stopId, time, options = {}], stopPosition) => ({
    trip_id: trip.id,
    arrival_time: formatTime(time),
    departure_time: formatTime(options.departure === undefined ? time : options.departure),
    stop_id: stopId,
    stop_sequence: stopPosition + 1,
    pickup_type: options.pickupType,
    drop_off_type: options.dropOffType,
    stop_headsign: options.headsign,
  }));
}

function buildFrequencyRow({ tripId = "T1", startTime, endTime, headwaySec, exactTimes = 0, ...rest }) {
  rejectUnknownFields("frequencies", rest);
  return {
    trip_id: tripId,
    start_time: formatTime(startTime),
    end_time: formatTime(endTime),
    headway_secs: headwaySec,
    exact_times: Number(exactTimes),
  };
}

function buildTransferRow({ fromStopId, toStopId, transferType, minTransferSec, ...scope }) {
  const { fromLineId, toLineId, fromTripId, toTripId, ...rest } = scope;
  rejectUnknownFields("transfers", rest);
  return {
    from_stop_id: fromStopId,
    to_stop_id: toStopId,
    transfer_type: transferType,
    min_transfer_time: minTransferSec,
    from_route_id: fromLineId,
    to_route_id: toLineId,
    from_trip_id: fromTripId,
    to_trip_id: toTripId,
  };
}

function buildShapeRows({ id, points }) {
  return points.map(([lat, lon], index) => ({
    shape_id: id,
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index + 1,
  }));
}

/** Returns the text of each GTFS file by name. A file without rows is omitted. */
export function buildFeedFiles(description) {
  const { version, feedEndDate, frequencies = [], transfers = [], shapes = [] } = description;
  const trips = description.trips.map((trip, index) => {
    const { id = `T${index + 1}`, lineId = "L1", serviceId = "ALL" } = trip;
    return { ...trip, id, lineId, serviceId };
  });
  const stopIds = trips.flatMap((trip) => trip.stopTimes.map(([stopId]) => stopId));
  const lineIds = trips.map((trip) => trip.lineId);
  const serviceIds = trips.map((trip) => trip.serviceId);
  const services = addDefaultEntities(description.services, serviceIds);
  const feedInfoRow = { feed_version: version, feed_end_date: formatDate(feedEndDate) };
  const tables = {
    "agency.txt": [buildAgencyRow(description)],
    "feed_info.txt": version || feedEndDate ? [feedInfoRow] : [],
    "stops.txt": addDefaultEntities(description.stops, stopIds).map(buildStopRow),
    "routes.txt": addDefaultEntities(description.lines, lineIds).map(buildLineRow),
    "calendar.txt": services.map(buildCalendarRow),
    "calendar_dates.txt": services.flatMap(buildExceptionRows),
    "trips.txt": trips.map(buildTripRow),
    "stop_times.txt": trips.flatMap(buildStopTimeRows),
    "frequencies.txt": frequencies.map(buildFrequencyRow),
    "transfers.txt": transfers.map(buildTransferRow),
    "shapes.txt": shapes.flatMap(buildShapeRows),
  };
  return Object.fromEntries(
    Object.entries(tables)
      .filter(([, rows]) => rows.length > 0)
      .map(([fileName, rows]) => [fileName, `${Papa.unparse(rows, { newline: "\n" })}\n`]),
  );
}

/** Zips `files`, whose values are text or bytes; an undefined value omits the file. Level 0 stores the entries. */
export function zipFeedFiles(files, { level = 6 } = {}) {
  const entries = Object.entries(files)
    .filter(([, content]) => content !== undefined)
    .map(([path, content]) => [
      path,
      new Uint8Array(typeof content === "string" ? strToU8(content) : content),
    ]);
  // A fixed timestamp gives equal files equal bytes.
  return zipSync(Object.fromEntries(entries), { level, mtime: "2027-01-01T12:00:00" });
}

export function buildFeedZip(description) {
  return zipFeedFiles(buildFeedFiles(description));
}

/** Returns a handle like that of `fileSystem.openFile`, over `bytes`. */
export function createMemoryFile(bytes) {
  return {
    byteCount: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
    close() {},
  };
}

/** Returns the `{ schedule, shapes }` that writeSchedule takes. */
export function buildFeed(description) {
  return readFeed(createMemoryFile(buildFeedZip(description)));
}

export async function buildSchedule(description) {
  return (await buildFeed(description)).schedule;
}

/** Returns the instant, in epoch milliseconds, of the wall-clock `time` (`HH:MM` or `HH:MM:SS`). */
export function parseLocalTime(time, date = "2027-01-11", timezone = "Pacific/Honolulu") {
  const dateTime = DateTime.fromISO(`${date}T${time}`, { zone: timezone });
  if (!dateTime.isValid)
    throw new RangeError(`Invalid time "${time}", date "${date}" or timezone "${timezone}"`);
  return dateTime.toMillis();
}
