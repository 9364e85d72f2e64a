/** The connectivity, appState and location adapters, over the browser's own APIs. */
import { createFakeAppState } from "../fakes/appState.js";
import { createFakeConnectivity } from "../fakes/connectivity.js";

/** Starts online even if `navigator.onLine` is false, because the stand-in server needs no network. */
export function createBrowserConnectivity() {
  const connectivity = createFakeConnectivity();
  window.addEventListener("online", () => connectivity.setOnline(true));
  window.addEventListener("offline", () => connectivity.setOnline(false));
  return connectivity;
}

export function createBrowserAppState() {
  const appState = createFakeAppState();
  document.addEventListener("visibilitychange", () => appState.setForeground(!document.hidden));
  return appState;
}

async function getPosition() {
  const { coords } = await new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject);
  });
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

export function createBrowserLocation() {
  return {
    getPosition,
    hasServicesEnabled: async () => true,
    async requestPermission() {
      const { state } = await navigator.permissions.query({ name: "geolocation" });
      if (state === "granted") return { isGranted: true, isApproximate: false };
      // A browser prompts for permission only when a position is requested.
      const isGranted = await getPosition().then(
        () => true,
        (error) => error.code !== error.PERMISSION_DENIED,
      );
      return { isGranted, isApproximate: false };
    },
  };
}
