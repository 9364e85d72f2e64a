/** The places near a stop, from Yelp. */
import { useQuery } from "@tanstack/react-query";
import { fetchNearbyPlaces } from "../../services/places.service.js";
import { MS_PER_HOUR } from "../../utils/calendarDays.js";
import { useAppContext } from "../useAppContext.js";
import { useClockValue } from "../useNow.js";

/** Yelp allows caching for 24 hours. A result stays in memory for one period and `gcTime` at most. */
const CACHE_PERIOD_MS = 12 * MS_PER_HOUR;

export function useNearbyPlaces({ lat, lon }) {
  const context = useAppContext();
  const periodIndex = useClockValue((nowAt) => Math.floor(nowAt / CACHE_PERIOD_MS));
  return useQuery({
    queryKey: ["places", lat, lon, periodIndex],
    queryFn: ({ signal }) => fetchNearbyPlaces(context, { lat, lon }, signal),
    staleTime: Infinity,
    gcTime: MS_PER_HOUR,
  });
}
