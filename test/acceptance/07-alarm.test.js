/** Acceptance check 7: a 5-minute alarm for an itinerary that arrives in 20 minutes. */
import { screen } from "@testing-library/react-native";
import { renderWithAlarm } from "../support/alarmScreen.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { advanceClock, pressButton } from "../support/screenActions.js";
import { waitUntil } from "../support/waitUntil.js";

test("the notification fires 15 minutes from now", async () => {
  const { adapters } = await renderWithAlarm({ nowAt: parseLocalTime("07:00") });

  await advanceClock(adapters, 3_600_000);

  expect(adapters.notifications.deliveredNotifications).toMatchObject([
    {
      deliveredAt: parseLocalTime("07:15"),
      title: "Get ready for your stop",
      body: "Line 2 to Waikiki is due at Z at 7:20 AM.",
    },
  ]);
});

test("no notification fires after Cancel on the Route tab's banner", async () => {
  const { adapters } = await renderWithAlarm({ nowAt: parseLocalTime("07:00") });
  await pressButton("Back");
  await screen.findByRole("tab", { name: "Route", selected: true });
  await advanceClock(adapters, 14 * 60_000);
  expect(screen.getByText("Alarm: 7:15 AM")).toBeOnTheScreen();

  await pressButton("Cancel alarm");
  await waitUntil(() => !screen.queryByText("Alarm: 7:15 AM"));
  await advanceClock(adapters, 3_600_000);

  expect(adapters.notifications.deliveredNotifications).toEqual([]);
});
