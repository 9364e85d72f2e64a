/** Unreadable stores, an unknown link and a render error. */
export const startsAtFirstRun = true;

/** Runs in the page before the app, and corrupts the storage as soon as the preview exposes it. */
function corruptStores(storeNames) {
  let preview;
  Object.defineProperty(globalThis, "preview", {
    get: () => preview,
    set(value) {
      preview = value;
      storeNames.forEach((name) => preview.adapters.storage.items.set(`alanui.${name}`, "{"));
    },
  });
}

export async function runScenario(driver) {
  const { page, findText, saveScreenshot } = driver;
  await page.addInitScript(corruptStores, ["systems", "favorites", "alarm", "recentStops"]);
  await page.getByRole("heading").first().waitFor();
  await page.goto(new URL(page.url()).origin);

  await findText("Start fresh").waitFor();
  await saveScreenshot("systems");
  await findText("Start fresh").click();
  await findText("Yes, start fresh").click();
  await findText("Can't read your list").waitFor({ state: "detached" });
  await driver.startInstall();
  await driver.waitForInstall();
  await findText("All stops").waitFor();
  await saveScreenshot("stops");

  for (const tabName of ["route", "more", "favorites"]) {
    await driver.openTab(tabName);
    await saveScreenshot(tabName);
  }
  await findText("Start fresh").click();
  await saveScreenshot("confirm");
  await findText("Yes, start fresh").click();

  await driver.openRoute("/unknown");
  await findText("Page not found").waitFor();
  await saveScreenshot("not-found");

  driver.allowConsoleError(/injected render error/);
  await page.evaluate(() => {
    globalThis.preview.adapters.views.WebView = () => {
      throw new Error("injected render error");
    };
  });
  await driver.openRoute("/website");
  await findText("Something went wrong").waitFor();
  await saveScreenshot("render-error");
  await findText("Go to Stops").click();
  await findText("All stops").waitFor();
}
