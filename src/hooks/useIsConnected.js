/** The device's connection state. */
import { useSyncExternalStore } from "react";
import { useAdapters } from "./useAppContext.js";

export function useIsConnected() {
  const { connectivity } = useAdapters();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
