/** The system picker on the first run: offline, a refused download, progress and completion. */

export const startsAtFirstRun = true;

export async function runScenario(driver) {
  const { page, findText, saveScreenshot } = driver;

  await findText("Choose your transit system").waitFor();
  await saveScreenshot("picker");

  await driver.goOffline();
  await findText("Connect once to download the schedule").waitFor();
  await saveScreenshot("offline");
  await driver.goOnline();

  driver.allowConsoleError(/status of 503/);
  const serverPattern = `${driver.serverUrl}/**`;
  await page.route(serverPattern, (route) => route.fulfill({ status: 503 }));
  await driver.startInstall();
  await findText("Retry").waitFor();
  await saveScreenshot("refused");
  await page.unroute(serverPattern);

  // The response waits for the progress bar, which a small feed would otherwise show too briefly.
  const progressBarPromise = page.getByRole("progressbar").first().waitFor();
  await page.route(serverPattern, async (route) => {
    await Promise.allSettled([progressBarPromise]);
    await route.continue();
  });
  await Promise.all([progressBarPromise, findText("Retry").click()]);
  await saveScreenshot("progress", { delayMs: driver.feed.isSample ? 0 : 2000 });

  await driver.waitForInstall();
  await findText("All stops").waitFor();
  await saveScreenshot("complete");
}
