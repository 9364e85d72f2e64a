/** The network map from island to street level, a stop's map, and a system map from download to deletion. */
import { getStopPath } from "../../../src/utils/routerPaths.js";

const RENDER_TIMEOUT_MS = 240_000;

export async function runScenario(driver) {
  const { page, feed, findText, saveScreenshot } = driver;
  const getButton = (name) => page.getByRole("button", { name });

  async function pressButton(name, clickCount = 1) {
    for (let index = 0; index < clickCount; index++) await getButton(name).click();
  }

  async function dragMap(deltaX, deltaY) {
    await page.mouse.move(160, 400);
    await page.mouse.down();
    await page.mouse.move(160 + deltaX, 400 + deltaY, { steps: 6 });
    await page.mouse.up();
  }

  await driver.openTab("map");
  await getButton("Zoom in").waitFor();
  await saveScreenshot("island");
  await pressButton("Show my position");
  await getButton("Dismiss").waitFor();
  await saveScreenshot("location-denied", { delayMs: 0 });
  await driver.setPosition(feed.positions.downtown);
  await pressButton("Retry");
  await page.getByTestId("map-rider").waitFor({ state: "attached" });
  await saveScreenshot("street");
  await pressButton("Zoom out", 2);
  await saveScreenshot("district");
  await page.getByRole("radio", { name: "Rail" }).click();
  await saveScreenshot("rail");

  await pressButton(/^Download /);
  await findText("Preparing the map").waitFor();
  await saveScreenshot("preparing", { delayMs: 0 });
  await getButton(/^Open TheBus/)
    .or(getButton("Retry"))
    .waitFor({ timeout: RENDER_TIMEOUT_MS });
  await driver.goOffline();
  await pressButton(/^Open TheBus/);
  await findText("1×").waitFor();
  await saveScreenshot("system-1x");
  if (await getButton("Next page").isVisible()) await pressButton("Next page");
  await pressButton("Zoom in", 3);
  await findText("6×").waitFor();
  await saveScreenshot("system-6x");
  await dragMap(-120, 60);
  await saveScreenshot("system-6x-panned");

  await driver.openRoute(getStopPath({ stopId: feed.stopIds.downtown }));
  await page.getByRole("img", { name: "Map of the stop" }).scrollIntoViewIfNeeded();
  await saveScreenshot("stop");

  await driver.openRoute("/maps");
  await saveScreenshot("manager");
  await pressButton(/^Delete TheBus/);
  await pressButton(/^Delete$/);
  await findText("No downloaded maps").waitFor();
  await saveScreenshot("manager-empty");
}
