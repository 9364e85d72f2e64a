/** Tests the alarm sheet. It is Monday at 07:00, and the default itinerary arrives at 07:20. */
import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { createFakeLinking } from "../../dev/fakes/linking.js";
import {
  openAlarmSheet,
  renderAlarmSheet,
  renderWithAlarm,
  waitForSheetToClose,
} from "../support/alarmScreen.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { buildTrip } from "../support/plannerFixtures.js";
import { renderApp } from "../support/renderApp.js";
import { advanceClock, pressButton, pressControl } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";

function getButton(name) {
  return screen.getByRole("button", { name });
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (
    (typeof parent.type === "string" && parent.props.accessible === true) || hasAccessibleAncestor(parent)
  );
}

function hasHiddenAncestor({ parent }) {
  return Boolean(parent) && (parent.props["aria-hidden"] === true || hasHiddenAncestor(parent));
}

test("hides the screen behind it with aria-hidden, because Android ignores aria-modal", async () => {
  await renderAlarmSheet();

  expect(hasHiddenAncestor(screen.getByLabelText("Back", { includeHiddenElements: true }))).toBe(true);
  expect(hasHiddenAncestor(getButton("Set"))).toBe(false);
});

describe("the lead time", () => {
  test("starts at 5 minutes", async () => {
    await renderAlarmSheet();

    expect(screen.getByLabelText("5 min before scheduled arrival")).toBeOnTheScreen();
    expect(screen.getByText("7:15 AM")).toBeOnTheScreen();
  });

  test("stops at 1 minute", async () => {
    await renderAlarmSheet();

    await pressControl("radio", "2");
    await pressButton("One minute less");

    expect(screen.getByText("7:19 AM")).toBeOnTheScreen();
    expect(getButton("One minute less")).toBeDisabled();
  });

  test("stops at 30 minutes", async () => {
    await renderAlarmSheet();

    await pressControl("radio", "30");

    expect(getButton("One minute more")).toBeDisabled();
  });

  test("becomes too late at the second of the alarm time", async () => {
    const { adapters } = await renderAlarmSheet({ trips: [buildTrip("2", "A 07:02, Z 07:06:30")] });
    await advanceClock(adapters, 89_000);
    expect(getButton("Set")).toBeEnabled();

    await advanceClock(adapters, 1000);

    expect(screen.getByText("Too late for this lead time")).toBeOnTheScreen();
    expect(getButton("Set")).toBeDisabled();
  });
});

test("an alarm time after midnight shows its date", async () => {
  await renderAlarmSheet({
    trips: [buildTrip("2", "A 23:55, Z 24:20")],
    nowAt: parseLocalTime("23:50"),
  });

  expect(screen.getByText("Tomorrow, 12:15 AM")).toBeOnTheScreen();
});

test("the alarm can be set for a transfer", async () => {
  await renderAlarmSheet({
    trips: [buildTrip("2", "A 07:02, B 07:10"), buildTrip("8", "B 07:14, Z 07:20")],
  });

  await pressControl("radio", /^B, /);
  await pressButton("Set");

  expect(await screen.findByText("Alarm: 7:05 AM")).toBeOnTheScreen();
});

test("the alarm can be set for a stop of a long trip", async () => {
  const trip = buildTrip("2", "A 07:02, B 07:10, C 07:20, D 07:30, E 07:40, F 07:50");
  await renderApp({ url: "/stop/A", feed: { trips: [trip] } });
  await pressButton(/^Line 2 to .* in 2 min/);
  await openAlarmSheet();

  await pressButton("Choose another stop");
  await pressControl("radio", /^D, /);
  await pressButton("Set");

  expect(await screen.findByText("Alarm: 7:25 AM")).toBeOnTheScreen();
});

test("Set gives haptic feedback", async () => {
  const { adapters } = await renderWithAlarm();

  expect(adapters.haptics.feedbackTypes).toEqual(["success"]);
});

test("a denied permission shows a message with a link to Settings and saves nothing", async () => {
  const { adapters } = await renderAlarmSheet();
  adapters.notifications.setPermission({ isGranted: false });

  await pressButton("Set");
  await pressControl("link", "Open Settings");

  expect(screen.getByText(/notifications are off for Alanui/)).toBeOnTheScreen();
  expect(adapters.linking.openedSettingsPages).toEqual(["app"]);
  expect(adapters.storage.items.has("alanui.alarm")).toBe(false);
});

test("the rider is warned when notification sounds are off", async () => {
  const { adapters } = await renderAlarmSheet();
  adapters.notifications.setPermission({ isSilent: true });

  await pressButton("Set");

  expect(await screen.findByText(/it will be silent/)).toBeOnTheScreen();
});

test("a second alarm replaces the first only after confirmation", async () => {
  await renderWithAlarm();
  await openAlarmSheet();
  await pressControl("radio", "10");

  await pressButton("Set");
  await screen.findByText(/You already have an alarm for Z \(7:15 AM\)/);
  expect(screen.queryByText("Alarm: 7:10 AM", { includeHiddenElements: true })).toBeNull();
  await pressButton("Replace");

  expect(await screen.findByText("Alarm: 7:10 AM")).toBeOnTheScreen();
});

test("no container hides the controls from a screen reader", async () => {
  await renderAlarmSheet();

  expect(hasAccessibleAncestor(getButton("Set"))).toBe(false);
});

test("an iPhone is told about the silent switch", async () => {
  await renderAlarmSheet();

  expect(screen.getByText(/silent switch/)).toBeOnTheScreen();
});

describe("on Android", () => {
  const application = { platform: "android", version: "1.0.0" };

  test("the first alarm is scheduled only after the return from the exact-alarm page", async () => {
    let returnFromPage;
    const linking = {
      ...createFakeLinking({ hasExactAlarmSettings: true }),
      openExactAlarmSettings: () => new Promise((resolve) => (returnFromPage = resolve)),
    };
    const { adapters } = await renderAlarmSheet({ adapters: { application, linking } });
    await pressButton("Set");
    await pressButton("Continue");
    await waitUntil(() => returnFromPage);
    expect(await adapters.notifications.listScheduledIds()).toEqual([]);

    returnFromPage();
    await waitForSheetToClose();

    expect(await adapters.notifications.listScheduledIds()).toHaveLength(1);
  });

  test("the back button closes only the sheet", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderAlarmSheet({ adapters: { application } });
    const [, handleBackPress] = addListener.mock.lastCall;

    const isHandled = await act(async () => handleBackPress());
    await waitForSheetToClose();

    expect(isHandled).toBe(true);
    expect(getButton("Set arrival alarm")).toBeOnTheScreen();
  });
});
