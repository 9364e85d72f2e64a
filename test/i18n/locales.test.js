/** Compares the locale files with each other and with the source code. */
import { getTranslator, LANGUAGES, TRANSLATIONS } from "../../src/i18n/translator.js";
import { extractSourceStrings, WILDCARD } from "./sourceStrings.js";

/** The AppError codes that never reach `formatError`. */
const INTERNAL_ERROR_CODES = [
  // The alarm sheet shows alarm.tooLate and alarm.denied.
  "ALARM_TOO_LATE",
  "NOTIFICATIONS_DENIED",
  // A cancelled task shows no error.
  "CANCELLED",
  // Screens validate ids and endpoints before a query.
  "INVALID_QUERY",
  // Advisories show advisories.sourceErrors.unreadable, and Nearby shows nearby.needsConnection.
  "UNRECOGNIZED_RESPONSE",
];

/** Returns `[key, message]` for each leaf of `value`. */
function listMessages(value, keyParts = []) {
  if (typeof value === "string") return [[keyParts.join("."), value]];
  return Object.entries(value).flatMap(([name, child]) => listMessages(child, [...keyParts, name]));
}

function listKeys(language) {
  return listMessages(TRANSLATIONS[language])
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listMessages(TRANSLATIONS[language]).map(([key, message]) => [
      key,
      (message.match(/\{+\w*\}*/g) ?? []).sort(),
    ]),
  );
}

/** Returns the parts of `key` that match the wildcards of `template`, or null if `key` does not match. */
function matchTemplate(template, key) {
  const literalParts = template.split(WILDCARD).map((part) => part.replace(/\W/g, "\\$&"));
  return key.match(`^${literalParts.join("([^.]+)")}$`)?.slice(1) ?? null;
}

const source = extractSourceStrings();
/** The keys as `t` receives them, without a plural form. */
const lookupKeys = [...new Set(listKeys("en").map((key) => key.replace(/\.(zero|one|other)$/, "")))];

describe.each(LANGUAGES.filter((language) => language !== "en"))("language %s", (language) => {
  test("has the keys of English", () => {
    expect(listKeys(language)).toEqual(listKeys("en"));
  });

  test("has the placeholders of English in every message", () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey("en"));
  });
});

test.each(LANGUAGES)("the translator of %s has text for every key", (language) => {
  const t = getTranslator(language);

  const emptyKeys = lookupKeys.filter((key) => t(key, { count: 2, defaultValue: "" }) === "");

  expect(emptyKeys).toEqual([]);
});

test("every key that the source passes to t exists", () => {
  const templates = source.translatedKeys.filter((template) => template !== WILDCARD);

  const missingKeys = templates.filter((template) => !lookupKeys.some((key) => matchTemplate(template, key)));

  expect(templates).toEqual(expect.arrayContaining(["common.retry", "planner.empty.*.title"]));
  expect(missingKeys).toEqual([]);
});

test("every key that the source holds as data exists", () => {
  const keyLiterals = source.literals.filter(
    (text) => /^\w+(\.\w+)+$/.test(text) && text.split(".")[0] in TRANSLATIONS.en && !text.endsWith(".txt"),
  );

  const missingKeys = keyLiterals.filter(
    (text) => !lookupKeys.some((key) => `${key}.`.startsWith(`${text}.`)),
  );

  expect(keyLiterals).toContain("common.changeDate");
  expect(missingKeys).toEqual([]);
});

test("every key is in the source, whole or as a template whose variable parts are", () => {
  const sourceWords = new Set([...source.literals, ...source.propertyNames]);
  const templates = [...new Set(source.literals)].filter((text) => text.split(".")[0] in TRANSLATIONS.en);
  const isSourceWord = (part) => sourceWords.has(part) || /^\d+$/.test(part);

  const unusedKeys = lookupKeys.filter(
    (key) => !templates.some((template) => matchTemplate(template, key)?.every(isSourceWord)),
  );

  expect(unusedKeys).toEqual([]);
});

test("every AppError code has text, unless it is internal", () => {
  const sourceCodes = new Set([...source.errorCodes.filter((code) => code !== WILDCARD), "UNEXPECTED"]);

  expect(sourceCodes).toEqual(new Set([...Object.keys(TRANSLATIONS.en.errors), ...INTERNAL_ERROR_CODES]));
});

test("no displayed text is a literal, except the catalog's names", () => {
  const literalTexts = source.displayedTexts.filter(
    (text) => /\p{L}/u.test(text) && !lookupKeys.includes(`catalog.${text}`),
  );

  expect(literalTexts).toEqual([]);
});
