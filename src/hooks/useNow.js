/** The current time, refreshed as the clock's minute changes and on return to the foreground. */
import { useCallback, useSyncExternalStore } from "react";
import { MS_PER_MINUTE } from "../utils/calendarDays.js";
import { getLocalDay } from "../utils/timeZones.js";
import { useAdapters } from "./useAppContext.js";
import { useSchedule } from "./useSchedule.js";

function subscribeToMinutes({ appState, clock }, listener) {
  let cancelTimer;

  function startTimer() {
    cancelTimer = clock.setTimer(handleTick, MS_PER_MINUTE - (clock.getNow() % MS_PER_MINUTE));
  }

  function handleTick() {
    cancelTimer();
    startTimer();
    listener();
  }

  startTimer();
  const unsubscribe = appState.subscribe(handleTick);
  return () => {
    cancelTimer();
    unsubscribe();
  };
}

/** Returns the primitive `selectValue(nowAt)`, read again each minute. The component renders only when it changes. */
export function useClockValue(selectValue) {
  const adapters = useAdapters();
  const subscribeToClock = useCallback((listener) => subscribeToMinutes(adapters, listener), [adapters]);
  return useSyncExternalStore(subscribeToClock, () => selectValue(adapters.clock.getNow()));
}

/** Returns the start of the current minute, so that a 7:00 departure is still ahead while the clock shows 7:00. */
export function useNow() {
  return useClockValue((nowAt) => nowAt - (nowAt % MS_PER_MINUTE));
}

/** Returns today's date in the agency time zone. */
export function useCurrentDay() {
  const { timezone } = useSchedule().feed;
  return useClockValue((nowAt) => getLocalDay(timezone, nowAt));
}
