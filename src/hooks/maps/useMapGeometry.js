/** The open schedule's map geometry. It loads after the first render, so it never delays a screen's times. */
import { useQuery } from "@tanstack/react-query";
import { createNetworkBuilder } from "../../maps/networkGeometry.js";
import { buildRidePath } from "../../maps/ridePath.js";
import { loadNetwork, loadRidePaths } from "../../services/mapGeometry.service.js";
import { useAppContext } from "../useAppContext.js";
import { useCurrentDay } from "../useNow.js";
import { useOpenSchedule } from "../useSchedule.js";

const NETWORK_CACHE_DURATION_MS = 3_600_000;

/** The network's `key` changes with the schedule and the mode, when a camera over it is no longer valid. */
export function useNetworkQuery(mode) {
  const context = useAppContext();
  const openSchedule = useOpenSchedule();
  const day = useCurrentDay();
  const key = `${openSchedule.fileName} ${mode}`;
  return useQuery({
    queryKey: ["mapNetwork", openSchedule.fileName, mode, day],
    queryFn: async () => ({ key, ...(await loadNetwork(context, openSchedule, { mode, day })) }),
    // The map stays in position while it reloads at midnight.
    placeholderData: (previous) => (previous?.key === key ? previous : undefined),
    staleTime: Infinity,
    gcTime: NETWORK_CACHE_DURATION_MS,
  });
}

/** Returns the network behind a mini map. Until the shapes load, or if they cannot, it has only the stops. */
export function useBackgroundNetwork(mode) {
  const { schedule, fileName } = useOpenSchedule();
  const day = useCurrentDay();
  const { data: network } = useNetworkQuery(mode);
  const { data: stopNetwork } = useQuery({
    queryKey: ["mapStops", fileName, mode, day],
    queryFn: () => createNetworkBuilder(schedule, { mode, day }).buildNetwork(),
    enabled: !network,
    staleTime: Infinity,
  });
  return network ?? stopNetwork;
}

/** Returns the path of each of `rides`. Until the shapes load, or if they cannot, it runs from stop to stop. */
export function useRidePaths(rides) {
  const context = useAppContext();
  const openSchedule = useOpenSchedule();
  const rideKeys = rides.map((ride) => [ride.tripIndex, ride.fromStopPosition, ride.toStopPosition]);
  const { data: ridePaths } = useQuery({
    queryKey: ["ridePaths", openSchedule.fileName, rideKeys],
    queryFn: () => loadRidePaths(context, openSchedule, rides),
    initialData: rides.length === 0 ? [] : undefined,
    staleTime: Infinity,
  });
  return ridePaths ?? rides.map((ride) => buildRidePath(openSchedule.schedule, ride));
}
