/** Handing directions to the platform's map app. */
import { getDirectionsUrl } from "../utils/directionsUrls.js";
import { useAdapters } from "./useAppContext.js";
import { useOpenUrl } from "./useOpenUrl.js";

/** Returns `openDirections({ origin, destination, travelMode })`. */
export function useDirections() {
  const { platform } = useAdapters().application;
  const openUrl = useOpenUrl();
  return (directions) => openUrl(getDirectionsUrl(platform, directions));
}
