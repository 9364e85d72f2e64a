/**
 * The WebView view as an iframe. It supports `source`, the load callbacks and `reload`. For a
 * `source.html` it also supports `onMessage`, `postMessage` and `injectJavaScript`.
 */
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "/") };</script>`;
const FRAME_STYLE = { flex: 1, border: 0 };

/** The script follows the doctype, because content before it would turn on quirks mode. */
function insertBridge(html) {
  return html.replace(/^\s*(<!doctype[^>]*>)?/i, (doctype) => doctype + BRIDGE_SCRIPT);
}

export function WebView({ ref, source, style, onLoad, onLoadEnd, onMessage }) {
  const frameRef = useRef(null);
  const [reloadCount, setReloadCount] = useState(0);

  useImperativeHandle(ref, () => ({
    reload: () => setReloadCount((count) => count + 1),
    postMessage: (data) => frameRef.current.contentWindow.postMessage(data, "/"),
    injectJavaScript: (script) => frameRef.current.contentWindow.eval(script),
  }));

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === frameRef.current?.contentWindow)
        onMessage?.({ nativeEvent: { data: event.data } });
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  function handleLoad() {
    const event = { nativeEvent: { url: source.uri ?? "about:blank", loading: false } };
    onLoad?.(event);
    onLoadEnd?.(event);
  }

  return (
    <View style={[styles.container, style]}>
      <iframe
        key={reloadCount}
        ref={frameRef}
        title="Web view"
        src={source.uri}
        srcDoc={source.html && insertBridge(source.html)}
        onLoad={handleLoad}
        style={FRAME_STYLE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
