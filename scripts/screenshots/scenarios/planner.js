/** The Route tab without a connection: the picker, results, an itinerary, Arrive by and the prompt for Both. */
import { getPlannerPath } from "../../../src/utils/plannerPaths.js";

export async function runScenario(driver) {
  const { page, feed, findButton, findText, saveScreenshot } = driver;
  const firstResult = findButton(/^Leave .* arrive/);

  async function chooseLandmark(searchText, name) {
    await page.getByRole("searchbox", { name: "Place, stop name or number" }).fill(searchText);
    await findButton(name).click();
  }

  await driver.goOffline();
  await driver.setTime("08:00");
  await driver.openTab("route");
  await findText("Plan a trip").waitFor();
  await saveScreenshot("empty");

  await findButton(/^From,/).click();
  await findText("Places").waitFor();
  await saveScreenshot("picker");
  await chooseLandmark("waikiki", /^Waikīkī, At/);
  await findButton(/^To,/).click();
  await chooseLandmark("pearl h", /^Pearl Harbor, At/);
  await firstResult.waitFor();
  await saveScreenshot("results");

  await firstResult.click();
  await findText("Set arrival alarm").waitFor();
  await saveScreenshot("itinerary");
  await driver.scrollDown(5000);
  await saveScreenshot("legs");
  await driver.goBack();

  await page.getByRole("radio", { name: "Arrive by" }).click();
  await firstResult.waitFor();
  await saveScreenshot("arrive-by");

  const stationPath = getPlannerPath({ to: { type: "stop", stopId: feed.stopIds.eastKapoleiStation } });
  await driver.openRoute(stationPath);
  await findText("Tap Both for this trip").waitFor();
  await saveScreenshot("other-mode");
}
