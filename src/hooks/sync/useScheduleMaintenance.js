/** Work on schedules that the rider does not start. `useClockValue` also fires on return to the foreground. */
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { activatePendingSchedules, isActivationDue } from "../../services/scheduleSwap.service.js";
import { isDailyCheckDue, runDailyCheck } from "../../services/sync.service.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { useAppContext, useStoredState } from "../useAppContext.js";
import { useIsConnected } from "../useIsConnected.js";
import { useClockValue } from "../useNow.js";
import { useActiveInstalledSystem, useActiveSystem } from "../useSystems.js";

/** The stored state shows the outcome of automatic work, and the rider has nothing to do about its failure. */
function ignoreFailure() {}

/** Activates a pending schedule on its day, and tries again each minute after a failure. */
export function usePendingActivation() {
  const context = useAppContext();
  const installedSystems = useStoredState("systems", (state) => state.installedSystems);
  const dueMinute = useClockValue((nowAt) =>
    installedSystems.some((system) => isActivationDue(system, nowAt))
      ? Math.floor(nowAt / MS_PER_MINUTE)
      : null,
  );
  useEffect(() => {
    if (dueMinute !== null) activatePendingSchedules(context).catch(ignoreFailure);
  }, [context, dueMinute]);
}

export function useDailyCheck() {
  const context = useAppContext();
  const system = useActiveSystem();
  const installedSystem = useActiveInstalledSystem();
  const isConnected = useIsConnected();
  const isDue = useClockValue((nowAt) => installedSystem !== null && isDailyCheckDue(installedSystem, nowAt));
  useEffect(() => {
    if (system && isDue && isConnected) runDailyCheck(context, system).catch(ignoreFailure);
  }, [context, system, isDue, isConnected]);
}

/** Frees the cached queries of a schedule once it is replaced, removed or no longer the active one. */
export function useScheduleCacheEviction() {
  const queryClient = useQueryClient();
  const fileName = useActiveInstalledSystem()?.current.fileName;
  useEffect(() => {
    if (!fileName) return undefined;
    return () => queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash.includes(fileName) });
  }, [queryClient, fileName]);
}
