/** Maps the stops, lines, services and headsigns of a replaced schedule to indexes in its successor. */
import { getOrCreate } from "../utils/collections.js";
import { findLine } from "./lookup.js";
import { isServiceActive } from "./serviceCalendar.js";
import { resolveStopReference } from "./stopReferences.js";

/** Keeps a copied id apart from the new feed's ids, and from the ids in rider data. */
export const ID_PREFIX = "previous:";

/** Appends `fields` with its `index` to `items`, and returns the index. */
export function appendItem(items, fields) {
  return items.push({ ...fields, index: items.length }) - 1;
}

/** Returns a function that converts each index once. */
export function memoizeByIndex(convertIndex) {
  const indexes = new Map();
  return (index) => getOrCreate(indexes, index, convertIndex);
}

/** Returns copies of the lists of `schedule`, and functions that find or append an item of `oldSchedule` in them. */
export function createListMerger(schedule, oldSchedule, serviceDays) {
  const stops = [...schedule.stops];
  const lines = [...schedule.lines];
  const services = [...schedule.services];
  const headsigns = [...schedule.headsigns];

  function convertStopIndex(oldIndex) {
    const oldStop = oldSchedule.stops[oldIndex];
    const stop = resolveStopReference(schedule, oldStop);
    if (stop) return stop.index;
    return appendItem(stops, { ...oldStop, id: ID_PREFIX + oldStop.id, code: "", rootIndex: stops.length });
  }

  function convertLineIndex(oldIndex) {
    const oldLine = oldSchedule.lines[oldIndex];
    const getName = ({ shortName, longName }) => shortName || longName;
    // A new feed may give the id to another line.
    const line = [findLine(schedule, oldLine.id), ...schedule.lines].find(
      (candidate) => candidate?.mode === oldLine.mode && getName(candidate) === getName(oldLine),
    );
    return line?.index ?? appendItem(lines, { ...oldLine, id: ID_PREFIX + oldLine.id });
  }

  function convertServiceIndex(oldIndex) {
    const addedDays = serviceDays.filter((day) => isServiceActive(oldSchedule.services[oldIndex], day));
    if (addedDays.length === 0) return -1;
    const [startDay, endDay] = [Math.min(...addedDays), Math.max(...addedDays)];
    return services.push({ weekdayMask: 0, startDay, endDay, addedDays, removedDays: [] }) - 1;
  }

  function convertHeadsignIndex(oldIndex) {
    const index = headsigns.indexOf(oldSchedule.headsigns[oldIndex]);
    return index >= 0 ? index : headsigns.push(oldSchedule.headsigns[oldIndex]) - 1;
  }

  const getRootStopIndex = memoizeByIndex(convertStopIndex);
  return {
    lists: { stops, lines, services, headsigns },
    getStopIndex: (oldIndex) => getRootStopIndex(oldSchedule.stops[oldIndex].rootIndex),
    getLineIndex: memoizeByIndex(convertLineIndex),
    getServiceIndex: memoizeByIndex(convertServiceIndex),
    getHeadsignIndex: memoizeByIndex(convertHeadsignIndex),
  };
}
