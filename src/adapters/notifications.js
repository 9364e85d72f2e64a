// The notifications adapter over expo-notifications.

export function createDeviceNotifications() {
  return {};
}
