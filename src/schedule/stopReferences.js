/** References to stops in rider data. They outlive a sync, which may change or reuse stop ids. */
import * as v from "valibot";
import { groupByKey, memoizeByObject } from "../utils/collections.js";
import { getDistanceM } from "../utils/geo.js";
import { findRootStop } from "./lookup.js";

const MAX_MOVE_DISTANCE_M = 500;

export const STOP_REFERENCE_SCHEMA = v.object({
  id: v.string(),
  code: v.string(),
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
});

const getStopsByCode = memoizeByObject(({ stops }) =>
  groupByKey(
    stops.filter((stop) => stop.code !== ""),
    (stop) => stop.code,
  ),
);

export function createStopReference({ id, code, name, lat, lon }) {
  return { id, code, name, lat, lon };
}

/**
 * Returns the root stop with the reference's id, else the nearest with its code, else null. Either must be within
 * 500 m of the saved position. The name is never matched, because the opposite curb often has the same one.
 * A match that passes `isPreferred` precedes one that does not, because a feed can hold a stop and its replacement.
 */
export function resolveStopReference(schedule, reference, isPreferred = () => true) {
  const codeMatches = (getStopsByCode(schedule).get(reference.code) ?? [])
    .map((stop) => schedule.stops[stop.rootIndex])
    .sort((left, right) => getDistanceM(reference, left) - getDistanceM(reference, right));
  const matches = [findRootStop(schedule, reference.id), ...codeMatches].filter(
    (stop) => stop && getDistanceM(reference, stop) <= MAX_MOVE_DISTANCE_M,
  );
  return matches.find(isPreferred) ?? matches[0] ?? null;
}
