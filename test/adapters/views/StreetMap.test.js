/** Tests the street map against the limits of react-native-maps on Android. */
import { render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { PixelRatio, Platform } from "react-native";
import extendConfig from "../../../app.config.cjs";
import { isStreetMapAvailable, StreetMap } from "../../../src/adapters/views/StreetMap.js";

jest.mock("expo-constants", () => ({}));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));

const POSITION = { lat: 21.3, lon: -157.8 };
const WALK_PATH = { positions: [POSITION, POSITION], color: "#000000", isDashed: true };

function createMapElement({ paths = [], label = "A" }) {
  const pins = [{ position: POSITION, color: "#FF0000", label }];
  return <StreetMap southWest={POSITION} northEast={POSITION} pins={pins} paths={paths} />;
}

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

test.each([
  { change: "a path is inserted before the pins", nextProps: { paths: [WALK_PATH] }, expected: true },
  { change: "a pin's label changes", nextProps: { label: "B" }, expected: false },
])("when $change, remounting is $expected", ({ nextProps, expected }) => {
  render(createMapElement({}));
  const previousMapView = screen.UNSAFE_getByType("MapView");

  screen.rerender(createMapElement(nextProps));

  expect(screen.UNSAFE_getByType("MapView") !== previousMapView).toBe(expected);
});

test.each([
  ["android", [12, 24]],
  ["ios", [4, 8]],
])("on %s at a pixel ratio of 3, the dash pattern is %j", (platform, expectedPattern) => {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);

  render(createMapElement({ paths: [WALK_PATH] }));

  expect(screen.UNSAFE_getByType("Polyline").props.lineDashPattern).toEqual(expectedPattern);
});

test.each([
  [-158, -157, { longitude: -157.5, longitudeDelta: 1 }],
  [179, -177, { longitude: -179, longitudeDelta: 4 }],
])("bounds from longitude %d east to %d give the region %j", (westLon, eastLon, expectedRegion) => {
  render(
    <StreetMap
      southWest={{ lat: 0, lon: westLon }}
      northEast={{ lat: 1, lon: eastLon }}
      pins={[]}
      paths={[]}
    />,
  );

  expect(screen.UNSAFE_getByType("MapView").props.region).toMatchObject(expectedRegion);
});
