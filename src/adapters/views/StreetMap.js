// A static street map with pins and paths, over react-native-maps.
import Constants from "expo-constants";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";

const DASH_PATTERN = [4, 8];

/** On Android, a MapView crashes the app when it mounts in a build that has no Google Maps key. */
export function isStreetMapAvailable() {
  return Platform.OS !== "android" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

function convertPosition({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function StreetMap({ southWest, northEast, pins, paths }) {
  const region = {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lon + northEast.lon) / 2,
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lon - southWest.lon,
  };
  return (
    <MapView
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
          lineDashPattern={isDashed ? DASH_PATTERN : undefined}
        />
      ))}
      {pins.map(({ position, color, label }, index) => (
        <Marker
          key={`${index} ${color}`}
          coordinate={convertPosition(position)}
          pinColor={color}
          title={label}
        />
      ))}
    </MapView>
  );
}
