/** The connectivity, appState and location adapters, over the browser's own APIs. */

function createSubscribe(target, eventNames, getValue) {
  return (listener) => {
    const controller = new AbortController();
    for (const eventName of eventNames) {
      target.addEventListener(eventName, () => listener(getValue()), { signal: controller.signal });
    }
    return () => controller.abort();
  };
}

export function createBrowserConnectivity() {
  const isOnline = () => navigator.onLine;
  return { isOnline, subscribe: createSubscribe(window, ["online", "offline"], isOnline) };
}

export function createBrowserAppState() {
  const isForeground = () => !document.hidden;
  return { isForeground, subscribe: createSubscribe(document, ["visibilitychange"], isForeground) };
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
      // A browser prompts for permission only when a position is requested.
      const isGranted = await getPosition().then(
        () => true,
        (error) => error.code !== error.PERMISSION_DENIED,
      );
      return { isGranted, isApproximate: false };
    },
  };
}
