/** Keeps the stored alarm consistent with the notifications, and opens the Route tab when one is tapped. */
import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { useAppContext } from "../../hooks/useAppContext.js";
import { reconcileAlarm, recordDelivery } from "../../services/alarm.service.js";

function openRouteTab() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/route");
}

export function AlarmWatcher() {
  const context = useAppContext();
  const { appState, haptics, notifications } = context.adapters;
  // The start route's redirect would replace the Route tab, so a tap that launched the app waits for it.
  const isRedirecting = usePathname() === "/";

  // A failure is not shown: the next return to the foreground reconciles again.
  useEffect(() => {
    Promise.allSettled([reconcileAlarm(context)]);
    return appState.subscribe((isForeground) => {
      if (isForeground) Promise.allSettled([reconcileAlarm(context)]);
    });
  }, [appState, context]);

  useEffect(() => {
    return notifications.subscribeToDeliveries((notificationId) => {
      haptics.startAlarmVibration();
      Promise.allSettled([recordDelivery(context, notificationId)]);
    });
  }, [context, haptics, notifications]);

  useEffect(() => {
    if (isRedirecting) return;
    return notifications.subscribeToTaps(() => {
      haptics.stopAlarmVibration();
      openRouteTab();
    });
  }, [haptics, isRedirecting, notifications]);

  return null;
}
