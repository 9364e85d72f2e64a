/** The text of an advisory in the rider's language. */
import { useMemo } from "react";
import { formatAdvisoryDate, formatAdvisoryStart, selectTranslation } from "../../i18n/advisoryFormats.js";
import { useAdapters, useStoredState } from "../useAppContext.js";
import { useLocale } from "../useLocale.js";
import { useClockValue } from "../useNow.js";
import { useSchedule } from "../useSchedule.js";

/** Returns `{ title, body, dateText, startText }`. An agency may offer a device language that the app does not. */
export function useAdvisoryText(advisory) {
  const { t } = useLocale();
  const { localization } = useAdapters();
  const { timezone } = useSchedule().feed;
  const storedLanguage = useStoredState("settings", (state) => state.language);
  const languageCodes = useMemo(
    () => [storedLanguage, ...localization.getLocales().map((locale) => locale.languageCode)],
    [storedLanguage, localization],
  );
  return {
    title: selectTranslation(advisory.title, languageCodes) || t("advisories.untitled"),
    body: selectTranslation(advisory.body, languageCodes),
    dateText: formatAdvisoryDate(t, timezone, advisory),
    startText: useClockValue((nowAt) => formatAdvisoryStart(t, timezone, advisory, nowAt)),
  };
}
