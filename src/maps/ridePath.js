/** Cuts a trip's shape to the part between two of its stops. */
import { getPointDistance, interpolatePoint } from "./geometry.js";
import { projectPatternStops, projectShape } from "./projection.js";

/** A shape that passes farther than this from the boarding or alighting stop does not describe the ride. */
const MAX_STOP_OFFSET_M = 500;

/**
 * For each segment of `shape`, computes the cheapest match of the stops so far that has `stop` on that segment:
 * its total distance, the stop's fraction along the segment, and the segment of the preceding stop.
 */
function matchNextStop(shape, stop, previousRow) {
  const segmentCount = shape.length - 1;
  const costs = new Float64Array(segmentCount);
  const fractions = new Float64Array(segmentCount);
  const previousIndexes = new Int32Array(segmentCount);
  let earlierCost = Infinity;
  let earlierIndex = 0;
  for (let index = 0; index < segmentCount; index++) {
    const start = shape[index];
    const deltaX = shape[index + 1].x - start.x;
    const deltaY = shape[index + 1].y - start.y;
    const stopX = stop.x - start.x;
    const stopY = stop.y - start.y;
    const projection = (stopX * deltaX + stopY * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
    const nearestFraction = Math.min(1, Math.max(0, projection));
    // On the segment of the preceding stop, this stop must not come before it.
    const orderedFraction = Math.max(nearestFraction, previousRow.fractions[index]);
    const laterSegmentCost =
      earlierCost + Math.hypot(stopX - deltaX * nearestFraction, stopY - deltaY * nearestFraction);
    const sameSegmentCost =
      previousRow.costs[index] +
      Math.hypot(stopX - deltaX * orderedFraction, stopY - deltaY * orderedFraction);
    const isSameSegment = sameSegmentCost < laterSegmentCost;
    costs[index] = isSameSegment ? sameSegmentCost : laterSegmentCost;
    fractions[index] = isSameSegment ? orderedFraction : nearestFraction;
    previousIndexes[index] = isSameSegment ? index : earlierIndex;
    if (previousRow.costs[index] < earlierCost) {
      earlierCost = previousRow.costs[index];
      earlierIndex = index;
    }
  }
  return { costs, fractions, previousIndexes };
}

/**
 * Returns `{ segmentIndex, point }` for each stop: the match in travel order with the least total distance. The
 * nearest point alone would be wrong wherever a shape passes a stop twice.
 */
function matchStopsToShape(shape, stops) {
  const zeros = new Float64Array(shape.length - 1);
  let lastRow = { costs: zeros, fractions: zeros };
  const rows = stops.map((stop) => (lastRow = matchNextStop(shape, stop, lastRow)));

  const matches = [];
  let segmentIndex = lastRow.costs.indexOf(lastRow.costs.reduce((min, cost) => Math.min(min, cost)));
  for (const { fractions, previousIndexes } of rows.reverse()) {
    const point = interpolatePoint(shape[segmentIndex], shape[segmentIndex + 1], fractions[segmentIndex]);
    matches.push({ segmentIndex, point });
    segmentIndex = previousIndexes[segmentIndex];
  }
  return matches.reverse();
}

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
  const pattern = schedule.patterns[schedule.trips.patternIndexes[ride.tripIndex]];
  const stops = projectPatternStops(schedule, pattern);
  const fromStopPosition = ride.fromStopPosition ?? 0;
  const toStopPosition = ride.toStopPosition ?? stops.length - 1;
  const stopPoints = stops.slice(fromStopPosition, toStopPosition + 1);
  const shapePoints =
    shape && cutShape(projectShape(schedule, shape), stops, fromStopPosition, toStopPosition);
  return { line: schedule.lines[pattern.lineIndex], points: shapePoints ?? stopPoints, stopPoints };
}
