/**
 * Locates a trip's stops on its shape: the match in travel order with the least total distance. The nearest point
 * alone would be wrong wherever a shape passes a stop twice.
 */
import {
  createBounds,
  getPointDistance,
  hasOverlap,
  interpolatePoint,
  listSegmentBlocks,
  padBounds,
} from "./geometry.js";

/** A search looks only at the segments within its radius of each stop. The first radius nearly always suffices. */
const SEARCH_RADII_M = [60, 600, Infinity];

const START_MATCH = { segmentIndex: -1, cost: 0 };
const NO_MATCH = { cost: Infinity };

/** Returns `{ segmentIndex, fraction, distanceM }` for the nearest point of each segment within `radiusM` of `stop`. */
function listCandidates(shape, blocks, stop, radiusM) {
  const candidates = [];
  const searchBounds = padBounds(createBounds(stop), radiusM);
  for (const { firstIndex, lastIndex } of blocks.filter((block) => hasOverlap(block.bounds, searchBounds))) {
    for (let segmentIndex = firstIndex; segmentIndex < lastIndex; segmentIndex++) {
      const from = shape[segmentIndex];
      const to = shape[segmentIndex + 1];
      const deltaX = to.x - from.x;
      const deltaY = to.y - from.y;
      const stopX = stop.x - from.x;
      const stopY = stop.y - from.y;
      const projection = (stopX * deltaX + stopY * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
      const fraction = Math.min(1, Math.max(0, projection));
      const distanceM = Math.hypot(stopX - deltaX * fraction, stopY - deltaY * fraction);
      if (distanceM <= radiusM) candidates.push({ segmentIndex, fraction, distanceM });
    }
  }
  return candidates;
}

function getShapePoint(shape, segmentIndex, fraction) {
  return interpolatePoint(shape[segmentIndex], shape[segmentIndex + 1], fraction);
}

/**
 * Returns, for each of `candidates`, the cheapest match of the stops so far that has `stop` on its segment. A match
 * is `{ segmentIndex, fraction, cost, previous }`, where `cost` is its total distance.
 */
function matchNextStop(shape, stop, candidates, previousMatches) {
  let earlierMatch = NO_MATCH;
  let index = 0;
  return candidates.map(({ segmentIndex, fraction, distanceM }) => {
    for (; index < previousMatches.length && previousMatches[index].segmentIndex < segmentIndex; index++) {
      if (previousMatches[index].cost < earlierMatch.cost) earlierMatch = previousMatches[index];
    }
    const match = { segmentIndex, fraction, cost: earlierMatch.cost + distanceM, previous: earlierMatch };
    const previous = previousMatches[index];
    if (previous?.segmentIndex !== segmentIndex) return match;
    // On the segment of the preceding stop, this stop must not come before it.
    const orderedFraction = Math.max(fraction, previous.fraction);
    const cost = previous.cost + getPointDistance(stop, getShapePoint(shape, segmentIndex, orderedFraction));
    return cost < match.cost ? { segmentIndex, fraction: orderedFraction, cost, previous } : match;
  });
}

/** Returns the last stop's cheapest match, or null if a segment beyond `radiusM` might give a cheaper one. */
function findBestMatch(shape, blocks, stops, radiusM) {
  let matches = [START_MATCH];
  let minCost = 0;
  let maxNearestDistanceM = 0;
  for (const stop of stops) {
    const candidates = listCandidates(shape, blocks, stop, radiusM);
    if (candidates.length === 0) return null;
    const nearestDistanceM = candidates.reduce((minM, { distanceM }) => Math.min(minM, distanceM), Infinity);
    minCost += nearestDistanceM;
    maxNearestDistanceM = Math.max(maxNearestDistanceM, nearestDistanceM);
    matches = matchNextStop(shape, stop, candidates, matches);
  }
  const bestMatch = matches.reduce((best, match) => (match.cost < best.cost ? match : best));
  // A match that puts any stop beyond `radiusM` costs more than this bound.
  return bestMatch.cost <= minCost - maxNearestDistanceM + radiusM ? bestMatch : null;
}

/** Returns `{ segmentIndex, point }` for each of `stops`. `shape` must have two points or more. */
export function matchStopsToShape(shape, stops) {
  const blocks = listSegmentBlocks(shape);
  let match = null;
  for (const radiusM of SEARCH_RADII_M) match ??= findBestMatch(shape, blocks, stops, radiusM);
  const locations = [];
  for (; match !== START_MATCH; match = match.previous) {
    const { segmentIndex, fraction } = match;
    locations.push({ segmentIndex, point: getShapePoint(shape, segmentIndex, fraction) });
  }
  return locations.reverse();
}
