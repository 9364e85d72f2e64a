/** Reads trips.txt. */
import { parseNumber } from "./cellValues.js";
import { readEntities } from "./readTable.js";

const TRIP_TABLE = {
  fileName: "trips.txt",
  idColumn: "trip_id",
  requiredColumns: ["route_id", "service_id", "trip_id"],
  optionalColumns: ["trip_headsign", "direction_id", "block_id", "shape_id"],
  rowLimitName: "maxTripCount",
};

function parseDirectionId(text) {
  const value = parseNumber(text);
  if (value === 0) return 0;
  return value === 1 ? 1 : null;
}

/**
 * Returns a Map from id to trip. `rowIndex` is a trip's index among the Map's values. `line` is undefined when
 * it is unknown, and `service` is null when it is unknown or never runs.
 */
export function readTrips(context, { linesById, servicesById }) {
  const internedTexts = new Map();

  function internText(text) {
    const internedText = internedTexts.get(text);
    if (internedText === undefined) internedTexts.set(text, text);
    return internedText ?? text;
  }

  function findService(serviceId) {
    const service = servicesById.get(serviceId);
    if (service === undefined) context.warnings.addWarning("UNKNOWN_SERVICE", TRIP_TABLE.fileName, serviceId);
    return service ?? null;
  }

  return readEntities(context, TRIP_TABLE, (record, rowIndex) => ({
    rowIndex,
    id: record.trip_id,
    line: linesById.get(record.route_id),
    service: findService(record.service_id),
    headsign: internText(record.trip_headsign),
    directionId: parseDirectionId(record.direction_id),
    blockId: internText(record.block_id),
    shapeId: internText(record.shape_id),
    // Set by readFrequencies and readStopTimes.
    frequencies: null,
    hasMalformedRow: false,
    hasSkippedStopTime: false,
    // Set by groupTrips.
    startSec: 0,
    endSec: 0,
    profile: null,
    pattern: null,
    // Set by buildTripColumns.
    index: -1,
  }));
}
