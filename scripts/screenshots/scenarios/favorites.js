/** Favorites without a connection: empty, with a stop, a route and a line, then renaming, editing and Undo. */
import { getPlannerPath } from "../../../src/utils/plannerPaths.js";
import { getLinePath, getStopPath } from "../../../src/utils/routerPaths.js";

export async function runScenario(driver) {
  const { page, feed, findButton, findText, saveScreenshot } = driver;
  const [from, to] = [feed.stopIds.downtown, feed.stopIds.waikiki].map((stopId) => ({
    type: "stop",
    stopId,
  }));

  async function pressStar() {
    await findButton("Add to Favorites").click();
    await findButton("Remove from Favorites").waitFor();
    await driver.goBack();
  }

  await driver.goOffline();
  await driver.setTime("16:20");
  await driver.openTab("favorites");
  await saveScreenshot("empty");

  await driver.openRoute(getStopPath({ stopId: feed.stopIds.downtown, lineId: feed.lineIds["2"] }));
  await pressStar();
  await driver.openRoute(getPlannerPath({ from, to, modes: ["bus"] }));
  await findButton(/^Leave .*, arrive /).click();
  await pressStar();
  await driver.openRoute(getLinePath({ lineId: feed.lineIds["40"] }));
  await pressStar();
  await driver.openTab("favorites");
  await findText(/^Arrives/).waitFor();

  await findButton(/Line 2 only/).click({ delay: 800 });
  await page.getByRole("textbox", { name: "Name" }).fill("Work");
  await saveScreenshot("rename");
  await findButton("Save").click();
  await saveScreenshot("list");

  await findButton("Edit").click();
  await findButton("Delete Line 40").click();
  await findButton("Undo").waitFor();
  await saveScreenshot("edit");
}
