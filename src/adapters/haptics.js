// The haptics adapter over expo-haptics.
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

export function createDeviceHaptics() {
  return { notifySuccess: () => notificationAsync(NotificationFeedbackType.Success) };
}
