/** A map's network with its landmark names in the rider's language. */
import { useMemo } from "react";
import { formatCatalogName } from "../i18n/catalogFormats.js";
import { useLocale } from "./useLocale.js";

/** Returns undefined for an undefined `network`. */
export function useTranslatedNetwork(network) {
  const { t } = useLocale();
  return useMemo(() => {
    const translateLandmark = (landmark) => ({ ...landmark, name: formatCatalogName(t, landmark.name) });
    return network && { ...network, landmarks: network.landmarks.map(translateLandmark) };
  }, [t, network]);
}
