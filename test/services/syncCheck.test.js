/** Tests Check, which the rider starts, and the automatic daily check. */
import { checkSystem, runDailyCheck } from "../../src/services/sync.service.js";
import { MS_PER_DAY } from "../../src/utils/calendarDays.js";
import {
  createFeedRoute,
  describeFeed,
  getActiveRecord,
  installRoute,
  listDepartureTimes,
  listFeedRequestMethods,
} from "../support/syncFixtures.js";
import { DEFAULT_NOW_AT } from "../support/testAdapters.js";
import { FEED_PATH, startContext } from "../support/testSystem.js";

const FEED = describeFeed(["08:00"]);
const JANUARY_1 = { "Last-Modified": "Fri, 01 Jan 2027 00:00:00 GMT" };
const JANUARY_12 = { "Last-Modified": "Tue, 12 Jan 2027 00:00:00 GMT" };

describe("Check", () => {
  test.each([
    [{ ETag: '"a"' }, { ETag: '"a"' }, "upToDate"],
    [{ ETag: '"a"' }, { ETag: '"b"' }, "updateAvailable"],
    [JANUARY_1, JANUARY_1, "upToDate"],
    [JANUARY_1, JANUARY_12, "updateAvailable"],
    [{}, JANUARY_12, "updateAvailable"],
  ])("with %j and then %j gives %s without a download", async (oldHeaders, newHeaders, expectedResult) => {
    const { context, server, system } = await installRoute(createFeedRoute(FEED, oldHeaders));
    server.setRoute(FEED_PATH, createFeedRoute(FEED, newHeaders));

    expect(await checkSystem(context, system)).toBe(expectedResult);
    expect(listFeedRequestMethods(server)).toEqual(["HEAD"]);
  });

  test.each([
    ["08:00", "upToDate"],
    ["09:00", "updateAvailable"],
  ])(
    "without validators compares the content and installs nothing: %s is %s",
    async (time, expectedResult) => {
      const { context, server, system } = await installRoute(createFeedRoute(FEED));
      server.setRoute(FEED_PATH, createFeedRoute(describeFeed([time])));

      expect(await checkSystem(context, system)).toBe(expectedResult);
      expect(await listDepartureTimes(context)).toEqual(["01-11 08:00"]);
    },
  );

  test("forbids a cached response", async () => {
    const { context, server, system } = await installRoute(createFeedRoute(FEED, JANUARY_1));

    await checkSystem(context, system);

    expect(server.requests[0].headers["cache-control"]).toBe("no-cache, no-store");
  });
});

describe("the daily check", () => {
  async function prepareNextDay(route) {
    const app = await installRoute(createFeedRoute(FEED, JANUARY_1));
    app.server.setRoute(FEED_PATH, route);
    app.adapters.clock.advanceBy(MS_PER_DAY);
    return app;
  }

  test.each([
    ["changed validators", createFeedRoute(FEED, JANUARY_12), true],
    ["equal validators", createFeedRoute(FEED, JANUARY_1), false],
    ["no validators", createFeedRoute(describeFeed(["09:00"])), false],
    ["a sign-in page", { headers: { "Content-Type": "text/html", ...JANUARY_12 } }, false],
  ])("never downloads, and flags only a change: %s", async (_title, route, expectedHasUpdate) => {
    const { context, server, system } = await prepareNextDay(route);

    await runDailyCheck(context, system);

    expect(listFeedRequestMethods(server)).toEqual(["HEAD"]);
    expect(getActiveRecord(context).hasUpdate).toBe(expectedHasUpdate);
  });

  test("counts a failed attempt, also after a restart", async () => {
    const { context, adapters, server, system } = await prepareNextDay({ status: 500 });
    await runDailyCheck(context, system);
    adapters.clock.advanceBy(MS_PER_DAY - 1);

    await runDailyCheck(await startContext(adapters), system);

    expect(listFeedRequestMethods(server)).toEqual(["HEAD"]);
  });

  test("does not report a failed attempt as the last check", async () => {
    const { context, system } = await prepareNextDay({ status: 500 });

    await runDailyCheck(context, system);

    expect(getActiveRecord(context).lastCheckAt).toBe(DEFAULT_NOW_AT);
  });

  test("does not count being offline as an attempt", async () => {
    const { context, adapters, server, system } = await prepareNextDay(createFeedRoute(FEED, JANUARY_1));
    adapters.connectivity.setOnline(false);
    await runDailyCheck(context, system);
    adapters.connectivity.setOnline(true);

    await runDailyCheck(context, system);

    expect(listFeedRequestMethods(server)).toEqual(["HEAD"]);
  });
});
