/**
 * Copies the last service day of a replaced schedule into its successor. That day's trips run past midnight, and a
 * feed that starts on the next day does not have them. The whole day is copied, so that its first trip stays right.
 */
import { appendItem, createListMerger, memoizeByIndex } from "./listMerger.js";

/** Returns the typed array `column` followed by the integers `values`, in 32 bits if they do not fit its type. */
function extendColumn(column, values) {
  const isSameTypeWideEnough = column.constructor
    .from(values)
    .every((value, index) => value === values[index]);
  const ArrayType = isSameTypeWideEnough ? column.constructor : Int32Array;
  const extendedColumn = new ArrayType(column.length + values.length);
  extendedColumn.set(column);
  extendedColumn.set(values, column.length);
  return extendedColumn;
}

/** Returns `{ oldPattern, oldTripIndexes }` for each pattern with a trip on the carried days. */
function groupCarriedTrips({ patterns, trips }, merger) {
  return patterns
    .map((oldPattern) => ({
      oldPattern,
      oldTripIndexes: Array.from(
        { length: oldPattern.tripCount },
        (_, index) => oldPattern.firstTripIndex + index,
      ).filter((tripIndex) => merger.getServiceIndex(trips.serviceIndexes[tripIndex]) >= 0),
    }))
    .filter(({ oldTripIndexes }) => oldTripIndexes.length > 0);
}

function mergePatterns(schedule, groups, merger) {
  const patterns = [...schedule.patterns];
  let firstTripIndex = schedule.trips.ids.length;
  for (const { oldPattern, oldTripIndexes } of groups) {
    const serviceIndexes = oldPattern.serviceIndexes
      .map(merger.getServiceIndex)
      .filter((index) => index >= 0);
    appendItem(patterns, {
      ...oldPattern,
      lineIndex: merger.getLineIndex(oldPattern.lineIndex),
      stopIndexes: Array.from(oldPattern.stopIndexes, merger.getStopIndex),
      stopHeadsignIndexes: Array.from(oldPattern.stopHeadsignIndexes, merger.getHeadsignIndex),
      firstTripIndex,
      tripCount: oldTripIndexes.length,
      serviceIndexes,
      lastServiceDay: Math.max(...serviceIndexes.map((index) => merger.lists.services[index].endDay)),
    });
    firstTripIndex += oldTripIndexes.length;
  }
  // A column must have one type in all patterns, wide enough for the largest index.
  const [{ stopIndexes, stopHeadsignIndexes }] = patterns;
  const StopArray = extendColumn(stopIndexes, [merger.lists.stops.length - 1]).constructor;
  const HeadsignArray = extendColumn(stopHeadsignIndexes, [merger.lists.headsigns.length - 1]).constructor;
  return patterns.map((pattern) => ({
    ...pattern,
    stopIndexes: new StopArray(pattern.stopIndexes),
    stopHeadsignIndexes: new HeadsignArray(pattern.stopHeadsignIndexes),
  }));
}

/** Returns the merged `profiles`, and the `profileStarts` of the carried trips. */
function mergeProfiles({ profiles }, oldSchedule, groups) {
  const arrivalOffsets = [];
  const departureOffsets = [];
  const profileStarts = groups.flatMap(({ oldPattern, oldTripIndexes }) => {
    const copyProfile = memoizeByIndex((oldStart) => {
      const start = profiles.arrivalOffsets.length + arrivalOffsets.length;
      oldPattern.stopIndexes.forEach((_stopIndex, stopPosition) => {
        arrivalOffsets.push(oldSchedule.profiles.arrivalOffsets[oldStart + stopPosition]);
        departureOffsets.push(oldSchedule.profiles.departureOffsets[oldStart + stopPosition]);
      });
      return start;
    });
    return oldTripIndexes.map((tripIndex) => copyProfile(oldSchedule.trips.profileStarts[tripIndex]));
  });
  // The database stores the offsets once when both columns are the same array.
  const hasOneColumn = [profiles, oldSchedule.profiles].every(
    (item) => item.arrivalOffsets === item.departureOffsets,
  );
  const mergedArrivalOffsets = extendColumn(profiles.arrivalOffsets, arrivalOffsets);
  return {
    profileStarts,
    profiles: {
      arrivalOffsets: mergedArrivalOffsets,
      departureOffsets: hasOneColumn
        ? mergedArrivalOffsets
        : extendColumn(profiles.departureOffsets, departureOffsets),
    },
  };
}

function mergeTrips({ trips, patterns }, oldTrips, groups, { merger, profileStarts, getShapeIndex }) {
  const oldIndexes = groups.flatMap((group) => group.oldTripIndexes);
  const tripIndexes = new Map(oldIndexes.map((oldIndex, index) => [oldIndex, trips.ids.length + index]));
  const patternIndexes = groups.flatMap((group, index) =>
    group.oldTripIndexes.map(() => patterns.length + index),
  );
  const listValues = (name) => oldIndexes.map((oldIndex) => oldTrips[name][oldIndex]);
  const mergeColumn = (name, convertValue = (value) => value) =>
    extendColumn(trips[name], listValues(name).map(convertValue));
  return {
    ids: trips.ids.concat(listValues("ids")),
    patternIndexes: extendColumn(trips.patternIndexes, patternIndexes),
    serviceIndexes: mergeColumn("serviceIndexes", merger.getServiceIndex),
    startSecs: mergeColumn("startSecs"),
    profileStarts: extendColumn(trips.profileStarts, profileStarts),
    headsignIndexes: mergeColumn("headsignIndexes", merger.getHeadsignIndex),
    shapeIndexes: mergeColumn("shapeIndexes", getShapeIndex),
    nextTripIndexes: mergeColumn("nextTripIndexes", (oldIndex) => tripIndexes.get(oldIndex) ?? -1),
    flags: mergeColumn("flags"),
  };
}

/**
 * Returns `{ schedule, oldShapeIndexes }`: `schedule` plus the trips of `oldSchedule` on `serviceDays`, which must
 * precede its first service day. The caller appends the shapes `oldShapeIndexes` to its `shapeCount` shapes.
 */
export function carryOverServiceDays(schedule, { oldSchedule, serviceDays, shapeCount }) {
  const merger = createListMerger(schedule, oldSchedule, serviceDays);
  const groups = groupCarriedTrips(oldSchedule, merger);
  const oldShapeIndexes = [];
  if (groups.length === 0) return { schedule, oldShapeIndexes };

  const getShapeIndex = memoizeByIndex((oldIndex) =>
    oldIndex < 0 ? -1 : shapeCount + oldShapeIndexes.push(oldIndex) - 1,
  );
  const patterns = mergePatterns(schedule, groups, merger);
  const { profiles, profileStarts } = mergeProfiles(schedule, oldSchedule, groups);
  const trips = mergeTrips(schedule, oldSchedule.trips, groups, { merger, profileStarts, getShapeIndex });
  const transferRules = schedule.transferRules.concat(merger.listAppendedTransferRules());
  const feed = { ...schedule.feed, firstServiceDay: Math.min(...serviceDays) };
  return {
    schedule: { ...schedule, ...merger.lists, feed, patterns, trips, profiles, transferRules },
    oldShapeIndexes,
  };
}
