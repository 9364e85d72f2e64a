/** An app context for the tests of the alarm service. The clock starts on Monday at 07:00. */
import { setAlarm } from "../../src/services/alarm.service.js";
import { createAppContext } from "../../src/services/appContext.js";
import { MS_PER_DAY } from "../../src/utils/calendarDays.js";
import { parseLocalTime } from "./feedBuilder.js";
import { createTestAdapters } from "./testAdapters.js";

/** With the adapters of an earlier context, this is a restart. */
export async function startAlarmContext(adapterOverrides) {
  const context = createAppContext(createTestAdapters(adapterOverrides));
  await context.stores.alarm.load();
  return context;
}

export function setAlarmForArrival(context, arrivalTime, leadMin = 5) {
  return setAlarm(context, {
    systemId: "honolulu",
    timezone: "Pacific/Honolulu",
    stopName: "Zoo",
    itinerarySummary: "Line 2 to Waikiki",
    arrivalAt: parseLocalTime(arrivalTime),
    leadMin,
    channelName: "Arrival alarm",
    notificationText: { title: "Get ready", body: "Zoo" },
  });
}

export function getStoredAlarm({ stores }) {
  return stores.alarm.getState().alarm;
}

/** Lets a day pass and returns the time of every delivery so far. */
export function collectDeliveryTimes({ adapters }) {
  adapters.clock.advanceBy(MS_PER_DAY);
  return adapters.notifications.deliveredNotifications.map(({ deliveredAt }) => deliveredAt);
}
