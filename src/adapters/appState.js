/** The app state adapter over React Native's AppState. */
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

/** iOS reports "inactive" under a system dialog or Control Center, where the app is visible and still runs. */
function isForegroundState(state) {
  return state !== "background";
}

export function createDeviceAppState() {
  const foregroundStore = createStore(() => isForegroundState(AppState.currentState));
  AppState.addEventListener("change", (state) => foregroundStore.setState(isForegroundState(state)));

  return {
    isForeground: foregroundStore.getState,
    subscribe: (listener) => foregroundStore.subscribe((isForeground) => listener(isForeground)),
  };
}
