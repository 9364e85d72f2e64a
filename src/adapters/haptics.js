/** The haptics adapter over expo-haptics and React Native's Vibration. */
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { Platform, Vibration } from "react-native";

// An iOS pattern lists the delay before each vibration, whose duration is fixed.
const IOS_ALARM_PATTERN_MS = Array(20).fill(1000);

export function createDeviceHaptics() {
  return {
    notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
    /** iOS vibrates only once for a notification. Android's notification channel has its own long pattern. */
    startAlarmVibration() {
      if (Platform.OS === "ios") Vibration.vibrate(IOS_ALARM_PATTERN_MS);
    },
    stopAlarmVibration: () => Vibration.cancel(),
  };
}
