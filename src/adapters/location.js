/** The location adapter over expo-location: foreground permission and one fix. */
import * as Location from "expo-location";

/** On Android a request can pause the activity even if the permission is granted, and the planner asks each minute. */
async function ensurePermission() {
  const permission = await Location.getForegroundPermissionsAsync();
  const needsRequest = !permission.granted || permission.android?.accuracy === "coarse";
  return needsRequest ? Location.requestForegroundPermissionsAsync() : permission;
}

export function createDeviceLocation() {
  return {
    hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
    async requestPermission() {
      const { granted, android, ios } = await ensurePermission();
      return {
        isGranted: granted,
        isApproximate: granted && (android?.accuracy === "coarse" || ios?.accuracy === "reduced"),
      };
    },
    async getPosition() {
      const { coords } = await Location.getCurrentPositionAsync({
        // On Android the default accuracy relies on Wi-Fi and cell towers, so it may give no fix offline.
        accuracy: Location.Accuracy.High,
        // Otherwise Android asks to enable network location, and rejects if the rider declines, although GPS works.
        mayShowUserSettingsDialog: false,
      });
      return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
    },
  };
}
