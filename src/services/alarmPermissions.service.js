/** The permissions that an alarm needs: notifications and, on Android 12 and later, exact alarms. */
import { AppError } from "../utils/AppError.js";

/** expo-notifications cannot read the exact-alarm permission, so its settings page opens before the first alarm. */
export function needsExactAlarmSetup({ adapters, stores }) {
  return adapters.linking.hasExactAlarmSettings() && !stores.alarm.getState().hasOpenedExactAlarmSettings;
}

/** Opens Android's exact-alarm page and resolves when the rider has returned. */
export async function openExactAlarmSettings({ adapters, stores }) {
  await adapters.linking.openExactAlarmSettings();
  await stores.alarm.update(() => ({ hasOpenedExactAlarmSettings: true }));
}

/**
 * Resolves to `{ isSilent }` once the rider has answered every prompt, which can take minutes. `isSilent` means
 * that the rider has turned off the app's notification sound. Throws NOTIFICATIONS_DENIED.
 */
export async function requestAlarmPermissions(context, channelName) {
  const { isGranted, isSilent } = await context.adapters.notifications.requestPermission({ channelName });
  if (!isGranted) throw new AppError("NOTIFICATIONS_DENIED", "the notification permission is denied");
  // If the page fails to open, an inexact alarm is still better than none.
  if (needsExactAlarmSetup(context)) await Promise.allSettled([openExactAlarmSettings(context)]);
  return { isSilent };
}
