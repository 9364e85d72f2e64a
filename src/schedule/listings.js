/** The modes, lines and stops that lists show on a given day: those that still have service ahead. */
import { getOrCreateBounded, memoizeByObject } from "../utils/collections.js";
import { compareText, getNaturalSortKey } from "../utils/textOrder.js";

export const MODES = ["bus", "rail"];
const MAX_CACHED_LISTING_COUNT = 16;

const getListings = memoizeByObject(() => new Map());

const getLineSortKeys = memoizeByObject(({ lines }) =>
  lines.map((line) => getNaturalSortKey(line.shortName || line.longName)),
);

/** Returns a copy of `lines` in natural order of their names. */
export function sortLines(schedule, lines) {
  const sortKeys = getLineSortKeys(schedule);
  return [...lines].sort(
    (left, right) => compareText(sortKeys[left.index], sortKeys[right.index]) || left.index - right.index,
  );
}

/** Returns the modes that have a trip in `schedule`. */
export const listModes = memoizeByObject(({ lines, patterns }) =>
  MODES.filter((mode) => patterns.some((pattern) => lines[pattern.lineIndex].mode === mode)),
);

/** A pattern is listed while it has a trip on `day` or later. After the feed has ended, every pattern is. */
export function isPatternListed(schedule, pattern, day) {
  return pattern.lastServiceDay >= day || day > schedule.feed.lastServiceDay;
}

export function listPatterns(schedule, { mode, day }) {
  return schedule.patterns.filter(
    (pattern) => schedule.lines[pattern.lineIndex].mode === mode && isPatternListed(schedule, pattern, day),
  );
}

/** Returns the distinct lines of `patterns`, in natural order. */
export function listPatternLines(schedule, patterns) {
  return sortLines(schedule, new Set(patterns.map((pattern) => schedule.lines[pattern.lineIndex])));
}

/** Returns an array, by stop index, that is true for each listed root stop. */
export function getListedStopMask(schedule, { mode, day }) {
  function createMask() {
    const { stops } = schedule;
    const mask = new Array(stops.length).fill(false);
    for (const { stopIndexes } of listPatterns(schedule, { mode, day })) {
      for (let position = 0, end = stopIndexes.length; position < end; position++) {
        mask[stops[stopIndexes[position]].rootIndex] = true;
      }
    }
    return mask;
  }
  return getOrCreateBounded(getListings(schedule), `${mode} ${day}`, createMask, MAX_CACHED_LISTING_COUNT);
}
