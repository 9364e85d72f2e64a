/** The web view that runs the bundled map renderer page. */
import { Asset } from "expo-asset";
import { useEffect, useState } from "react";

// Every URL must reach the navigation callback: the web view opens one that this list rejects in the browser.
const ALL_ORIGINS = ["*"];

function isInlinePage({ url }) {
  return url === "about:blank";
}

/**
 * Returns a view with the props `{ ref, onMessage(text), onFailure(reason) }`. Its ref has `postMessage(text)`.
 * `readText(uri)` reads the local copy of an asset.
 */
export function createMapRendererView({ WebView, readText }) {
  async function loadPageSource() {
    const [asset] = await Asset.loadAsync(require("../../../assets/generated/mapRenderer.html"));
    return { html: await readText(asset.localUri) };
  }

  return function MapRenderer({ ref, onMessage, onFailure }) {
    const [source, setSource] = useState(null);
    useEffect(() => {
      loadPageSource().then(setSource, (error) => onFailure(error.message));
    }, [onFailure]);

    if (!source) return null;
    const handleProcessExit = () => onFailure("the web view's process ended");
    return (
      <WebView
        ref={ref}
        source={source}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isInlinePage}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => onFailure(nativeEvent.description)}
        onContentProcessDidTerminate={handleProcessExit}
        onRenderProcessGone={handleProcessExit}
      />
    );
  };
}
