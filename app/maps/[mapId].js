/** The viewer of one downloaded system map. */
import { Stack, useLocalSearchParams } from "expo-router";
import { SystemMapViewer } from "../../src/components/maps/SystemMapViewer.js";

// From iOS 26, a swipe anywhere on a screen goes back by default, which would take the map's pan gesture.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function SystemMapScreen() {
  const { mapId } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <SystemMapViewer key={mapId} mapId={mapId} />
    </>
  );
}
