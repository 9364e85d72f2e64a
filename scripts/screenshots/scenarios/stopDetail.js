/** Stop detail without a connection: now, tomorrow at 06:00, after midnight and for an unknown stop. */
import { getStopPath } from "../../../src/utils/routerPaths.js";

export async function runScenario(driver) {
  const { page, feed, findText, saveScreenshot } = driver;
  const tomorrowDate = (await driver.getNow()).plus({ days: 1 }).toISODate();

  async function openStop(stopId, expectedText) {
    await driver.openRoute(getStopPath({ stopId }));
    await findText(expectedText).waitFor();
  }

  await driver.goOffline();
  await openStop(feed.stopIds.sinclairCircle, "Sinclair Circle");
  await saveScreenshot("now");

  await page.getByRole("button", { name: "Change date" }).click();
  await driver.pickDate(tomorrowDate);
  await page.getByRole("button", { name: "Change time" }).click();
  await driver.pickTime("06:00");
  await page.getByRole("button", { name: "Change time, 6:00 AM" }).waitFor();
  await saveScreenshot("tomorrow");
  await driver.scrollDown(5000);
  await saveScreenshot("tomorrow-end");

  await openStop(feed.stopIds.downtown, "Punchbowl");
  await saveScreenshot("many-lines");
  await driver.setTime(`${tomorrowDate}T00:30`);
  await saveScreenshot("after-midnight");

  await openStop(feed.stopIds.airportStation, "Lelepaua");
  await saveScreenshot("rail");

  await openStop("unknown", "Stop not found");
  await saveScreenshot("not-found");
}
