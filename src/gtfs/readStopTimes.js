/** Reads stop_times.txt, which holds most of a feed's rows, into grouped integer rows. */
import { STOP_FLAGS } from "../schedule/flags.js";
import { BLANK_TIME, isBlankRow, parseNumber, parseServiceTime } from "./cellValues.js";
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

/** Returns Maps from id to integer, which spare each row the loads from a trip and a stop object. */
async function indexIds(task, { tripsById, stopsById }) {
  const tripIndexes = new Map();
  const stopKeys = new Map();
  await task.visitValues([...tripsById.values()], (trip) => tripIndexes.set(trip.id, trip.rowIndex));
  await task.visitValues([...stopsById.values()], (stop) => {
    if (stop.hasCoordinates) stopKeys.set(stop.id, stop.rowIndex << STOP_FLAG_BIT_COUNT);
  });
  return { tripIndexes, stopKeys };
}

/**
 * Returns `{ rows, stopHeadsigns }`. `rows` is grouped by the `rowIndex` of the trip, and its columns are the
 * stop key, an index into `stopHeadsigns`, the arrival and the departure.
 */
export async function readStopTimes(context, { tripsById, stopsById }) {
  const { addWarning } = context.warnings;
  const { noPickup, noDropOff, interpolated } = STOP_FLAGS;
  const { tripIndexes, stopKeys } = await indexIds(context.task, { tripsById, stopsById });
  const rows = createGroupedRows(tripsById.size);
  const { appendRow } = rows;
  const headsignIndexes = new Map([["", 0]]);
  // A feed repeats each time many times, and in an interpreter a lookup costs far less than parsing.
  const timeCache = new Map();

  function parseAndCacheTime(cell) {
    const timeSec = parseServiceTime(cell);
    const isCacheable = cell.length <= MAX_CACHED_TIME_LENGTH && timeCache.size < MAX_CACHED_TIME_COUNT;
    if (isCacheable) timeCache.set(cell, timeSec);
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
    let previousTripId = null;
    let tripIndex;
    return function visitRow(cells) {
      const tripId = cells[tripColumn];
      if (tripId !== previousTripId) {
        tripIndex = tripIndexes.get(tripId) ?? tripIndexes.get(tripId.trim());
        previousTripId = tripId;
      }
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
      if (departure !== arrival) {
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
      if (!appendRow(tripIndex, sequence, stopKey, headsignIndex, arrivalSec, departureSec)) {
        const trip = tripsById.get(tripId.trim());
        trip.hasSkippedStopTime = true;
        trip.hasMalformedRow = true;
      }
    };
  }

  await readTable(context, STOP_TIME_TABLE, createRowVisitor);
  return { rows, stopHeadsigns: [...headsignIndexes.keys()] };
}
