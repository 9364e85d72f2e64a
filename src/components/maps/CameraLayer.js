/** Transforms content that was drawn for `drawnCamera` so that it follows `liveCamera`, on the UI thread. */
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

export function CameraLayer({ liveCamera, drawnCamera, size: { width, height }, ...viewProps }) {
  const transformStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    const scale = camera.scale / drawnCamera.scale;
    return {
      transform: [
        { translateX: camera.x - drawnCamera.x * scale },
        { translateY: camera.y - drawnCamera.y * scale },
        { scale },
      ],
    };
  });
  return <Animated.View style={[styles.layer, { width, height }, transformStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  layer: { position: "absolute", left: 0, top: 0, transformOrigin: "left top" },
});
