/** The connectivity adapter over NetInfo. It reports whether a network is attached and sends no request. */
import NetInfo from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";

export function createDeviceConnectivity() {
  // By default NetInfo polls a Google URL. `configure` removes listeners, so it must come first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // An unknown state counts as online: a request can then fail visibly, whereas "offline" would block it.
  const onlineStore = createStore(() => true);
  NetInfo.addEventListener(({ type, isConnected }) => {
    onlineStore.setState(type === "unknown" || isConnected !== false);
  });

  return {
    isOnline: onlineStore.getState,
    subscribe: (listener) => onlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
