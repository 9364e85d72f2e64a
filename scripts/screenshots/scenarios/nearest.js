/** Nearest without a connection: permission denied, downtown by bus and by rail, and far from the system. */

const HILO_POSITION = { lat: 19.7241, lon: -155.0868 };

export async function runScenario(driver) {
  const { page, feed, findText, saveScreenshot } = driver;

  async function showNearest(expectedText, screenshotName) {
    await page.getByRole("button", { name: "Nearest", exact: true }).click();
    await findText(expectedText).waitFor();
    await saveScreenshot(screenshotName);
  }

  await driver.goOffline();
  await showNearest("Open Settings", "denied");
  await driver.setPosition(feed.positions.downtown);
  await showNearest("Walk here", "bus");
  await findText(/^Rail$/).click();
  await saveScreenshot("rail");
  await driver.setPosition(HILO_POSITION);
  await showNearest("You're far from", "far");
}
