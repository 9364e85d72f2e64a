/** Tests setting, cancelling and reconciling the alarm. The clock starts on Monday at 07:00. */
import { createFakeLinking } from "../../dev/fakes/linking.js";
import {
  cancelAlarm,
  getFireTime,
  reconcileAlarm,
  recordDelivery,
  scheduleTestAlarm,
} from "../../src/services/alarm.service.js";
import {
  collectDeliveryTimes,
  getStoredAlarm,
  setAlarmForArrival,
  startAlarmContext,
} from "../support/alarmContext.js";
import { parseLocalTime } from "../support/feedBuilder.js";

const TEST_ALARM = { channelName: "Arrival alarm", notificationText: { title: "Test", body: "" } };

describe("getFireTime", () => {
  test.each([
    [1, "07:59"],
    [30, "07:30"],
  ])("subtracts a lead time of %i min", (leadMin, expectedTime) => {
    expect(getFireTime(parseLocalTime("08:00"), leadMin)).toBe(parseLocalTime(expectedTime));
  });

  test.each([0, 31, 2.5, NaN])("refuses a lead time of %p", (leadMin) => {
    expect(() => getFireTime(0, leadMin)).toThrow(RangeError);
  });
});

describe("setAlarm", () => {
  test("stores the alarm with its system and time zone", async () => {
    const context = await startAlarmContext();

    await setAlarmForArrival(context, "07:20");

    expect(getStoredAlarm(await startAlarmContext(context.adapters))).toMatchObject({
      systemId: "honolulu",
      timezone: "Pacific/Honolulu",
      fireAt: parseLocalTime("07:15"),
      state: "scheduled",
    });
  });

  test("leaves one notification after two concurrent calls and a reconciliation", async () => {
    const context = await startAlarmContext();

    await Promise.all([
      setAlarmForArrival(context, "07:20"),
      setAlarmForArrival(context, "07:40"),
      reconcileAlarm(context),
    ]);

    expect(collectDeliveryTimes(context)).toEqual([parseLocalTime("07:35")]);
  });

  test("refuses an alarm time equal to the current time", async () => {
    const context = await startAlarmContext();

    await expect(setAlarmForArrival(context, "07:05")).rejects.toMatchObject({ code: "ALARM_TOO_LATE" });
  });

  test("stores nothing when the permission is denied", async () => {
    const context = await startAlarmContext();
    context.adapters.notifications.setPermission({ isGranted: false });

    await expect(setAlarmForArrival(context, "07:20")).rejects.toMatchObject({
      code: "NOTIFICATIONS_DENIED",
    });

    expect(getStoredAlarm(context)).toBeNull();
    expect(await context.adapters.notifications.listScheduledIds()).toEqual([]);
  });

  test.each([
    ["notifications", "requestPermission"],
    ["linking", "openExactAlarmSettings"],
    ["notifications", "scheduleNotification"],
  ])("refuses an alarm whose time passes during %s.%s", async (adapterName, methodName) => {
    const context = await startAlarmContext({ linking: createFakeLinking({ hasExactAlarmSettings: true }) });
    const adapter = context.adapters[adapterName];
    const callMethod = adapter[methodName];
    adapter[methodName] = (...args) => {
      context.adapters.clock.setNow(parseLocalTime("07:16"));
      return callMethod(...args);
    };

    await expect(setAlarmForArrival(context, "07:20")).rejects.toMatchObject({ code: "ALARM_TOO_LATE" });

    expect(getStoredAlarm(context)).toBeNull();
  });
});

describe("Android's exact-alarm page", () => {
  let context;
  beforeEach(async () => {
    context = await startAlarmContext({ linking: createFakeLinking({ hasExactAlarmSettings: true }) });
  });

  test("opens only for the first alarm", async () => {
    await setAlarmForArrival(context, "07:20");
    await setAlarmForArrival(await startAlarmContext(context.adapters), "07:40");

    expect(context.adapters.linking.openedSettingsPages).toEqual(["exactAlarm"]);
  });

  test("does not prevent the alarm if it fails to open", async () => {
    jest
      .spyOn(context.adapters.linking, "openExactAlarmSettings")
      .mockRejectedValue(new Error("no activity"));

    await setAlarmForArrival(context, "07:20");

    expect(collectDeliveryTimes(context)).toEqual([parseLocalTime("07:15")]);
  });
});

describe("with an alarm at 07:15 for an arrival at 07:20", () => {
  let context;
  let notificationId;
  beforeEach(async () => {
    context = await startAlarmContext();
    ({ notificationId } = (await setAlarmForArrival(context, "07:20")).alarm);
  });

  test("reconciliation restores a lost notification", async () => {
    await context.adapters.notifications.cancelNotification(notificationId);

    await reconcileAlarm(context);

    expect(collectDeliveryTimes(context)).toEqual([parseLocalTime("07:15")]);
  });

  test("reconciliation restores a notification that is listed without a timer", async () => {
    await context.adapters.notifications.cancelNotification(notificationId);
    jest.spyOn(context.adapters.notifications, "listScheduledIds").mockResolvedValue([notificationId]);

    await reconcileAlarm(context);

    expect(collectDeliveryTimes(context)).toEqual([parseLocalTime("07:15")]);
  });

  test("reconciliation marks a delivered alarm as fired and does not repeat it", async () => {
    context.adapters.clock.advanceBy(16 * 60_000);

    await reconcileAlarm(context);

    expect(getStoredAlarm(context).state).toBe("fired");
    expect(collectDeliveryTimes(context)).toEqual([parseLocalTime("07:15")]);
  });

  test("reconciliation keeps a delayed notification before the arrival", async () => {
    context.adapters.clock.setNow(parseLocalTime("07:17"));

    await reconcileAlarm(context);

    expect(collectDeliveryTimes(context)).toEqual([parseLocalTime("07:17")]);
  });

  test("reconciliation cancels a delayed notification at the arrival", async () => {
    context.adapters.clock.setNow(parseLocalTime("07:20"));

    await reconcileAlarm(context);

    expect(collectDeliveryTimes(context)).toEqual([]);
  });

  test("cancelling after the delivery dismisses the notification", async () => {
    context.adapters.clock.advanceBy(15 * 60_000);

    await cancelAlarm(context);

    expect(context.adapters.notifications.dismissedIds).toEqual([notificationId]);
  });

  test("a test alarm fires after 10 s, also across a reconciliation", async () => {
    await scheduleTestAlarm(context, TEST_ALARM);
    await reconcileAlarm(context);

    expect(collectDeliveryTimes(context)).toEqual([parseLocalTime("07:00:10"), parseLocalTime("07:15")]);
  });

  test("the delivery of another notification leaves it scheduled", async () => {
    await recordDelivery(context, "test-alarm");

    expect(getStoredAlarm(context).state).toBe("scheduled");
  });
});
