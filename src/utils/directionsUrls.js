/** URLs that open directions in the platform's map app. */

const APPLE_TRAVEL_FLAGS = { walking: "w", driving: "d" };

/** `travelMode` is "walking" or "driving". Without an `origin`, the map app starts at the current location. */
export function getDirectionsUrl(platform, { origin, destination, travelMode }) {
  if (platform === "ios") {
    const originQuery = origin ? `&saddr=${origin.lat},${origin.lon}` : "";
    return `https://maps.apple.com/?daddr=${destination.lat},${destination.lon}&dirflg=${APPLE_TRAVEL_FLAGS[travelMode]}${originQuery}`;
  }
  const originQuery = origin ? `&origin=${origin.lat}%2C${origin.lon}` : "";
  return `https://www.google.com/maps/dir/?api=1&destination=${destination.lat}%2C${destination.lon}&travelmode=${travelMode}${originQuery}`;
}
