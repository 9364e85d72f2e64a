/** Whether the clock has reached an instant, which need not be the start of a minute. */
import { useEffect, useReducer } from "react";
import { MS_PER_MINUTE } from "../utils/calendarDays.js";
import { useAdapters } from "./useAppContext.js";
import { useClockValue } from "./useNow.js";

export function useHasElapsed(at) {
  const { clock } = useAdapters();
  const hasElapsed = useClockValue((nowAt) => nowAt >= at);
  const isDueSoon = useClockValue((nowAt) => nowAt < at && at - nowAt <= MS_PER_MINUTE);
  const [timeoutCount, incrementTimeoutCount] = useReducer((count) => count + 1, 0);
  // useClockValue reads the clock each minute and on each render, so this timer forces a render at `at`.
  // The dependency on timeoutCount restarts a timer that fired early.
  useEffect(() => {
    if (isDueSoon) return clock.setTimer(incrementTimeoutCount, at - clock.getNow());
  }, [at, clock, isDueSoon, timeoutCount]);
  return hasElapsed;
}
