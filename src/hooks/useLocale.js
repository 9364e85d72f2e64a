/** The rider's language and units. */
import { createContext, use, useEffect, useMemo, useState } from "react";
import { getTranslator, selectLanguage } from "../i18n/translator.js";
import { useAdapters, useStoredState } from "./useAppContext.js";

export const LocaleContext = createContext(null);

/** Returns `{ t, language, isMetric }`. */
export function useLocale() {
  return use(LocaleContext);
}

/** Returns the value of `LocaleContext`, from the language setting and the device's locales. */
export function useResolvedLocale() {
  const { appState, localization } = useAdapters();
  const storedLanguage = useStoredState("settings", (state) => state.language);
  const [deviceLocales, setDeviceLocales] = useState(() => localization.getLocales());
  // Android changes the locale without restarting the app.
  useEffect(
    () => appState.subscribe(() => setDeviceLocales(localization.getLocales())),
    [appState, localization],
  );

  const language = selectLanguage([storedLanguage, ...deviceLocales.map((locale) => locale.languageCode)]);
  const isMetric = deviceLocales[0].measurementSystem === "metric";
  return useMemo(() => ({ t: getTranslator(language), language, isMetric }), [language, isMetric]);
}
