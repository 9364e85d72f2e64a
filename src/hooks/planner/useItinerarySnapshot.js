/**
 * The itinerary that the rider opened last: `{ openSchedule, itinerary, origin, destination, route, openedAt }`.
 * Its indexes belong to `openSchedule`, which it keeps across a sync. It may hold the rider's position, so it is
 * never stored.
 */
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useActiveInstalledSystem } from "../useSystems.js";

const SNAPSHOT_QUERY_KEY = ["itinerarySnapshot"];

/** Returns the snapshot, or null unless the rider has opened an itinerary of the active system. */
export function useItinerarySnapshot() {
  const { data: snapshot } = useQuery({ queryKey: SNAPSHOT_QUERY_KEY, queryFn: skipToken, gcTime: Infinity });
  const activeSystemId = useActiveInstalledSystem()?.systemId;
  return snapshot && snapshot.openSchedule.systemId === activeSystemId ? snapshot : null;
}

/** Returns `openItinerary(snapshot)`. */
export function useOpenItinerary() {
  const queryClient = useQueryClient();
  return (snapshot) => {
    queryClient.setQueryData(SNAPSHOT_QUERY_KEY, snapshot);
    router.navigate("/itinerary");
  };
}
