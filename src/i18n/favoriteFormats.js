/** The departures of a favorite's row as riders read them. `t` is the translator of their language. */
import { listTransitLegs } from "../schedule/itineraryDetails.js";
import { MS_PER_SECOND } from "../utils/calendarDays.js";
import { formatName } from "../utils/displayNames.js";
import { formatLineTitle } from "./lineFormats.js";
import { formatDuration, formatTime } from "./timeFormats.js";

/** Returns the lines of text below a departure: where a line's trip starts, or when a route leaves and arrives. */
export function listDepartureDetails(t, timezone, { itinerary }, { originStop }) {
  if (originStop) return [t("favorites.origin", { stop: formatName(originStop.name) })];
  if (!itinerary) return [];
  const { departureAt, arrivalAt, transferCount, legs } = itinerary;
  const arrival = t("favorites.arrival", { count: transferCount, time: formatTime(t, timezone, arrivalAt) });
  if (legs[0].type !== "walk") return [arrival];
  const stop = formatName(listTransitLegs(itinerary)[0].fromStop.name);
  return [t("favorites.leaveBy", { time: formatTime(t, timezone, departureAt), stop }), arrival];
}

/** Returns the text of a row without departures, or null for a row with some. */
export function formatRowMessage(t, { favorite, departures, itinerary, emptyReason }) {
  if (departures.length > 0) return null;
  if (itinerary) {
    const durationSec = (itinerary.arrivalAt - itinerary.departureAt) / MS_PER_SECOND;
    return t("favorites.walkOnly", { duration: formatDuration(t, durationSec) });
  }
  return t(`favorites.emptyReasons.${emptyReason}`, {
    line: favorite.line && formatLineTitle(t, favorite.line),
  });
}
