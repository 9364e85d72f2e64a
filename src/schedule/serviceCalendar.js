/** The days on which one service runs. No function's cost depends on the length of the calendar. */
import { getWeekdayIndex } from "../utils/calendarDays.js";
import { findLowerBound, hasSortedValue } from "../utils/sortedArrays.js";

function isWeeklyServiceDay(service, day) {
  return (
    day >= service.startDay &&
    day <= service.endDay &&
    (service.weekdayMask & (1 << getWeekdayIndex(day))) !== 0 &&
    !hasSortedValue(service.removedDays, day)
  );
}

export function isServiceActive(service, day) {
  return isWeeklyServiceDay(service, day) || hasSortedValue(service.addedDays, day);
}

/** Returns the first day, `fromDay` or later, on which `service` runs, or Infinity. */
export function findFirstActiveDay(service, fromDay = -Infinity) {
  const addedDay = service.addedDays[findLowerBound(service.addedDays, fromDay)] ?? Infinity;
  if (service.weekdayMask === 0) return addedDay;
  for (let day = Math.max(fromDay, service.startDay); day <= service.endDay && day < addedDay; day++) {
    if (isWeeklyServiceDay(service, day)) return day;
  }
  return addedDay;
}

/** Returns the last day on which `service` runs, or -Infinity. */
export function findLastActiveDay(service) {
  const addedDay = service.addedDays[service.addedDays.length - 1] ?? -Infinity;
  if (service.weekdayMask === 0) return addedDay;
  for (let day = service.endDay; day >= service.startDay && day > addedDay; day--) {
    if (isWeeklyServiceDay(service, day)) return day;
  }
  return addedDay;
}
