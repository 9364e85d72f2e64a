/** Builds the geometry of one mode's network: the streets of each line, without long repeats, and the stops. */
import { getListedStopMask, listPatterns } from "../schedule/listings.js";
import { getOrCreate } from "../utils/collections.js";
import { getBounds, getPointDistance } from "./geometry.js";
import { createPolyline } from "./polylines.js";
import { getProjection, projectPatternStops, projectShape } from "./projection.js";

/** Greater than the range of the sum of two y coordinates, in meters. */
const SEGMENT_KEY_FACTOR = 5e7;
/** The shapes of a line differ by stray points, and a short repeat costs less to draw than a second part. */
const MAX_REPEATED_SEGMENT_COUNT = 64;

function findShapeIndex({ trips }, { firstTripIndex, tripCount }) {
  return (
    trips.shapeIndexes.subarray(firstTripIndex, firstTripIndex + tripCount).find((index) => index >= 0) ?? -1
  );
}

/** Patterns with a shape come first, and longer ones before shorter ones. */
function compareShapePriority(left, right) {
  return (
    Number(left.shapeIndex < 0) - Number(right.shapeIndex < 0) ||
    right.pattern.stopIndexes.length - left.pattern.stopIndexes.length
  );
}

/**
 * Returns `{ pattern, shapeIndex }` for enough patterns to cover every pair of consecutive stops of every line.
 * Most short turns add no pair, so their shapes are never read.
 */
export function listNetworkShapes(schedule, { mode, day }) {
  const stopCount = schedule.stops.length;
  const pairKeys = new Set();

  function addStopPairs({ lineIndex, stopIndexes }) {
    const previousSize = pairKeys.size;
    for (let position = 1; position < stopIndexes.length; position++) {
      pairKeys.add((lineIndex * stopCount + stopIndexes[position - 1]) * stopCount + stopIndexes[position]);
    }
    return pairKeys.size > previousSize;
  }

  return listPatterns(schedule, { mode, day })
    .map((pattern) => ({ pattern, shapeIndex: findShapeIndex(schedule, pattern) }))
    .sort(compareShapePriority)
    .filter(({ pattern }) => addStopPairs(pattern));
}

/** Returns the parts of `points` that have the segments not in `segmentKeys`, and adds those segments to it. */
function extractNewParts(points, segmentKeys) {
  const ranges = [];
  let range = null;
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    // The midpoint identifies a segment in either direction.
    const key = Math.round(from.x + to.x) * SEGMENT_KEY_FACTOR + Math.round(from.y + to.y);
    if (segmentKeys.has(key)) continue;
    segmentKeys.add(key);
    if (!range || index - range.end > MAX_REPEATED_SEGMENT_COUNT) {
      range = { start: index - 1, end: index };
      ranges.push(range);
    }
    range.end = index + 1;
  }
  return ranges.map(({ start, end }) => points.slice(start, end));
}

/** Returns the median, over `patterns`, of the distance between the two stops in the middle of a pattern. */
function estimateStopSpacingM(schedule, patterns) {
  const { projectPosition } = getProjection(schedule);
  const distancesM = patterns.map(({ stopIndexes }) => {
    const middlePosition = Math.floor(stopIndexes.length / 2);
    const getStopPoint = (position) => projectPosition(schedule.stops[stopIndexes[position]]);
    return getPointDistance(getStopPoint(middlePosition - 1), getStopPoint(middlePosition));
  });
  return distancesM.sort((left, right) => left - right)[Math.floor(distancesM.length / 2)] ?? 0;
}

/** Returns a builder that takes the entries of `listNetworkShapes` one at a time, so that its caller can yield. */
export function createNetworkBuilder(schedule, { mode, day, landmarks = [] }) {
  const lineStates = new Map();

  function addShape(pattern, shape) {
    const points = shape ? projectShape(schedule, shape) : projectPatternStops(schedule, pattern);
    const state = getOrCreate(lineStates, pattern.lineIndex, () => ({
      segmentKeys: new Set(),
      polylines: [],
    }));
    for (const part of extractNewParts(points, state.segmentKeys)) state.polylines.push(createPolyline(part));
  }

  /**
   * Returns `{ lines: [{ line, polylines }], stops: [{ stop, x, y }], landmarks: [{ name, x, y }], stopSpacingM,
   * bounds }`. Lines are in drawing order, so the one with the most trips is last.
   */
  function buildNetwork() {
    const { projectPosition } = getProjection(schedule);
    const listedMask = getListedStopMask(schedule, { mode, day });
    const stops = schedule.stops
      .filter((stop) => listedMask[stop.index])
      .map((stop) => ({ stop, ...projectPosition(stop) }));
    const lines = [...lineStates].map(([lineIndex, { polylines }]) => ({
      line: schedule.lines[lineIndex],
      polylines,
    }));
    const patterns = listPatterns(schedule, { mode, day });
    const tripCounts = schedule.lines.map(() => 0);
    for (const { lineIndex, tripCount } of patterns) tripCounts[lineIndex] += tripCount;
    lines.sort((left, right) => tripCounts[left.line.index] - tripCounts[right.line.index]);
    const coarsePoints = lines.flatMap(({ polylines }) =>
      polylines.flatMap(({ levels }) => levels.at(-1).points),
    );
    return {
      lines,
      stops,
      landmarks: landmarks.map((landmark) => ({ name: landmark.name, ...projectPosition(landmark) })),
      stopSpacingM: estimateStopSpacingM(schedule, patterns),
      bounds: getBounds([...stops, ...coarsePoints]),
    };
  }

  return { addShape, buildNetwork };
}
