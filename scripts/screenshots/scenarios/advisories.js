/** Advisories: the list, the full text, the note on a stop, an unrecognized page and the offline cache. */
import { PATHS } from "../../../dev/server/paths.js";
import { getStopPath } from "../../../src/utils/routerPaths.js";

export async function runScenario(driver) {
  const { page, feed, findText, saveScreenshot } = driver;

  await driver.openRoute(getStopPath({ stopId: feed.stopIds.downtown }));
  await findText(/advisories mention/).waitFor();
  await saveScreenshot("stop-note");

  await driver.openRoute("/advisories");
  await findText(/^Updated/).waitFor();
  await saveScreenshot("list");
  await findText("Waikiki Parade Detours").click();
  await saveScreenshot("rider-alert");
  await driver.goBack();

  await page.route(driver.serverUrl + PATHS.disruptions, async (route) =>
    route.fulfill({ response: await route.fetch(), body: "<h1>Service Disruption</h1>" }),
  );
  await page.getByRole("button", { name: "Refresh" }).click();
  await findText(/^Couldn't read/).waitFor();
  await saveScreenshot("unrecognized");

  await driver.goOffline();
  await saveScreenshot("offline");
  await findText(/Bus Stop Closure/).click();
  await findText("Stops mentioned").waitFor();
  await saveScreenshot("disruption");
}
