/** Cuts a trip's shape to the part between two of its stops. */
import { getTripPattern } from "../schedule/stopTimes.js";
import { getPointDistance } from "./geometry.js";
import { projectPatternStops, projectShape } from "./projection.js";
import { matchStopsToShape } from "./shapeMatching.js";

/** A shape that passes farther than this from the boarding or alighting stop does not describe the ride. */
const MAX_STOP_OFFSET_M = 500;

/** Returns the points of `shape` between two of `stops`, or null if the shape does not pass those two. */
export function cutShape(shape, stops, fromStopPosition, toStopPosition) {
  const matches = matchStopsToShape(shape, stops);
  const isNearShape = (position) =>
    getPointDistance(stops[position], matches[position].point) <= MAX_STOP_OFFSET_M;
  if (!isNearShape(fromStopPosition) || !isNearShape(toStopPosition)) return null;
  const from = matches[fromStopPosition];
  const to = matches[toStopPosition];
  return [from.point, ...shape.slice(from.segmentIndex + 1, to.segmentIndex + 1), to.point];
}

/**
 * Returns the projected `{ line, points, stopPoints }` of `ride`. Its stop positions default to the whole trip.
 * Without a usable `shape`, the path runs from stop to stop.
 */
export function buildRidePath(schedule, ride, shape) {
  const pattern = getTripPattern(schedule, ride.tripIndex);
  const stops = projectPatternStops(schedule, pattern);
  const fromStopPosition = ride.fromStopPosition ?? 0;
  const toStopPosition = ride.toStopPosition ?? stops.length - 1;
  const stopPoints = stops.slice(fromStopPosition, toStopPosition + 1);
  const shapePoints =
    shape && cutShape(projectShape(schedule, shape), stops, fromStopPosition, toStopPosition);
  return { line: schedule.lines[pattern.lineIndex], points: shapePoints ?? stopPoints, stopPoints };
}
