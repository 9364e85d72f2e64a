/** The root layout: a stack of screens over the tabs. */
import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { AlarmWatcher } from "../src/components/alarm/AlarmWatcher.js";
import { BackButtonHandler } from "../src/components/shell/BackButtonHandler.js";
import { RootErrorBoundary, ScreenErrorBoundary } from "../src/components/shell/ErrorBoundaries.js";
import { StartupGate } from "../src/components/shell/StartupGate.js";
import { ToastHost } from "../src/components/shell/ToastHost.js";
import { SyncWatcher } from "../src/components/sync/SyncWatcher.js";

const SCREEN_OPTIONS = { headerShown: false };

export const ErrorBoundary = RootErrorBoundary;
export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };

export default function RootLayout() {
  return (
    <>
      <StatusBar style="dark" />
      <StartupGate>
        {/* It subscribes first, so the Back listener of a screen takes precedence. */}
        <BackButtonHandler />
        <Stack screenOptions={SCREEN_OPTIONS} />
        <AlarmWatcher />
        <SyncWatcher />
      </StartupGate>
      <ToastHost />
    </>
  );
}
