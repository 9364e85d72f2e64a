/** The platform and version of the running app. */
import Constants from "expo-constants";
import { Platform } from "react-native";

export function createDeviceApplication() {
  return { platform: Platform.OS, version: Constants.expoConfig?.version ?? "" };
}
