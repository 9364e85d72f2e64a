/** Reads stop_times.txt, which holds most of a feed's rows, into grouped integer rows. */
import { STOP_FLAGS } from "../schedule/flags.js";
import { BLANK_TIME, MALFORMED_TIME, isBlankRow, parseNumber, parseServiceTime } from "./cellValues.js";
import { createGroupedRows } from "./groupedRows.js";
import { readCellText, readTable } from "./readTable.js";

const STOP_TIME_TABLE = {
  fileName: "stop_times.txt",
  requiredColumns: ["trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence"],
  optionalColumns: ["pickup_type", "drop_off_type", "stop_headsign"],
  rowLimitName: "maxStopTimeCount",
};
const { fileName } = STOP_TIME_TABLE;

/** A stop key holds a stop's `rowIndex` above this many bits of STOP_FLAGS. */
export const STOP_FLAG_BIT_COUNT = 3;

const NOT_AVAILABLE_TYPE = 1;
const MAX_CACHED_TIME_COUNT = 200_000;
const MAX_CACHED_TIME_LENGTH = 12;

/**
 * Returns `findTripIndex(cell)`, which gives a trip's `rowIndex` or undefined. Whether a file is sorted by trip or
 * by stop_sequence, a trip is usually followed by the same trip as last time. Testing that one first avoids most
 * lookups in a Map that is too large for the CPU cache.
 */
async function createTripLookup(task, tripsById) {
  const tripIds = [];
  await task.visitValues(tripsById.keys(), (tripId) => tripIds.push(tripId));
  const nextIndexes = new Int32Array(tripIds.length);
  let previousIndex = 0;
  return function findTripIndex(cell) {
    let tripIndex = nextIndexes[previousIndex];
    if (tripIds[tripIndex] !== cell) {
      tripIndex = (tripsById.get(cell) ?? tripsById.get(cell.trim()))?.rowIndex;
      if (tripIndex === undefined) return undefined;
      nextIndexes[previousIndex] = tripIndex;
    }
    previousIndex = tripIndex;
    return tripIndex;
  };
}

/** Returns a Map from id to stop key, without flags, for the stops that have coordinates. */
async function indexStopKeys(task, stopsById) {
  const stopKeys = new Map();
  await task.visitValues(stopsById.values(), (stop) => {
    if (stop.hasCoordinates) stopKeys.set(stop.id, stop.rowIndex << STOP_FLAG_BIT_COUNT);
  });
  return stopKeys;
}

/**
 * Returns `{ rows, stopHeadsigns }`. `rows` is grouped by the `rowIndex` of the trip, and its columns are the
 * stop key, the arrival, the dwell time (departure minus arrival) and an index into `stopHeadsigns`.
 */
export async function readStopTimes(context, { tripsById, stopsById }) {
  const { addWarning } = context.warnings;
  const { noPickup, noDropOff, interpolated } = STOP_FLAGS;
  const findTripIndex = await createTripLookup(context.task, tripsById);
  const stopKeys = await indexStopKeys(context.task, stopsById);
  const rows = createGroupedRows(tripsById.size, context.rowPages);
  const { appendRow } = rows;
  const headsignIndexes = new Map([["", 0]]);
  // A feed repeats each time many times, and in an interpreter a lookup costs far less than parsing.
  const timeCache = new Map();

  function parseAndCacheTime(cell) {
    const timeSec = parseServiceTime(cell);
    const isCacheable = cell.length <= MAX_CACHED_TIME_LENGTH && timeCache.size < MAX_CACHED_TIME_COUNT;
    if (timeSec === MALFORMED_TIME) addWarning("INVALID_ROW", fileName, cell.trim());
    else if (isCacheable) timeCache.set(cell, timeSec);
    return timeSec;
  }

  function internHeadsign(cell) {
    const text = cell.trim();
    if (!headsignIndexes.has(text))
      headsignIndexes.set(readCellText(context, fileName, text), headsignIndexes.size);
    return headsignIndexes.get(text);
  }

  function createRowVisitor({
    trip_id: tripColumn,
    stop_id: stopColumn,
    stop_sequence: sequenceColumn,
    arrival_time: arrivalColumn,
    departure_time: departureColumn,
    pickup_type: pickupColumn,
    drop_off_type: dropOffColumn,
    stop_headsign: headsignColumn,
  }) {
    return function visitRow(cells) {
      const tripId = cells[tripColumn];
      const tripIndex = findTripIndex(tripId);
      if (tripIndex === undefined) {
        if (!isBlankRow(cells)) addWarning("UNKNOWN_TRIP", fileName, tripId.trim());
        return;
      }
      const stopId = cells[stopColumn];
      let stopKey = stopKeys.get(stopId) ?? stopKeys.get(stopId.trim());
      if (stopKey === undefined) {
        addWarning("UNKNOWN_STOP", fileName, stopId.trim());
        tripsById.get(tripId.trim()).hasSkippedStopTime = true;
        return;
      }

      const arrival = cells[arrivalColumn];
      const departure = cells[departureColumn];
      let arrivalSec = timeCache.get(arrival) ?? parseAndCacheTime(arrival);
      let departureSec = arrivalSec;
      if (departure !== arrival && arrivalSec !== MALFORMED_TIME) {
        departureSec = timeCache.get(departure) ?? parseAndCacheTime(departure);
        if (arrivalSec === BLANK_TIME) arrivalSec = departureSec;
        if (departureSec === BLANK_TIME) departureSec = arrivalSec;
      }

      const pickupType = pickupColumn < 0 ? "0" : cells[pickupColumn];
      const dropOffType = dropOffColumn < 0 ? "0" : cells[dropOffColumn];
      if (pickupType !== "0" && +pickupType === NOT_AVAILABLE_TYPE) stopKey |= noPickup;
      if (dropOffType !== "0" && +dropOffType === NOT_AVAILABLE_TYPE) stopKey |= noDropOff;
      if (arrivalSec === BLANK_TIME) stopKey |= interpolated;

      const headsign = headsignColumn < 0 ? "" : cells[headsignColumn];
      const headsignIndex = headsign ? (headsignIndexes.get(headsign) ?? internHeadsign(headsign)) : 0;
      const sequence = +cells[sequenceColumn] || parseNumber(cells[sequenceColumn]);
      if (!appendRow(tripIndex, sequence, stopKey, arrivalSec, departureSec - arrivalSec, headsignIndex)) {
        addWarning("INVALID_ROW", fileName, `stop_sequence ${cells[sequenceColumn].trim()}`);
        const trip = tripsById.get(tripId.trim());
        trip.hasSkippedStopTime = true;
        trip.hasMalformedRow = true;
      }
    };
  }

  await readTable(context, STOP_TIME_TABLE, createRowVisitor);
  return { rows, stopHeadsigns: [...headsignIndexes.keys()] };
}
