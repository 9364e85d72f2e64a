/** The rider's position for "My location". It is held in memory only. */
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { getCurrentPosition } from "../../services/location.service.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { useAppContext } from "../useAppContext.js";
import { useNow } from "../useNow.js";

const MAX_FIX_AGE_MS = 2 * MS_PER_MINUTE;

/**
 * Returns `{ position, error, retryFix }`. While `isEnabled` and the screen is visible, it takes a fix each minute. After
 * an error it waits for `retryFix`, so that a denied permission is not requested again.
 */
export function usePlannerPosition(isEnabled) {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const nowAt = useNow();
  const {
    data: fix,
    error,
    refetch,
  } = useQuery({
    queryKey: ["plannerPosition", isEnabled],
    queryFn: async () => ({
      position: await getCurrentPosition(context),
      at: context.adapters.clock.getNow(),
    }),
    enabled: false,
    gcTime: 0,
  });
  const fixAgeMs = fix ? nowAt - fix.at : Infinity;

  const needsFix = isEnabled && isFocused && !error && fixAgeMs > 0;
  // `fix` is a dependency because a fix that arrives as the minute changes leaves `needsFix` true.
  useEffect(() => {
    if (needsFix) refetch({ cancelRefetch: false });
  }, [needsFix, fix, refetch]);

  return { position: fixAgeMs <= MAX_FIX_AGE_MS ? fix.position : null, error, retryFix: refetch };
}
