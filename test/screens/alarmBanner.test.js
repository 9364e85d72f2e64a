/** Tests an alarm after it is set, and the alarm section of Settings. The alarm is at 07:15, for an arrival at 07:20. */
import { act, screen } from "@testing-library/react-native";
import { createFakeLinking } from "../../dev/fakes/linking.js";
import { setAlarmForArrival, startAlarmContext } from "../support/alarmContext.js";
import { renderWithAlarm } from "../support/alarmScreen.js";
import { buildTrip } from "../support/plannerFixtures.js";
import { renderApp } from "../support/renderApp.js";
import { advanceClock, pressButton, pressControl } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";

const feed = { trips: [buildTrip("2", "A 07:02, Z 07:20")] };

function findSelectedTab(name) {
  return screen.findByRole("tab", { name, selected: true });
}

test("a restart shows the alarm and restores its lost notification", async () => {
  const { adapters, restartApp } = await renderWithAlarm();
  const [notificationId] = await adapters.notifications.listScheduledIds();
  await adapters.notifications.cancelNotification(notificationId);

  await restartApp({ url: "/route" });

  expect(await screen.findByText("Alarm: 7:15 AM")).toBeOnTheScreen();
  expect(await adapters.notifications.listScheduledIds()).toEqual([notificationId]);
});

test("an alarm in the foreground vibrates until it is dismissed", async () => {
  const { adapters } = await renderWithAlarm();
  await advanceClock(adapters, 15 * 60_000);
  expect(adapters.haptics.isVibrating()).toBe(true);

  await pressButton("Dismiss alarm");

  await waitUntil(() => !screen.queryByText("Get ready for your stop"));
  expect(adapters.haptics.isVibrating()).toBe(false);
});

test("the banner stays until the arrival time", async () => {
  const { adapters } = await renderWithAlarm();
  await advanceClock(adapters, 19 * 60_000);
  expect(screen.getByText("Arrives 7:20 AM at Z")).toBeOnTheScreen();

  await advanceClock(adapters, 60_000);

  expect(screen.queryByText("Arrives 7:20 AM at Z")).toBeNull();
});

test("another system's alarm keeps its time zone and can be cancelled", async () => {
  const honoluluContext = await startAlarmContext();
  await setAlarmForArrival(honoluluContext, "07:20");
  const { clock, notifications, storage } = honoluluContext.adapters;
  await renderApp({
    url: "/route",
    feed: { ...feed, timezone: "America/New_York" },
    system: { id: "other" },
    adapters: { clock, notifications, storage },
  });
  await screen.findByText("Alarm: 7:15 AM");

  await pressButton("Cancel alarm");

  await waitUntil(() => !screen.queryByText("Alarm: 7:15 AM"));
  expect(await notifications.listScheduledIds()).toEqual([]);
});

describe("a tap on the notification opens the Route tab", () => {
  test("from a screen above the tabs", async () => {
    const { adapters } = await renderWithAlarm();

    await act(async () => adapters.notifications.tapNotification());

    expect(await findSelectedTab("Route")).toBeOnTheScreen();
  });

  test("from another tab", async () => {
    const { adapters } = await renderApp({ feed });
    await findSelectedTab("Stops");

    await act(async () => adapters.notifications.tapNotification());

    expect(await findSelectedTab("Route")).toBeOnTheScreen();
  });

  test("from a cold start", async () => {
    const { notifications } = (await startAlarmContext()).adapters;
    notifications.tapNotification();

    await renderApp({ feed, adapters: { notifications } });

    await screen.findByRole("button", { name: /^From,/ });
    expect(await findSelectedTab("Route")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("rings a test alarm after 10 seconds", async () => {
    const { adapters } = await renderApp({ url: "/settings", feed });

    await pressButton("Test alarm");
    await screen.findByText(/rings in 10 seconds/);
    await advanceClock(adapters, 10_000);

    expect(adapters.notifications.deliveredNotifications).toMatchObject([{ title: "Test alarm" }]);
  });

  test("links to Android's exact-alarm page", async () => {
    const linking = createFakeLinking({ hasExactAlarmSettings: true });
    await renderApp({ url: "/settings", feed, adapters: { linking } });

    await pressControl("link", /Alarms & reminders/);

    await waitUntil(() => linking.openedSettingsPages.length > 0);
    expect(linking.openedSettingsPages).toEqual(["exactAlarm"]);
  });
});
