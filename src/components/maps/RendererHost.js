/** Mounts map renderers outside the navigator, because iOS suspends a web view whose screen has left the window. */
import { createContext, use, useEffect, useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../hooks/useAppContext.js";

const SetRenderersContext = createContext(null);

export function RendererHost({ children }) {
  const { MapRenderer } = useAdapters().views;
  const [renderers, setRenderers] = useState([]);
  return (
    <SetRenderersContext value={setRenderers}>
      {children}
      {renderers.map(({ id, channel: { attachView, handleMessage, handleFailure } }) => (
        <View key={id} aria-hidden style={styles.renderer}>
          <MapRenderer ref={attachView} onMessage={handleMessage} onFailure={handleFailure} />
        </View>
      ))}
    </SetRenderersContext>
  );
}

/** Keeps a renderer for `channel` in the host while this component is mounted. */
export function HostedRenderer({ channel }) {
  const setRenderers = use(SetRenderersContext);
  const id = useId();
  useEffect(() => {
    setRenderers((renderers) => [...renderers, { id, channel }]);
    return () => setRenderers((renderers) => renderers.filter((renderer) => renderer.id !== id));
  }, [channel, id, setRenderers]);
  return null;
}

const styles = StyleSheet.create({
  renderer: {
    position: "absolute",
    width: 1,
    height: 1,
    opacity: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
