/** The stand-in for the agencies' and Yelp's servers: a feed, advisories, a system map, a website and places. */
import { once } from "node:events";
import { readFile, stat } from "node:fs/promises";
import { extname } from "node:path";
import express from "express";
import { DateTime } from "luxon";
import { generateSampleFeed, SAMPLE_TIMEZONE } from "../sample/feed.js";
import { generateSampleMap } from "../sample/systemMap.js";
import { createAdvisoryRouter } from "./advisoryPages.js";
import { PATHS } from "./paths.js";
import { createPlacesRouter } from "./places.js";
import { encodeRealtimeAlerts } from "./realtimeAlerts.js";
import { createWebsiteRouter } from "./website.js";

async function assertFileExists(parameterName, filePath) {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new Error(`${parameterName} must be the path of a file, got "${filePath}"`);
}

/** The browser preview has another origin, and must see each response as a phone does: uncached. */
function setPreviewHeaders(request, response, next) {
  response.set({
    "Access-Control-Allow-Origin": "*",
    "Access-Control-Allow-Headers": "*, Authorization",
    "Access-Control-Expose-Headers": "*",
    "Cache-Control": "no-store",
  });
  next();
}

/** Reads the file for each request. `send` derives the ETag from the content, and answers HEAD and 304. */
async function sendFileContent(response, filePath) {
  const [bytes, { mtime }] = await Promise.all([readFile(filePath), stat(filePath)]);
  response.set("Last-Modified", mtime.toUTCString()).send(bytes);
}

function sendSampleFeed(response, serverUrl, nowAt) {
  const dayStart = DateTime.fromMillis(nowAt, { zone: SAMPLE_TIMEZONE }).startOf("day");
  response.set("Last-Modified", dayStart.toHTTP());
  response.send(generateSampleFeed({ date: dayStart.toISODate(), serverUrl }));
}

/** Serves the Express `app`, and resolves to `{ url, port, close() }`. With `port` 0 the OS chooses one. */
export async function startHttpServer(app, { port = 0, host = "127.0.0.1" } = {}) {
  const server = app.listen(port, host);
  await once(server, "listening");
  const boundPort = server.address().port;
  return {
    url: `http://${host}:${boundPort}`,
    port: boundPort,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

/**
 * Resolves to `{ url, port, close() }`. `feedPath` and `mapPath` replace the generated feed and map
 * with files. `getNow` sets the date of the generated feed.
 */
export async function startStandInServer({ port, host, feedPath, mapPath, getNow = Date.now } = {}) {
  if (feedPath) await assertFileExists("feedPath", feedPath);
  if (mapPath) await assertFileExists("mapPath", mapPath);

  const app = express().set("etag", "strong").use(setPreviewHeaders);
  app.get(PATHS.feed, async (request, response) => {
    response.type("zip");
    if (feedPath) await sendFileContent(response, feedPath);
    else sendSampleFeed(response, `http://${request.host}`, getNow());
  });
  app.get(PATHS.map, async (request, response) => {
    if (mapPath) await sendFileContent(response.type(extname(mapPath)), mapPath);
    else response.type("pdf").send(await generateSampleMap());
  });
  app.get(PATHS.realtimeAlerts, (request, response) => {
    response.type("application/x-protobuf").send(encodeRealtimeAlerts());
  });
  app.use(createAdvisoryRouter(), createPlacesRouter(), createWebsiteRouter());
  return startHttpServer(app, { port, host });
}
