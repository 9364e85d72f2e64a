/** Refreshing the advisory cache over loopback HTTP. */
import { createDevCatalog } from "../../dev/catalog.js";
import { startStandInServer } from "../../dev/server/index.js";
import { MAX_STORED_BYTES_PER_SOURCE } from "../../src/config/advisories.js";
import { TRANSIT_SYSTEMS } from "../../src/config/transitSystems.js";
import { deleteSystemAdvisories, refreshAdvisories } from "../../src/services/advisory.service.js";
import { installSystem } from "../../src/services/install.service.js";
import { findSnapshot } from "../../src/store/advisories.store.js";
import {
  buildAlertListing,
  buildDetailPage,
  buildDisruptionPage,
  buildNotice,
  encodeAlerts,
  getDetailPath,
  serveAdvisorySources,
  SIGN_IN_PAGE,
} from "../support/advisoryFixtures.js";
import { registerCleanup } from "../support/cleanups.js";
import { buildLineTrip } from "../support/lineTrips.js";
import { formatLocalTime } from "../support/localTimes.js";
import { createInstalledContext } from "../support/testSystem.js";
import { waitUntil } from "../support/waitUntil.js";

const DISRUPTIONS = "thebus-disruptions";
const RIDER_ALERTS = "thebus-rider-alerts";
const REALTIME = "gtfs-realtime";
const FEED = { trips: [buildLineTrip("AB")] };

async function prepareSources(bodiesByFormat) {
  const { server, advisorySources } = await serveAdvisorySources(bodiesByFormat);
  const { context, adapters, system } = await createInstalledContext({
    feed: FEED,
    system: { advisorySources },
  });
  const getSnapshot = (format) => findSnapshot(context.stores.advisories.getState(), system.id, format);
  return {
    context,
    adapters,
    server,
    system,
    getSnapshot,
    runRefresh: () => refreshAdvisories(context, system),
  };
}

test("parses every source of the stand-in server", async () => {
  const { context, system, getSnapshot } = await prepareSources({});
  const { url, close } = await startStandInServer();
  registerCleanup(close);
  const advisorySources = createDevCatalog({ serverUrl: url })
    .slice(0, 2)
    .flatMap((entry) => entry.advisorySources);

  await refreshAdvisories(context, { ...system, advisorySources });

  const countBodies = ({ format }) => getSnapshot(format).advisories.flatMap(({ body }) => body).length;
  expect(advisorySources.map(countBodies)).toEqual([4, 2, 4]);
});

test.each([
  ["a sign-in page", { body: SIGN_IN_PAGE }, "UNRECOGNIZED_RESPONSE"],
  ["an empty body", { body: "" }, "UNRECOGNIZED_RESPONSE"],
  ["status 403", { status: 403 }, "REQUEST_FAILED"],
  ["a dropped connection", (request) => request.destroy(), "REQUEST_FAILED"],
  ["an oversized response", { body: "x".repeat(1_000_001) }, "LIMIT_EXCEEDED"],
])(
  "after %s, a source keeps its cache and the other refreshes",
  async (_description, route, expectedCode) => {
    const { adapters, server, getSnapshot, runRefresh } = await prepareSources({
      [DISRUPTIONS]: buildDisruptionPage(buildNotice("Detour")),
      [REALTIME]: encodeAlerts([]),
    });
    await runRefresh();
    adapters.clock.advanceBy(60_000);
    server.setRoute(`/${DISRUPTIONS}`, route);

    const errorsByFormat = await runRefresh();

    expect(errorsByFormat).toEqual({ [DISRUPTIONS]: expect.objectContaining({ code: expectedCode }) });
    expect(getSnapshot(DISRUPTIONS).advisories).toMatchObject([{ title: [{ text: "Detour" }] }]);
    expect(formatLocalTime(getSnapshot(DISRUPTIONS).fetchedAt)).toBe("01-11 07:00");
    expect(formatLocalTime(getSnapshot(REALTIME).fetchedAt)).toBe("01-11 07:01");
  },
);

test("a stalled source times out without delaying the other", async () => {
  const { adapters, server, getSnapshot, runRefresh } = await prepareSources({
    [DISRUPTIONS]: "",
    [REALTIME]: encodeAlerts([]),
  });
  server.setRoute(`/${DISRUPTIONS}`, () => {});

  const refresh = runRefresh();
  await waitUntil(() => getSnapshot(REALTIME));
  adapters.clock.advanceBy(15_000);

  expect(await refresh).toMatchObject({ [DISRUPTIONS]: { code: "TIMEOUT" } });
});

test("a failed detail page keeps its cached text and fetch time", async () => {
  const { adapters, server, getSnapshot, runRefresh } = await prepareSources({
    [RIDER_ALERTS]: buildAlertListing(["Fails later", "Fails first", "Fails always"]),
  });
  server.setRoute(getDetailPath(0), { body: buildDetailPage("Old text.") });
  await runRefresh();
  adapters.clock.advanceBy(60_000);
  server.setRoute(getDetailPath(0), { body: SIGN_IN_PAGE });
  server.setRoute(getDetailPath(1), { body: buildDetailPage("New text.") });

  await runRefresh();

  const { advisories } = getSnapshot(RIDER_ALERTS);
  expect(
    advisories.map(({ body, fetchedAt }) => [body[0]?.text, fetchedAt && formatLocalTime(fetchedAt)]),
  ).toEqual([
    ["Old text.\n\nAFFECTED ROUTE(S): 2", "01-11 07:00"],
    ["New text.\n\nAFFECTED ROUTE(S): 2", "01-11 07:01"],
    [undefined, null],
  ]);
});

test("requests 20 detail pages in one refresh, and the others in the next", async () => {
  const titles = Array.from({ length: 30 }, (_value, index) => `Alert ${index}`);
  const { server, getSnapshot, runRefresh } = await prepareSources({
    [RIDER_ALERTS]: buildAlertListing(titles),
  });
  titles.forEach((_title, index) =>
    server.setRoute(getDetailPath(index), { body: buildDetailPage("Text.") }),
  );

  await runRefresh();
  expect(server.requests).toHaveLength(21);
  await runRefresh();

  expect(getSnapshot(RIDER_ALERTS).advisories.flatMap(({ body }) => body)).toHaveLength(30);
});

test("truncates long text, and counts the advisories that exceed the storage limit", async () => {
  const alerts = Array.from({ length: 10 }, () => ({ body: "迂".repeat(30_000) }));
  const { adapters, getSnapshot, runRefresh } = await prepareSources({ [REALTIME]: encodeAlerts(alerts) });

  await runRefresh();

  expect(getSnapshot(REALTIME).advisories[0].body[0].text).toMatch(/^迂{19999}…$/);
  expect(getSnapshot(REALTIME).omittedCount).toBe(6);
  expect(Buffer.byteLength(adapters.storage.items.get("alanui.advisories"))).toBeLessThan(300_000);
});

test("the caches of the whole catalog fit in one AsyncStorage value", () => {
  const sourceCount = TRANSIT_SYSTEMS.flatMap((system) => system.advisorySources).length;

  expect(sourceCount * MAX_STORED_BYTES_PER_SOURCE).toBeLessThan(1_900_000);
});

test("stores no expired alert", async () => {
  const { getSnapshot, runRefresh } = await prepareSources({
    [REALTIME]: encodeAlerts([{ periods: [[1000, 2000]] }]),
  });

  await runRefresh();

  expect(getSnapshot(REALTIME).advisories).toEqual([]);
});

test("reports a failed save", async () => {
  const { adapters, runRefresh } = await prepareSources({ [REALTIME]: encodeAlerts([{}]) });
  jest.spyOn(adapters.storage, "setItem").mockRejectedValue(new Error("database or disk is full"));

  expect(await runRefresh()).toMatchObject({ [REALTIME]: { code: "DISK_FULL" } });
});

test("deletes the advisories of one system only", async () => {
  const { context, system, runRefresh } = await prepareSources({ [REALTIME]: encodeAlerts([{}]) });
  const otherSystem = { ...system, id: "maui" };
  await installSystem(context, otherSystem);
  await Promise.all([runRefresh(), refreshAdvisories(context, otherSystem)]);

  await deleteSystemAdvisories(context, system.id);

  expect(context.stores.advisories.getState().snapshots).toMatchObject([{ systemId: "maui" }]);
});

test("stores nothing for a system that is no longer installed", async () => {
  const { context, system } = await prepareSources({ [REALTIME]: encodeAlerts([{}]) });

  await refreshAdvisories(context, { ...system, id: "removed" });

  expect(context.stores.advisories.getState().snapshots).toEqual([]);
});
