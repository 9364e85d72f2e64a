/** Converts between a schedule and its sections: named flat arrays, each either typed or JSON. */
import { concatenateTypedArrays } from "../utils/typedArrays.js";

const RECORD_SECTIONS = ["stops", "lines", "services", "headsigns", "transferRules"];
const PATTERN_COLUMNS = ["stopIndexes", "stopFlags", "stopHeadsignIndexes"];
const TRIP_COLUMNS = [
  "ids",
  "patternIndexes",
  "serviceIndexes",
  "startSecs",
  "profileStarts",
  "headsignIndexes",
  "shapeIndexes",
  "nextTripIndexes",
  "flags",
];

/** A stored pattern has the length of each column in place of the column. */
function removePatternColumns(pattern) {
  const record = { ...pattern };
  for (const name of PATTERN_COLUMNS) record[name] = pattern[name].length;
  return record;
}

/** Returns the `[name, values]` pairs that hold `schedule`. */
export function splitSchedule(schedule) {
  const { patterns, trips } = schedule;
  const { arrivalOffsets, departureOffsets } = schedule.profiles;
  return [
    ...RECORD_SECTIONS.map((name) => [name, schedule[name]]),
    ["patterns", patterns.map(removePatternColumns)],
    ...PATTERN_COLUMNS.map((name) => {
      const columns = patterns.map((pattern) => pattern[name]);
      return [`patterns.${name}`, concatenateTypedArrays(columns, columns[0].constructor)];
    }),
    ...TRIP_COLUMNS.map((name) => [`trips.${name}`, trips[name]]),
    ["profiles.arrivalOffsets", arrivalOffsets],
    ["profiles.departureOffsets", departureOffsets === arrivalOffsets ? [] : departureOffsets],
    // This single part comes last, so its presence proves that no part is missing from the end.
    ["feed", [schedule.feed]],
  ];
}

/** The inverse of splitSchedule. `getSection(name)` returns the values of a section. */
export function assembleSchedule(getSection) {
  const patterns = getSection("patterns");
  for (const name of PATTERN_COLUMNS) {
    const values = getSection(`patterns.${name}`);
    let offset = 0;
    for (const pattern of patterns) {
      const length = pattern[name];
      pattern[name] = values.subarray(offset, offset + length);
      offset += length;
    }
  }
  const arrivalOffsets = getSection("profiles.arrivalOffsets");
  const departureOffsets = getSection("profiles.departureOffsets");
  return {
    feed: getSection("feed")[0],
    ...Object.fromEntries(RECORD_SECTIONS.map((name) => [name, getSection(name)])),
    patterns,
    trips: Object.fromEntries(TRIP_COLUMNS.map((name) => [name, getSection(`trips.${name}`)])),
    profiles: {
      arrivalOffsets,
      departureOffsets: departureOffsets.length > 0 ? departureOffsets : arrivalOffsets,
    },
  };
}
