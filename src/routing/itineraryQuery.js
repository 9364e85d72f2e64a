/** Validates an itinerary query and fills in its defaults. */
import * as v from "valibot";
import { DEFAULT_WALKING_SPEED_MPS } from "../config/walking.js";
import { MODES } from "../schedule/listings.js";
import { getRootStop } from "../schedule/lookup.js";
import { AppError } from "../utils/AppError.js";
import { SECONDS_PER_DAY } from "../utils/calendarDays.js";
import { STANDARD_SEARCH } from "./searchPresets.js";

const DEFAULT_LIMIT = 5;
const MAX_TRANSFER_COUNT = 10;
const MAX_ENDPOINT_WALK_M = 10_000;
const MAX_WINDOW_SEC = 2 * SECONDS_PER_DAY;
const MIN_WALKING_SPEED_MPS = 0.1;
const MAX_WALKING_SPEED_MPS = 10;

function createRangeSchema(minValue, maxValue) {
  return v.pipe(v.number(), v.minValue(minValue), v.maxValue(maxValue));
}

function createIntegerSchema(minValue, maxValue) {
  return v.pipe(createRangeSchema(minValue, maxValue), v.integer());
}

const POSITION_SCHEMA = v.object({ lat: createRangeSchema(-90, 90), lon: createRangeSchema(-180, 180) });
const INSTANT_SCHEMA = createRangeSchema(0, Date.UTC(10_000, 0));

export const ITINERARY_QUERY_FIELDS = {
  fromStopId: v.nullish(v.string(), null),
  fromPosition: v.nullish(POSITION_SCHEMA, null),
  toStopId: v.nullish(v.string(), null),
  toPosition: v.nullish(POSITION_SCHEMA, null),
  modes: v.pipe(v.array(v.picklist(MODES)), v.nonEmpty()),
  departAfter: v.nullish(INSTANT_SCHEMA, null),
  arriveBy: v.nullish(INSTANT_SCHEMA, null),
  maxTransfers: v.nullish(createIntegerSchema(0, MAX_TRANSFER_COUNT), STANDARD_SEARCH.maxTransfers),
  endpointWalkM: v.nullish(createRangeSchema(0, MAX_ENDPOINT_WALK_M), STANDARD_SEARCH.endpointWalkM),
  windowSec: v.nullish(createRangeSchema(0, MAX_WINDOW_SEC), STANDARD_SEARCH.windowSec),
  walkingSpeedMps: v.nullish(
    createRangeSchema(MIN_WALKING_SPEED_MPS, MAX_WALKING_SPEED_MPS),
    DEFAULT_WALKING_SPEED_MPS,
  ),
  limit: v.nullish(createIntegerSchema(1, Infinity), DEFAULT_LIMIT),
};

const QUERY_SCHEMA = v.object(ITINERARY_QUERY_FIELDS);

function assertExactlyOneField(query, firstName, secondName) {
  if ((query[firstName] === null) !== (query[secondName] === null)) return;
  const actual = query[firstName] === null ? "neither" : "both";
  throw new AppError(
    "INVALID_QUERY",
    `expected exactly one of ${firstName} and ${secondName}, got ${actual}`,
  );
}

function resolveEndpoint(schedule, stopId, position) {
  const rootStop = stopId === null ? null : getRootStop(schedule, stopId);
  return { rootStop, position: rootStop ?? position };
}

/**
 * Returns the query with its defaults, plus `origin` and `destination` as `{ rootStop, position }`. `rootStop` is
 * null for a position. Throws INVALID_QUERY.
 */
export function parseItineraryQuery(schedule, input) {
  const { success, output: query, issues } = v.safeParse(QUERY_SCHEMA, input);
  if (!success) {
    throw new AppError("INVALID_QUERY", `${v.getDotPath(issues[0]) ?? "query"}: ${issues[0].message}`);
  }
  assertExactlyOneField(query, "fromStopId", "fromPosition");
  assertExactlyOneField(query, "toStopId", "toPosition");
  assertExactlyOneField(query, "departAfter", "arriveBy");

  const origin = resolveEndpoint(schedule, query.fromStopId, query.fromPosition);
  const destination = resolveEndpoint(schedule, query.toStopId, query.toPosition);
  if (origin.rootStop !== null && origin.rootStop === destination.rootStop) {
    const rootId = JSON.stringify(origin.rootStop.id);
    throw new AppError("INVALID_QUERY", `fromStopId and toStopId have the same root stop ${rootId}`);
  }
  return { ...query, origin, destination };
}
