/** An itinerary's pins, rides and walks on the map. */
import { memo } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { formatEndpointName } from "../../i18n/itineraryFormats.js";
import { listAlightingLegs, listTransitLegs } from "../../schedule/itineraryDetails.js";
import { formatName } from "../../utils/displayNames.js";
import { MiniMap } from "../maps/MiniMap.js";

const MAP_HEIGHT = 220;

export const ItineraryMap = memo(function ItineraryMap({ itinerary, origin, destination, mode }) {
  const { t } = useLocale();
  const transferPins = listAlightingLegs(itinerary)
    .slice(0, -1)
    .map(({ toStop }) => ({ position: toStop, kind: "transfer", label: formatName(toStop.name) }));
  const pins = [
    { position: origin.position, kind: "origin", label: formatEndpointName(t, origin) },
    ...transferPins,
    { position: destination.position, kind: "destination", label: formatEndpointName(t, destination) },
  ];
  const walks = itinerary.legs
    .filter((leg) => leg.type === "walk")
    .map((leg) => ({ from: leg.fromStop ?? origin.position, to: leg.toStop ?? destination.position }));
  return (
    <MiniMap mode={mode} pins={pins} rides={listTransitLegs(itinerary)} walks={walks} height={MAP_HEIGHT} />
  );
});
