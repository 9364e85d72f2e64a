/** A transit system whose feed a loopback server serves, and an app context in which it is installed. */
import { createAppContext } from "../../src/services/appContext.js";
import { installSystem } from "../../src/services/install.service.js";
import { startApp } from "../../src/services/startup.service.js";
import { buildFeedZip } from "./feedBuilder.js";
import { createTestAdapters } from "./testAdapters.js";
import { startTestServer } from "./testServer.js";

export const FEED_PATH = "/feed.zip";

/**
 * Resolves to `{ adapters, server, system }`, with `system` as the catalog's only entry and nothing installed.
 * `feed` is a description for `buildFeedZip`. `adapters` and `system` override single adapters and fields.
 */
export async function serveTestSystem({
  feed,
  nowAt,
  adapters: adapterOverrides,
  system: systemOverrides,
} = {}) {
  const server = await startTestServer(feed ? { [FEED_PATH]: { body: buildFeedZip(feed) } } : {});
  const system = {
    id: "honolulu",
    name: "TheBus and Skyline",
    region: "Honolulu",
    modes: ["bus", "rail"],
    feedUrl: server.getUrl(FEED_PATH),
    websiteUrl: server.getUrl("/"),
    advisorySources: [],
    mapAssets: [],
    approximateDatabaseBytes: 4_000_000,
    credit: "",
    ...systemOverrides,
  };
  const adapters = createTestAdapters({ catalog: [system], ...adapterOverrides });
  if (nowAt !== undefined) {
    adapters.clock.setNow(nowAt);
  }
  return { adapters, server, system };
}

/** Starts an app over `adapters`. With the adapters of an earlier context, this is a restart. */
export async function startContext(adapters) {
  const context = createAppContext(adapters);
  await startApp(context);
  return context;
}

/** Takes the options of `serveTestSystem` and resolves to `{ context, adapters, server, system }`. */
export async function createInstalledContext(options) {
  const { adapters, server, system } = await serveTestSystem(options);
  const context = await startContext(adapters);
  await installSystem(context, system);
  return { context, adapters, server, system };
}
