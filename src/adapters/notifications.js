/** The notifications adapter over expo-notifications: local notifications with the alarm sound. */
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

// Android fixes a channel's sound, usage and vibration at creation, so a change to them needs a new CHANNEL_ID.
const CHANNEL_ID = "arrival-alarm";
// The expo-notifications plugin in app.json bundles this file.
const SOUND_FILE_NAME = "arrival_alarm.wav";
// Alternating pause and vibration durations, for about as long as the sound.
const VIBRATION_PATTERN_MS = Array.from({ length: 20 }, () => [300, 900]).flat();

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function requestAndroidPermission(channelName) {
  const { AndroidAudioContentType, AndroidAudioUsage, AndroidImportance } = Notifications;
  // Android 13 shows the permission prompt only once a channel exists. The result has the rider's own settings.
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: AndroidImportance.MAX,
    sound: SOUND_FILE_NAME,
    audioAttributes: { usage: AndroidAudioUsage.ALARM, contentType: AndroidAudioContentType.SONIFICATION },
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
  // Android 7 has no channels.
  const importance = channel?.importance ?? AndroidImportance.MAX;
  // Unlike `status`, `granted` ignores the app's notification switch on Android 13 and later.
  const { status } = await Notifications.requestPermissionsAsync();
  return {
    isGranted: status === "granted" && importance !== AndroidImportance.NONE,
    isSilent: importance < AndroidImportance.DEFAULT,
  };
}

async function requestIosPermission() {
  const { status, ios } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return { isGranted: status === "granted", isSilent: !ios.allowsSound };
}

export function createDeviceNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    requestPermission: ({ channelName }) =>
      Platform.OS === "android" ? requestAndroidPermission(channelName) : requestIosPermission(),

    /** Replaces a scheduled notification with the same `id`. Android drops a past `fireAt`, and iOS rejects it. */
    async scheduleNotification({ id, title, body, fireAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: SOUND_FILE_NAME,
          interruptionLevel: "timeSensitive",
          priority: Notifications.AndroidNotificationPriority.MAX,
          vibrate: VIBRATION_PATTERN_MS,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    /** Removes a delivered notification. */
    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    /** Calls `listener(id)` for each delivery in the foreground. */
    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.identifier),
      );
      return () => subscription.remove();
    },

    /** Calls `listener()` once for each tap, including an earlier one that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse() {
        Notifications.clearLastNotificationResponse();
        listener();
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      if (Notifications.getLastNotificationResponse()) handleResponse();
      return () => subscription.remove();
    },
  };
}
