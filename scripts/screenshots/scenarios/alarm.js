/** The arrival alarm: the sheet and its refusals, the banner, a replacement and the delivery. */
import { getPlannerPath } from "../../../src/utils/plannerPaths.js";

const SHEET_TRANSITION_MS = 700;

export async function runScenario(driver) {
  const { page, feed, findText, saveScreenshot } = driver;
  const pressControl = (role, name) => page.getByRole(role, { name, exact: true }).first().click();
  const setPermission = (isGranted) =>
    page.evaluate((changes) => globalThis.preview.adapters.notifications.setPermission(changes), {
      isGranted,
    });
  const waitForSheetToClose = () =>
    page.getByText("Arrival alarm", { exact: true }).waitFor({ state: "detached" });
  const [from, to] = [feed.stopIds.downtown, feed.stopIds.waikiki].map((stopId) => ({
    type: "stop",
    stopId,
  }));

  async function openSheet() {
    await pressControl("button", "Set arrival alarm");
    await findText("before scheduled arrival").waitFor();
    // A click on a control that is still below the viewport would scroll the sheet's container.
    await page.waitForTimeout(SHEET_TRANSITION_MS);
  }

  await driver.setTime("08:00");
  await driver.openRoute(getPlannerPath({ from, to }));
  await pressControl("button", /^Leave .* arrive/);
  await driver.setTime("07:45");
  await openSheet();
  await saveScreenshot("sheet");

  await setPermission(false);
  await pressControl("button", "Set");
  await findText("notifications are off").waitFor();
  await saveScreenshot("denied");

  await setPermission(true);
  await pressControl("button", "Set");
  await waitForSheetToClose();
  await saveScreenshot("banner");

  await openSheet();
  await pressControl("radio", "10");
  await pressControl("button", "Set");
  await saveScreenshot("replace");
  await pressControl("button", "Replace");
  await waitForSheetToClose();

  const storedText = await page.evaluate(() => globalThis.preview.adapters.storage.getItem("alanui.alarm"));
  await driver.setTime(new Date(JSON.parse(storedText).state.alarm.fireAt).toISOString());
  await findText("Get ready for your stop").waitFor();
  await openSheet();
  await pressControl("radio", "15");
  await findText("Too late for this lead time").waitFor();
  await saveScreenshot("too-late");
  await pressControl("button", "Cancel");
  await waitForSheetToClose();

  await page.evaluate(() => globalThis.preview.adapters.notifications.tapNotification());
  await page.getByRole("tab", { name: "Route", selected: true }).waitFor();
  await saveScreenshot("ringing");
}
