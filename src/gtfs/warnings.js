/** Counts the data that an import skips, by warning code and file. */
import { compareText } from "../utils/textOrder.js";
import { copyText } from "./cellValues.js";
import { truncateValue } from "./importErrors.js";

const DESCRIPTIONS = {
  EXTRA_CELLS: "rows skipped for a non-empty cell past the last column",
  INVALID_ROW: "rows skipped for a missing or malformed value",
  INVALID_ENCODING: "values that are not valid UTF-8",
  UNKNOWN_TRIP: "rows skipped for an unknown trip_id",
  UNKNOWN_STOP: "stop times skipped for a stop_id that is unknown or has no coordinates",
  INVALID_FREQUENCY: "frequencies skipped for a headway_secs or a time range that is not positive",
  UNKNOWN_LINE: "trips skipped for an unknown route_id",
  UNKNOWN_SERVICE: "trips skipped for a service_id that is in neither calendar file",
  TOO_FEW_STOP_TIMES: "trips skipped for having fewer than two stop times",
  INVALID_TIMES: "trips skipped for an untimed end, a decreasing time, or a malformed time or stop_sequence",
};

/** Every `code` that `schedule.feed.warnings` can hold. */
export const WARNING_CODES = Object.keys(DESCRIPTIONS);

export function createWarningLog() {
  const entries = new Map();

  /** The message quotes the smallest `value`, which does not depend on row order. */
  function addWarning(code, fileName, value) {
    const key = `${fileName} ${code}`;
    if (!entries.has(key)) entries.set(key, { code, fileName, count: 0, example: copyText(value) });
    const entry = entries.get(key);
    entry.count++;
    if (value < entry.example) entry.example = copyText(value);
  }

  function listWarnings() {
    return [...entries.keys()].sort(compareText).map((key) => {
      const { code, fileName, count, example } = entries.get(key);
      const message = `${fileName}: ${DESCRIPTIONS[code]}: ${count}, such as "${truncateValue(example)}"`;
      return { code, fileName, count, message };
    });
  }

  return { addWarning, listWarnings };
}
