/** Feed names in the form that riders read. */

const INITIALISMS = new Set(
  "AFB AMC BYU CC EB FS HCC HI HNL HPU HS II III IV JFK KCC KTA LCC MCBH NB NE NS NW SB SE SW TC UH US USS VA WB WCC YMCA YWCA".split(
    " ",
  ),
);
const MINOR_WORDS = new Set(["AND", "AT", "OF", "THE", "TO", "VIA"]);

const LOWERCASE_LETTER = /\p{Ll}/u;
/** A run of capitals this long is not an initialism, as in "EWA BEACH via Arizona Memorial". */
const LONG_UPPERCASE_RUN = /\p{Lu}{5}/u;
const WORD = /[\p{L}\p{M}\p{N}'’]+/gu;
const ORDINAL = /^\d+(ST|ND|RD|TH)$/;
/** In Hawaiian names, feeds write the ʻokina as an apostrophe between two vowels. */
const APOSTROPHE_AS_OKINA = /([aeiou])['’](?=[aeiou])/g;
/** The first letter, and the letter after the prefix of a name such as McCully or O'Brien. */
const LEADING_LETTER = /^([ʻ'’]?)(mc|o['’])?(.)/;

function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatWord(word, offset) {
  if (ORDINAL.test(word) || (offset > 0 && MINOR_WORDS.has(word.toUpperCase()))) return word.toLowerCase();
  if (LOWERCASE_LETTER.test(word) || INITIALISMS.has(word)) return word;
  if (/\d/.test(word) || /\p{Lo}/u.test(word)) return word;
  return word
    .toLowerCase()
    .replace(APOSTROPHE_AS_OKINA, "$1ʻ")
    .replace(
      LEADING_LETTER,
      (_match, okina, prefix = "", letter) => okina + capitalizeFirstLetter(prefix) + letter.toUpperCase(),
    );
}

/** Returns an all-capitals `name` in title case, with initialisms and the ʻokina kept. Other names are unchanged. */
export function formatName(name) {
  if (LOWERCASE_LETTER.test(name) && !LONG_UPPERCASE_RUN.test(name)) return name;
  return name.replace(WORD, formatWord);
}

/** Returns the text of a line's badge. A short name without a long word is a code, such as "CT", and is unchanged. */
export function formatLineName({ id, shortName, longName }) {
  if (shortName) return /[A-Z]{4}/.test(shortName) ? formatName(shortName) : shortName;
  return formatName(longName) || id;
}
