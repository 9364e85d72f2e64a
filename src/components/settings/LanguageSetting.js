/** The app's language. Each option is named in its own language, so a rider can always switch back. */
import { useStoredState } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useStoreUpdate } from "../../hooks/useStoreUpdate.js";
import { LANGUAGES } from "../../i18n/translator.js";
import { ChoiceSetting } from "./ChoiceSetting.js";

export function LanguageSetting() {
  const { t } = useLocale();
  const storedLanguage = useStoredState("settings", (state) => state.language);
  const updateSettings = useStoreUpdate("settings");
  const options = [
    { value: null, title: t("settings.followPhone") },
    ...LANGUAGES.map((language) => ({ value: language, title: t(`settings.languageNames.${language}`) })),
  ];
  return (
    <ChoiceSetting
      title={t("settings.language")}
      hint={t("settings.languageHint")}
      options={options}
      selectedValue={LANGUAGES.includes(storedLanguage) ? storedLanguage : null}
      onChange={(language) => updateSettings(() => ({ language }))}
    />
  );
}
