/** The alphabetical list of stops, and search by name or code. */
import { getOrCreate, memoizeByObject } from "../utils/collections.js";
import { compareText } from "../utils/textOrder.js";
import { getListedStopMask } from "./listings.js";
import {
  createCodeKey,
  createSearchKey,
  foldWords,
  hasAllTerms,
  hasTermsInOrder,
  parseSearchTerms,
} from "./textSearch.js";

function foldToken(token) {
  const words = foldWords(token);
  const sortKey = words.length > 0 ? `${words.join(" ")} ` : "";
  return { sortKey, nameKey: createSearchKey(words), wordCount: words.length };
}

/** Stop names share most of their space-separated tokens, and `foldedTokens` holds those that are already folded. */
function foldStopName(stop, foldedTokens) {
  let sortKey = "";
  let nameKey = "";
  let wordCount = 0;
  for (const token of stop.name.split(" ")) {
    const foldedToken = getOrCreate(foldedTokens, token, foldToken);
    sortKey += foldedToken.sortKey;
    nameKey += foldedToken.nameKey;
    wordCount += foldedToken.wordCount;
  }
  return { stop, sortKey, nameKey, wordCount };
}

/** The result of `foldStopName` for each root stop, in alphabetical order. */
const getSortedNames = memoizeByObject(({ stops }) => {
  const foldedTokens = new Map();
  return stops
    .filter((stop) => stop.rootIndex === stop.index)
    .map((stop) => foldStopName(stop, foldedTokens))
    .sort((left, right) => compareText(left.sortKey, right.sortKey) || left.stop.index - right.stop.index);
});

/** The sign at a platform shows the child's code, so a root stop is found by its children's codes too. */
function collectCodeKeys(stops) {
  const codeKeysByRootIndex = new Map();
  for (const { code, rootIndex } of stops) {
    if (code) getOrCreate(codeKeysByRootIndex, rootIndex, () => []).push(createCodeKey(foldWords(code)));
  }
  return codeKeysByRootIndex;
}

/** One entry per root stop, in the order that results of one rank have: by word count, then by name. */
const getSearchEntries = memoizeByObject((schedule) => {
  const codeKeysByRootIndex = collectCodeKeys(schedule.stops);
  const entriesByWordCount = [];
  for (const { stop, nameKey, wordCount } of getSortedNames(schedule)) {
    const codeKeys = codeKeysByRootIndex.get(stop.index) ?? [];
    entriesByWordCount[wordCount] ??= [];
    entriesByWordCount[wordCount].push({ stop, nameKey, codeKeys, fullKey: nameKey + codeKeys.join("") });
  }
  return entriesByWordCount.flat();
});

/** Returns the listed root stops in alphabetical order. */
export function listStops(schedule, { mode, day }) {
  const listedMask = getListedStopMask(schedule, { mode, day });
  return getSortedNames(schedule)
    .map(({ stop }) => stop)
    .filter((stop) => listedMask[stop.index]);
}

/** Returns the listed root stops that match: an exact code, then names in the typed order, then the rest. */
export function searchStops(schedule, { searchText, mode, day }) {
  const terms = parseSearchTerms(searchText);
  if (terms.length === 0) return [];
  const typedCodeKey = createCodeKey(foldWords(searchText));
  const listedMask = getListedStopMask(schedule, { mode, day });
  const codeMatches = [];
  const orderedMatches = [];
  const otherMatches = [];
  for (const entry of getSearchEntries(schedule)) {
    if (!listedMask[entry.stop.index] || !hasAllTerms(entry.fullKey, terms)) continue;
    if (entry.codeKeys.includes(typedCodeKey)) codeMatches.push(entry.stop);
    else if (hasTermsInOrder(entry.nameKey, terms)) orderedMatches.push(entry.stop);
    else otherMatches.push(entry.stop);
  }
  return codeMatches.concat(orderedMatches, otherMatches);
}
