/** The linking adapter: opens URLs in other apps, and the app's pages in the system settings. */
import Constants from "expo-constants";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";

const EXACT_ALARM_MIN_API_LEVEL = 31;

export function createDeviceLinking() {
  return {
    async openUrl(url) {
      await openURL(url);
    },
    openSettings: () => openSettings(),
    hasExactAlarmSettings: () => Platform.OS === "android" && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL,
    /** Resolves when the rider returns from the page. */
    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig.android.package}`,
      });
    },
  };
}
