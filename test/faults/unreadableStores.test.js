/** Tests the services after a start with an unreadable store. The clock starts on January 11 at 07:00. */
import { reconcileAlarm } from "../../src/services/alarm.service.js";
import { installFromUrl, installSystem } from "../../src/services/install.service.js";
import { activatePendingSchedules } from "../../src/services/scheduleSwap.service.js";
import { resetStore } from "../../src/services/storeRecovery.service.js";
import { syncSystem } from "../../src/services/sync.service.js";
import { removeSystem } from "../../src/services/systemRemoval.service.js";
import { collectDeliveryTimes, setAlarmForArrival, startAlarmContext } from "../support/alarmContext.js";
import { parseLocalTime } from "../support/feedBuilder.js";
import { createFeedRoute, describeFeed, installRoute, listDepartureTimes } from "../support/syncFixtures.js";
import { createTestAdapters, listFilePaths } from "../support/testAdapters.js";
import { FEED_PATH, startContext } from "../support/testSystem.js";

const FEED_ROUTE = createFeedRoute(describeFeed(["08:00"]));

function restartWithUnreadableStore({ adapters }, storeName) {
  adapters.storage.items.set(`alanui.${storeName}`, "{");
  return startContext(adapters);
}

test("a rebuilt pending schedule is activated on its day and not before", async () => {
  const app = await installRoute(FEED_ROUTE);
  app.server.setRoute(FEED_PATH, createFeedRoute(describeFeed(["09:00"], { startDate: "2027-01-15" })));
  await syncSystem(app.context, app.system);
  const context = await restartWithUnreadableStore(app, "systems");
  expect(await listDepartureTimes(context)).toEqual(["01-11 08:00"]);

  app.adapters.clock.setNow(parseLocalTime("00:00", "2027-01-15"));
  await activatePendingSchedules(context);

  expect(await listDepartureTimes(context)).toEqual(["01-15 09:00"]);
});

test("a reset saves the records of catalog and added systems, also if start-up could not rebuild them", async () => {
  const app = await installRoute(FEED_ROUTE);
  app.server.setRoute("/other.zip", createFeedRoute(describeFeed(["10:00"])));
  app.adapters.clock.advanceBy(1000);
  await installFromUrl(app.context, app.server.getUrl("/other.zip"));
  jest.spyOn(app.adapters.fileSystem, "listNames").mockRejectedValue(new Error("I/O error"));
  const faultyContext = await restartWithUnreadableStore(app, "systems");
  app.adapters.fileSystem.listNames.mockRestore();
  await resetStore(faultyContext, "systems");

  const context = await startContext(app.adapters);

  expect(context.stores.systems.isLoaded()).toBe(true);
  expect(context.stores.systems.getState().addedSystems).toMatchObject([{ name: "Example Transit" }]);
  expect(await listDepartureTimes(context)).toEqual(["01-11 10:00"]);
  expect(await listFilePaths(app.adapters.fileSystem)).toHaveLength(2);
});

test.each(Object.entries({ installSystem, syncSystem, removeSystem }))(
  "%s is refused while the systems store is unreadable",
  async (_name, runWorkflow) => {
    const app = await installRoute(FEED_ROUTE);
    const context = await restartWithUnreadableStore(app, "systems");

    const result = runWorkflow(context, runWorkflow === removeSystem ? app.system.id : app.system);

    await expect(result).rejects.toMatchObject({ code: "STORE_UNREADABLE" });
    expect(await listDepartureTimes(context)).toEqual(["01-11 08:00"]);
  },
);

test("map files stay while their records are unreadable", async () => {
  const adapters = createTestAdapters();
  await adapters.fileSystem.createDirectory("maps/a");
  await adapters.fileSystem.writeFile("maps/a/source", new Uint8Array(1));

  await restartWithUnreadableStore({ adapters }, "maps");

  expect(await listFilePaths(adapters.fileSystem)).toEqual(["maps/a/source"]);
});

test("an alarm whose record is unreadable is still delivered", async () => {
  const firstContext = await startAlarmContext();
  await setAlarmForArrival(firstContext, "07:20");
  const context = await restartWithUnreadableStore(firstContext, "alarm");

  await reconcileAlarm(context);
  await expect(setAlarmForArrival(context, "07:40")).rejects.toMatchObject({ code: "STORE_UNREADABLE" });

  expect(collectDeliveryTimes(context)).toEqual([parseLocalTime("07:15")]);
});

test("a reset of the alarm store cancels the notification", async () => {
  const context = await startAlarmContext();
  await setAlarmForArrival(context, "07:20");

  await resetStore(await restartWithUnreadableStore(context, "alarm"), "alarm");

  expect(collectDeliveryTimes(context)).toEqual([]);
});
