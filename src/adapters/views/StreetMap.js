/** A static street map with pins and paths, over react-native-maps. */
import Constants from "expo-constants";
import { PixelRatio, Platform, StyleSheet } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";

const DASH_PATTERN = [4, 8];

/** On Android, a MapView crashes the app when it mounts in a build that has no Google Maps key. */
export function isStreetMapAvailable() {
  return Platform.OS !== "android" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

function convertPosition({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

/** Android reads `lineDashPattern` in pixels, although it reads `strokeWidth` in points. */
function getDashPattern() {
  const scale = Platform.OS === "android" ? PixelRatio.get() : 1;
  return DASH_PATTERN.map((length) => length * scale);
}

export function StreetMap({ southWest, northEast, pins, paths }) {
  // Across the antimeridian, northEast.lon is less than southWest.lon.
  const longitudeDelta = (northEast.lon - southWest.lon + 360) % 360;
  const region = {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: ((southWest.lon + longitudeDelta / 2 + 180) % 360) - 180,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta,
  };
  // On Android an inserted child overwrites the record of the child at its index, which then cannot be removed.
  // The map therefore remounts when its set of children changes.
  const childrenKey = [paths.length, ...pins.map(({ color }) => color)].join();
  return (
    <MapView
      key={childrenKey}
      region={region}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      userInterfaceStyle="light"
      style={StyleSheet.absoluteFill}
    >
      {paths.map(({ positions, color, isDashed }, index) => (
        <Polyline
          key={index}
          coordinates={positions.map(convertPosition)}
          strokeColor={color}
          strokeWidth={isDashed ? 3 : 5}
          lineDashPattern={isDashed ? getDashPattern() : undefined}
        />
      ))}
      {pins.map(({ position, color, label }, index) => (
        <Marker key={index} coordinate={convertPosition(position)} pinColor={color} title={label} />
      ))}
    </MapView>
  );
}
