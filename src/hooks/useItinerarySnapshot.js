/**
 * The itinerary that the rider opened last: `{ openSchedule, itinerary, origin, destination, route, openedAt }`.
 * Its indexes belong to `openSchedule`, which it keeps across a sync. It may hold the rider's position, so it is
 * never stored.
 */
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

const SNAPSHOT_QUERY_KEY = ["itinerarySnapshot"];

/** Returns the snapshot, or undefined until the rider opens an itinerary. */
export function useItinerarySnapshot() {
  return useQuery({ queryKey: SNAPSHOT_QUERY_KEY, queryFn: skipToken, gcTime: Infinity }).data;
}

/** Returns `openItinerary(snapshot)`. */
export function useOpenItinerary() {
  const queryClient = useQueryClient();
  return (snapshot) => {
    queryClient.setQueryData(SNAPSHOT_QUERY_KEY, snapshot);
    router.navigate("/itinerary");
  };
}
