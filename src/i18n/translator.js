/** Translation of the rider's text. */
import { I18n } from "i18n-js";
import { getOrCreateBounded } from "../utils/collections.js";
import { ENGLISH } from "./locales/en/index.js";
import { JAPANESE } from "./locales/ja/index.js";

const DEFAULT_LANGUAGE = "en";
export const TRANSLATIONS = { en: ENGLISH, ja: JAPANESE };
export const LANGUAGES = Object.keys(TRANSLATIONS);

/** Keys with a `count` have one template for each value. */
const MAX_TEMPLATE_COUNT = 2000;

const i18n = new I18n(TRANSLATIONS, { defaultLocale: DEFAULT_LANGUAGE });
// i18n-js replaces placeholders one after another, so it would expand a placeholder inside a rider's or a
// feed's text. It only selects the message here, and one pass over the template keeps such text literal.
i18n.interpolate = (_i18n, message) => message;

/** A lookup in i18n-js is slow on Hermes, so each template is cached: literal text at even indexes, names at odd ones. */
function createTranslator(locale) {
  const templates = new Map();
  return function translateKey(key, values = {}) {
    const { count, defaultValue } = values;
    const cacheKey =
      count === undefined && defaultValue === undefined ? key : `${key} ${count} ${defaultValue}`;
    const parseTemplate = () => i18n.t(key, { locale, count, defaultValue }).split(i18n.placeholder);
    const template = getOrCreateBounded(templates, cacheKey, parseTemplate, MAX_TEMPLATE_COUNT);
    return template.reduce((text, part, index) => text + (index % 2 === 0 ? part : values[part]));
  };
}

const TRANSLATORS = new Map(LANGUAGES.map((language) => [language, createTranslator(language)]));

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes) {
  return languageCodes.find((languageCode) => LANGUAGES.includes(languageCode)) ?? DEFAULT_LANGUAGE;
}

/** Returns the function `t(key, values)` of `language`. */
export function getTranslator(language) {
  return TRANSLATORS.get(language);
}
