/** Runs one scenario in a new browser context, from the first launch of the app. */
import { mkdir, readdir, rm } from "node:fs/promises";
import path from "node:path";
import { PROJECT_DIRECTORY } from "../../dev/expoCli.js";
import { createDriver } from "./driver.js";
import { startErrorMonitor } from "./errorMonitor.js";

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "output", "screenshots");
const VIEWPORT_HEIGHT = 844;
const ACTION_TIMEOUT_MS = 30_000;

async function deleteScreenshots(fileNamePrefix) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const fileName of await readdir(OUTPUT_DIRECTORY)) {
    if (fileName.startsWith(fileNamePrefix)) await rm(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

async function createContext({ browser, options, feed, startTime, serverUrl }) {
  const context = await browser.newContext({
    viewport: { width: options.width, height: VIEWPORT_HEIGHT },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: options.locale,
    timezoneId: options.timezone,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(
    (globals) => {
      Object.assign(globalThis, globals);
    },
    {
      serverConfig: { serverUrl, isSampleFeed: feed.isSample },
      deviceConfig: { fontScale: options.fontScale, startAt: startTime.toMillis() },
    },
  );
  return context;
}

/** Resolves to the scenario's error messages. It passed if there are none. */
export async function runScenario(scenarioName, environment) {
  const scenario = await import(`./scenarios/${scenarioName}.js`);
  const fileNamePrefix = `${scenarioName}-`;
  await deleteScreenshots(fileNamePrefix);

  const context = await createContext(environment);
  const { errorMessages, allowConsoleError } = await startErrorMonitor(context);
  const page = await context.newPage();
  const outputPrefix = path.join(OUTPUT_DIRECTORY, fileNamePrefix);
  const driver = createDriver({ ...environment, page, outputPrefix, errorMessages, allowConsoleError });
  try {
    await page.goto(environment.previewUrl);
    // After an error during start-up, the next step could only time out.
    if (errorMessages.length > 0) return errorMessages;
    if (!scenario.startsAtFirstRun) {
      await driver.startInstall();
      await driver.waitForInstall();
    }
    await scenario.runScenario(driver);
  } catch (error) {
    errorMessages.push(error.stack);
    await driver.saveScreenshot("failure").catch(({ message }) => errorMessages.push(message));
  } finally {
    await context.close();
  }
  return errorMessages;
}
