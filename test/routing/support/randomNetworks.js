/** Generators of small feed descriptions and of queries on them. Coarse times and positions make ties frequent. */
import fc from "fast-check";
import { parseLocalTime } from "../../support/feedBuilder.js";
import { formatServiceTime } from "../../support/localTimes.js";

const TIMEZONE = "America/New_York";
// The clocks go forward in the night after the second date, and back in the night after the third.
const QUERY_DATES = ["2027-01-11", "2027-03-13", "2027-11-06"];
const STOP_IDS = [..."ABCDEFGHIJKL"];
const STOPS_PER_CLUSTER = 2;
const CLUSTER_COUNT = STOP_IDS.length / STOPS_PER_CLUSTER;
const STATION_IDS = ["S1", "S2"];
const LINES = [{ id: "BUS" }, { id: "RAIL", routeType: 1 }];
const SERVICES = [{ id: "ALL" }, { id: "SOME", weekdays: "1000001" }];

const createInteger = (min, max) => fc.noBias(fc.integer({ min, max }));
const createArray = (item, minLength, maxLength) =>
  fc.noBias(fc.array(item, { minLength, maxLength, size: "max" }));
const createChoice = (...values) => fc.noBias(fc.constantFrom(...values));

/** Positions lie in clusters 660 m apart, on a grid whose step is about 90 m. */
function createPositionArbitrary(minCluster = 0, maxCluster = CLUSTER_COUNT - 1) {
  return fc
    .tuple(createInteger(minCluster, maxCluster), createInteger(0, 3), createInteger(0, 1))
    .map(([cluster, row, column]) => ({
      lat: 40 + cluster * 0.006 + row * 0.0008,
      lon: -74 + column * 0.001,
    }));
}

function createStopArbitrary(stopIndex) {
  const cluster = Math.floor(stopIndex / STOPS_PER_CLUSTER);
  return fc.record({
    position: createPositionArbitrary(cluster, cluster),
    parentId: createChoice("", "", "", "", "", "", ...STATION_IDS),
  });
}

const patternArbitrary = fc.record({
  lineId: createChoice("BUS", "BUS", "BUS", "RAIL"),
  startsAtPreviousEnd: createChoice(true, true, false),
  calls: createArray(
    fc.record({
      stopOffset: createInteger(0, STOP_IDS.length - 1),
      pickupType: createChoice(0, 0, 0, 0, 0, 0, 1, 2),
      dropOffType: createChoice(0, 0, 0, 0, 0, 0, 1, 3),
    }),
    2,
    6,
  ),
});

const blockArbitrary = fc.record({
  startMin: createInteger(0, 90),
  firstPatternIndex: createInteger(0, 6),
  serviceId: createChoice("ALL", "ALL", "ALL", "SOME"),
  hasBlockId: createChoice(true, true, false),
  // Most trips after midnight belong to the previous service day, and the others to their own date.
  wrapsAtMidnight: createChoice(false, false, true),
  trips: createArray(
    fc.record({
      patternStep: createChoice(0, 1, 1),
      layoverSec: createChoice(0, 0, 60, 119, 120, 300),
      runSecs: createArray(createChoice(0, 0, 60, 60, 60, 120, 180, 600), 6, 6),
      dwellSecs: createArray(createChoice(0, 0, 0, 0, 60, 240), 6, 6),
    }),
    1,
    4,
  ),
});

const transferArbitrary = fc.record({
  fromStopId: createChoice(...STOP_IDS, ...STATION_IDS),
  toStopId: createChoice(...STOP_IDS, ...STATION_IDS),
  transferType: createChoice(0, 2, 2, 3),
  minTransferSec: createChoice(0, 180, 420),
  fromLineId: createChoice("", "", "", "BUS"),
});

const endpointArbitrary = fc.record({
  stopRank: createInteger(0, 99),
  position: createPositionArbitrary(),
  isPosition: createChoice(false, false, false, true),
});

/** Pattern `n` calls within `stopSpan` stops of cluster `n`. A small span makes itineraries need several transfers. */
function assignStops(patterns, stopSpan) {
  return patterns.map((pattern, index) => ({
    ...pattern,
    calls: pattern.calls.map(({ stopOffset, ...restrictions }) => ({
      stopId: STOP_IDS[(index * STOPS_PER_CLUSTER + (stopOffset % stopSpan)) % STOP_IDS.length],
      ...restrictions,
    })),
  }));
}

function joinPatterns(patterns) {
  return patterns.map((pattern, index) => {
    if (!pattern.startsAtPreviousEnd) return pattern;
    const { stopId } = patterns.at(index - 1).calls.at(-1);
    return { ...pattern, calls: [{ ...pattern.calls[0], stopId }, ...pattern.calls.slice(1)] };
  });
}

function buildBlockTrips(block, blockId, patterns, baseHour) {
  let timeSec = baseHour * 3600 + block.startMin * 60;
  if (block.wrapsAtMidnight) timeSec %= 86_400;
  let patternIndex = block.firstPatternIndex;
  return block.trips.map(({ patternStep, layoverSec, runSecs, dwellSecs }, tripRank) => {
    patternIndex = (patternIndex + patternStep) % patterns.length;
    const { lineId, calls } = patterns[patternIndex];
    const stopTimes = calls.map(({ stopId, ...restrictions }, position) => {
      timeSec += position === 0 ? layoverSec : runSecs[position];
      // A positive duration keeps the order of a block's trips unambiguous.
      if (position === 1) timeSec += 60;
      const arrival = formatServiceTime(timeSec);
      if (position > 0 && position < calls.length - 1) timeSec += dwellSecs[position];
      return [stopId, arrival, { ...restrictions, departure: formatServiceTime(timeSec) }];
    });
    const id = `${blockId}-${tripRank}`;
    return { id, lineId, serviceId: block.serviceId, blockId: block.hasBlockId ? blockId : "", stopTimes };
  });
}

function buildDescription({ stops, stationPositions, patterns, stopSpan, blocks, transfers, baseHour }) {
  const joinedPatterns = joinPatterns(assignStops(patterns, stopSpan));
  return {
    timezone: TIMEZONE,
    lines: LINES,
    services: SERVICES,
    stops: [
      ...stops.map(({ position, parentId }, index) => ({ id: STOP_IDS[index], parentId, ...position })),
      ...stationPositions.map((position, index) => ({ id: STATION_IDS[index], parentId: "", ...position })),
    ],
    trips: blocks.flatMap((block, index) => buildBlockTrips(block, `K${index}`, joinedPatterns, baseHour)),
    transfers,
  };
}

function buildQuery(description, baseHour, { from, to, date, offsetMin, offsetMs, isArriveBy, ...options }) {
  const stopIds = [...new Set(description.trips.flatMap((trip) => trip.stopTimes.map(([stopId]) => stopId)))];
  const getStopId = ({ stopRank }) => stopIds[stopRank % stopIds.length];
  const at = parseLocalTime("12:00", date, TIMEZONE) + ((baseHour - 12) * 60 + offsetMin) * 60_000 + offsetMs;
  return {
    ...(from.isPosition ? { fromPosition: from.position } : { fromStopId: getStopId(from) }),
    ...(to.isPosition ? { toPosition: to.position } : { toStopId: getStopId(to) }),
    ...(isArriveBy ? { arriveBy: at + 3_600_000 } : { departAfter: at }),
    ...options,
  };
}

const queryArbitrary = fc.record({
  from: endpointArbitrary,
  to: endpointArbitrary,
  date: createChoice(...QUERY_DATES),
  offsetMin: createInteger(-5, 60),
  offsetMs: createChoice(0, 0, 0, 500),
  isArriveBy: createChoice(false, false, true),
  modes: createChoice(["bus", "rail"], ["rail", "bus"], ["bus", "rail"], ["bus"]),
  maxTransfers: createChoice(0, 1, 2, 3, 3, 4),
  endpointWalkM: createChoice(0, 0, 150, 400, 800),
  windowSec: createChoice(300, 1200, 1800, 2700, 3600, 10_800, 10_800),
  walkingSpeedMps: createChoice(0.8, 1.3, 1.8),
  limit: createChoice(2, 5, 50),
});

/** Generates `{ description, queries }`. */
export const scenarioArbitrary = fc
  .record({
    stops: fc.tuple(...STOP_IDS.map((_, stopIndex) => createStopArbitrary(stopIndex))),
    stationPositions: createArray(createPositionArbitrary(), STATION_IDS.length, STATION_IDS.length),
    patterns: createArray(patternArbitrary, 4, 8),
    stopSpan: createChoice(4, 4, 5, STOP_IDS.length),
    blocks: createArray(blockArbitrary, 10, 30),
    transfers: createArray(transferArbitrary, 0, 16),
    baseHour: createChoice(8, 23, 47),
    queries: createArray(queryArbitrary, 10, 10),
  })
  .map((fields) => {
    const description = buildDescription(fields);
    const queries = fields.queries.map((query) => buildQuery(description, fields.baseHour, query));
    return { description, queries };
  });
