/** Builds the schedule's lines, services, headsigns and patterns, in an order that ignores row order. */
import { compareText } from "../utils/textOrder.js";
import { compareIds } from "./cellValues.js";
import { createIntegerArray } from "./integerArrays.js";

/** Returns a Map from each member of the Set `values` to its index in sorted order. */
async function indexValues(task, values, compareValues) {
  const indexes = new Map();
  const sortedValues = await task.sortValues([...values], compareValues);
  await task.visitValues(sortedValues, (value, index) => indexes.set(value, index));
  return indexes;
}

async function indexReferencedValues(task, sourcePatterns) {
  const lines = new Set();
  const services = new Set();
  const headsigns = new Set([""]);
  await task.visitValues(sourcePatterns, (source) => {
    lines.add(source.line);
    source.services.forEach((service) => services.add(service));
    source.sequence.headsigns.forEach((headsign) => headsigns.add(headsign));
    source.trips.forEach((trip) => headsigns.add(trip.headsign));
  });
  return {
    lineIndexes: await indexValues(task, lines, compareIds),
    serviceIndexes: await indexValues(task, services, compareIds),
    headsignIndexes: await indexValues(task, headsigns, compareText),
  };
}

function createPattern(source, { lineIndexes, serviceIndexes, headsignIndexes }, stopIndexesById) {
  const { stops, flags, headsigns } = source.sequence;
  const stopIndexes = createIntegerArray(stops.length, stopIndexesById.size);
  const stopFlags = new Uint8Array(stops.length);
  const stopHeadsignIndexes = createIntegerArray(stops.length, headsignIndexes.size);
  for (let stopPosition = 0; stopPosition < stops.length; stopPosition++) {
    stopIndexes[stopPosition] = stopIndexesById.get(stops[stopPosition].id);
    stopFlags[stopPosition] = flags[stopPosition];
    stopHeadsignIndexes[stopPosition] = headsignIndexes.get(headsigns[stopPosition]);
  }
  const services = [...source.services];
  return {
    index: -1,
    lineIndex: lineIndexes.get(source.line),
    directionId: source.directionId,
    stopIndexes,
    stopFlags,
    stopHeadsignIndexes,
    firstTripIndex: -1,
    tripCount: 0,
    serviceIndexes: services
      .map((service) => serviceIndexes.get(service))
      .sort((left, right) => left - right),
    lastServiceDay: services.reduce((lastDay, service) => Math.max(lastDay, service.lastDay), -Infinity),
    maxDurationSec: source.trips.reduce(
      (maxSec, { profile }) => Math.max(maxSec, profile[stops.length - 1] + profile[profile.length - 1]),
      0,
    ),
  };
}

function compareColumns(left, right) {
  const length = Math.min(left.length, right.length);
  for (let index = 0; index < length; index++) {
    if (left[index] !== right[index]) return left[index] - right[index];
  }
  return left.length - right.length;
}

function comparePatterns(left, right) {
  return (
    left.lineIndex - right.lineIndex ||
    (left.directionId ?? -1) - (right.directionId ?? -1) ||
    compareColumns(left.stopIndexes, right.stopIndexes) ||
    compareColumns(left.stopFlags, right.stopFlags) ||
    compareColumns(left.stopHeadsignIndexes, right.stopHeadsignIndexes)
  );
}

/**
 * Returns the schedule's `lines`, `services` and `headsigns`, the Maps `serviceIndexes` and `headsignIndexes`,
 * and the sorted `patternGroups`, each `{ pattern, trips }`. buildTripColumns sets each pattern's trip range.
 */
export async function buildPatterns(task, sourcePatterns, stopIndexesById) {
  const indexes = await indexReferencedValues(task, sourcePatterns);
  const { lineIndexes, serviceIndexes, headsignIndexes } = indexes;
  const groups = [];
  await task.visitValues(sourcePatterns, (source) => {
    groups.push({ pattern: createPattern(source, indexes, stopIndexesById), trips: source.trips });
  });
  const patternGroups = await task.sortValues(groups, (left, right) =>
    comparePatterns(left.pattern, right.pattern),
  );
  patternGroups.forEach(({ pattern }, index) => {
    pattern.index = index;
  });
  return {
    lines: [...lineIndexes.keys()].map((line, index) => ({ index, ...line })),
    services: [...serviceIndexes.keys()].map((service) => service.calendar),
    headsigns: [...headsignIndexes.keys()],
    serviceIndexes,
    headsignIndexes,
    patternGroups,
  };
}
