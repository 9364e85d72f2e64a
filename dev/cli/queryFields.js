/** Schemas of the query fields. Each converts its JSON value to the app's unit. */
import * as v from "valibot";
import { MODES } from "../../src/schedule/listings.js";
import { parseDay } from "../../src/utils/calendarDays.js";

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;

function isInstant(text) {
  // Date.parse accepts February 30, and reads a time without an offset in the device's time zone.
  return (
    INSTANT_PATTERN.test(text) && parseDay(text.slice(0, 10)) !== null && !Number.isNaN(Date.parse(text))
  );
}

export const MODE_FIELD = v.picklist(MODES);
export const LAT_FIELD = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LON_FIELD = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export const INSTANT_FIELD = v.pipe(
  v.string(),
  v.check(isInstant, ({ received }) => `expected an ISO 8601 instant with an offset, got ${received}`),
  v.transform(Date.parse),
);

export const DAY_FIELD = v.pipe(
  v.string(),
  v.check(
    (text) => parseDay(text) !== null,
    ({ received }) => `expected a date as YYYY-MM-DD, got ${received}`,
  ),
  v.transform(parseDay),
);
