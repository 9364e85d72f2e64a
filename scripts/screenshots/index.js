/** `npm run screenshots`: runs each scenario against the browser preview. See docs/development.md. */
import express from "express";
import { DateTime } from "luxon";
import { startHttpServer, startStandInServer } from "../../dev/server/index.js";
import { PATHS } from "../../dev/server/paths.js";
import { launchChromium } from "./chromium.js";
import { fetchFeedFacts } from "./feedFacts.js";
import { parseLocalTime } from "./localTime.js";
import { parseOptions } from "./options.js";
import { runScenario } from "./scenarioRunner.js";
import { EXPORT_DIRECTORY, prepareWebExport } from "./webExport.js";

function startPreviewServer() {
  const app = express()
    .use(express.static(EXPORT_DIRECTORY))
    .get("/favicon.ico", (request, response) => response.sendStatus(204));
  return startHttpServer(app);
}

/** Adds each server and browser that it starts to `resources`, which the caller closes. */
async function runScenarios(options, resources) {
  const { feedPath, mapPath } = options;
  let startTime = DateTime.now();
  const server = await startStandInServer({ feedPath, mapPath, getNow: () => startTime.toMillis() });
  resources.push(server);

  const feed = await fetchFeedFacts({ feedUrl: server.url + PATHS.feed, isSample: !feedPath });
  startTime = startTime.setZone(feed.timezone);
  if (options.time) startTime = parseLocalTime(options.time, startTime);

  await prepareWebExport(options);
  const previewServer = await startPreviewServer();
  resources.push(previewServer);
  const browser = await launchChromium();
  resources.push(browser);

  const environment = {
    browser,
    options,
    feed,
    startTime,
    serverUrl: server.url,
    previewUrl: previewServer.url,
  };
  for (const scenarioName of options.scenarioNames) {
    const errorMessages = await runScenario(scenarioName, environment);
    console.log(`${errorMessages.length === 0 ? "PASS" : "FAIL"} ${scenarioName}`);
    for (const message of errorMessages) console.error(message);
    if (errorMessages.length > 0) process.exitCode = 1;
  }
}

const resources = [];
try {
  await runScenarios(parseOptions(), resources);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await Promise.all(resources.map((resource) => resource.close()));
}
