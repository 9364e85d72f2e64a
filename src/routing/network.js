/** The chain patterns that run in a time range. Network time counts seconds from `startAt`, across service days. */
import { getServiceDayStart, listServiceDays } from "../schedule/serviceDays.js";
import { createVisitTable } from "../schedule/visitTable.js";
import { MS_PER_HOUR, MS_PER_SECOND } from "../utils/calendarDays.js";
import { getOrCreate, getOrCreateBounded, memoizeByObject } from "../utils/collections.js";
import { listChainTrips } from "./chains.js";
import { createChainPattern } from "./chainPatterns.js";

const MAX_CACHED_NETWORK_COUNT = 4;

const getNetworkCache = memoizeByObject(() => new Map());

function buildChainPatterns(schedule, modes, startAt, endAt) {
  const { lines, trips } = schedule;
  const patterns = schedule.patterns.filter((pattern) => modes.includes(lines[pattern.lineIndex].mode));
  const chainPatternsByKey = new Map();
  for (const serviceDay of listServiceDays(schedule, startAt, endAt)) {
    const dayStartAt = getServiceDayStart(schedule, serviceDay);
    const fromSec = (startAt - dayStartAt) / MS_PER_SECOND;
    const toSec = (endAt - dayStartAt) / MS_PER_SECOND;
    for (const tripIndexes of listChainTrips(schedule, { patterns, serviceDay, fromSec, toSec })) {
      const key = tripIndexes.map((tripIndex) => trips.patternIndexes[tripIndex]).join();
      const chainPattern = getOrCreate(chainPatternsByKey, key, () =>
        createChainPattern(schedule, tripIndexes),
      );
      chainPattern.chainSources.push({ tripIndexes, serviceDay, dayStartSec: -fromSec });
    }
  }
  return [...chainPatternsByKey.values()];
}

function buildNetwork(schedule, modes, startAt, endAt) {
  const chainPatterns = buildChainPatterns(schedule, modes, startAt, endAt);
  return {
    schedule,
    startAt,
    chainPatterns,
    visitTable: createVisitTable(chainPatterns, schedule.stops.length),
  };
}

/** Returns a network of `modes` that covers [fromAt, toAt]. Its range is whole hours, so that queries share it. */
export function getNetwork(schedule, modes, fromAt, toAt) {
  const startAt = Math.floor(fromAt / MS_PER_HOUR) * MS_PER_HOUR;
  const endAt = (Math.floor(toAt / MS_PER_HOUR) + 1) * MS_PER_HOUR;
  return getOrCreateBounded(
    getNetworkCache(schedule),
    `${[...modes].sort()} ${startAt} ${endAt}`,
    () => buildNetwork(schedule, modes, startAt, endAt),
    MAX_CACHED_NETWORK_COUNT,
  );
}
