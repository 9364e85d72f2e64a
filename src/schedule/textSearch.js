/** Matches typed words against names: folding, street synonyms and prefixes. */

const SYNONYM_GROUPS = [
  ["st", "street"],
  ["ave", "avenue"],
  ["bl", "blvd", "boulevard"],
  ["rd", "road"],
  ["hwy", "highway"],
  ["dr", "drive"],
  ["pl", "place"],
  ["pkwy", "parkway"],
  ["lp", "loop"],
  ["ln", "lane"],
  ["ctr", "center"],
  ["stn", "station"],
  ["opp", "opposite"],
  ["n", "north"],
  ["s", "south"],
];
const CONNECTING_WORDS = ["and", "at"];

// A search key has SPELLING_START before each spelling of a word and WORD_END after the word's last
// spelling, so "King St" is "|king |st|street ". A prefix test is then one native `indexOf`.
const SPELLING_START = "|";
const WORD_END = " ";
const SPELLINGS_BY_WORD = new Map(
  SYNONYM_GROUPS.flatMap((group) => group.map((word) => [word, group.join(SPELLING_START)])),
);

/** Letters whose diacritic or ligature Unicode does not decompose. */
const LETTER_FOLDS = { ł: "l", ø: "o", đ: "d", ħ: "h", ı: "i", ß: "ss", æ: "ae", œ: "oe", ς: "σ" };
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join("")}]`, "g");
const DROPPED_CHARACTERS = /['`´.ʹʻʼʽ‘’‛′＇｀．]/g;
const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;
const NON_ASCII = /[^ -~]/;
const SINGLE_ASCII_WORD = /^[A-Za-z0-9]+$/;
const ASCII_WORDS = /[a-z0-9]+/g;
const UNICODE_WORDS = /[\p{L}\p{M}\p{N}]+/gu;
/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, whose names are written without spaces. */
const UNSPACED_SCRIPT = /[\u0e01-\u0edf\u1000-\u109f\u1780-\u17f9\u3005-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;

/** Returns the words of `text` with case, width and diacritics folded. */
export function foldWords(text) {
  // Most stop codes are one word, and each pass of a global pattern is slow on Hermes.
  if (SINGLE_ASCII_WORD.test(text)) return [text.toLowerCase()];
  const joinedText = text.replace(DROPPED_CHARACTERS, "");
  // `normalize` is a slow native call on Hermes, and most names do not need it.
  if (!NON_ASCII.test(joinedText)) return joinedText.toLowerCase().match(ASCII_WORDS) ?? [];
  const foldedText = joinedText
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_DIACRITICS, "")
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter])
    .normalize("NFC");
  return foldedText.match(UNICODE_WORDS) ?? [];
}

/** Returns the string in which terms are looked up, for the result of `foldWords`. */
export function createSearchKey(words) {
  let searchKey = "";
  for (const word of words) searchKey += SPELLING_START + (SPELLINGS_BY_WORD.get(word) ?? word) + WORD_END;
  return searchKey;
}

/** Returns the search key of unfolded `text`. */
export function createTextKey(text) {
  return createSearchKey(foldWords(text));
}

/** Like `createSearchKey`, but without synonyms: the "S" of a stop code does not mean "south". */
export function createCodeKey(words) {
  return SPELLING_START + words.join(WORD_END + SPELLING_START) + WORD_END;
}

/** Returns the terms that a search key must contain to match `searchText`. */
export function parseSearchTerms(searchText) {
  const words = foldWords(searchText);
  const significantWords = words.filter((word) => !CONNECTING_WORDS.includes(word));
  return (significantWords.length > 0 ? significantWords : words).map((word) =>
    UNSPACED_SCRIPT.test(word) ? word : SPELLING_START + word,
  );
}

export function hasAllTerms(searchKey, terms) {
  for (const term of terms) {
    if (!searchKey.includes(term)) return false;
  }
  return true;
}

/** Returns whether each term matches a later part of `searchKey` than the term before it. */
export function hasTermsInOrder(searchKey, terms) {
  let offset = 0;
  for (const term of terms) {
    const matchOffset = searchKey.indexOf(term, offset);
    if (matchOffset < 0) return false;
    offset = term.startsWith(SPELLING_START)
      ? searchKey.indexOf(WORD_END, matchOffset)
      : matchOffset + term.length;
  }
  return true;
}
