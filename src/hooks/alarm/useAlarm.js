/** The active alarm, and the rider's requests to set, cancel and test it. */
import { useMutation } from "@tanstack/react-query";
import Toast from "react-native-toast-message";
import { TEST_ALARM_DELAY_SEC } from "../../config/alarm.js";
import { formatTime } from "../../i18n/timeFormats.js";
import { cancelAlarm, scheduleTestAlarm, setAlarm } from "../../services/alarm.service.js";
import { openExactAlarmSettings } from "../../services/alarmPermissions.service.js";
import { useAppContext, useStoredState } from "../useAppContext.js";
import { useHasElapsed } from "../useHasElapsed.js";
import { useLocale } from "../useLocale.js";
import { useOpenSchedule } from "../useSchedule.js";

function showConfirmation(t, { isSilent, message }) {
  Toast.show(isSilent ? { type: "error", text1: t("alarm.soundOff") } : { type: "success", text1: message });
}

/** Returns the alarm of any system until it is cancelled or its arrival time has passed, and otherwise null. */
export function useActiveAlarm() {
  const alarm = useStoredState("alarm", (state) => state.alarm);
  const hasArrived = useHasElapsed(alarm?.arrivalAt ?? 0);
  return hasArrived || alarm.state === "cancelled" ? null : alarm;
}

/** Returns a mutation that takes `{ target: { arrivalAt, stopName, summary }, leadMin }`. */
export function useSetAlarm() {
  const context = useAppContext();
  const { t } = useLocale();
  const { systemId, schedule } = useOpenSchedule();
  const { timezone } = schedule.feed;
  return useMutation({
    mutationFn: ({ target: { arrivalAt, stopName, summary }, leadMin }) =>
      setAlarm(context, {
        systemId,
        timezone,
        stopName,
        itinerarySummary: summary,
        arrivalAt,
        leadMin,
        channelName: t("alarm.title"),
        notificationText: {
          title: t("alarm.getReady"),
          body: t("alarm.notificationBody", { stopName, summary, time: formatTime(t, timezone, arrivalAt) }),
        },
      }),
    onSuccess({ alarm, isSilent }) {
      // The alarm is set even if the haptic feedback fails.
      Promise.allSettled([context.adapters.haptics.notifySuccess()]);
      const time = formatTime(t, timezone, alarm.fireAt);
      showConfirmation(t, { isSilent, message: t("alarm.confirmation", { time }) });
    },
  });
}

export function useCancelAlarm() {
  const context = useAppContext();
  const { t } = useLocale();
  return useMutation({
    mutationFn: () => cancelAlarm(context),
    onError: () => Toast.show({ type: "error", text1: t("alarm.cancelFailed") }),
  });
}

export function useTestAlarm() {
  const context = useAppContext();
  const { t } = useLocale();
  return useMutation({
    mutationFn: () =>
      scheduleTestAlarm(context, {
        channelName: t("alarm.title"),
        notificationText: { title: t("alarm.test.title"), body: t("alarm.test.notificationBody") },
      }),
    onSuccess({ isSilent }) {
      showConfirmation(t, {
        isSilent,
        message: t("alarm.test.confirmation", { seconds: TEST_ALARM_DELAY_SEC }),
      });
    },
  });
}

/** Returns a function that opens Android's exact-alarm page, or null on a phone without that page. */
export function useExactAlarmLink() {
  const context = useAppContext();
  const { t } = useLocale();
  const { mutate } = useMutation({
    mutationFn: () => openExactAlarmSettings(context),
    onError: () => Toast.show({ type: "error", text1: t("errors.UNEXPECTED") }),
  });
  return context.adapters.linking.hasExactAlarmSettings() ? () => mutate() : null;
}
