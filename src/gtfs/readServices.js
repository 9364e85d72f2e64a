/** Reads calendar.txt and calendar_dates.txt. */
import { findFirstActiveDay, findLastActiveDay } from "../schedule/serviceCalendar.js";
import { parseDay } from "../utils/calendarDays.js";
import { createValueError } from "./importErrors.js";
import { readRecords } from "./readTable.js";

const WEEKDAY_COLUMNS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];
const CALENDAR_TABLE = {
  fileName: "calendar.txt",
  requiredColumns: ["service_id", ...WEEKDAY_COLUMNS, "start_date", "end_date"],
};
const EXCEPTION_TABLE = {
  fileName: "calendar_dates.txt",
  requiredColumns: ["service_id", "date", "exception_type"],
};

const SERVICE_ADDED = 1;
const SERVICE_REMOVED = 2;
const NO_WEEKLY_RULE = { weekdayMask: 0, startDay: 0, endDay: 0 };

function parseDateColumn(record, column, location) {
  const day = parseDay(record[column]);
  if (day !== null) return day;
  throw createValueError("a date as YYYYMMDD or YYYY-MM-DD", { ...location, column, value: record[column] });
}

function parseEnumColumn(record, column, allowedValues, location) {
  const value = Number(record[column]);
  if (allowedValues.includes(value)) return value;
  throw createValueError(allowedValues.join(" or "), { ...location, column, value: record[column] });
}

function parseWeeklyRule(record, location) {
  const weekdayBits = WEEKDAY_COLUMNS.map((column) => parseEnumColumn(record, column, [0, 1], location));
  return {
    weekdayMask: weekdayBits.reduce((mask, bit, weekdayIndex) => mask | (bit << weekdayIndex), 0),
    startDay: parseDateColumn(record, "start_date", location),
    endDay: parseDateColumn(record, "end_date", location),
  };
}

function listExceptionDays(exceptions, exceptionType) {
  const days = [...exceptions.keys()].filter((day) => exceptions.get(day) === exceptionType);
  return days.sort((left, right) => left - right);
}

/** Returns a Map from id to `{ id, calendar, firstDay, lastDay }`, or to null for a service that never runs. */
export async function readServices(context) {
  const definitions = new Map();

  function getDefinition(id) {
    if (!definitions.has(id)) definitions.set(id, { id, weeklyRule: null, exceptions: new Map() });
    return definitions.get(id);
  }

  await readRecords(context, CALENDAR_TABLE, (record, row) => {
    const definition = getDefinition(record.service_id);
    definition.weeklyRule ??= parseWeeklyRule(record, { fileName: CALENDAR_TABLE.fileName, row });
  });
  await readRecords(context, EXCEPTION_TABLE, (record, row) => {
    const location = { fileName: EXCEPTION_TABLE.fileName, row };
    const { exceptions } = getDefinition(record.service_id);
    const day = parseDateColumn(record, "date", location);
    if (exceptions.has(day)) return;
    exceptions.set(
      day,
      parseEnumColumn(record, "exception_type", [SERVICE_ADDED, SERVICE_REMOVED], location),
    );
  });

  const services = new Map();
  await context.task.visitValues(definitions.values(), ({ id, weeklyRule, exceptions }) => {
    const calendar = {
      ...(weeklyRule ?? NO_WEEKLY_RULE),
      addedDays: listExceptionDays(exceptions, SERVICE_ADDED),
      removedDays: listExceptionDays(exceptions, SERVICE_REMOVED),
    };
    const firstDay = findFirstActiveDay(calendar);
    const lastDay = findLastActiveDay(calendar);
    services.set(id, firstDay === Infinity ? null : { id, calendar, firstDay, lastDay });
  });
  return services;
}
