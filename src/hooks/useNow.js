/** The current time, refreshed as the clock's minute changes, on return to the foreground and on screen focus. */
import { useNavigation } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";
import { MS_PER_MINUTE } from "../utils/calendarDays.js";
import { memoizeByObject } from "../utils/collections.js";
import { getLocalDay } from "../utils/timeZones.js";
import { useAdapters } from "./useAppContext.js";
import { useSchedule } from "./useSchedule.js";

export function getMinuteStart(at) {
  return at - (at % MS_PER_MINUTE);
}

/** All listeners share one timer, so that React renders a tick in one batch. */
const getMinuteTicker = memoizeByObject(({ appState, clock }) => {
  const listeners = new Set();
  let cancelTimer;
  let unsubscribeFromAppState;

  function startTimer() {
    cancelTimer = clock.setTimer(handleTick, MS_PER_MINUTE - (clock.getNow() % MS_PER_MINUTE));
  }

  function handleTick() {
    cancelTimer();
    startTimer();
    listeners.forEach((listener) => listener());
  }

  function addListener(listener) {
    if (listeners.size === 0) {
      startTimer();
      unsubscribeFromAppState = appState.subscribe(handleTick);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      cancelTimer();
      unsubscribeFromAppState();
    };
  }

  return { addListener };
});

/**
 * Returns the primitive `selectValue(nowAt)`, read again each minute while the component's screen has focus. The
 * component renders only when it changes.
 */
export function useClockValue(selectValue) {
  const adapters = useAdapters();
  const navigation = useNavigation();
  const subscribeToClock = useCallback(
    (listener) => {
      const removeFocusListener = navigation.addListener("focus", listener);
      const removeTickListener = getMinuteTicker(adapters).addListener(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        removeFocusListener();
        removeTickListener();
      };
    },
    [adapters, navigation],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(adapters.clock.getNow()));
}

/** Returns the start of the current minute, so that a 7:00 departure is still ahead while the clock shows 7:00. */
export function useNow() {
  return useClockValue(getMinuteStart);
}

/** Returns today's date in the agency time zone. */
export function useCurrentDay() {
  const { timezone } = useSchedule().feed;
  return useClockValue((nowAt) => getLocalDay(timezone, nowAt));
}
