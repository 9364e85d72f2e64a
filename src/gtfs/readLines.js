/** Reads routes.txt. */
import { parseColor, parseNumber } from "./cellValues.js";
import { readEntities } from "./readTable.js";

const LINE_TABLE = {
  fileName: "routes.txt",
  idColumn: "route_id",
  requiredColumns: ["route_id", "route_type"],
  optionalColumns: ["route_short_name", "route_long_name", "route_color", "route_text_color"],
};

// Inclusive ranges of basic and extended route types.
const RAIL_ROUTE_TYPES = [
  [0, 2],
  [5, 7],
  [12, 12],
  [100, 199],
  [300, 699],
  [900, 999],
  [1300, 1499],
];

export function getMode(routeType) {
  return RAIL_ROUTE_TYPES.some(([min, max]) => routeType >= min && routeType <= max) ? "rail" : "bus";
}

/** Returns a Map from id to a line of the schedule, without its `index`. */
export function readLines(context) {
  return readEntities(context, LINE_TABLE, (record) => ({
    id: record.route_id,
    shortName: record.route_short_name,
    longName: record.route_long_name,
    mode: getMode(parseNumber(record.route_type)),
    color: parseColor(record.route_color),
    textColor: parseColor(record.route_text_color),
  }));
}
