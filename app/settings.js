/** Settings. */
import { AlarmSettings } from "../src/components/alarm/AlarmSettings.js";
import { Screen, ScreenScroll } from "../src/components/Screen.js";
import { LanguageSetting } from "../src/components/settings/LanguageSetting.js";
import { WalkingSpeedSetting } from "../src/components/settings/WalkingSpeedSetting.js";
import { StoreRecoveryNote } from "../src/components/shell/StoreRecovery.js";
import { useLocale } from "../src/hooks/useLocale.js";

export default function SettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t("settings.title")}>
      <ScreenScroll>
        <StoreRecoveryNote storeName="settings" />
        <LanguageSetting />
        <WalkingSpeedSetting />
        <AlarmSettings />
      </ScreenScroll>
    </Screen>
  );
}
