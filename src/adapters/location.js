// The location adapter over expo-location: foreground permission and one fix.
import * as Location from "expo-location";

export function createDeviceLocation() {
  return {
    hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
    async requestPermission() {
      const { granted, android, ios } = await Location.requestForegroundPermissionsAsync();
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
