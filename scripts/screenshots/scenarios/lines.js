/** The Lines tab, and line 40 at 00:30 on a Saturday: its stops, timetable and last trip. Then a stop's timetable. */
import { getStopPath } from "../../../src/utils/routerPaths.js";

const SATURDAY = 6;

export async function runScenario(driver) {
  const { page, feed, findText, saveScreenshot } = driver;
  const saturdayDate = (await driver.getNow()).plus({ days: 2 }).set({ weekday: SATURDAY }).toISODate();

  async function openScreen(buttonName, expectedText, screenshotName) {
    await page.getByRole("button", { name: buttonName }).first().click();
    await findText(expectedText).waitFor();
    await saveScreenshot(screenshotName);
  }

  await driver.goOffline();
  await driver.setTime(`${saturdayDate}T00:30`);
  await driver.openTab("lines");
  await saveScreenshot("list");
  await page.getByRole("searchbox", { name: /^Line/ }).fill("makaha");
  await saveScreenshot("search");

  await openScreen(/^Line 40,/, "Friday night", "detail");
  await openScreen(/^Last trip/, "Set arrival alarm", "last-trip");
  await driver.goBack();
  await openScreen("Timetable", "Line 40 timetable", "timetable");
  await openScreen(/^Change stop/, "Choose a stop", "timetable-stops");
  await page.getByRole("button", { name: "Cancel" }).click();
  await driver.goBack();
  await findText("Last trip").waitFor();
  await driver.scrollDown(1500);
  await saveScreenshot("detail-stops");

  await driver.setTime(`${saturdayDate}T16:20`);
  await driver.openRoute(getStopPath({ stopId: feed.stopIds.downtown }));
  await findText("All lines").waitFor();
  await openScreen("Timetable", /^Next$/, "stop-timetable");
  await openScreen(/next departure/, "Your stop", "trip");
}
