// Tests that react-native-maps is withheld from an Android build that has no Google Maps key.
import Constants from "expo-constants";
import { Platform } from "react-native";
import extendConfig from "../../../app.config.cjs";
import { isStreetMapAvailable } from "../../../src/adapters/views/StreetMap.js";

jest.mock("expo-constants", () => ({}));
jest.mock("react-native-maps", () => ({}));

afterEach(() => jest.restoreAllMocks());

test.each([
  { platform: "android", apiKey: "", expected: false },
  { platform: "android", apiKey: " ", expected: false },
  { platform: "android", apiKey: "test-key", expected: true },
  { platform: "ios", apiKey: "", expected: true },
])('on $platform with the key "$apiKey", availability is $expected', ({ platform, apiKey, expected }) => {
  jest.replaceProperty(Platform, "OS", platform);
  jest.replaceProperty(process, "env", { ...process.env, GOOGLE_MAPS_ANDROID_API_KEY: apiKey });
  Constants.expoConfig = extendConfig({ config: { plugins: [] } });

  expect(isStreetMapAvailable()).toBe(expected);
});
