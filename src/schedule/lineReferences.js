/** References to lines in rider data. They outlive a sync, which may change or reuse line ids. */
import * as v from "valibot";
import { isCarriedId } from "./carriedIds.js";
import { MODES } from "./listings.js";

export const LINE_REFERENCE_SCHEMA = v.object({
  id: v.string(),
  shortName: v.string(),
  longName: v.string(),
  mode: v.picklist(MODES),
});

export function createLineReference({ id, shortName, longName, mode }) {
  return { id, shortName, longName, mode };
}

/** Returns the line's badge name in one letter case. */
export function getLineNameKey({ id, shortName, longName }) {
  return (shortName || longName || id).toUpperCase();
}

function findReferencedLine(lines, reference) {
  const nameKey = getLineNameKey(reference);
  const hasId = (line) => line.id === reference.id;
  const hasLongName = (line) => line.longName !== "" && line.longName === reference.longName;
  const modeLines = lines.filter((line) => line.mode === reference.mode);
  const nameMatches = modeLines.filter((line) => getLineNameKey(line) === nameKey);
  const matchLists = [
    nameMatches.filter(hasId),
    nameMatches.filter(hasLongName),
    nameMatches,
    modeLines.filter((line) => hasId(line) && hasLongName(line)),
  ];
  return matchLists.find((matches) => matches.length === 1)?.[0] ?? null;
}

/**
 * Returns the line of the reference's mode and badge name, or null. Among several, the id decides and then the long
 * name. An id alone never matches: a renumbered line must keep both its id and its long name. The feed's own lines
 * precede the carried ones, which run for one night.
 */
export function resolveLineReference({ lines }, reference) {
  const ownLines = lines.filter((line) => !isCarriedId(line.id));
  return findReferencedLine(ownLines, reference) ?? findReferencedLine(lines, reference);
}
