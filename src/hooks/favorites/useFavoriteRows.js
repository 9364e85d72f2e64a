/** The rows of the Favorites tab, kept current while the tab is visible. */
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { buildFavoriteRows, completeRouteRow } from "../../services/favoriteRows.js";
import { useAdapters, useStoredState } from "../useAppContext.js";
import { useSchedule } from "../useSchedule.js";

/** Returns the result of `buildFavoriteRows` for the instant `at`. Routes complete one per timer task. */
export function useFavoriteRows({ favorites, at }) {
  const { clock } = useAdapters();
  const schedule = useSchedule();
  const isFocused = useIsFocused();
  const walkingSpeedMps = useStoredState("settings", (state) => state.walkingSpeedMps);
  const [cache, setCache] = useState({ schedule, rows: [] });

  const previousRows = cache.schedule === schedule ? cache.rows : [];
  const rows = isFocused
    ? buildFavoriteRows(schedule, { favorites, at, walkingSpeedMps }, previousRows)
    : previousRows;
  if (rows !== cache.rows) setCache({ schedule, rows });

  const pendingRow = cache.rows.find((row) => row.emptyReason === "pending");
  useEffect(() => {
    if (!isFocused || !pendingRow) return;
    return clock.setTimer(() => {
      const completedRow = completeRouteRow(schedule, pendingRow, at);
      setCache((current) => ({
        ...current,
        rows: current.rows.map((row) => (row === pendingRow ? completedRow : row)),
      }));
    }, 0);
  }, [at, clock, isFocused, pendingRow, schedule]);

  return rows;
}
