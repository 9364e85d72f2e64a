/** The list of lines, and search by number, name or headsign. */
import { memoizeByObject } from "../utils/collections.js";
import { listLinePatterns } from "./lineDirections.js";
import { listPatternLines, listPatterns } from "./listings.js";
import { createTextKey, hasAllTerms, parseSearchTerms } from "./textSearch.js";

function collectHeadsignIndexes(schedule, line) {
  const headsignIndexes = new Set();
  for (const { firstTripIndex, tripCount } of listLinePatterns(schedule, line)) {
    schedule.trips.headsignIndexes
      .subarray(firstTripIndex, firstTripIndex + tripCount)
      .forEach((headsignIndex) => headsignIndexes.add(headsignIndex));
  }
  return [...headsignIndexes];
}

/** One entry per line, by line index. */
const getSearchEntries = memoizeByObject((schedule) =>
  schedule.lines.map((line) => ({
    shortNameKey: createTextKey(line.shortName),
    nameKey: createTextKey(`${line.shortName} ${line.longName}`),
    destinations: collectHeadsignIndexes(schedule, line).map((headsignIndex) => {
      const headsign = schedule.headsigns[headsignIndex];
      return { headsign, key: createTextKey(headsign) };
    }),
  })),
);

/** Returns the listed lines of `mode` in natural order. */
function listLines(schedule, { mode, day }) {
  return listPatternLines(schedule, listPatterns(schedule, { mode, day }));
}

/**
 * Returns `{ line, headsign }` for each listed line that matches: by short name, then by long name, then by a
 * headsign, in natural order within a rank. `headsign` is "" unless the match needs it. Blank text matches all lines.
 */
export function searchLines(schedule, { searchText, mode, day }) {
  const lines = listLines(schedule, { mode, day });
  if (searchText.trim() === "") return lines.map((line) => ({ line, headsign: "" }));
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return [];
  const shortNameMatches = [];
  const longNameMatches = [];
  const headsignMatches = [];
  for (const line of lines) {
    const { shortNameKey, nameKey, destinations } = getSearchEntries(schedule)[line.index];
    if (hasAllTerms(shortNameKey, terms)) shortNameMatches.push({ line, headsign: "" });
    else if (hasAllTerms(nameKey, terms)) longNameMatches.push({ line, headsign: "" });
    else {
      const destination = destinations.find(({ key }) => hasAllTerms(nameKey + key, terms));
      if (destination) headsignMatches.push({ line, headsign: destination.headsign });
    }
  }
  return shortNameMatches.concat(longNameMatches, headsignMatches);
}
