/** Feeds, server routes and queries for the tests of sync. */
import { findDepartures } from "../../src/schedule/departures.js";
import { installSystem } from "../../src/services/install.service.js";
import { getSchedulePath, readScheduleFile } from "../../src/services/scheduleFile.service.js";
import { findActiveInstalledSystem } from "../../src/store/systems.store.js";
import { buildFeedZip } from "./feedBuilder.js";
import { formatLocalTime } from "./localTimes.js";
import { FEED_PATH, serveTestSystem, startContext } from "./testSystem.js";
import { createTrip } from "./tripFixtures.js";

/** Describes a feed with a daily trip from stop A at each of `times`. */
export function describeFeed(times, { startDate, endDate, ...fields } = {}) {
  const trips = times.map((time) => createTrip(time, { lineId: "2", headsign: "Waikiki" }));
  return { version: "v1", services: [{ id: "ALL", startDate, endDate }], trips, ...fields };
}

export function createFeedRoute(feed, headers = {}) {
  return { body: buildFeedZip(feed), headers: { "Content-Type": "application/zip", ...headers } };
}

/** Returns a route that answers each method with its own `{ status, headers, body }`, and no Content-Length. */
export function createMethodRoute(responsesByMethod) {
  return (request, response) => {
    const { status = 200, headers, body } = responsesByMethod[request.method];
    response.writeHead(status, headers).end(body);
  };
}

/** Installs what `route` serves, clears the server's request log and returns `{ context, adapters, server, system }`. */
export async function installRoute(route) {
  const testSystem = await serveTestSystem();
  testSystem.server.setRoute(FEED_PATH, route);
  const context = await startContext(testSystem.adapters);
  await installSystem(context, testSystem.system);
  testSystem.server.requests.length = 0;
  return { ...testSystem, context };
}

export function listFeedRequestMethods(server) {
  return server.requests.filter(({ path }) => path === FEED_PATH).map(({ method }) => method);
}

export function getActiveRecord(context) {
  return findActiveInstalledSystem(context.stores.systems.getState());
}

export function getCurrentPath(context) {
  return getSchedulePath(getActiveRecord(context).current.fileName);
}

/** Reads the current schedule file and returns the departures from stop A in the next 24 hours, as `MM-DD HH:mm`. */
export async function listDepartureTimes(context) {
  const schedule = await readScheduleFile(context, getCurrentPath(context));
  const query = { stopId: "A", mode: "bus", departAfter: context.adapters.clock.getNow() };
  return findDepartures(schedule, query).map(({ departureAt }) => formatLocalTime(departureAt));
}
