/** Maps the stops, lines, services and headsigns of a replaced schedule to indexes in its successor. */
import { getOrCreate } from "../utils/collections.js";
import { createCarriedId, getOriginalId } from "./carriedIds.js";
import { getLineNameKey, resolveLineReference } from "./lineReferences.js";
import { listMemberStops } from "./lookup.js";
import { isServiceActive } from "./serviceCalendar.js";
import { resolveStopReference } from "./stopReferences.js";

/** Appends `fields` with its `index` to `items`, and returns the index. */
export function appendItem(items, fields) {
  return items.push({ ...fields, index: items.length }) - 1;
}

/** Returns a function that converts each index once. */
export function memoizeByIndex(convertIndex) {
  const indexes = new Map();
  return (index) => getOrCreate(indexes, index, convertIndex);
}

/** Returns the stop of `schedule` that replaces `oldStop`, or null. A station does not replace its platform. */
function findMatchingStop(schedule, oldStop) {
  const id = getOriginalId(oldStop.id);
  const hasCode = (stop) => stop.code !== "" && stop.code === oldStop.code;
  // A new feed may give the id to a neighboring stop, so a match with the same code is preferred.
  const rootStop = resolveStopReference(schedule, { ...oldStop, id }, hasCode);
  if (!rootStop) return null;
  const members = listMemberStops(schedule, rootStop.index);
  const matchLists = [members.filter((stop) => stop.id === id), members.filter(hasCode)];
  const member = matchLists.find((matches) => matches.length === 1)?.[0];
  return member ?? (oldStop.rootIndex === oldStop.index ? rootStop : null);
}

/** Returns the line of `schedule` that replaces `oldLine` and whose vehicles show the same name, or null. */
function findMatchingLine(schedule, oldLine) {
  const line = resolveLineReference(schedule, { ...oldLine, id: getOriginalId(oldLine.id) });
  return line && getLineNameKey(line) === getLineNameKey(oldLine) ? line : null;
}

/** Returns copies of the lists of `schedule`, and functions that find or append an item of `oldSchedule` in them. */
export function createListMerger(schedule, oldSchedule, serviceDays) {
  const stops = [...schedule.stops];
  const lines = [...schedule.lines];
  const services = [...schedule.services];
  const headsigns = [...schedule.headsigns];
  const stopIndexes = new Map();
  const getStopIndex = (oldIndex) => getOrCreate(stopIndexes, oldIndex, convertStopIndex);

  function convertStopIndex(oldIndex) {
    const oldStop = oldSchedule.stops[oldIndex];
    // The station is converted even for a matched platform, because its transfer rules cover that platform.
    const rootIndex = oldStop.rootIndex === oldIndex ? stops.length : getStopIndex(oldStop.rootIndex);
    return (
      findMatchingStop(schedule, oldStop)?.index ??
      appendItem(stops, { ...oldStop, id: createCarriedId(oldStop.id), code: "", rootIndex })
    );
  }

  function convertLineIndex(oldIndex) {
    const oldLine = oldSchedule.lines[oldIndex];
    return (
      findMatchingLine(schedule, oldLine)?.index ??
      appendItem(lines, { ...oldLine, id: createCarriedId(oldLine.id) })
    );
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

  /** Returns the old transfer rules of the stops appended so far. Between its own stops, the new feed's rules apply. */
  function listAppendedTransferRules() {
    return oldSchedule.transferRules
      .filter((rule) => stopIndexes.has(rule.fromStopIndex) && stopIndexes.has(rule.toStopIndex))
      .map((rule) => ({
        ...rule,
        fromStopIndex: stopIndexes.get(rule.fromStopIndex),
        toStopIndex: stopIndexes.get(rule.toStopIndex),
      }))
      .filter((rule) => Math.max(rule.fromStopIndex, rule.toStopIndex) >= schedule.stops.length);
  }

  return {
    lists: { stops, lines, services, headsigns },
    listAppendedTransferRules,
    getStopIndex,
    getLineIndex: memoizeByIndex(convertLineIndex),
    getServiceIndex: memoizeByIndex(convertServiceIndex),
    getHeadsignIndex: memoizeByIndex(convertHeadsignIndex),
  };
}
