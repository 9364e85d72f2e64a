/** The active system's cached advisories, refreshed while a screen shows them. */
import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo } from "react";
import { listCurrentAdvisories } from "../../advisories/advisoryPeriods.js";
import { RETRY_INTERVAL_MS } from "../../config/advisories.js";
import { refreshAdvisories } from "../../services/advisory.service.js";
import { findSnapshot } from "../../store/advisories.store.js";
import { useAppContext, useStoredState } from "../useAppContext.js";
import { useIsConnected } from "../useIsConnected.js";
import { useClockValue, useNow } from "../useNow.js";
import { useOpenSchedule } from "../useSchedule.js";
import { useActiveSystem } from "../useSystems.js";

/** Returns the wait after an attempt with `errors`. One that lost its connection repeats on reconnection. */
function getRefreshDelayMs(errors, intervalMs) {
  if (errors.some(({ code }) => code === "OFFLINE")) return 0;
  return errors.length > 0 ? RETRY_INTERVAL_MS : intervalMs;
}

/** All screens share one query, so they share its requests and errors. `cachedAt` is 0 for an incomplete cache. */
function useAdvisoryRefresh(system, { cachedAt, intervalMs }) {
  const context = useAppContext();
  const { appState, clock } = context.adapters;
  const isConnected = useIsConnected();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["advisoryRefresh", useOpenSchedule().fileName],
    queryFn: async () => ({
      errorsByFormat: await refreshAdvisories(context, system),
      settledAt: clock.getNow(),
    }),
    enabled: false,
  });
  const startRefresh = useCallback(() => refetch({ cancelRefetch: false }), [refetch]);

  const { errorsByFormat = {}, settledAt = cachedAt } = data ?? {};
  const delayMs = getRefreshDelayMs(Object.values(errorsByFormat), intervalMs);
  // The absolute value covers a clock that was set back.
  const isStale = useClockValue((nowAt) => appState.isForeground() && Math.abs(nowAt - settledAt) >= delayMs);
  const isDue = isStale && isConnected && system.advisorySources.length > 0;
  // `data` is a dependency because an attempt that lost its connection can settle with the next already due.
  useEffect(() => {
    if (isDue) startRefresh();
  }, [isDue, data, startRefresh]);

  return { errorsByFormat, isRefreshing: isFetching, startRefresh };
}

/**
 * Returns `{ advisories, sources, fetchedAt, isRefreshing, startRefresh }`. A source is `{ format, snapshot, error }`,
 * where either may be null. `fetchedAt` is that of the oldest snapshot, or null without any.
 */
export function useAdvisories(intervalMs) {
  const system = useActiveSystem();
  const state = useStoredState("advisories", (storedState) => storedState);
  const nowAt = useNow();
  const snapshots = useMemo(
    () => system.advisorySources.map(({ format }) => findSnapshot(state, system.id, format)),
    [state, system],
  );
  const advisories = useMemo(
    () =>
      listCurrentAdvisories(
        snapshots.flatMap((snapshot) => snapshot?.advisories ?? []),
        nowAt,
      ),
    [snapshots, nowAt],
  );
  const fetchTimes = snapshots.filter(Boolean).map((snapshot) => snapshot.fetchedAt);
  const fetchedAt = fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
  const cachedAt = snapshots.includes(null) ? 0 : fetchedAt;
  const { errorsByFormat, ...refresh } = useAdvisoryRefresh(system, { cachedAt, intervalMs });
  const sources = system.advisorySources.map(({ format }, index) => ({
    format,
    snapshot: snapshots[index],
    error: errorsByFormat[format] ?? null,
  }));
  return { advisories, sources, fetchedAt, ...refresh };
}
