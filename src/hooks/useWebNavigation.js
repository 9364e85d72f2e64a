/** The navigation state of a web view, and the callbacks that keep it on the agency's site. */
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { BackHandler } from "react-native";
import { getNavigationAction, upgradeUrl } from "../utils/webNavigation.js";
import { useOpenUrl } from "./useOpenUrl.js";

// The library opens any URL outside this list in another app without asking, so the list admits every URL.
const ORIGIN_WHITELIST = ["*"];

/**
 * Returns `{ webViewProps, canGoBack, progress }`. It calls `onPageLoad(url)` for each page of the site, and
 * `onRedirect()` if the first page redirects to another app, which leaves the web view empty.
 */
export function useWebNavigation(webViewRef, { siteHosts, onPageLoad, onRedirect }) {
  const openUrl = useOpenUrl();
  const [canGoBack, setCanGoBack] = useState(false);
  const [progress, setProgress] = useState(0);
  const hasLoadedRef = useRef(false);
  const isUpgradingRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        webViewRef.current.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack, webViewRef]),
  );

  function loadUrl(url) {
    webViewRef.current.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
  }

  function handleRequest(request) {
    const action = getNavigationAction(request, siteHosts);
    // A second upgrade before any page loads means that the site redirects HTTPS to HTTP.
    if (action === "upgrade" && hasLoadedRef.current && !isUpgradingRef.current) {
      isUpgradingRef.current = true;
      loadUrl(upgradeUrl(request.url));
    } else if (action === "upgrade" || action === "external") {
      openUrl(request.url);
      if (!hasLoadedRef.current) onRedirect();
    }
    return action === "load";
  }

  function handleOpenWindow({ nativeEvent: { targetUrl } }) {
    if (handleRequest({ url: targetUrl })) loadUrl(targetUrl);
  }

  function handleLoad({ nativeEvent: { url } }) {
    hasLoadedRef.current = true;
    isUpgradingRef.current = false;
    setProgress(1);
    if (getNavigationAction({ url }, siteHosts) === "load") onPageLoad(url);
  }

  const webViewProps = {
    originWhitelist: ORIGIN_WHITELIST,
    onShouldStartLoadWithRequest: handleRequest,
    onOpenWindow: handleOpenWindow,
    onLoad: handleLoad,
    onLoadProgress: ({ nativeEvent }) => setProgress(nativeEvent.progress),
    onNavigationStateChange: (state) => setCanGoBack(state.canGoBack),
  };
  return { webViewProps, canGoBack, progress };
}
