/** Search of landmarks by name or alias, and the stops that serve them. */
import { listLandmarks } from "../config/landmarks.js";
import { memoizeByObject } from "../utils/collections.js";
import { resolveStopReference } from "./stopReferences.js";
import { createTextKey, hasAllTerms, parseSearchTerms } from "./textSearch.js";

const getSearchKeys = memoizeByObject(({ name, aliases }) => [name, ...aliases].map(createTextKey));

/** Returns the landmarks that match: those with a name or alias equal to `searchText`, then the rest. */
export function searchLandmarks(systemId, searchText) {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return [];
  const typedKey = createTextKey(searchText);
  const matches = listLandmarks(systemId).filter((landmark) =>
    getSearchKeys(landmark).some((searchKey) => hasAllTerms(searchKey, terms)),
  );
  const exactMatches = matches.filter((landmark) => getSearchKeys(landmark).includes(typedKey));
  return [...new Set([...exactMatches, ...matches])];
}

/** Returns the root stop at which `landmark` lies, or null when the schedule no longer has it. */
export function resolveLandmarkStop(schedule, { stopCode, name, lat, lon }) {
  return resolveStopReference(schedule, { id: stopCode, code: stopCode, name, lat, lon });
}
