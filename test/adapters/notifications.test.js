/** Tests how the notifications adapter calls expo-notifications and reads its responses. */
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createDeviceNotifications } from "../../src/adapters/notifications.js";

// jest-expo reports Expo Go, in which expo-notifications warns on import.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { AndroidAudioUsage, AndroidImportance } = Notifications;

function requestPermission(platform, { permission, channel }) {
  jest.replaceProperty(Platform, "OS", platform);
  Notifications.requestPermissionsAsync.mockResolvedValue({
    status: "granted",
    granted: true,
    ...permission,
  });
  Notifications.setNotificationChannelAsync.mockResolvedValue(channel);
  return createDeviceNotifications().requestPermission({ channelName: "Arrival alarm" });
}

test("schedules a time-sensitive notification on a channel with alarm usage and the same sound", async () => {
  await requestPermission("android", { channel: null });
  await createDeviceNotifications().scheduleNotification({ id: "a", title: "T", body: "B", fireAt: 1000 });

  expect(Notifications.setNotificationChannelAsync.mock.lastCall).toMatchObject([
    "arrival-alarm",
    { sound: "arrival_alarm.wav", audioAttributes: { usage: AndroidAudioUsage.ALARM } },
  ]);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: "a",
    content: { sound: "arrival_alarm.wav", interruptionLevel: "timeSensitive" },
    trigger: { type: "date", date: 1000, channelId: "arrival-alarm" },
  });
});

test("plays the sound in the foreground", async () => {
  createDeviceNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldPlaySound: true, shouldShowBanner: true });
});

test.each([
  ["Android 7, which has no channels", "android", { channel: null }, { isGranted: true, isSilent: false }],
  [
    "Android with the app's switch off",
    "android",
    { permission: { status: "denied" } },
    { isGranted: false },
  ],
  ["a blocked channel", "android", { channel: { importance: AndroidImportance.NONE } }, { isGranted: false }],
  [
    "a silent channel",
    "android",
    { channel: { importance: AndroidImportance.LOW } },
    { isGranted: true, isSilent: true },
  ],
  ["iOS with sounds on", "ios", { permission: { ios: { allowsSound: true } } }, { isSilent: false }],
  ["iOS with sounds off", "ios", { permission: { ios: { allowsSound: false } } }, { isSilent: true }],
])("reads the permission of %s", async (_description, platform, responses, expectedPermission) => {
  expect(await requestPermission(platform, responses)).toMatchObject(expectedPermission);
});

test("reports the tap that launched the app to the first subscriber only", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({});
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listeners = [jest.fn(), jest.fn()];

  listeners.map(createDeviceNotifications().subscribeToTaps).forEach((unsubscribe) => unsubscribe());

  expect(listeners.map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
});
