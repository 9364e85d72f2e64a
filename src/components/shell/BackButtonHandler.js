/** Makes Android's Back button lead to the tabs from a screen that a deep link opened with no screen below it. */
import { router, useSegments } from "expo-router";
import { useEffect } from "react";
import { BackHandler } from "react-native";
import { useAdapters } from "../../hooks/useAppContext.js";
import { useActiveInstalledSystem } from "../../hooks/useSystems.js";

export function BackButtonHandler() {
  const { platform } = useAdapters().application;
  const isTab = useSegments()[0] === "(tabs)";
  const hasSystem = useActiveInstalledSystem() !== null;
  useEffect(() => {
    if (platform !== "android" || isTab || !hasSystem) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (router.canGoBack()) return false;
      router.replace("/stops");
      return true;
    });
    return () => subscription.remove();
  }, [platform, isTab, hasSystem]);
  return null;
}
