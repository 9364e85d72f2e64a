/** The Nearby section of Stop detail: with a key, without one, and offline. */
import { getStopPath } from "../../../src/utils/routerPaths.js";

export async function runScenario(driver) {
  const { page, feed } = driver;

  async function saveSection(name, expectedText) {
    await driver.findText(expectedText).waitFor();
    await driver.scrollDown(10_000);
    await driver.saveScreenshot(name);
  }

  await driver.openRoute(getStopPath({ stopId: feed.stopIds.waikiki }));
  await saveSection("places", "Places from Yelp");

  await page.evaluate(() => {
    globalThis.preview.adapters.places.apiKey = "";
  });
  await driver.openRoute(getStopPath({ stopId: feed.stopIds.downtown }));
  await saveSection("no-key", "Attractions");

  await driver.goOffline();
  await saveSection("offline", "Needs connection");
}
