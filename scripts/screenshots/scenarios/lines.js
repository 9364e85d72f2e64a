/** The Lines tab, and line 40 at 00:30 on a Saturday: its stops, timetable and last trip. Then a stop's timetable. */
import { getStopPath } from "../../../src/utils/routerPaths.js";

const SATURDAY = 6;

export async function runScenario(driver) {
  const { page, feed, findText, saveScreenshot, captureScreen } = driver;
  const saturdayDate = (await driver.getNow()).plus({ days: 2 }).set({ weekday: SATURDAY }).toISODate();

  await driver.goOffline();
  await driver.setTime(`${saturdayDate}T00:30`);
  await driver.openTab("lines");
  await saveScreenshot("list");
  await page.getByRole("searchbox", { name: /^Line/ }).fill("makaha");
  await saveScreenshot("search");

  await captureScreen(/^Line 40,/, "Friday night", "detail");
  await captureScreen(/^Last trip/, "Set arrival alarm", "last-trip");
  await driver.goBack();
  await captureScreen("Timetable", "Line 40 timetable", "timetable");
  await captureScreen(/^Change stop/, "Choose a stop", "timetable-stops");
  await page.getByRole("button", { name: "Cancel" }).click();
  await driver.goBack();
  await findText("Last trip").waitFor();
  await driver.scrollDown(1500);
  await saveScreenshot("detail-stops");

  await driver.setTime(`${saturdayDate}T16:20`);
  await driver.openRoute(getStopPath({ stopId: feed.stopIds.downtown }));
  await findText("All lines").waitFor();
  await captureScreen("Timetable", /^Next$/, "stop-timetable");
  await captureScreen(/next departure/, "Your stop", "trip");
}
