/** Translation of the rider's text. */
import { I18n } from "i18n-js";
import { ENGLISH } from "./locales/en/index.js";

const DEFAULT_LANGUAGE = "en";
export const TRANSLATIONS = { en: ENGLISH };
export const LANGUAGES = Object.keys(TRANSLATIONS);

// i18n-js replaces placeholders one after another, so it would expand a placeholder inside a rider's or a
// feed's text. One pass keeps such text literal.
function interpolateValues(i18n, message, values) {
  return message.replace(i18n.placeholder, (_placeholder, name) => String(values[name]));
}

const i18n = new I18n(TRANSLATIONS, { defaultLocale: DEFAULT_LANGUAGE });
i18n.interpolate = interpolateValues;

const TRANSLATORS = new Map(
  LANGUAGES.map((language) => [language, (key, values) => i18n.t(key, { ...values, locale: language })]),
);

/** Returns the first supported language of `languageCodes`, or English. */
export function selectLanguage(languageCodes) {
  return languageCodes.find((languageCode) => LANGUAGES.includes(languageCode)) ?? DEFAULT_LANGUAGE;
}

/** Returns the function `t(key, values)` of `language`. */
export function getTranslator(language) {
  return TRANSLATORS.get(language);
}
