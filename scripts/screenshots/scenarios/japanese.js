/** The language setting, and then the main screens in Japanese. */
import { getPlannerPath } from "../../../src/utils/plannerPaths.js";
import { getStopPath } from "../../../src/utils/routerPaths.js";

export async function runScenario(driver) {
  const { page, feed, findText, saveScreenshot, captureScreen } = driver;

  await driver.setTime("10:20");
  await driver.openRoute("/settings");
  await page.getByRole("radio", { name: "日本語" }).click();
  await findText("歩く速さ").waitFor();
  await saveScreenshot("settings");

  await driver.openTab("more");
  await saveScreenshot("more");
  await captureScreen("交通機関の切り替え", "使用中", "systems");

  await driver.openTab("stops");
  await driver.setPosition(feed.positions.waikiki);
  await captureScreen(/^最寄り$/, "徒歩で行く", "nearest");
  await driver.openRoute(getStopPath({ stopId: feed.stopIds.downtown }));
  await captureScreen("お気に入りに追加", "全路線", "stop");
  await captureScreen(/^時刻表$/, /^次の便$/, "timetable");

  await driver.openTab("lines");
  await captureScreen(/^2系統、/, "始発", "line");

  await driver.openTab("route");
  await driver.openRoute(getPlannerPath({ from: { type: "landmark", landmarkId: "waikiki" } }));
  await captureScreen(/^到着、/, /^スポット$/, "endpoint");
  await captureScreen(/^パールハーバー、/, /乗換(なし|\d回)/, "results");
  await captureScreen(/発、.*着、/, "降車アラームをセット", "itinerary");
  await page.getByRole("button", { name: "お気に入りに追加" }).click();
  await captureScreen("降車アラームをセット", /^アラーム時刻/, "alarm");

  for (const tabName of ["favorites", "map"]) {
    await driver.openTab(tabName);
    await saveScreenshot(tabName);
  }
}
