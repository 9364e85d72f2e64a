/** Nearest without a connection: permission denied, downtown by bus and by rail, and far from the system. */

const HILO_POSITION = { lat: 19.7241, lon: -155.0868 };

export async function runScenario(driver) {
  const { feed, findText, saveScreenshot, captureScreen } = driver;

  await driver.goOffline();
  await captureScreen(/^Nearest$/, "Open Settings", "denied");
  await driver.setPosition(feed.positions.downtown);
  await captureScreen(/^Nearest$/, "Walk here", "bus");
  await findText(/^Rail$/).click();
  await saveScreenshot("rail");
  await driver.setPosition(HILO_POSITION);
  await captureScreen(/^Nearest$/, "You're far from", "far");
}
